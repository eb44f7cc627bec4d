import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const MAX_SHOWN = 999;

/** A count in a pill, or nothing for none. What it counts must be said in the label around it. */
export const Badge = ({ count, style }) => {
    const { colors } = useTheme();
    const ground = { backgroundColor: colors.primary, borderColor: colors.header };
    return count ? (
        <View aria-hidden style={[styles.badge, ground, style]}>
            <Text maxFontSizeMultiplier={1.4} style={[styles.count, { color: colors.onPrimary }]}>
                {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
            </Text>
        </View>
    ) : null;
};

const styles = StyleSheet.create({
    badge: { minWidth: 21, paddingHorizontal: 5, borderRadius: 14, borderWidth: 1 },
    count: { fontSize: 12, lineHeight: 19, fontWeight: '600', textAlign: 'center' },
});
