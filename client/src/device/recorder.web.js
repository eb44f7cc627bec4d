import { FORMATS } from '@mayfly/protocol/attachments';
import { MAX_VOICE_SECONDS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import toWav from 'audiobuffer-to-wav';

import { files } from '../storage/files';
import { denied } from './permissions';

// Wideband speech: 2 MB a minute.
const SAMPLES_PER_SECOND = 16_000;

const openMicrophone = () =>
    navigator.mediaDevices.getUserMedia({ audio: true }).catch(({ name }) => {
        throw name === 'NotAllowedError'
            ? denied('the microphone')
            : new Refusal('no_microphone', 'No microphone is connected, or another app has it.');
    });

/** Browsers record formats that iPhones cannot play, and share no encoder for one that they can. */
const asWav = async (recording) => {
    const decoder = new OfflineAudioContext(1, 1, SAMPLES_PER_SECOND);
    const decoded = await decoder.decodeAudioData(await recording.arrayBuffer()).catch(() => {
        throw new Refusal('too_short', 'That was too short to hear. Record it again.');
    });
    const length = Math.min(decoded.length, MAX_VOICE_SECONDS * SAMPLES_PER_SECOND);
    const mixer = new OfflineAudioContext(1, length, SAMPLES_PER_SECOND);
    const source = new AudioBufferSourceNode(mixer, { buffer: decoded });
    source.connect(mixer.destination);
    source.start();
    const mono = await mixer.startRendering();
    const file = files.scratch.adopt(new Blob([toWav(mono)], { type: FORMATS.wav }));
    return { file, durationSec: mono.duration };
};

const start = async () => {
    const stream = await openMicrophone();
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise((resolve) => {
        recorder.ondataavailable = ({ data }) => resolve(data);
    });
    const stop = () => {
        recorder.stop();
        stream.getTracks().forEach((track) => track.stop());
    };
    recorder.start();
    return {
        finish: async () => {
            stop();
            return asWav(await recorded);
        },
        cancel: stop,
    };
};

/** Gives `start()`, which resolves to a take: `finish()` gives its `{file}`, `cancel()` erases it. */
export const useRecorder = () => start;
