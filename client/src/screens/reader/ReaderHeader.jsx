import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { IconButton } from '../parts/Button.jsx';
import { Note } from '../parts/Note.jsx';
import { TARGET } from '../parts/themes.js';
import { IdleRing } from './IdleRing.jsx';
import { READER_THEME } from './theme.js';

const { colors } = READER_THEME;

const protectionOf = (shielded) => (shielded ? 'Screenshots blocked' : 'Masked');

export const ReaderHeader = ({ reader, title, isOpen, shielded }) => (
    <View style={styles.header}>
        <IconButton
            icon={isOpen ? 'close' : 'arrow-left'}
            label={isOpen ? 'Close and destroy' : 'Back'}
            iconColor={colors.onSurface}
            onPress={() => reader.close()}
        />
        <View style={styles.titles}>
            <Text role="heading" variant="titleMedium" numberOfLines={1} style={styles.title}>
                {title}
            </Text>
            <View style={styles.promise}>
                <Icon source="eye-off-outline" size={15} color={colors.onSurfaceVariant} />
                <Note small centered style={styles.words}>
                    {isOpen ? `Read once · ${protectionOf(shielded)}` : 'Read once'}
                </Note>
            </View>
        </View>
        <View style={styles.ring}>{isOpen && <IdleRing reader={reader} />}</View>
    </View>
);

const styles = StyleSheet.create({
    header: {
        zIndex: 1,
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 8,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.outlineVariant,
    },
    titles: { flex: 1, paddingHorizontal: 4, paddingVertical: 6 },
    title: { fontSize: 17, textAlign: 'center' },
    promise: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
    words: { flexShrink: 1 },
    ring: { width: TARGET },
});
