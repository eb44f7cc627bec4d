import { randomBytes } from '@mayfly/protocol/sealing/cipher';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import nacl from 'tweetnacl';

import { appState } from '../../testing/natives/appState';
import { network } from '../../testing/natives/network';
import { tray } from '../../testing/natives/notifications';
import { screenCapture } from '../../testing/natives/screenCapture';
import { appActivity } from './appActivity';
import { loadCipher } from './cipher';
import { connectivity } from './connectivity';
import { loadDeviceInfo } from './deviceInfo';
import { push } from './push';
import { shield } from './shield';

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    appState.change('active');
});

describe('the shield', () => {
    test('stays up for a second Reader when the first one lowers its own', async () => {
        jest.useFakeTimers();
        const [first, second] = [await shield.raise(), await shield.raise()];

        first.lower();
        await jest.runAllTimersAsync();
        expect(screenCapture.isBlocked).toBe(true);

        second.lower();
        await jest.runAllTimersAsync();
        expect(screenCapture.isBlocked).toBe(false);
    });

    test("stays up in the background, where the switcher holds Reader's last frame", async () => {
        jest.useFakeTimers();
        const raised = await shield.raise();

        appState.change('background');
        raised.lower();
        await jest.runAllTimersAsync();
        expect(screenCapture.isBlocked).toBe(true);

        appState.change('active');
        await jest.runAllTimersAsync();
        expect(screenCapture.isBlocked).toBe(false);
    });

    test('is claimed by a real phone, and not by a simulator', async () => {
        expect(await loadDeviceInfo()).toMatchObject({
            platform: Platform.OS,
            supportsShield: true,
        });
        jest.replaceProperty(screenCapture, 'isRealDevice', false);
        expect(await loadDeviceInfo()).toMatchObject({ supportsShield: false });
    });
});

describe('the cipher', () => {
    test("agrees on tweetnacl's keys natively, and draws on the system's generator", async () => {
        const cipher = await loadCipher();
        const [ours, theirs] = [await cipher.keyPair(), nacl.box.keyPair()];

        expect(cipher.nativeJobs).toContain('agreement');
        expect(await cipher.agreement(ours)(theirs.publicKey)).toEqual(
            nacl.box.before(ours.publicKey, theirs.secretKey),
        );
        expect(randomBytes(32)).not.toEqual(randomBytes(32));
    });

    test('falls back to tweetnacl in a build without the native half', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        const { default: native } = jest.requireMock('react-native-quick-crypto');
        const missing = jest.requireMock('react-native-quick-crypto');
        Object.defineProperty(missing, 'default', {
            configurable: true,
            get: () => {
                throw new Error('Failed to get NitroModules');
            },
        });
        const cipher = await loadCipher();
        Object.defineProperty(missing, 'default', { value: native });

        expect(cipher.nativeJobs).toEqual([]);
        expect((await cipher.keyPair()).publicKey).toHaveLength(32);
    });

    test('a pause waits for a timer, but not for one that the background has stopped', async () => {
        const { pause } = await loadCipher();
        jest.useFakeTimers();
        const resumed = jest.fn();

        const pausing = pause().then(resumed);
        await Promise.resolve().then().then();
        expect(resumed).not.toHaveBeenCalled();

        appState.change('background');
        await Promise.all([pausing, pause()]);
        expect(resumed).toHaveBeenCalled();
    });
});

describe('notifications', () => {
    beforeEach(() => tray.shown.clear());

    test('say the same words for everyone, once a conversation', async () => {
        await push.register();
        await push.notify({ kind: 'message', id: 'first' });
        await push.notify({ kind: 'message', id: 'first' });

        expect([...tray.shown.values()].map(({ content }) => content)).toEqual([
            {
                title: 'Mayfly',
                body: 'You have a new sealed message.',
                data: { kind: 'message', id: 'first' },
            },
        ]);
    });

    test('deliver each tap once, also the one that started the app', async () => {
        await push.notify({ kind: 'message', id: 'first' });
        await push.notify({ kind: 'ticket', id: 'second' });
        const heard = [];

        tray.tap('message:first');
        const stop = push.onMessage((notice) => heard.push(notice));
        tray.tap('ticket:second');
        stop();
        push.onMessage((notice) => heard.push(notice))();

        expect(heard).toEqual([
            { kind: 'message', id: 'first' },
            { kind: 'ticket', id: 'second' },
        ]);
    });

    test('that the user has refused break nothing', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        jest.replaceProperty(tray, 'isAllowed', false);

        await push.register();
        await push.notify({ kind: 'message', id: 'first' });

        expect(tray.shown.size).toBe(0);
    });
});

test('any network counts as online, and nobody is probed to find out', async () => {
    const realFetch = Object.getOwnPropertyDescriptor(global, 'fetch');
    const probe = jest.fn(() => new Promise(() => {}));
    Object.defineProperty(global, 'fetch', { configurable: true, value: probe });
    const onChange = jest.fn();

    const stop = connectivity.subscribe(onChange);
    await waitFor(() => expect(onChange).toHaveBeenLastCalledWith(true));
    network.report(false);
    expect(onChange).toHaveBeenLastCalledWith(false);
    network.report(true);
    expect(onChange).toHaveBeenLastCalledWith(true);
    stop();
    Object.defineProperty(global, 'fetch', realFetch);

    expect(probe).not.toHaveBeenCalled();
});

test('a passing interruption is told apart from the background', () => {
    const heard = [];
    const stop = appActivity.subscribe((activity) => heard.push(activity));

    appState.interrupt();
    appState.resume();
    appState.change('background');
    stop();
    appState.change('active');

    expect(heard).toEqual(['inactive', 'active', 'background']);
});
