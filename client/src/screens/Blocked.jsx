import { selectBlocked } from '../messaging/views/people.js';
import { Avatar } from './parts/Avatar.jsx';
import { Button } from './parts/Button.jsx';
import { useMessenger, useMessengerState } from './parts/messenger.jsx';
import { Page } from './parts/Page.jsx';
import { Row, Section } from './parts/Row.jsx';
import { Empty } from './parts/States.jsx';
import { useQuickAction } from './parts/useQuickAction.js';

const BlockedRow = ({ id, name, email }) => {
    const messenger = useMessenger();
    const { run, busy } = useQuickAction(() => messenger.contacts.setBlocked(id, false));
    return (
        <Row
            lines={1}
            left={<Avatar id={id} name={name} />}
            title={name}
            detail={email}
            control={
                <Button
                    mode="text"
                    accessibilityLabel={`Unblock ${name}`}
                    busy={busy}
                    onPress={run}
                >
                    Unblock
                </Button>
            }
        />
    );
};

export const Blocked = () => {
    const people = useMessengerState(selectBlocked);
    return (
        <Page title="Blocked people" layout="rows">
            {people.length === 0 ? (
                <Empty icon="account-cancel-outline" title="Nobody is blocked">
                    To block someone, tap their name at the top of your conversation.
                </Empty>
            ) : (
                <Section note="They cannot write to you directly or add you to a group. You still get their messages in groups that you share.">
                    {people.map((person) => (
                        <BlockedRow key={person.id} {...person} />
                    ))}
                </Section>
            )}
        </Page>
    );
};
