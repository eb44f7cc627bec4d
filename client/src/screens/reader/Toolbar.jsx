import { StyleSheet, View } from 'react-native';

import { Note } from '../parts/Note.jsx';
import { READER_THEME } from './theme.js';

/** The bar under a message. */
export const Toolbar = ({ left, note, children }) => (
    <View style={styles.bar}>
        {left}
        <Note style={styles.note}>{note}</Note>
        {children}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        padding: 8,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: READER_THEME.colors.outlineVariant,
    },
    note: { flex: 1, fontVariant: ['tabular-nums'] },
});
