import { ticketReference } from '@mayfly/protocol/support';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { threadOf } from '../../../messaging/support/views.js';
import { useMessenger } from '../../parts/messenger.jsx';
import { Note } from '../../parts/Note.jsx';
import { Empty, Failed, Loading } from '../../parts/States.jsx';
import { Status } from '../../parts/Status.jsx';
import { formatMoment } from '../../parts/time.js';
import { useDeskState, useServerTime } from '../support/hooks.js';
import { ReplyBox } from '../support/ReplyBox.jsx';
import { Heading, Remark, Said, Thread } from '../support/Thread.jsx';
import { PriorityBadge } from '../support/TicketRow.jsx';
import { describeDevice, deskStatus } from '../support/wording.js';
import { Tab, Tabs } from './Choice.jsx';
import { Handling } from './Handling.jsx';
import { nameOfAccount, useStaff } from './staff.js';

const describeEvent = ({ kind, actorId, assigneeId }, nameOf) => {
    if (kind === 'closed') {
        return `${nameOf(actorId)} closed it`;
    }
    if (assigneeId === actorId) {
        return `${nameOf(actorId)} took it`;
    }
    return `${nameOf(actorId)} ${assigneeId ? `handed it to ${nameOf(assigneeId)}` : 'put it back'}`;
};

const History = ({ ticket, now }) => {
    const staff = useStaff();
    const { user, userId, diagnostics } = ticket;
    const nameOf = (id = userId) => (id === userId ? nameOfAccount(user) : staff.nameOf(id));
    const facts = [
        `#${ticketReference(ticket.id)}`,
        user.email,
        user.plan === 'premium' ? 'Premium plan' : 'Free plan',
        diagnostics && describeDevice(diagnostics),
    ];
    return (
        <Thread>
            <View>
                <Text selectable role="heading" variant="titleMedium" style={styles.subject}>
                    {ticket.subject}
                </Text>
                <Note selectable>{facts.filter(Boolean).join(' · ')}</Note>
            </View>
            {threadOf(ticket).map((item) =>
                item.event ? (
                    <Remark key={item.id}>
                        {`${describeEvent(item.event, nameOf)} · ${formatMoment(item.createdAt, now)}`}
                    </Remark>
                ) : (
                    <Said
                        key={item.id}
                        item={item}
                        now={now}
                        author={`${item.from === 'note' ? 'Private note · ' : ''}${nameOf(item.authorId)}`}
                        look={{ user: 'theirs', staff: 'ours', note: 'note' }[item.from]}
                    />
                ),
            )}
            {ticket.replies.at(-1)?.from === 'staff' && (
                <Note small style={styles.seen}>
                    {ticket.unread ? 'Not seen yet' : 'Seen'}
                </Note>
            )}
        </Thread>
    );
};

// A reply and a note have separate drafts, so switching never turns one into the other.
const Writing = ({ ticket }) => {
    const { desk } = useMessenger().support;
    const { myId, nameOf } = useStaff();
    const [isNote, setIsNote] = useState(false);
    const { id, assigneeId } = ticket;
    const isHeld = Boolean(assigneeId) && assigneeId !== myId;
    const reply = {
        draftName: `answer.${id}`,
        label: 'Reply to the user',
        hint: isHeld && `${nameOf(assigneeId)} has this ticket. Take it over to reply.`,
        disabled: isHeld,
        actions: [
            { label: 'Send and close', send: (text) => desk.answer(ticket, text, { close: true }) },
            { label: 'Send reply', send: (text) => desk.answer(ticket, text) },
        ],
    };
    const note = {
        draftName: `note.${id}`,
        label: 'Note for staff only',
        actions: [{ label: 'Add note', send: (text) => desk.addNote(ticket, text) }],
    };
    return (
        <ReplyBox {...(isNote ? note : reply)}>
            <Tabs>
                <Tab label="Reply" chosen={!isNote} onPress={() => setIsNote(false)} />
                <Tab label="Private note" chosen={isNote} onPress={() => setIsNote(true)} />
            </Tabs>
        </ReplyBox>
    );
};

/** The ticket that is selected at the desk. */
export const Workspace = () => {
    const { desk } = useMessenger().support;
    const ticket = useDeskState((state) => state.ticket);
    const error = useDeskState((state) => state.ticketError);
    const now = useServerTime();

    if (error?.code === 'not_found') {
        return (
            <Empty icon="account-off-outline" title="This ticket is gone">
                Its owner has deleted their account.
            </Empty>
        );
    }
    if (!ticket) {
        return error ? <Failed error={error} onRetry={() => desk.refresh()} /> : <Loading />;
    }
    return (
        <View key={ticket.id} style={styles.fill}>
            <Heading>
                <View style={styles.standing}>
                    {ticket.priority && <PriorityBadge />}
                    <Status {...deskStatus(ticket, now)} />
                </View>
                <Handling ticket={ticket} />
            </Heading>
            <History ticket={ticket} now={now} />
            <Writing ticket={ticket} />
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    standing: { flexGrow: 1, minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 8 },
    subject: { fontSize: 18, textAlign: 'left' },
    seen: { alignSelf: 'flex-end', marginTop: -6 },
});
