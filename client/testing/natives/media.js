// The pickers, photo encoder, recorder and player. Each leaves its files where the real one does,
// in Expo's own in-memory file system.

const mockMedia = {
    /** Permissions that the user refuses: camera, microphone. */
    refused: new Set(),
    /** `{bytes, name}` for the next picker or recording, or null to back out. */
    next: null,
    /** What the photo encoder writes, whatever it reads. */
    encoded: null,
    /** The size and format that it was last asked for. */
    saved: null,
    isRecording: false,
    players: new Set(),
    /** Scripts sent to the web view. */
    injected: [],

    write: (path, bytes) => {
        const { File, Paths } = require('expo-file-system');
        const file = new File(Paths.document.parentDirectory, path);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        file.write(new Uint8Array(bytes));
        return file.uri;
    },

    ask: (permission) => async () => ({ granted: !mockMedia.refused.has(permission) }),

    pickInto: (folder) => async () => {
        if (!mockMedia.next) {
            return { canceled: true, assets: null };
        }
        const { bytes, name } = mockMedia.next;
        if (require('react-native').Platform.OS === 'ios') {
            mockMedia.write('tmp/app.mayfly.messenger-Inbox/copy', bytes);
            mockMedia.write(`cache/${folder}/original`, bytes);
        }
        return {
            canceled: false,
            assets: [{ uri: mockMedia.write(`cache/${folder}/picked`, bytes), name }],
        };
    },
};

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
    requestCameraPermissionsAsync: mockMedia.ask('camera'),
    launchCameraAsync: mockMedia.pickInto('ImagePicker'),
    launchImageLibraryAsync: mockMedia.pickInto('ImagePicker'),
}));

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
    getDocumentAsync: mockMedia.pickInto('DocumentPicker'),
}));

jest.mock('expo-image-manipulator', () => ({
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: {
        manipulate: () => {
            let size = { width: 8000, height: 6000 };
            const saveAsync = async ({ format }) => {
                mockMedia.saved = { ...size, format };
                return { uri: mockMedia.write('cache/ImageManipulator/saved', mockMedia.encoded) };
            };
            return {
                resize: (to) => (size = to),
                renderAsync: async () => ({ ...size, saveAsync, release: () => {} }),
                release: () => {},
            };
        },
    },
}));

jest.mock('expo-audio', () => {
    const recorder = {
        prepareToRecordAsync: async () => {
            const folder = require('react-native').Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
            recorder.uri = mockMedia.write(`cache/${folder}/recording.m4a`, mockMedia.next.bytes);
        },
        record: () => (mockMedia.isRecording = true),
        stop: async () => (mockMedia.isRecording = false),
    };
    return {
        RecordingPresets: { HIGH_QUALITY: {} },
        requestRecordingPermissionsAsync: mockMedia.ask('microphone'),
        setAudioModeAsync: async () => {},
        useAudioRecorder: () => recorder,
    };
});

jest.mock('expo-video', () => {
    const { useEffect, useState } = require('react');
    const createPlayer = (source) => {
        const listeners = new Set();
        const setPlaying = (playing) => () => {
            player.playing = playing;
            listeners.forEach(({ event, listener }) => event === 'playingChange' && listener());
        };
        const player = {
            source,
            status: 'readyToPlay',
            playing: false,
            currentTime: 0,
            duration: 2,
            allowsExternalPlayback: true,
            play: setPlaying(true),
            pause: setPlaying(false),
            addListener: (event, listener) => {
                const entry = { event, listener };
                listeners.add(entry);
                return { remove: () => listeners.delete(entry) };
            },
        };
        return player;
    };
    const useVideoPlayer = (source, setUp) => {
        const [player] = useState(() => {
            const created = createPlayer(source);
            setUp(created);
            return created;
        });
        useEffect(() => {
            mockMedia.players.add(player);
            return () => mockMedia.players.delete(player);
        }, [player]);
        return player;
    };
    return { useVideoPlayer, VideoView: 'VideoView' };
});

jest.mock('@expo/dom-webview', () => {
    const { createElement, useImperativeHandle } = require('react');
    const WebView = ({ ref, ...props }) => {
        useImperativeHandle(ref, () => ({
            injectJavaScript: (script) => mockMedia.injected.push(script),
        }));
        return createElement('DomWebView', { ...props, testID: 'dom-web-view' });
    };
    return { WebView };
});

// In development it asks where Metro is.
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));

// It fails at import without its native half.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

export { mockMedia as media };
