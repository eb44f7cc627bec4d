import { CALLS } from '@mayfly/protocol/events';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { signIn, startDirect } from '../../../testing/people.js';
import { startServer } from '../../../testing/server.js';
import { appState } from '../../testing/natives/appState';
import { tray } from '../../testing/natives/notifications';
import { screenCapture } from '../../testing/natives/screenCapture';
import {
    layOut,
    layOutTimeline,
    openConversation,
    signInOnPhone,
    storedOnPhone,
} from '../../testing/phone';

const LINES = ['marker-one is first\n', 'marker-two is second\n', 'marker-three is last'];
const TEXT = LINES.join('');

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.stop());

afterEach(() => {
    jest.restoreAllMocks();
});

/** The markers anywhere in the view tree, hidden views and labels included. */
const markersInTree = () =>
    screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(({ props }) =>
        Object.values(props)
            .flat()
            .flatMap((value) => (typeof value === 'string' && value.match(/marker-\w+/g)) || []),
    );

const press = async (label) => {
    fireEvent.press(await screen.findByRole('button', { name: label }));
};

const untilClosed = () =>
    waitFor(() => expect(screen.queryByTestId('reader')).not.toBeOnTheScreen());

const gate = () => {
    let open;
    const opened = new Promise((resolve) => (open = resolve));
    return { opened, open };
};

/** A phone with one sealed message, in its conversation. */
const receive = async () => {
    const [phone, sender] = await Promise.all([signInOnPhone(server), signIn(server)]);
    const id = await sender.send(await startDirect(sender, phone), TEXT);
    await phone.receive(id);
    await openConversation('Sender');
    await layOutTimeline();
    return { phone, sender, id };
};

const tapBubble = async () => fireEvent.press(await screen.findByTestId('sealed'));

const openFirstMessage = async () => {
    await tapBubble();
    await press('Open message');
};

/** Plays the system's part in wrapping: one line a paragraph. */
const wrap = async () => {
    layOut(await screen.findByTestId('masked-text'));
    const meter = await screen.findByTestId('line-meter', { includeHiddenElements: true });
    const lines = LINES.map((text) => ({ text, width: 200, height: 29 }));
    // `fireEvent` keeps events from a view that takes no touches.
    meter.props.onTextLayout({ nativeEvent: { lines } });
    await screen.findByText('3 lines');
};

describe('the shielded Reader', () => {
    test('claims nothing until it has explained, and shows nothing until the shield is up and the read is acknowledged', async () => {
        const { phone, sender, id } = await receive();
        const [raising, shieldUp, acknowledged] = [gate(), gate(), gate()];
        jest.spyOn(screenCapture, 'whileRaising').mockImplementation(() => {
            raising.open();
            return shieldUp.opened;
        });
        const claim = jest.fn(async (proceed) => {
            const reply = await proceed();
            await acknowledged.opened;
            return reply;
        });
        phone.line.once(CALLS.read, claim);

        await tapBubble();
        await press('Not now');
        await untilClosed();
        await openFirstMessage();
        await raising.opened;
        await screen.findByText('Opening…');
        await phone.messenger.refresh();
        expect(claim).not.toHaveBeenCalled();
        expect(markersInTree()).toEqual([]);

        shieldUp.open();
        await sender.receive(id, ({ status }) => status === 'read');
        expect(screenCapture.isBlocked).toBe(true);
        expect(markersInTree()).toEqual([]);

        acknowledged.open();
        const line = await screen.findByText('marker-two is second');
        expect(markersInTree()).toEqual(['marker-one', 'marker-two', 'marker-three']);
        expect(line.props.selectable).toBe(false);
        expect(screen.getByText('Read once · Screenshots blocked')).toBeVisible();
        expect(screenCapture.isBlocked).toBe(true);

        await press('Close and destroy');
        await untilClosed();
        expect(markersInTree()).toEqual([]);
        expect(screen.queryByTestId('sealed')).not.toBeOnTheScreen();
        await waitFor(() => expect(screenCapture.isBlocked).toBe(false));
    });

    test('hides during an interruption, and leaves nothing for the app switcher', async () => {
        await receive();
        await openFirstMessage();
        await screen.findByText('marker-one is first');

        appState.interrupt();
        await screen.findByText('Hidden while you are away');
        expect(markersInTree()).toEqual([]);
        appState.resume();
        await screen.findByText('marker-one is first');

        appState.change('background');
        await untilClosed();
        expect(markersInTree()).toEqual([]);
        expect(screenCapture.isBlocked).toBe(true);
        appState.change('active');
        expect(screen.queryByTestId('sealed')).not.toBeOnTheScreen();
    });

    test('does not open offline, and opens on a retry', async () => {
        const { phone } = await receive();
        phone.line.setOffline(true);

        await openFirstMessage();
        await screen.findByText('This needs a connection');
        expect(markersInTree()).toEqual([]);

        phone.line.setOffline(false);
        await phone.until(({ connection }) => connection === 'online');
        await press('Try again');
        expect(await screen.findByText('marker-one is first')).toBeVisible();
    });

    test('goes line by line for a screen reader, still behind the shield', async () => {
        jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);
        await receive();
        await openFirstMessage();
        await wrap();

        await press('Next line');
        await press('Next line');

        await waitFor(() => expect(markersInTree()).toEqual(['marker-two']));
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            'marker-two is second',
        );
        expect(screenCapture.isBlocked).toBe(true);
    });
});

