import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { Note } from '../../parts/Note.jsx';
import { Status } from '../../parts/Status.jsx';
import { GUTTER } from '../../parts/themes.js';

export const PriorityBadge = () => {
    const { colors } = useTheme();
    return (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <Text variant="labelSmall" style={{ color: colors.onPrimary }}>
                Priority
            </Text>
        </View>
    );
};

/** A ticket in a list: `excerpt` under its subject, then `status` with `aside` at the far end. */
export const TicketRow = ({ ticket, excerpt, status, aside, strong, selected, onPress }) => {
    const { colors } = useTheme();
    const backgroundColor = selected ? colors.primaryContainer : colors.row;
    return (
        <View style={[styles.row, { backgroundColor, borderColor: colors.outlineVariant }]}>
            <TouchableRipple
                role="button"
                aria-current={selected}
                testID="ticket-row"
                onPress={onPress}
            >
                <View style={styles.content}>
                    <View style={styles.line}>
                        <Text
                            variant={strong ? 'titleMedium' : 'bodyLarge'}
                            numberOfLines={1}
                            style={styles.words}
                        >
                            {ticket.subject}
                        </Text>
                        {ticket.priority && <PriorityBadge />}
                    </View>
                    <Note numberOfLines={1} style={styles.words}>
                        {excerpt}
                    </Note>
                    <View style={styles.line}>
                        <Status small {...status} />
                        <Note small numberOfLines={1} style={styles.aside}>
                            {aside}
                        </Note>
                    </View>
                </View>
            </TouchableRipple>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10 },
    row: { borderBottomWidth: StyleSheet.hairlineWidth },
    content: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 3 },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
    words: { flexShrink: 1, textAlign: 'left' },
    aside: { flexShrink: 0, maxWidth: '45%' },
});
