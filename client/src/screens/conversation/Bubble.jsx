import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { formatClock } from '../parts/time.js';

const ROUND = 18;
const JOINED = 6;

/**
 * The shape that every message shares: a type icon, a title, the time, and `children` below.
 * `paint` is `{ground, edge, ink, quiet, disc, icon}`. Bubbles in a run join along their `side`.
 */
export const Bubble = ({ side, joins, paint, icon, title, at, footer, children, ...press }) => {
    const shape = {
        backgroundColor: paint.ground,
        borderColor: paint.edge ?? paint.ground,
        [`borderTop${side}Radius`]: joins.above ? JOINED : ROUND,
        [`borderBottom${side}Radius`]: JOINED,
    };
    return (
        <View style={[styles.bubble, shape]}>
            <TouchableRipple role="button" {...press}>
                <View style={styles.content}>
                    <View style={[styles.disc, { backgroundColor: paint.disc }]}>
                        <Icon source={icon} size={20} color={paint.icon} />
                    </View>
                    <View style={styles.texts}>
                        <View style={styles.heading}>
                            <Text
                                variant="titleSmall"
                                numberOfLines={1}
                                style={[styles.title, { color: paint.ink }]}
                            >
                                {title}
                            </Text>
                            <Text variant="bodySmall" style={{ color: paint.quiet }}>
                                {formatClock(at)}
                            </Text>
                        </View>
                        {children}
                    </View>
                </View>
            </TouchableRipple>
            {footer}
        </View>
    );
};

const styles = StyleSheet.create({
    bubble: {
        flexShrink: 1,
        minWidth: 212,
        maxWidth: 300,
        borderWidth: 1,
        borderRadius: ROUND,
        overflow: 'hidden',
    },
    content: { flexDirection: 'row', gap: 10, padding: 9, paddingRight: 13 },
    disc: { alignSelf: 'flex-start', marginTop: 1, padding: 9, borderRadius: 19 },
    texts: { flexGrow: 1, flexShrink: 1 },
    heading: {
        flexDirection: 'row',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        gap: 12,
    },
    title: { flexShrink: 1, fontSize: 15 },
});
