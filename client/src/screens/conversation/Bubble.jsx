import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { formatClock } from '../parts/time.js';

// One width for all: a bubble says nothing of how long its message is.
const WIDTH = 252;
const ROUND = 18;
const JOINED = 6;

/**
 * The shape that every message shares: a type icon, a title, and below it `children` and the time.
 * `paint` is `{ground, edge, ink, quiet, disc, icon}`. Bubbles in a run join along their `side`.
 */
export const Bubble = ({ side, joins, paint, icon, title, at, footer, children, ...press }) => {
    const { fontScale } = useWindowDimensions();
    const shape = {
        width: WIDTH * Math.max(1, fontScale),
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
                        <Text
                            variant="titleSmall"
                            numberOfLines={1}
                            style={[styles.title, { color: paint.ink }]}
                        >
                            {title}
                        </Text>
                        <View style={styles.lines}>
                            {children}
                            <Text variant="bodySmall" style={[styles.time, { color: paint.quiet }]}>
                                {formatClock(at)}
                            </Text>
                        </View>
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
        borderWidth: 1,
        borderRadius: ROUND,
        overflow: 'hidden',
    },
    content: { flexDirection: 'row', gap: 10, padding: 9, paddingRight: 13 },
    disc: { alignSelf: 'flex-start', marginTop: 1, padding: 9, borderRadius: 19 },
    texts: { flex: 1 },
    // The time shares the last line if there is room.
    lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 8 },
    title: { fontSize: 15, textAlign: 'left' },
    time: { marginLeft: 'auto', lineHeight: 18 },
});
