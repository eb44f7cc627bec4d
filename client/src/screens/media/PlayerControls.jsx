import { StyleSheet, View } from 'react-native';
import { ProgressBar, useTheme } from 'react-native-paper';

import { IconButton } from '../parts/Button.jsx';
import { Note } from '../parts/Note.jsx';
import { formatSeconds } from './format.js';

const SKIP_SECONDS = 10;
// Players stop a little short of the duration that they report.
const END_SECONDS = 0.3;

export const PlayerControls = ({ player }) => {
    const { colors } = useTheme();
    const { playing, position, duration } = player;
    const hasEnded = duration > 0 && duration - position < END_SECONDS;

    const play = () => {
        if (hasEnded) {
            player.seek(0);
        }
        player.play();
    };
    const skipButton = (icon, label, seconds) => (
        <IconButton
            icon={icon}
            label={`${label} ${SKIP_SECONDS} seconds`}
            iconColor={colors.onSurface}
            onPress={() => player.seek(Math.min(Math.max(position + seconds, 0), duration))}
        />
    );

    return (
        <View style={styles.controls}>
            <IconButton
                icon={playing ? 'pause' : 'play'}
                label={playing ? 'Pause' : 'Play'}
                iconColor={colors.onPrimary}
                containerColor={colors.primary}
                onPress={playing ? player.pause : play}
            />
            <View style={styles.time}>
                <View style={styles.track}>
                    <ProgressBar
                        aria-label="Played"
                        style={{ backgroundColor: colors.outlineVariant }}
                        animatedValue={duration && position / duration}
                    />
                </View>
                <Note small style={styles.clock}>
                    {`${formatSeconds(hasEnded ? Math.round(duration) : position)} / ${formatSeconds(Math.round(duration))}`}
                </Note>
            </View>
            {skipButton('rewind-10', 'Back', -SKIP_SECONDS)}
            {skipButton('fast-forward-10', 'Forward', SKIP_SECONDS)}
        </View>
    );
};

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', padding: 8 },
    time: { flex: 1, gap: 6, paddingTop: 10, paddingHorizontal: 12 },
    track: { height: 4 },
    clock: { fontVariant: ['tabular-nums'] },
});
