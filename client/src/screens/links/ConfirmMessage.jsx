import { messageText } from '@mayfly/protocol/fields';
import { MINUTE_MS } from '@mayfly/protocol/limits';
import { useMemo, useState } from 'react';

import { DICTATION_WAIT_MS } from '../../messaging/links.js';
import { matchSpokenName } from '../../messaging/spokenNames.js';
import { selectContacts } from '../../messaging/views/people.js';
import { Avatar } from '../parts/Avatar.jsx';
import { Banner, Problem } from '../parts/Banner.jsx';
import { Button } from '../parts/Button.jsx';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Note } from '../parts/Note.jsx';
import { Page } from '../parts/Page.jsx';
import { Row } from '../parts/Row.jsx';
import { showConversation } from '../parts/showConversation.js';
import { Loading } from '../parts/States.jsx';
import { useField } from '../parts/useField.js';
import { PeoplePicker } from '../people/PeoplePicker.jsx';
import { MessageField } from './MessageField.jsx';

const TITLE = 'Confirm message';

const Heard = () => (
    <Banner tone="warning" icon="microphone-outline">
        Your voice assistant heard this message, and its maker may keep a copy.
    </Banner>
);

const PersonRow = ({ contact: { id, name, email }, ...props }) => (
    <Row lines={1} left={<Avatar id={id} name={name} />} title={name} detail={email} {...props} />
);

const SignInFirst = ({ navigation, dictation }) => {
    const messenger = useMessenger();
    const signIn = () => {
        messenger.links.keepForSignIn(dictation);
        navigation.popToTop();
    };
    return (
        <Page title={TITLE}>
            {dictation.text ? <Heard /> : null}
            {dictation.text ? <MessageField editable={false} value={dictation.text} /> : null}
            <Note>
                {`Nothing has been sent. Sign in within ${DICTATION_WAIT_MS / MINUTE_MS} minutes, and you can confirm it then.`}
            </Note>
            <Button onPress={signIn}>Sign in</Button>
            <Button
                mode="outlined"
                onPress={() => navigation.replace('ComposeLink', { text: dictation.text })}
            >
                Use a sealed link instead
            </Button>
            <Button danger mode="text" onPress={navigation.goBack}>
                Discard
            </Button>
        </Page>
    );
};

const questionAbout = (name, matches) => {
    if (matches.length > 1) {
        return `More than one contact matches “${name}”. Who is it for?`;
    }
    return name.trim() ? `No contact matches “${name}”. Who is it for?` : 'Who is it for?';
};

const Confirmation = ({ navigation, dictation }) => {
    const messenger = useMessenger();
    const contacts = useMessengerState(selectContacts);
    const matches = useMemo(
        () => matchSpokenName(contacts, dictation.recipient),
        [contacts, dictation],
    );
    // Fixed when the screen appears: a sync must not change the recipient under a finger.
    const [recipientId, setRecipientId] = useState(matches.length === 1 ? matches[0].id : null);
    const [isSearching, setIsSearching] = useState(false);
    const recipient = contacts.find(({ id }) => id === recipientId);
    const field = useField(
        messageText,
        async (text) =>
            showConversation(navigation, await messenger.links.sendConfirmed(recipientId, text)),
        dictation.text,
    );

    if (isSearching) {
        const pick = ({ id }) => {
            setRecipientId(id);
            setIsSearching(false);
        };
        return (
            <Page title="Who is it for?" layout="fill" onBack={() => setIsSearching(false)}>
                <PeoplePicker onPick={pick} />
            </Page>
        );
    }

    const { value, error, onChangeText } = field.props;
    return (
        <Page title={TITLE}>
            {dictation.text ? <Heard /> : null}
            {recipient ? (
                <PersonRow contact={recipient} />
            ) : (
                <>
                    <Note>{questionAbout(dictation.recipient, matches)}</Note>
                    {matches.map((contact) => (
                        <PersonRow
                            chevron
                            key={contact.id}
                            contact={contact}
                            onPress={() => setRecipientId(contact.id)}
                        />
                    ))}
                </>
            )}
            <Button mode="outlined" onPress={() => setIsSearching(true)}>
                {recipient || matches.length ? 'Choose someone else' : 'Choose a person'}
            </Button>
            <MessageField
                hint="Nothing is sent until you tap Send."
                {...{ value, error, onChangeText }}
            />
            <Problem error={field.error} />
            {recipient && (
                <Button busy={field.busy} onPress={field.submit}>
                    {`Send to ${recipient.name}`}
                </Button>
            )}
            <Button danger mode="text" onPress={navigation.goBack}>
                Discard
            </Button>
        </Page>
    );
};

// A device that has just signed in knows no contacts until its first sync.
const selectKnowsContacts = ({ contacts, synced, syncError, connection }) =>
    synced || Boolean(syncError) || connection === 'offline' || Object.keys(contacts).length > 0;

/** Where a dictated message, `params: {recipient, text}`, waits in memory for the user's word. */
export const ConfirmMessage = ({ navigation, route }) => {
    const isSignedIn = useMessengerState(({ phase }) => phase === 'ready');
    const knowsContacts = useMessengerState(selectKnowsContacts);
    if (!isSignedIn) {
        return <SignInFirst navigation={navigation} dictation={route.params} />;
    }
    return knowsContacts ? (
        <Confirmation navigation={navigation} dictation={route.params} />
    ) : (
        <Page title={TITLE}>
            <Loading />
        </Page>
    );
};
