import { problemWith } from '@mayfly/protocol/fields';
import * as shapes from '@mayfly/protocol/support';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { APP_VERSION } from '../../device/version';
import { NEW_TICKET } from '../../messaging/support/drafts.js';
import { selectIsPremium } from '../../messaging/views/people.js';
import { Banner, Problem } from '../parts/Banner.jsx';
import { Button } from '../parts/Button.jsx';
import { Field } from '../parts/Field.jsx';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Page } from '../parts/Page.jsx';
import { Row } from '../parts/Row.jsx';
import { Status } from '../parts/Status.jsx';
import { GUTTER } from '../parts/themes.js';
import { useAction } from '../parts/useAction.js';
import { useSupportDraft, useSupportState } from './support/hooks.js';
import { formatSpan, NOT_ENCRYPTED } from './support/wording.js';

const BLANK = { subject: '', body: '', withDiagnostics: false };

const Expectation = () => {
    const isPremium = useMessengerState(selectIsPremium);
    const answerMs = useSupportState((state) => state.answerMs);
    if (!answerMs) {
        return null;
    }
    const [priority, standard] = [answerMs.priority, answerMs.standard].map(formatSpan);
    const text = isPremium
        ? `Priority: we answer within ${priority}.`
        : `We answer within ${standard}, or ${priority} with Premium.`;
    return <Status icon="clock-outline" text={text} />;
};

export const NewTicket = ({ navigation }) => {
    const { support } = useMessenger();
    const [draft, setDraft] = useSupportDraft(NEW_TICKET, BLANK);
    const [tried, setTried] = useState(false);
    const { run, busy, error } = useAction(async () => {
        setTried(true);
        const ticketId = await support.file(draft);
        setTried(false);
        navigation.replace('Ticket', { ticketId });
    });
    const change = (fields) => {
        const next = { ...draft, ...fields };
        setDraft(Object.values(next).some(Boolean) ? next : null);
    };
    const fieldFor = (name, shape) => ({
        value: draft[name],
        error: tried && problemWith(shape, draft[name]),
        onChangeText: (text) => change({ [name]: text }),
    });

    const footer = (
        <>
            {error?.code !== 'invalid' && <Problem error={error} />}
            <Button busy={busy} onPress={run}>
                Send ticket
            </Button>
        </>
    );
    return (
        <Page title="New ticket" footer={footer}>
            <Banner icon="lock-open-outline">{`${NOT_ENCRYPTED} Leave out anything secret.`}</Banner>
            <Field
                label="Subject"
                maxChars={shapes.MAX_SUBJECT_CHARS}
                {...fieldFor('subject', shapes.ticketSubject)}
            />
            <Field
                multiline
                label="What happened?"
                maxChars={shapes.MAX_TICKET_CHARS}
                contentStyle={styles.body}
                {...fieldFor('body', shapes.ticketBody)}
            />
            <Row
                plain
                role="checkbox"
                aria-checked={draft.withDiagnostics}
                icon={draft.withDiagnostics ? 'checkbox-marked' : 'checkbox-blank-outline'}
                title="Attach app version and platform"
                detail={`Mayfly ${APP_VERSION}, and whether this is iOS, Android or desktop.`}
                style={styles.choice}
                onPress={() => change({ withDiagnostics: !draft.withDiagnostics })}
            />
            <Expectation />
        </Page>
    );
};

const styles = StyleSheet.create({
    body: { minHeight: 160 },
    choice: { marginHorizontal: -GUTTER },
});
