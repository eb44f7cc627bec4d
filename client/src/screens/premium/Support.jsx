import { useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { NEW_TICKET } from '../../messaging/support/drafts.js';
import { selectTickets } from '../../messaging/support/views.js';
import { Button } from '../parts/Button.jsx';
import { useConnection } from '../parts/Connection.jsx';
import { useMessenger } from '../parts/messenger.jsx';
import { Page } from '../parts/Page.jsx';
import { Empty, Failed, Loading } from '../parts/States.jsx';
import { formatRecent } from '../parts/time.js';
import { useServerTime, useSupportState } from './support/hooks.js';
import { TicketRow } from './support/TicketRow.jsx';
import { ownerStatus } from './support/wording.js';

/** Stands in for tickets that are not here: loading, the failure, or else `children`. */
export const UntilLoaded = ({ children }) => {
    const { support } = useMessenger();
    const loaded = useSupportState((state) => state.loaded);
    const error = useSupportState((state) => state.error);
    if (loaded) {
        return children;
    }
    return error ? <Failed error={error} onRetry={support.refresh} /> : <Loading />;
};

export const Support = ({ navigation }) => {
    const { support } = useMessenger();
    const tickets = useSupportState(selectTickets);
    const hasDraft = useSupportState(({ drafts }) => NEW_TICKET in drafts);
    const now = useServerTime();
    const connection = useConnection();
    useEffect(() => support.refresh(), [support]);

    const footer = (
        <Button icon="pencil-outline" onPress={() => navigation.navigate('NewTicket')}>
            {hasDraft ? 'Continue your draft' : 'New ticket'}
        </Button>
    );
    return (
        <Page title="Support" layout="fill" footer={footer}>
            <FlatList
                data={tickets}
                contentContainerStyle={styles.list}
                renderItem={({ item }) => (
                    <TicketRow
                        ticket={item}
                        strong={item.unread}
                        excerpt={(item.replies.at(-1) ?? item).body}
                        status={ownerStatus(item, now, connection)}
                        aside={formatRecent(item.updatedAt, now)}
                        onPress={() => navigation.navigate('Ticket', { ticketId: item.id })}
                    />
                )}
                ListEmptyComponent={
                    <UntilLoaded>
                        <Empty icon="lifebuoy" title="No tickets yet">
                            Tell us what went wrong, and a person will answer here.
                        </Empty>
                    </UntilLoaded>
                }
            />
        </Page>
    );
};

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
