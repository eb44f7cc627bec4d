import { useRef } from 'react';
import { Text as PlainText, ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Note } from '../../parts/Note.jsx';
import { GUTTER } from '../../parts/themes.js';
import { formatMoment } from '../../parts/time.js';

const LOOKS = {
    theirs: { ground: 'row', ink: 'onSurface', alignSelf: 'flex-start' },
    ours: { ground: 'primaryContainer', ink: 'onPrimaryContainer', alignSelf: 'flex-end' },
    note: { ground: 'warningContainer', ink: 'onWarningContainer', alignSelf: 'flex-end' },
};

/** One message of a ticket. `look` is theirs, ours or note; `children` go under the words. */
export const Said = ({ item: { body, createdAt }, author, look, now, children }) => {
    const { colors, fonts } = useTheme();
    const { ground, ink, alignSelf } = LOOKS[look];
    const color = colors[ink];
    return (
        <View style={[styles.said, { alignSelf, backgroundColor: colors[ground] }]}>
            <Text variant="labelMedium" style={{ color }}>
                {`${author} · ${formatMoment(createdAt, now)}`}
            </Text>
            {/* Paper's Text forces the app's direction; a message keeps its own. */}
            <PlainText selectable style={[fonts.bodyLarge, { color }]}>
                {body}
            </PlainText>
            {children}
        </View>
    );
};

export const Remark = (props) => <Note small centered {...props} />;

/** Scrolls to the latest whenever the thread grows. */
export const Thread = ({ children }) => {
    const view = useRef(null);
    return (
        <ScrollView
            ref={view}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.thread}
            onContentSizeChange={() => view.current?.scrollToEnd({ animated: false })}
        >
            {children}
        </ScrollView>
    );
};

/** What stays above a thread. */
export const Heading = ({ children }) => {
    const { colors } = useTheme();
    return <View style={[styles.heading, { borderColor: colors.outlineVariant }]}>{children}</View>;
};

const styles = StyleSheet.create({
    thread: { padding: GUTTER, gap: 12 },
    said: { maxWidth: '88%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18, gap: 3 },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        minHeight: 54,
        paddingHorizontal: GUTTER,
        paddingVertical: 4,
        columnGap: 8,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
});
