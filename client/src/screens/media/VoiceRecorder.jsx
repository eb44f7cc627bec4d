import { MAX_VOICE_SECONDS, SECOND_MS } from '@mayfly/protocol/limits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { appActivity } from '../../device/appActivity';
import { useRecorder } from '../../device/recorder';
import { Button } from '../parts/Button.jsx';
import { Note } from '../parts/Note.jsx';
import { GUTTER } from '../parts/themes.js';
import { useAction } from '../parts/useAction.js';
import { AttachProblem } from './AttachProblem.jsx';
import { formatSeconds } from './format.js';

const TICK_MS = 200;

/** Records one take for `onRecorded`. The limit, or leaving the app, ends the take and keeps it. */
export const VoiceRecorder = ({ error, onRecording, onRecorded }) => {
    const { colors } = useTheme();
    const startTake = useRecorder();
    const take = useRef(null);
    const isMounted = useRef(true);
    const [startedAt, setStartedAt] = useState(null);
    const [seconds, setSeconds] = useState(0);
    const isRecording = startedAt !== null;

    const start = async () => {
        take.current = await startTake();
        if (isMounted.current) {
            setStartedAt(performance.now());
            onRecording(true);
        } else {
            take.current.cancel();
        }
    };
    const finish = async () => {
        const ending = take.current;
        take.current = null;
        setStartedAt(null);
        try {
            await onRecorded(await ending.finish());
        } finally {
            setSeconds(0);
            onRecording(false);
        }
    };
    const toggle = useAction(() => (take.current ? finish() : start()));
    const stop = useEffectEvent(() => take.current && toggle.run());

    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
            take.current?.cancel();
        };
    }, []);

    useEffect(() => {
        if (startedAt === null) {
            return undefined;
        }
        const ticker = setInterval(() => {
            const elapsed = (performance.now() - startedAt) / SECOND_MS;
            setSeconds(Math.min(Math.floor(elapsed), MAX_VOICE_SECONDS));
            if (elapsed >= MAX_VOICE_SECONDS) {
                stop();
            }
        }, TICK_MS);
        const stopWatching = appActivity.subscribe((now) => now === 'background' && stop());
        return () => {
            clearInterval(ticker);
            stopWatching();
        };
    }, [startedAt]);

    return (
        <View style={styles.recorder}>
            <View>
                <Text
                    role="timer"
                    variant="displaySmall"
                    style={[styles.clock, isRecording && { color: colors.error }]}
                >
                    {formatSeconds(seconds)}
                </Text>
                <Note centered>
                    {`${isRecording ? 'Recording. It stops at' : 'Up to'} ${formatSeconds(MAX_VOICE_SECONDS)}`}
                </Note>
            </View>
            {!isRecording && <AttachProblem error={toggle.error ?? error} />}
            <Button
                icon={isRecording ? 'stop' : 'microphone'}
                accessibilityLabel={isRecording ? 'Stop' : 'Record'}
                danger={isRecording}
                busy={toggle.busy}
                onPress={toggle.run}
            >
                {isRecording ? 'Stop' : 'Record'}
            </Button>
        </View>
    );
};

const styles = StyleSheet.create({
    recorder: { paddingHorizontal: GUTTER, paddingTop: 8, gap: 20 },
    clock: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
