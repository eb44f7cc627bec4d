import { READER_IDLE_MS, SECOND_MS } from '@mayfly/protocol/limits';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { Icon, Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { TARGET } from '../parts/themes.js';
import { READER_THEME } from './theme.js';
import { useAnnouncement } from './useAnnouncement.js';

const { colors } = READER_THEME;

const IDLE_SECONDS = READER_IDLE_MS / SECOND_MS;
const WARNING_SECONDS = 10;
// A sliding finger touches at every frame. The ring restarts, and moves, only this often.
const TICK_MS = 250;

const selectRound = ({ idleUntil }) => idleUntil && Math.floor(idleUntil / TICK_MS);

/** The seconds until Reader closes by itself. It only shows the time: the reading rules keep it. */
export const IdleRing = ({ reader }) => {
    const round = useStore(reader.store, selectRound);
    const [seconds, setSeconds] = useState(IDLE_SECONDS);
    const isLate = seconds <= WARNING_SECONDS;
    const warning = isLate ? 'Touch to keep reading' : null;
    useAnnouncement(warning);

    return (
        <View>
            <Pressable
                role="button"
                aria-label="Keep open"
                onPress={() => reader.touch()}
                style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
                <CountdownCircleTimer
                    key={round}
                    isPlaying={round !== null}
                    duration={IDLE_SECONDS}
                    updateInterval={TICK_MS / SECOND_MS}
                    size={38}
                    strokeWidth={3}
                    colors={isLate ? colors.lastSeconds : colors.primary}
                    trailColor={colors.outlineVariant}
                    onUpdate={setSeconds}
                >
                    {({ color }) =>
                        round === null ? (
                            <Icon source="pause" size={18} color={color} />
                        ) : (
                            <Text role="timer" allowFontScaling={false} style={styles.seconds}>
                                {seconds}
                            </Text>
                        )
                    }
                </CountdownCircleTimer>
            </Pressable>
            <View role="status" style={styles.below}>
                {warning && <Text style={styles.warning}>{warning}</Text>}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    target: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
    pressed: { opacity: 0.6 },
    seconds: { fontSize: 14, fontWeight: '600', fontVariant: ['tabular-nums'] },
    below: {
        position: 'absolute',
        top: TARGET + 2,
        right: 0,
        width: 280,
        alignItems: 'flex-end',
        pointerEvents: 'none',
    },
    warning: {
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: 10,
        overflow: 'hidden',
        fontSize: 13,
        fontWeight: '600',
        color: colors.background,
        backgroundColor: colors.lastSeconds,
    },
});
