import { FORMATS } from '@mayfly/protocol/attachments';
import { MAX_VOICE_SECONDS } from '@mayfly/protocol/limits';
import {
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    useAudioRecorder,
} from 'expo-audio';

import { files } from '../storage/files';
import { requirePermission } from './permissions';

// AAC in an M4A file, which every device plays.
const VOICE = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

// While recording is allowed, iOS plays through the earpiece.
const allowRecording = (allowsRecording) =>
    setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** Gives `start()`, which resolves to a take: `finish()` gives its `{file}`, `cancel()` erases it. */
export const useRecorder = () => {
    const recorder = useAudioRecorder(VOICE);
    const stop = async () => {
        try {
            await recorder.stop();
        } finally {
            await allowRecording(false);
        }
    };
    return async () => {
        await requirePermission(requestRecordingPermissionsAsync, 'the microphone');
        try {
            await allowRecording(true);
            // Given options, iOS makes a new file. Its first one may have been swept.
            await recorder.prepareToRecordAsync(VOICE);
            recorder.record({ forDuration: MAX_VOICE_SECONDS });
        } catch (error) {
            files.scratch.sweepLeftovers();
            await allowRecording(false);
            throw error;
        }
        const { uri } = recorder;
        return {
            finish: async () => {
                try {
                    await stop();
                    return { file: await files.scratch.adopt(uri, FORMATS.m4a) };
                } finally {
                    files.scratch.sweepLeftovers();
                }
            },
            // A recorder that went with its screen has stopped already, and throws.
            cancel: () =>
                stop()
                    .catch(() => {})
                    .then(files.scratch.sweepLeftovers),
        };
    };
};
