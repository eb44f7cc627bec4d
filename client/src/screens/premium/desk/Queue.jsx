import { MIN_PREFIX_CHARS } from '@mayfly/protocol/support';
import { FlatList, StyleSheet } from 'react-native';

import { Problem } from '../../parts/Banner.jsx';
import { Button } from '../../parts/Button.jsx';
import { useMessenger } from '../../parts/messenger.jsx';
import { Empty, Failed, Loading } from '../../parts/States.jsx';
import { useDeskState, useServerTime } from '../support/hooks.js';
import { TicketRow } from '../support/TicketRow.jsx';
import { deskStatus } from '../support/wording.js';
import { Filters } from './Filters.jsx';
import { nameOfAccount, useStaff } from './staff.js';

const NoTickets = ({ filters: { status, ...narrowing } }) =>
    status === 'open' && !Object.values(narrowing).some(Boolean) ? (
        <Empty icon="check-all" title="Nobody is waiting">
            New tickets appear here as they come in.
        </Empty>
    ) : (
        <Empty icon="magnify" title="No tickets match">
            {narrowing.search
                ? `Search finds whole words, and their first ${MIN_PREFIX_CHARS} or more letters.`
                : 'Try another tab, or turn a filter off.'}
        </Empty>
    );

export const Queue = ({ selectedId, onOpen }) => {
    const { desk } = useMessenger().support;
    const { rows, hasMore, error, filters } = useDeskState();
    const { myId, nameOf } = useStaff();
    const now = useServerTime();
    const retry = () => desk.refresh();
    const holderOf = ({ assigneeId }) =>
        assigneeId && `With ${assigneeId === myId ? 'you' : nameOf(assigneeId)}`;

    const waiting = error ? <Failed error={error} onRetry={retry} /> : <Loading />;
    const more = (
        <Button mode="text" onPress={desk.loadMore}>
            Show more
        </Button>
    );
    return (
        <>
            <Filters />
            {rows && error?.code !== 'offline' && (
                <Problem flush error={error} action={{ label: 'Try again', onPress: retry }} />
            )}
            <FlatList
                data={rows ?? []}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
                renderItem={({ item }) => (
                    <TicketRow
                        ticket={item}
                        strong={item.status === 'open'}
                        selected={item.id === selectedId}
                        excerpt={`${nameOfAccount(item.user)} · ${(item.replies.at(-1) ?? item).body}`}
                        status={deskStatus(item, now)}
                        aside={holderOf(item)}
                        onPress={() => onOpen(item.id)}
                    />
                )}
                ListEmptyComponent={rows ? <NoTickets filters={filters} /> : waiting}
                ListFooterComponent={hasMore ? more : null}
            />
        </>
    );
};

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
