import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { signIn, until } from '../../../../testing/people.js';
import { startServer } from '../../../../testing/server.js';
import { STAFF, WITH_STAFF } from '../../../../testing/wire-support.js';
import { tray } from '../../../testing/natives/notifications';
import { signInOnPhone } from '../../../testing/phone';

let server;
beforeAll(async () => {
    server = await startServer(WITH_STAFF);
});
afterAll(() => server.stop());

const press = async (words) => {
    fireEvent.press(await screen.findByText(words));
};
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a subscriber files a ticket, is notified of the answer without its words, and reads it', async () => {
    const phone = await signInOnPhone(server);
    await press('Settings');
    await press('Subscription');
    await press('Start free trial');
    await screen.findByText(/Your plan: Premium until/);
    fireEvent.press(screen.getByLabelText('Back'));

    await press('Support');
    await press('New ticket');
    await type('Subject', 'No sound');
    await type('What happened?', 'Voice messages are silent.');
    await press('Attach app version and platform');
    await press('Send ticket');
    await screen.findByText(/Answer due/);
    fireEvent.press(screen.getByLabelText('Back'));

    const { desk } = (await signIn(server, { email: STAFF[0] })).messenger.support;
    desk.watch();
    const ticket = await until(desk.store, ({ rows }) => rows?.[0]);
    expect(ticket).toMatchObject({
        userId: phone.id,
        priority: true,
        diagnostics: { platform: Platform.OS },
    });
    await desk.answer(ticket, 'Check the mute switch.');
    await waitFor(() => expect(tray.shown.size).toBe(1));
    expect(JSON.stringify([...tray.shown])).not.toMatch(/mute|No sound/);

    await press('New reply');
    await screen.findByText(/^Mayfly Support/);
    await screen.findByText('Answered');
});

test('staff work the desk on a phone', async () => {
    const user = await signIn(server);
    const ticketId = await user.messenger.support.file({ subject: 'Lost phone', body: 'Help.' });
    await signInOnPhone(server, { email: STAFF[1] });
    await press('Settings');
    await press('Support desk');
    await press('Lost phone');
    await type('Reply to the user', 'Remove it under Devices.');
    await press('Send and close');
    await screen.findByText('Not seen yet');
    const { store } = user.messenger.support;
    const ticket = await until(
        store,
        ({ tickets }) => tickets[ticketId].unread && tickets[ticketId],
    );
    expect(ticket).toMatchObject({ status: 'closed', replies: [{ from: 'staff' }] });
});