describe('a shield that fails', () => {
    test('gives masked mode: only the line under the finger is in the view tree', async () => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
        jest.spyOn(screenCapture, 'whileRaising').mockRejectedValue(new Error('No key window'));
        await receive();
        await openFirstMessage();
        await wrap();
        const surface = screen.getByTestId('masked-text').props;
        const at = (y) => ({
            nativeEvent: { locationX: 80, locationY: y, pageY: 100 + y, touches: [{}] },
        });
        expect(screen.getByText('Read once · Masked')).toBeVisible();
        expect(screen.getAllByTestId('masked-line')).toHaveLength(3);
        expect(markersInTree()).toEqual([]);

        surface.onResponderGrant(at(86));
        await waitFor(() => expect(markersInTree()).toEqual(['marker-one']));
        surface.onResponderMove(at(174));
        await waitFor(() => expect(markersInTree()).toEqual(['marker-three']));
        surface.onResponderRelease();
        await waitFor(() => expect(markersInTree()).toEqual([]));
    });
});

describe('check 7: a screenshot in Reader', () => {
    test('gives the sender a notice, even one who was offline', async () => {
        // Android reports a screenshot only when it has not blocked it.
        jest.replaceProperty(screenCapture, 'isRealDevice', Platform.OS === 'ios');
        const { phone, sender, id } = await receive();
        sender.line.setOffline(true);
        await openFirstMessage();
        await screen.findByRole('button', { name: 'Close and destroy' });

        const reported = phone.line.once(CALLS.screenshot, (proceed) => proceed());
        screenCapture.takeScreenshot();
        await reported;
        sender.line.setOffline(false);

        const { screenshots } = await sender.receive(id, (sent) => sent.screenshots[phone.id]);
        expect(Object.keys(screenshots)).toEqual([phone.id]);
    });

    test("shows on the sender's bubble", async () => {
        const [phone, recipient] = await Promise.all([
            signInOnPhone(server, { name: 'Sender' }),
            signIn(server, { name: 'Recipient' }),
        ]);
        const id = await phone.send(await startDirect(phone, recipient), TEXT);
        await recipient.receive(id);
        await openConversation('Recipient');
        await layOutTimeline();

        const reader = await recipient.openReader(id);
        recipient.ports.shield.takeScreenshot();

        const bubble = await screen.findByTestId('outgoing');
        expect(await within(bubble).findByText(/Screenshot taken/)).toBeVisible();
        reader.release();
    });
});

test('a notification leads the whole App to the message, and no text reaches it, a log or storage', async () => {
    const logs = ['debug', 'info', 'log', 'warn', 'error'].map((level) =>
        jest.spyOn(console, level),
    );
    const [phone, sender] = await Promise.all([signInOnPhone(server), signIn(server)]);
    const conversationId = await startDirect(sender, phone);
    await phone.relaunch();
    await screen.findByLabelText('Connected');

    await sender.send(conversationId, TEXT);
    await waitFor(() => expect(tray.shown.size).toBe(1));
    expect(JSON.stringify([...tray.shown])).not.toMatch(/marker|Sender/);
    tray.tap(`message:${conversationId}`);
    await layOutTimeline();
    await openFirstMessage();
    await screen.findByText('marker-one is first');

    const logged = logs.flatMap(({ mock }) => mock.calls).join();
    expect(logged + server.output() + (await storedOnPhone())).not.toContain('marker');

    await phone.relaunch();
    expect(await screen.findByLabelText(/^Sender, Nothing to read/)).toBeVisible();
});
