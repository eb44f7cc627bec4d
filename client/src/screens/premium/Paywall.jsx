import { TRIAL_DAYS } from '@mayfly/protocol/billing';
import { FREE_ATTACHMENTS } from '@mayfly/protocol/limits';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Problem } from '../parts/Banner.jsx';
import { Button } from '../parts/Button.jsx';
import { useConnection } from '../parts/Connection.jsx';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Note } from '../parts/Note.jsx';
import { Page } from '../parts/Page.jsx';
import { Row, Section } from '../parts/Row.jsx';
import { useSnackbar } from '../parts/Snackbar.jsx';
import { Loading } from '../parts/States.jsx';
import { GUTTER } from '../parts/themes.js';
import { useAction } from '../parts/useAction.js';
import { subscriptionOf } from './subscription.js';

const BENEFITS = [
    {
        icon: 'paperclip',
        title: 'Unlimited attachments',
        detail: `Free has ${FREE_ATTACHMENTS} in 7 days. Size and length limits hold for everyone.`,
    },
    { icon: 'undo', title: 'Retract', detail: 'Take a message back until someone reads it.' },
    { icon: 'lifebuoy', title: 'Priority support', detail: 'Your tickets are answered sooner.' },
    { icon: 'palette-outline', title: 'Nicknames and themes', detail: 'A dark theme among them.' },
];

const Plans = ({ mode, onBuy }) => {
    const messenger = useMessenger();
    const connection = useConnection();
    const [tries, setTries] = useState(0);
    const [{ plans, testBilling, error }, setOffer] = useState({});
    useEffect(() => {
        messenger.premium.getPlans().then(setOffer, (failure) => setOffer({ error: failure }));
    }, [messenger, connection, tries]);

    if (error) {
        const action = { label: 'Try again', onPress: () => setTries(tries + 1) };
        return <Problem error={error} action={action} />;
    }
    if (!plans) {
        return <Loading label="Loading plans" />;
    }
    return (
        <>
            {plans.map(({ id, name, price }) => (
                <Button key={id} mode={mode} onPress={() => onBuy(id)}>
                    {`${name} · ${price}${testBilling ? ' · no charge' : ''}`}
                </Button>
            ))}
            {plans.length === 0 && (
                <Banner>Plans are not sold on this server. Ask for one through Support.</Banner>
            )}
            {testBilling && (
                <Note small centered>
                    This is test billing: no charge is made, and nothing renews by itself.
                </Note>
            )}
        </>
    );
};

export const Paywall = () => {
    const messenger = useMessenger();
    const say = useSnackbar();
    const user = useMessengerState((state) => state.user);
    const isOutOfAttachments = useMessengerState((state) => state.attachmentsLeft === 0);
    const isPremium = user.plan === 'premium';
    const offersTrial = !user.trialUsed && !isPremium;
    const { run, busy, error } = useAction(async (action, ...values) => {
        const { plan } = await messenger.premium[action](...values);
        say(plan === 'premium' ? 'Premium is on.' : 'This account has no purchase to restore.');
    });
    return (
        <Page title="Mayfly Premium" layout="rows">
            {isOutOfAttachments && !isPremium && (
                <Banner
                    flush
                    tone="warning"
                    icon="paperclip"
                >{`You have used your ${FREE_ATTACHMENTS} free attachments. Each comes back 7 days after it was sent. Text is always free.`}</Banner>
            )}
            <Section title={`Your plan: ${subscriptionOf(user)}`}>
                {BENEFITS.map((benefit) => (
                    <Row key={benefit.title} {...benefit} />
                ))}
            </Section>
            <View style={styles.offers}>
                <Problem error={error} />
                {offersTrial && (
                    <>
                        <Button busy={busy} onPress={() => run('startTrial')}>
                            Start free trial
                        </Button>
                        <Note small centered>
                            {`${TRIAL_DAYS} days, once. It ends by itself.`}
                        </Note>
                    </>
                )}
                {!(isPremium && !user.expiresAt) && (
                    <Plans
                        mode={offersTrial || isPremium ? 'outlined' : 'contained'}
                        onBuy={(planId) => run('purchase', planId)}
                    />
                )}
                <Button mode="text" onPress={() => run('restore')}>
                    Restore purchases
                </Button>
            </View>
        </Page>
    );
};

const styles = StyleSheet.create({ offers: { padding: GUTTER, paddingTop: 24, gap: 10 } });
