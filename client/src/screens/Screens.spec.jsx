import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { freePort } from '../../../launcher/processes.js';
import { startServer } from '../../../testing/server.js';
import { signIn, startDirect } from '../../../testing/people.js';
import { setPlan } from '../../../testing/wire-storage.js';
import { tray } from '../../testing/natives/notifications';
import { keychain } from '../../testing/natives/storage';
import {
    launchApp,
    layOutTimeline,
    openConversation,
    signInOnPhone,
    storedOnPhone,
} from '../../testing/phone';
import { App } from '../App';

let server;
beforeAll(async () => {
    server = await startServer();
});
afterAll(() => server.stop());

const tap = async (label) => fireEvent.press(await screen.findByLabelText(label));
const tapText = async (text) => fireEvent.press((await screen.findAllByText(text)).at(-1));
const type = async (label, text) => {
    const field = await screen.findByLabelText(label);
    fireEvent.changeText(field, text);
    await screen.findByDisplayValue(text);
    return field;
};

/** Every use of the keychain fails during `work`, and the app is expected to log that. */
const whileLocked = async (work) => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    keychain.locked = true;
    try {
        await work();
    } finally {
        keychain.locked = false;
        logged.mockRestore();
    }
};

test('from choosing a server to a group, verification and signing out', async () => {
    const friend = await signIn(server, { name: 'Friend' });
    await AsyncStorage.clear();
    render(<App />);

    await type('Server address', 'not an address');
    await tapText('Connect');
    await screen.findByText('Enter an address like mayfly.example.com.');
    await type('Server address', `http://127.0.0.1:${await freePort()}`);
    await tapText('Connect');
    await screen.findByText(/^No Mayfly server answered there/);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    await type('Server address', server.url);
    await tapText('Connect');
    await screen.findByText(`Server: ${new URL(server.url).host}`);

    await type('E-mail address', 'phone@example.com');
    await tapText('Continue');
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), ' 000 000 ');
    await type('Your name', 'Phone');
    await tapText('Start messaging');
    await screen.findByText('No messages. Start a confidential conversation.');

    await tap('New conversation');
    await tapText('New group');
    await screen.findByText('Choose who is in the group.');
    await type('Name or e-mail address', friend.email);
    await tapText(`Find ${friend.email}`);
    await screen.findByText('You and Friend');
    await tapText('Next');
    await type('Group name', 'Door codes');
    await tapText('Create');
    await layOutTimeline();
    await screen.findByText(/You created the group/);

    const composer = await type('Message', 'marker-4417');
    expect(composer.props).toMatchObject({
        autoCorrect: false,
        spellCheck: false,
        importantForAutofill: 'no',
    });
    fireEvent(composer, 'keyPress', { nativeEvent: { key: 'Enter' } });
    expect(await storedOnPhone()).not.toContain('marker-4417');
    expect(screen.queryByTestId('outgoing')).toBeNull();
    await tap('Send');
    const id = await friend.until(
        ({ messages }) => Object.values(messages).flatMap(Object.keys)[0],
    );
    expect(await friend.read(id)).toMatchObject({ text: 'marker-4417' });
    await screen.findByText('Read');

    await tap('Door codes, group info');
    await tapText('Friend');
    await tapText('Mark as verified');
    await screen.findByText('Clear verification');
    await tap('Back');
    await screen.findByText('Leave group');
    await tap('Back');
    await screen.findByLabelText('Send');
    await tap('Back');

    await tap('Settings');
    await tapText('Sign out');
    await screen.findByText('Sign out?');
    await tapText('Sign out');
    await screen.findByLabelText('E-mail address');
    expect(await storedOnPhone()).not.toContain('Friend');
});

test('a notification opens its conversation, and a long press retracts', async () => {
    const phone = await signInOnPhone(server);
    const friend = await signIn(server, { name: 'Friend' });
    await setPlan(server, phone.id);
    await phone.messenger.refresh();
    const chat = await startDirect(friend, phone);
    await friend.send(chat, 'hello');

    await waitFor(() => expect(tray.shown.size).toBe(1));
    tray.tap([...tray.shown.keys()][0]);
    await layOutTimeline();
    within(await screen.findByTestId('sealed')).getByText('Friend');

    const id = await phone.send(chat, 'regretted');
    await friend.receive(id);
    fireEvent(await screen.findByTestId('outgoing'), 'longPress');
    await tap('Retract');
    await screen.findByText('Retracted');
    await friend.until(() => !friend.message(id));
});

test('a text that cannot be saved goes back to the composer, with the reason', async () => {
    const phone = await signInOnPhone(server);
    await startDirect(await signIn(server, { name: 'Friend' }), phone);
    await openConversation('Friend');
    await type('Message', 'keep me');

    await whileLocked(async () => {
        await tap('Send');
        await screen.findByText(/storage could not be used/);
    });
    screen.getByDisplayValue('keep me');

    await tap('Send');
    await layOutTimeline();
    await screen.findByText('Delivered');
});

test('a start that finds the keychain locked can be tried again', async () => {
    await launchApp(server);
    screen.unmount();
    await whileLocked(async () => {
        render(<App />);
        await screen.findByText('Mayfly could not start');
    });

    await tapText('Try again');
    await screen.findByLabelText('E-mail address');
});
