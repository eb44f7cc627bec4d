import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import QRCode from 'react-qr-code';

import { GUTTER } from '../parts/themes.js';

// In points. Two fit side by side on the narrowest phone.
const CODE_SIZE = 104;
const QUIET_ZONE = 8;
const GROUPS_PER_LINE = /(\d+ \d+) /g;

const Fingerprint = ({ owner, digits, testID }) => (
    <View style={styles.fingerprint}>
        <Text variant="labelLarge" numberOfLines={1} style={styles.owner}>
            {owner}
        </Text>
        {/* Black on white in every theme, or a scanner may not read it. */}
        <View accessible role="img" aria-label={`${owner}: QR code`} style={styles.code}>
            <QRCode value={digits} size={CODE_SIZE} />
        </View>
        <Text selectable variant="bodyLarge" testID={testID} style={styles.digits}>
            {digits.replace(GROUPS_PER_LINE, '$1\n')}
        </Text>
    </View>
);

/** A person's fingerprint with the user's own beside it, as digits and as QR codes. */
export const Fingerprints = ({ person, me }) => {
    const { colors } = useTheme();
    const ground = { backgroundColor: colors.row, borderColor: colors.outlineVariant };
    return (
        <View style={[styles.pair, ground]}>
            <Fingerprint owner={person.name} digits={person.fingerprint} testID="their-digits" />
            {me.fingerprint && (
                <Fingerprint owner="You" digits={me.fingerprint} testID="my-digits" />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    pair: {
        flexDirection: 'row',
        justifyContent: 'center',
        gap: GUTTER,
        padding: GUTTER,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    fingerprint: { flex: 1, maxWidth: 220, alignItems: 'center', gap: 10 },
    owner: { maxWidth: '100%' },
    code: { padding: QUIET_ZONE, borderRadius: 8, backgroundColor: 'white' },
    digits: { textAlign: 'center', fontVariant: ['tabular-nums'], letterSpacing: 1 },
});
