import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { Button } from './Button.jsx';
import { explain } from './explain.js';
import { GUTTER } from './themes.js';

// A longer sentence has its actions below it on a phone.
const SHORT_CHARS = 60;

const TONES = {
    info: { ground: 'row', ink: 'onSurface', icon: 'information-outline' },
    warning: { ground: 'warningContainer', ink: 'onWarningContainer', icon: 'alert-outline' },
    error: { ground: 'errorContainer', ink: 'onErrorContainer', icon: 'alert-circle-outline' },
};

/** A sentence that stays while it is true. `flush` runs edge to edge; an action is `{label, onPress, busy}`. */
export const Banner = ({ tone = 'info', icon, action, otherAction, flush, children }) => {
    const { colors } = useTheme();
    const look = TONES[tone];
    const color = colors[look.ink];
    return (
        <View
            role={tone === 'info' ? undefined : 'alert'}
            style={[styles.banner, !flush && styles.card, { backgroundColor: colors[look.ground] }]}
        >
            <View
                style={[styles.sentence, action && children?.length > SHORT_CHARS && styles.long]}
            >
                <Icon source={icon ?? look.icon} size={20} color={color} />
                <Text variant="bodyMedium" style={[styles.text, { color }]}>
                    {children}
                </Text>
            </View>
            <View style={styles.actions}>
                {[otherAction, action].filter(Boolean).map(({ label, ...button }) => (
                    <Button key={label} mode="text" textColor={color} {...button}>
                        {label}
                    </Button>
                ))}
            </View>
        </View>
    );
};

/** Says why an action failed. Draws nothing without an error. */
export const Problem = ({ error, ...props }) =>
    error ? (
        <Banner tone="error" {...props}>
            {explain(error)}
        </Banner>
    ) : null;

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingHorizontal: GUTTER,
    },
    card: { borderRadius: 12 },
    sentence: { flexGrow: 1, flexBasis: 200, flexDirection: 'row', gap: 12, paddingVertical: 10 },
    long: { flexBasis: 340, flexShrink: 1 },
    text: { flex: 1 },
    actions: { flexDirection: 'row', marginRight: -8 },
});
