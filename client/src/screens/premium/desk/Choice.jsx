import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { TARGET } from '../../parts/themes.js';

/** One of a row of tabs, underlined when chosen. */
export const Tab = ({ label, chosen, onPress }) => {
    const { colors } = useTheme();
    return (
        <TouchableRipple
            role="tab"
            aria-selected={chosen}
            onPress={onPress}
            style={[styles.tab, { borderColor: chosen ? colors.primary : 'transparent' }]}
        >
            <Text
                variant="labelLarge"
                style={{ color: chosen ? colors.primary : colors.onSurfaceVariant }}
            >
                {label}
            </Text>
        </TouchableRipple>
    );
};

export const Tabs = ({ style, children }) => (
    <View role="tablist" style={[styles.tabs, style]}>
        {children}
    </View>
);

/** A filter that is on or off. Paper's Chip is too low for a thumb. */
export const Toggle = ({ label, chosen, onPress }) => {
    const { colors } = useTheme();
    const look = chosen
        ? { backgroundColor: colors.primary, borderColor: colors.primary }
        : { borderColor: colors.outline };
    return (
        <TouchableRipple
            role="checkbox"
            aria-checked={chosen}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.pill, look]}>
                <Text
                    variant="labelMedium"
                    style={{ color: chosen ? colors.onPrimary : colors.onSurface }}
                >
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    );
};

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row', flexWrap: 'wrap' },
    tab: {
        minHeight: TARGET,
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderBottomWidth: 2,
    },
    target: { minHeight: TARGET, justifyContent: 'center', borderRadius: 12 },
    pill: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: 16, borderWidth: 1 },
});
