import { randomBytes } from 'node:crypto';

import { CHUNK_BYTES } from '@mayfly/protocol/attachments';
import { MAX_VOICE_SECONDS, SECOND_MS } from '@mayfly/protocol/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import {
    fixture,
    hasLocation,
    opaquePdf,
    readFile,
    sendFile,
} from '../../../../testing/attachments.js';
import { signIn, startDirect } from '../../../../testing/people.js';
import { startServer } from '../../../../testing/server.js';
import { appState } from '../../../testing/natives/appState';
import { media } from '../../../testing/natives/media';
import { layOut, layOutTimeline, openConversation, signInOnPhone } from '../../../testing/phone';
import { bytesOnPhone, connectTransfers, filesOnPhone } from '../../../testing/phoneFiles';

const HIDDEN_TOO = { includeHiddenElements: true };
const JPEG = Buffer.from('ffd8ffdb', 'hex');
const PAGE = { number: 1, count: 2, uri: 'data:image/jpeg;base64,', text: 'Words' };

let server;
let transfers;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.stop());

beforeEach(() => {
    transfers = connectTransfers();
    media.refused.clear();
    media.encoded = JPEG;
});

afterEach(() => {
    jest.restoreAllMocks();
});

const press = async (name) => {
    fireEvent.press(await screen.findByRole('button', { name }));
};
const untilNoFiles = () => waitFor(() => expect(filesOnPhone()).toEqual([]));

/** Plays pdf.js's part in the web view: calls one of the props that it was given. */
const fromWebView = async (actionId, ...args) => {
    const { onMessage } = (await screen.findByTestId('dom-web-view', HIDDEN_TOO)).props;
    const data = JSON.stringify({ type: '$$native_action', data: { uid: '1', actionId, args } });
    await onMessage({ nativeEvent: { data } });
    return media.injected.findLast((script) => script.includes(`"actionId":"${actionId}"`));
};

const converse = async () => {
    const [phone, other] = await Promise.all([signInOnPhone(server), signIn(server)]);
    const chat = await startDirect(other, phone);
    await openConversation('Sender');
    let isFirstRead = true;

    const nextId = () =>
        other.until(() => other.timeline(chat).find(({ kind }) => kind === 'incoming')?.id);
    return {
        phone,
        other,
        chat,
        choose: async (title, bytes, name) => {
            media.next = bytes && { bytes, name };
            if (!screen.queryByText('Attach')) {
                await press('Attach');
            }
            await press(new RegExp(`^\\W*${title}`));
        },
        /** Taps Send in the sheet, and resolves to what the other person reads. */
        send: async () => {
            fireEvent.press(await screen.findByText('Send'));
            const content = await readFile(other, await nextId());
            await untilNoFiles();
            return content;
        },
        /** Has the other person send a file, and taps its bubble. */
        tapIncoming: async (bytes, fileOptions) => {
            const id = await sendFile(other, chat, bytes, fileOptions);
            await phone.receive(id);
            await layOutTimeline();
            fireEvent.press(await screen.findByTestId('sealed'));
            if (isFirstRead) {
                isFirstRead = false;
                await press('Open message');
            }
            return id;
        },
    };
};

const closeReader = async () => {
    await press('Close and destroy');
    expect(filesOnPhone()).toEqual([]);
    await waitFor(() => expect(screen.queryByTestId('reader')).not.toBeOnTheScreen());
};

test('each kind is sent, and no copy of it stays on the phone', async () => {
    const { choose, send } = await converse();

    await choose('Take a photo', fixture('photo.heic'));
    await screen.findByText('Change');
    expect(filesOnPhone()).toEqual([expect.stringMatching(/^cache\/scratch\/.*\.jpeg$/)]);
    expect(await send()).toMatchObject({ type: 'photo', format: 'image/jpeg', bytes: JPEG });
    expect(media.saved).toEqual({ width: 4096, height: 3072, format: 'jpeg' });

    await choose('Video', fixture('located.mov'));
    const video = await send();
    expect([video.format, hasLocation(video.bytes)]).toEqual(['video/quicktime', false]);

    await choose('Document', Buffer.from('\ufeffCafé\r\n東京', 'utf16le'), 'NOTES.TXT');
    expect(await send()).toMatchObject({ name: 'NOTES.TXT', text: 'Café\n東京' });

    await choose('Document', fixture('letter.docx'), 'letter.docx');
    expect((await send()).text).toContain('The code is 4711');

    await choose('Voice', fixture('voice.m4a'));
    await press('Record');
    await press('Stop');
    expect(await send()).toMatchObject({ type: 'voice', format: 'audio/mp4' });
});

test('a PDF is sent only once its first page has been drawn, and is read a chunk at a time', async () => {
    const { choose, send } = await converse();
    await choose('Document', fixture('password.pdf'));
    await fromWebView('onFailed', 'pdf_password');
    await screen.findByText(/has a password/);
    await untilNoFiles();

    const pdf = opaquePdf(randomBytes(3 * CHUNK_BYTES));
    await choose('Document', pdf, 'plan.pdf');
    expect(await fromWebView('readBase64', 10, 30)).toContain(pdf.toString('base64', 10, 40));
    fireEvent.press(screen.getByText('Send'));
    await fromWebView('onPage', PAGE);
    await screen.findByText(/2 pages/);
    expect(transfers.upload).not.toHaveBeenCalled();

    const reads = jest.spyOn(
        Object.getPrototypeOf(new File(`file:///mock/${filesOnPhone()[0]}`).open()),
        'readBytes',
    );
    expect((await send()).bytes.equals(pdf)).toBe(true);
    expect(Math.max(...reads.mock.calls.flat())).toBe(CHUNK_BYTES);
});

