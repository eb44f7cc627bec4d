import { ticketReference } from '@mayfly/protocol/support';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { selectTickets, threadOf } from '../../messaging/support/views.js';
import { Button } from '../parts/Button.jsx';
import { useConnection } from '../parts/Connection.jsx';
import { useMessenger } from '../parts/messenger.jsx';
import { Confirm } from '../parts/Overlay.jsx';
import { Page } from '../parts/Page.jsx';
import { Empty } from '../parts/States.jsx';
import { Status } from '../parts/Status.jsx';
import { useQuickAction } from '../parts/useQuickAction.js';
import { UntilLoaded } from './Support.jsx';
import { useServerTime, useSupportState } from './support/hooks.js';
import { ReplyBox } from './support/ReplyBox.jsx';
import { Heading, Remark, Said, Thread } from './support/Thread.jsx';
import { PriorityBadge } from './support/TicketRow.jsx';
import { describeDevice, NOT_ENCRYPTED, ownerStatus, unsentStatus } from './support/wording.js';

const Unsent = ({ entry }) => {
    const { support } = useMessenger();
    const connection = useConnection();
    const [asking, setAsking] = useState(false);
    const retry = useQuickAction(() => support.retry(entry.request.id));
    return (
        <>
            <Status small {...unsentStatus(entry, connection)} />
            {entry.refused && (
                <View style={styles.choices}>
                    <Button mode="text" onPress={() => setAsking(true)}>
                        Discard
                    </Button>
                    <Button mode="text" onPress={retry.run}>
                        Try again
                    </Button>
                </View>
            )}
            {asking && (
                <Confirm
                    danger
                    title="Discard what you wrote?"
                    label="Discard"
                    onConfirm={() => support.discard(entry.request.id)}
                    onDismiss={() => setAsking(false)}
                />
            )}
        </>
    );
};

const OwnTicket = ({ ticket }) => {
    const messenger = useMessenger();
    const { support } = messenger;
    const { id, status, unread, version, diagnostics } = ticket;
    const now = useServerTime();
    const connection = useConnection();
    const isFocused = useIsFocused();
    const close = useQuickAction(() => support.close(id));
    const thread = threadOf(ticket);

    useFocusEffect(
        useCallback(() => {
            messenger.setInView(id);
            return () => messenger.setInView(null);
        }, [messenger, id]),
    );
    useEffect(() => {
        if (unread && isFocused && connection === 'online') {
            support.markRead(id);
        }
    }, [support, id, unread, version, isFocused, connection]);

    // A reply that is still on its way would reopen it.
    const canClose = status !== 'closed' && !thread.some(({ entry }) => entry && !entry.refused);
    return (
        <>
            <Heading>
                {ticket.priority && <PriorityBadge />}
                <Status small style={styles.status} {...ownerStatus(ticket, now, connection)} />
                {canClose && (
                    <Button compact mode="text" busy={close.busy} onPress={close.run}>
                        Close ticket
                    </Button>
                )}
            </Heading>
            <Thread>
                <Text selectable role="heading" variant="titleMedium">
                    {ticket.subject}
                </Text>
                <Remark>{NOT_ENCRYPTED}</Remark>
                {diagnostics && <Remark>{`Attached: ${describeDevice(diagnostics)}`}</Remark>}
                {thread.map((item) => (
                    <Said
                        key={item.id}
                        item={item}
                        now={now}
                        author={item.from === 'staff' ? 'Mayfly Support' : 'You'}
                        look={item.from === 'staff' ? 'theirs' : 'ours'}
                    >
                        {item.entry && <Unsent entry={item.entry} />}
                    </Said>
                ))}
                {status === 'closed' && (
                    <Remark>
                        {`${ticket.closedBy === 'user' ? 'You' : 'Support'} closed this ticket. Reply to reopen it.`}
                    </Remark>
                )}
            </Thread>
            <ReplyBox
                draftName={id}
                label="Your reply"
                actions={[
                    {
                        label: status === 'closed' ? 'Send and reopen' : 'Send reply',
                        send: (text) => support.reply(id, text),
                    },
                ]}
            />
        </>
    );
};

export const Ticket = ({ route: { params } }) => {
    const ticket = useSupportState(selectTickets).find(({ id }) => id === params.ticketId);
    return (
        <Page title="Ticket" subtitle={`#${ticketReference(params.ticketId)}`} layout="fill">
            {ticket ? (
                <OwnTicket key={ticket.id} ticket={ticket} />
            ) : (
                <UntilLoaded>
                    <Empty icon="lifebuoy" title="This ticket is no longer here" />
                </UntilLoaded>
            )}
        </Page>
    );
};

const styles = StyleSheet.create({
    status: { flex: 1 },
    choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
