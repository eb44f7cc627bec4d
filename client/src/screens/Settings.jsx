import { displayName } from '@mayfly/protocol/fields';
import { MAX_NAME_CHARS } from '@mayfly/protocol/limits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { APP_VERSION } from '../device/version';
import { selectBlocked } from '../messaging/views/people.js';
import { LinkSettings } from './links/LinkSettings.jsx';
import { Avatar } from './parts/Avatar.jsx';
import { useMessenger, useMessengerState } from './parts/messenger.jsx';
import { Note } from './parts/Note.jsx';
import { Page } from './parts/Page.jsx';
import { Prompt } from './parts/Prompt.jsx';
import { Row, Section } from './parts/Row.jsx';
import { formatCount } from './parts/words.js';
import { PremiumSettings } from './premium/PremiumSettings.jsx';
import { DeleteAccount, SignOut } from './settings/Leaving.jsx';

const Count = ({ of }) => (of.length > 0 ? <Note>{formatCount(of.length)}</Note> : null);

export const Settings = ({ navigation }) => {
    const { colors } = useTheme();
    const messenger = useMessenger();
    const user = useMessengerState((state) => state.user);
    const blocked = useMessengerState(selectBlocked);
    const [asking, setAsking] = useState(null);
    const dismiss = () => setAsking(null);
    const leadsTo = (route) => ({ chevron: true, onPress: () => navigation.navigate(route) });

    return (
        <Page tab title="Settings" layout="rows">
            <Row
                lines={1}
                left={<Avatar id={user.id} name={user.displayName} size={56} />}
                title={user.displayName}
                detail={user.email}
                right={<Icon source="pencil-outline" size={22} color={colors.primary} />}
                aria-label={`${user.displayName}, ${user.email}. Change your name`}
                onPress={() => setAsking('name')}
            />
            <PremiumSettings />
            <Section title="Privacy">
                <Row
                    icon="devices"
                    title="Devices"
                    right={<Count of={user.devices} />}
                    {...leadsTo('Devices')}
                />
                <Row
                    icon="account-cancel-outline"
                    title="Blocked people"
                    right={<Count of={blocked} />}
                    {...leadsTo('Blocked')}
                />
                <Row
                    icon="shield-lock-outline"
                    title="What Mayfly protects"
                    {...leadsTo('Protection')}
                />
            </Section>
            <LinkSettings />
            <Section title="Account">
                <Row icon="logout" title="Sign out" onPress={() => setAsking('signOut')} />
                <Row
                    danger
                    icon="trash-can-outline"
                    title="Delete account"
                    onPress={() => setAsking('delete')}
                />
            </Section>
            <Note small centered style={styles.about}>
                {`Mayfly ${APP_VERSION} · ${new URL(messenger.serverUrl).host}`}
            </Note>

            {asking === 'name' && (
                <Prompt
                    title="Change your name"
                    label="Your name"
                    shape={displayName}
                    maxChars={MAX_NAME_CHARS}
                    initial={user.displayName}
                    onSave={(name) => messenger.account.updateProfile({ displayName: name })}
                    onDismiss={dismiss}
                />
            )}
            {asking === 'signOut' && <SignOut onDismiss={dismiss} />}
            {asking === 'delete' && <DeleteAccount onDismiss={dismiss} />}
        </Page>
    );
};

const styles = StyleSheet.create({ about: { marginTop: 24 } });
