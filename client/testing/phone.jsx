import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { signIn, stopEveryone } from '../../testing/people.js';
import { App } from '../src/App';
import { loadPorts } from '../src/device/ports';
import { Screens } from '../src/screens/Screens';
import { serverAddress } from '../src/storage/serverAddress';
import { appState } from './natives/appState';
import { tray } from './natives/notifications';
import { screenCapture } from './natives/screenCapture';
import { keychain } from './natives/storage';

const PHONE_SIZE = { x: 0, y: 0, width: 390, height: 640 };

// The stand-ins are one phone, so a spec runs one at a time. Other people are headless clients.
afterEach(async () => {
    cleanup();
    stopEveryone();
    // A shield comes down a moment after its Reader has gone, and only with the app in front.
    appState.change('active');
    await waitFor(() => expect(screenCapture.isBlocked).toBe(false));
});

const install = async (server) => {
    await AsyncStorage.clear();
    keychain.items.clear();
    tray.shown.clear();
    await serverAddress.save(server.url);
};

/** Nothing lays views out in Jest. This tells one that it fills a phone's screen. */
export const layOut = (view, size) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { ...PHONE_SIZE, ...size } } });

/** A fresh install of the whole App, at Welcome. */
export const launchApp = async (server) => {
    await install(server);
    render(<App />);
    await screen.findByLabelText('E-mail address');
};

/**
 * A fresh install, signed in and at the Inbox. It is a client of testing/people.js, with its `line`,
 * on the phone's real ports and behind the real screens.
 */
export const signInOnPhone = async (server, options) => {
    await install(server);
    const ports = await loadPorts({ serverUrl: server.url });
    const phone = await signIn(server, {
        name: 'Recipient',
        platform: Platform.OS,
        ports,
        ...options,
    });
    render(
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <Screens messenger={phone.messenger} />
            </SafeAreaProvider>
        </GestureHandlerRootView>,
    );
    await screen.findByLabelText('New conversation');

    /** Kills the app and starts the whole App on what it stored. `line` no longer applies. */
    phone.relaunch = async () => {
        screen.unmount();
        phone.stop();
        render(<App />);
        await screen.findByLabelText('New conversation');
    };
    return phone;
};

/** Gifted Chat draws its messages only once it has a size. */
export const layOutTimeline = async () => layOut(await screen.findByTestId('GC_WRAPPER'));

/** From the Inbox. Call `layOutTimeline` once the conversation has a message. */
export const openConversation = async (title) =>
    fireEvent.press(await screen.findByLabelText(new RegExp(`^${title}, `)));

/** All that the phone has stored, as text. */
export const storedOnPhone = async () =>
    JSON.stringify([
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
        [...keychain.items],
        [...tray.shown],
    ]);
