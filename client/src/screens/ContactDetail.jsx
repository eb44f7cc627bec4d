import { REFUSALS } from '@mayfly/protocol/refusals';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { selectMe, selectPerson } from '../messaging/views/people.js';
import { deviceKind } from './parts/kinds.js';
import { useMessenger, useMessengerState } from './parts/messenger.jsx';
import { Confirm } from './parts/Overlay.jsx';
import { Page } from './parts/Page.jsx';
import { Portrait } from './parts/Portrait.jsx';
import { Row, Section } from './parts/Row.jsx';
import { showConversation } from './parts/showConversation.js';
import { Status } from './parts/Status.jsx';
import { useQuickAction } from './parts/useQuickAction.js';
import { counted, isolated } from './parts/words.js';
import { Fingerprints } from './people/Fingerprints.jsx';
import { NewDevices } from './people/NewDevices.jsx';
import { NicknameRow } from './premium/NicknameRow.jsx';

const VERIFICATIONS = {
    verified: { icon: 'check-decagram', text: 'Verified', tone: 'green' },
    changed: { icon: 'alert-outline', text: 'Changed since you verified', tone: 'error' },
    unverified: { icon: 'shield-outline', text: 'Not verified' },
};

const Verification = ({ person }) => {
    const messenger = useMessenger();
    const me = useMessengerState(selectMe);
    const isVerified = person.verification === 'verified';
    const toggle = useQuickAction(() =>
        isVerified
            ? messenger.trust.clearVerified(person.id)
            : messenger.trust.markVerified(person.id, person.fingerprint),
    );
    return (
        <Section
            title="Key fingerprints"
            note="Compare both with their screen, in person or on a call. If they match, nobody stands between you. A fingerprint changes when its owner adds or removes a device."
        >
            <Fingerprints person={person} me={me} />
            <Row
                icon={isVerified ? 'shield-off-outline' : 'check-decagram-outline'}
                title={isVerified ? 'Clear verification' : 'Mark as verified'}
                onPress={toggle.run}
            />
        </Section>
    );
};

const TheirDevices = ({ devices }) => (
    <Section title={devices.length > 0 ? counted(devices.length, 'device') : 'Devices'}>
        {devices.map((device) => (
            <Row
                key={device.id + device.publicKey}
                icon={deviceKind(device).icon}
                title={deviceKind(device).name}
                right={!device.accepted && <Status icon="key-alert-outline" text="New" />}
            />
        ))}
        {devices.length === 0 && <Row icon="account-clock" title={REFUSALS.no_devices.message} />}
    </Section>
);

const Blocking = ({ person: { id, name, blocked } }) => {
    const messenger = useMessenger();
    const [asking, setAsking] = useState(false);
    const unblock = useQuickAction(() => messenger.contacts.setBlocked(id, false));
    return (
        <Section>
            {blocked ? (
                <Row icon="account-check-outline" title="Unblock" onPress={unblock.run} />
            ) : (
                <Row danger icon="cancel" title="Block" onPress={() => setAsking(true)} />
            )}
            {asking && (
                <Confirm
                    danger
                    title={`Block ${isolated(name)}?`}
                    text="They will not be able to write to you directly or add you to a group. You still get their messages in groups that you share."
                    label="Block"
                    onConfirm={() => messenger.contacts.setBlocked(id, true)}
                    onDismiss={() => setAsking(false)}
                />
            )}
        </Section>
    );
};

export const ContactDetail = ({ navigation, route }) => {
    const messenger = useMessenger();
    const person = useMessengerState((state) => selectPerson(state, route.params.userId));
    const { id, name, displayName, email, blocked } = person;
    const write = useQuickAction(async () =>
        showConversation(navigation, await messenger.conversations.startDirect(id)),
    );
    const detail = [name !== displayName && displayName, email].filter(Boolean).join('\n');
    return (
        <Page title="Contact" layout="rows">
            <NewDevices people={person.newDevices.length > 0 ? [person] : []} />
            <Portrait id={id} name={name} detail={detail}>
                <Status style={styles.status} {...VERIFICATIONS[person.verification]} />
            </Portrait>
            <Section>
                {email && !blocked && (
                    <Row icon="message-outline" title="Send a message" onPress={write.run} />
                )}
                <NicknameRow userId={id} />
            </Section>
            {person.fingerprint && <Verification person={person} />}
            <TheirDevices devices={person.devices} />
            <Blocking person={person} />
        </Page>
    );
};

const styles = StyleSheet.create({ status: { marginTop: 6 } });
