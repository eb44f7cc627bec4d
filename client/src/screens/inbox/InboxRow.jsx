import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { Avatar } from '../parts/Avatar.jsx';
import { Badge } from '../parts/Badge.jsx';
import { useHasDraft } from '../parts/drafts.jsx';
import { Note } from '../parts/Note.jsx';
import { Status } from '../parts/Status.jsx';
import { GUTTER } from '../parts/themes.js';
import { formatRecent } from '../parts/time.js';
import { counted } from '../parts/words.js';

/** What is true of a conversation, the most pressing first. The row has room for one. */
const factsOf = ({ unread, unsent, hasKeyChange }, hasDraft) =>
    [
        unsent === 'stuck' && { icon: 'alert-circle-outline', text: 'Not sent', tone: 'error' },
        unread > 0 && { icon: 'lock', text: counted(unread, 'sealed message'), tone: 'primary' },
        hasKeyChange && { icon: 'key-alert-outline', text: 'New device', tone: 'onSurface' },
        unsent === 'waiting' && { icon: 'clock-outline', text: 'Waiting to send' },
        hasDraft && { icon: 'pencil-outline', text: 'Draft' },
        unread === 0 && { text: 'Nothing to read' },
    ].filter(Boolean);

export const InboxRow = memo(({ row, today, onOpen }) => {
    const { colors } = useTheme();
    const facts = factsOf(row, useHasDraft(row.id));
    const time = formatRecent(row.latestAt, today);
    const isUnread = row.unread > 0;
    return (
        <View
            style={[
                styles.row,
                { backgroundColor: colors.row, borderColor: colors.outlineVariant },
            ]}
        >
            <TouchableRipple
                role="button"
                aria-label={[row.title, ...facts.map(({ text }) => text), time].join(', ')}
                testID="inbox-row"
                onPress={() => onOpen(row.id)}
            >
                <View style={styles.content}>
                    <Avatar
                        id={row.peerId ?? row.id}
                        name={row.title}
                        group={row.kind === 'group'}
                        size={48}
                    />
                    <View style={styles.texts}>
                        <View style={styles.line}>
                            <Text
                                variant={isUnread ? 'titleMedium' : 'bodyLarge'}
                                numberOfLines={1}
                                style={styles.title}
                            >
                                {row.title}
                            </Text>
                            <Note
                                small
                                style={[styles.time, isUnread && { color: colors.primary }]}
                            >
                                {time}
                            </Note>
                        </View>
                        <View style={styles.line}>
                            <Status lines={1} {...facts[0]} />
                            <Badge count={row.unread} />
                        </View>
                    </View>
                </View>
            </TouchableRipple>
        </View>
    );
});

const styles = StyleSheet.create({
    row: { borderBottomWidth: StyleSheet.hairlineWidth },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
    },
    texts: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
    title: { flexShrink: 1 },
    time: { flexShrink: 0 },
});