test('a refused permission leads to Settings, and text still works', async () => {
    const { choose, other, chat } = await converse();
    const openSettings = jest.spyOn(Linking, 'openSettings');
    media.refused.add('camera').add('microphone');

    await choose('Take a photo', JPEG);
    await screen.findByText(/not allowed to use the camera/);
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    media.refused.delete('camera');
    await choose('Record a video', fixture('too-long.mp4'));
    await screen.findByText(Platform.OS === 'ios' ? /use the microphone/ : /longer than 3 minutes/);

    await choose('Voice', fixture('voice.m4a'));
    await press('Record');
    await screen.findByText(/not allowed to use the microphone/);
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(2);
    expect(filesOnPhone()).toEqual([]);

    await press('Close');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Still here');
    await press('Send');
    const { id } = await other.until(() => other.timeline(chat)[0]);
    expect((await other.read(id)).text).toBe('Still here');
});

test('a recording is kept when the app is left or the limit comes, and erased when discarded', async () => {
    const { choose } = await converse();
    await choose('Voice', fixture('voice.m4a'));
    const record = async () => {
        await press('Record');
        await screen.findByText(/^Recording/);
    };

    await record();
    await waitFor(() => {
        appState.change('background');
        expect(media.isRecording).toBe(false);
    });
    appState.change('active');
    await press('Re-record');
    expect(filesOnPhone()).toEqual([]);

    await record();
    const { now } = performance;
    performance.now = () => now.call(performance) + MAX_VOICE_SECONDS * SECOND_MS;
    await press('Re-record').finally(() => (performance.now = now));

    await record();
    await press('Close');
    expect(media.isRecording).toBe(true);
    await press('Discard');
    await untilNoFiles();
    expect(media.isRecording).toBe(false);
});

test('a video plays only inside Reader, and a kill in the middle leaves no plaintext', async () => {
    const { phone, tapIncoming } = await converse();
    await tapIncoming(fixture('located.mp4'), { type: 'video' });
    await press('Play');
    const [player] = media.players;
    expect(bytesOnPhone(player.source.uri).includes('ftyp')).toBe(true);
    expect(player).toMatchObject({ playing: true, allowsExternalPlayback: false });
    expect(screen.getByTestId('video').props).toMatchObject({
        surfaceType: 'textureView',
        nativeControls: false,
        fullscreenOptions: { enable: false },
        allowsPictureInPicture: false,
        allowsVideoFrameAnalysis: false,
    });

    appState.interrupt();
    await waitFor(() => expect(player.playing).toBe(false));
    expect(screen.getByTestId('zoomable-stage', HIDDEN_TOO)).not.toBeVisible();
    appState.resume();

    // A killed app tidies nothing, and it may have been in the middle of a pick as well.
    const deleting = jest.spyOn(File.prototype, 'delete').mockImplementation(() => {});
    for (const folder of [
        'ImagePicker',
        'DocumentPicker',
        'ImageManipulator',
        'ExpoAudio',
        'Audio',
    ]) {
        media.write(`cache/${folder}/copy`, JPEG);
    }
    media.write('document/queue/half-sealed', JPEG);
    const relaunching = phone.relaunch();
    deleting.mockRestore();
    expect(filesOnPhone()).toHaveLength(7);
    await relaunching;
    await untilNoFiles();
});

test('photos, voice and PDFs show in Reader and go with it, and a cut download spends no read', async () => {
    const { other, tapIncoming } = await converse();
    transfers.download.mockImplementationOnce(async (_url, file) => {
        file.write(new Uint8Array(10));
        throw new Error('Unable to download a file: connection reset');
    });
    const id = await tapIncoming(fixture('located.png'), { type: 'photo' });
    await screen.findByText('Try again');
    await other.settle();
    expect([other.message(id).readCount, filesOnPhone()]).toEqual([0, []]);
    await press('Try again');
    const { source, cachePolicy } = (await screen.findByTestId('picture')).props;
    expect([bytesOnPhone(source[0].uri), cachePolicy]).toEqual([fixture('located.png'), 'none']);
    await closeReader();

    await tapIncoming(fixture('voice.m4a'), { type: 'voice' });
    await press('Play');
    await screen.findByLabelText('Pause');
    await closeReader();
    expect(media.players.size).toBe(0);

    await tapIncoming(fixture('scan.pdf'), { name: 'scan.pdf' });
    await fromWebView('onPage', PAGE);
    await press('Next page');
    await waitFor(() => expect(media.injected.at(-1)).toContain('"page":2'));
    await press('Show only the words');
    await screen.findByText('Words');
    await closeReader();
});

test('without the shield, a photo shows only while a finger is on it', async () => {
    const { phone, tapIncoming } = await converse();
    phone.ports.deviceInfo.supportsShield = false;
    await tapIncoming(fixture('located.png'), { type: 'photo' });
    const stage = await screen.findByTestId('masked-stage');
    const peephole = () => screen.getByTestId('peephole', HIDDEN_TOO);
    layOut(stage);
    expect(peephole()).not.toBeVisible();

    const nativeEvent = { pageX: 200, pageY: 400, locationX: 200, locationY: 300 };
    await waitFor(() => {
        screen.getByTestId('masked-stage').props.onResponderGrant({ nativeEvent });
        expect(peephole()).toHaveStyle({ top: 204, height: 128 });
    });
    expect(peephole()).toBeVisible();
    stage.props.onResponderRelease();
    await waitFor(() => expect(peephole()).not.toBeVisible());
});
