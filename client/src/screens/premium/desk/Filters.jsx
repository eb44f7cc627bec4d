import { MAX_DESK_COUNT } from '@mayfly/protocol/support';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useMessenger } from '../../parts/messenger.jsx';
import { Search } from '../../parts/Search.jsx';
import { GUTTER } from '../../parts/themes.js';
import { formatCount } from '../../parts/words.js';
import { useDeskState } from '../support/hooks.js';
import { Tab, Tabs, Toggle } from './Choice.jsx';

const TYPING_PAUSE_MS = 250;
const STATUSES = { open: 'Open', answered: 'Answered', closed: 'Closed', any: 'All' };
const TOGGLES = [
    { label: 'Overdue', field: 'overdue', value: true, count: 'overdue' },
    { label: 'Priority', field: 'priority', value: true },
    { label: 'Mine', field: 'assignee', value: 'me', count: 'mine' },
    { label: 'Unassigned', field: 'assignee', value: 'nobody' },
];

const withCount = (label, count) =>
    count ? `${label} ${formatCount(count)}${count < MAX_DESK_COUNT ? '' : '+'}` : label;

export const Filters = () => {
    const { colors } = useTheme();
    const { desk } = useMessenger().support;
    const filters = useDeskState((state) => state.filters);
    const counts = useDeskState(({ summary }) => summary?.counts);
    const [typed, setTyped] = useState(filters.search ?? '');
    const change = (fields) => desk.setFilters({ ...filters, ...fields });
    // The counts are of open tickets.
    const shownCounts = filters.status === 'open' ? counts : null;

    useEffect(() => {
        const search = typed.trim() || undefined;
        if (search === filters.search) {
            return undefined;
        }
        // A new search looks everywhere, and clearing it goes back to the queue.
        const status = search ? (filters.search ? filters.status : 'any') : 'open';
        const apply = () => desk.setFilters({ ...filters, search, status });
        const timer = setTimeout(apply, TYPING_PAUSE_MS);
        return () => clearTimeout(timer);
    }, [desk, filters, typed]);

    return (
        <View style={[styles.filters, { borderColor: colors.outlineVariant }]}>
            <Search label="Search tickets" value={typed} onChangeText={setTyped} />
            <Tabs style={styles.tabs}>
                {Object.entries(STATUSES).map(([status, label]) => (
                    <Tab
                        key={status}
                        label={withCount(label, counts?.[status])}
                        chosen={filters.status === status}
                        onPress={() => change({ status })}
                    />
                ))}
            </Tabs>
            <View style={styles.toggles}>
                {TOGGLES.map(({ label, field, value, count }) => (
                    <Toggle
                        key={label}
                        label={withCount(label, shownCounts?.[count])}
                        chosen={filters[field] === value}
                        onPress={() =>
                            change({ [field]: filters[field] === value ? undefined : value })
                        }
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    filters: { borderBottomWidth: StyleSheet.hairlineWidth },
    tabs: { marginTop: -8, paddingHorizontal: GUTTER },
    toggles: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 6,
        paddingHorizontal: GUTTER,
        paddingVertical: 4,
    },
});
