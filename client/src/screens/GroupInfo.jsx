import { groupName } from '@mayfly/protocol/fields';
import { MAX_GROUP_MEMBERS, MAX_NAME_CHARS } from '@mayfly/protocol/limits';
import { useState } from 'react';

import { withConversation } from './conversation/withConversation.jsx';
import { Avatar } from './parts/Avatar.jsx';
import { Button, IconButton } from './parts/Button.jsx';
import { useMessenger } from './parts/messenger.jsx';
import { Confirm } from './parts/Overlay.jsx';
import { Page } from './parts/Page.jsx';
import { Portrait } from './parts/Portrait.jsx';
import { Prompt } from './parts/Prompt.jsx';
import { Row, Section } from './parts/Row.jsx';
import { counted, isolated } from './parts/words.js';
import { ActionDisc } from './people/ActionDisc.jsx';

const describe = ({ role, devices, newDevices, verification, blocked, isMe }) =>
    [
        role === 'creator' && 'Runs the group',
        devices.length === 0 && "Hasn't finished signing up",
        !isMe && newDevices.length > 0 && 'New device',
        verification === 'verified' && 'Verified',
        blocked && 'Blocked',
    ]
        .filter(Boolean)
        .join(' · ');

const Member = ({ member, onOpen, onRemove }) => (
    <Row
        lines={1}
        left={<Avatar id={member.userId} name={member.name} />}
        title={member.isMe ? 'You' : member.name}
        detail={describe(member)}
        onPress={onOpen}
        control={
            onRemove && (
                <IconButton
                    icon="account-minus-outline"
                    label={`Remove ${member.name}`}
                    onPress={onRemove}
                />
            )
        }
    />
);

export const GroupInfo = withConversation(({ conversation, navigation }) => {
    const { id, title, members, others, isCreator } = conversation;
    const messenger = useMessenger();
    const [asking, setAsking] = useState({});
    const dismiss = () => setAsking({});
    const isFull = members.length >= MAX_GROUP_MEMBERS;

    const leave = async () => {
        await messenger.conversations.leave(id);
        navigation.popToTop();
    };
    const succession =
        isCreator && others.length > 0 ? ' The longest-standing member will run the group.' : '';

    return (
        <Page title="Group info" layout="rows">
            <Portrait group id={id} name={title}>
                {isCreator && (
                    <Button
                        mode="text"
                        icon="pencil-outline"
                        onPress={() => setAsking({ rename: true })}
                    >
                        Rename
                    </Button>
                )}
            </Portrait>
            <Section
                title={counted(members.length, 'member')}
                note={
                    isFull
                        ? `This group is full: it holds at most ${MAX_GROUP_MEMBERS} people.`
                        : 'Each member reads a message once. A new member gets nothing that was sent before.'
                }
            >
                {isCreator && !isFull && (
                    <Row
                        left={<ActionDisc icon="account-plus" />}
                        title="Add a member"
                        onPress={() => navigation.navigate('AddMember', { conversationId: id })}
                    />
                )}
                {members
                    .filter(({ isMe }) => isMe)
                    .map((me) => (
                        <Member key={me.userId} member={me} />
                    ))}
                {others.map((member) => (
                    <Member
                        key={member.userId}
                        member={member}
                        onOpen={() =>
                            navigation.navigate('ContactDetail', { userId: member.userId })
                        }
                        onRemove={isCreator && (() => setAsking({ remove: member }))}
                    />
                ))}
            </Section>
            <Section>
                <Row
                    danger
                    icon="exit-to-app"
                    title="Leave group"
                    onPress={() => setAsking({ leave: true })}
                />
            </Section>

            {asking.rename && (
                <Prompt
                    title="Rename the group"
                    label="Group name"
                    shape={groupName}
                    maxChars={MAX_NAME_CHARS}
                    initial={title}
                    onSave={(name) => messenger.conversations.rename(id, name)}
                    onDismiss={dismiss}
                />
            )}
            {asking.remove && (
                <Confirm
                    danger
                    title={`Remove ${isolated(asking.remove.name)}?`}
                    text="They lose the messages here that they have not read, and get no new ones."
                    label="Remove"
                    onConfirm={() => messenger.conversations.removeMember(id, asking.remove.userId)}
                    onDismiss={dismiss}
                />
            )}
            {asking.leave && (
                <Confirm
                    danger
                    title="Leave this group?"
                    text={`You lose the messages here that you have not read or sent yet.${succession}`}
                    label="Leave"
                    onConfirm={leave}
                    onDismiss={dismiss}
                />
            )}
        </Page>
    );
});
