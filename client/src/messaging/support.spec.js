import { DAY_MS, HOUR_MS, SECOND_MS } from '@mayfly/protocol/limits';
import { MAX_THREAD_ENTRIES, PAGE_TICKETS, TICKETS_PER_HOUR } from '@mayfly/protocol/support';

import { signIn, stopEveryone, until } from '../../../testing/people.js';
import { startServer } from '../../../testing/server.js';
import { STAFF, WITH_STAFF } from '../../../testing/wire-support.js';
import { times } from '../../../testing/wire.js';
import { offline } from './failures.js';
import { selectTickets } from './support/views.js';

let server;
beforeAll(async () => {
    server = await startServer(WITH_STAFF);
});
afterAll(() => server.stop());

const stored = () => server.db.collection('tickets');
const untilSupport = (client, predicate) => until(client.messenger.support.store, predicate);
const untilDesk = (client, predicate) => until(client.messenger.support.desk.store, predicate);
const untilSent = (client) => untilSupport(client, ({ pending }) => pending.length === 0);
const file = (client) => client.messenger.support.file({ subject: 'Help', body: 'It broke.' });

const openAtDesk = async (email, ticketId) => {
    const staff = await signIn(server, { email });
    const { desk } = staff.messenger.support;
    desk.watch();
    desk.select(ticketId);
    return { staff, desk, ticket: await untilDesk(staff, ({ ticket }) => ticket) };
};

let user;
beforeEach(async () => {
    await stored().deleteMany({});
    user = await signIn(server);
});
afterEach(stopEveryone);

test('a ticket and its replies go once and in order, through a restart and lost answers', async () => {
    user.line.setOffline(true);
    const id = await file(user);
    await Promise.all(['One', 'Two'].map((text) => user.messenger.support.reply(id, text)));
    await user.start();
    expect(selectTickets(user.messenger.support.store.getState())).toMatchObject([
        { id, status: 'unsent', replies: [{ body: 'One' }, { body: 'Two' }] },
    ]);

    user.line.dropReply('fileTicket').then(() => user.line.dropReply('replyToTicket'));
    user.line.setOffline(false);
    await untilSent(user);
    expect(await stored().find().toArray()).toMatchObject([
        { _id: id, diagnostics: null, replies: [{ body: 'One' }, { body: 'Two' }] },
    ]);
});

test('a reply that the server refuses is kept with the reason, and holds up nothing', async () => {
    const id = await file(user);
    await untilSent(user);
    const filler = { id: 'filler', from: 'user', body: 'x' };
    await stored().updateOne(
        { _id: id },
        { $set: { replies: Array(MAX_THREAD_ENTRIES).fill(filler) } },
    );
    await user.messenger.support.reply(id, 'Do not lose this');
    const next = await file(user);
    const [entry] = await untilSupport(user, (state) => state.tickets[next] && state.pending);
    expect(entry).toMatchObject({ refused: true, request: { body: 'Do not lose this' } });
    expect(entry.problem).toContain('no room');

    await stored().updateOne({ _id: id }, { $set: { replies: [] } });
    await user.messenger.support.retry(entry.request.id);
    await untilSupport(user, ({ tickets }) => tickets[id].replies.length === 1);
});

test('an answer raises one notification without content, even if it came while offline', async () => {
    const id = await file(user);
    await untilSent(user);
    const { desk, ticket } = await openAtDesk(STAFF[0], id);
    user.line.setOffline(true);
    await desk.addNote(ticket, 'A note');
    await desk.answer(ticket, 'An answer');
    user.line.setOffline(false);
    await untilSupport(user, ({ tickets }) => tickets[id].unread);
    await user.messenger.support.markRead(id);
    expect(user.messenger.support.store.getState().tickets[id].unread).toBe(false);
    expect(user.ports.push.notifications).toEqual([{ kind: 'ticket', id }]);
});

test('an answer sent again after a failure is stored once, and a colleague is turned away', async () => {
    const id = await file(user);
    await untilSent(user);
    const [first, second] = await Promise.all(STAFF.map((email) => openAtDesk(email, id)));
    first.staff.line.once('answerTicket', async (proceed) => {
        await proceed();
        throw offline();
    });
    await expect(first.desk.answer(first.ticket, 'Mine')).rejects.toMatchObject({
        code: 'offline',
    });
    await first.desk.answer(first.ticket, 'Mine');
    await expect(second.desk.answer(second.ticket, 'No, mine')).rejects.toMatchObject({
        code: 'conflict',
    });
    await untilDesk(second.staff, ({ ticket }) => ticket.assigneeId === first.staff.id);
    expect((await stored().findOne()).replies).toMatchObject([{ body: 'Mine' }]);

    await user.messenger.account.deleteAccount();
    await untilDesk(second.staff, ({ ticketError }) => ticketError?.code === 'not_found');
});

test('the queue loads page by page, and every loaded page stays live', async () => {
    for (let hour = 0; hour < 2; hour++) {
        await server.advanceClock(HOUR_MS);
        await times(TICKETS_PER_HOUR, () => file(user));
        await untilSent(user);
    }
    const { _id: id } = await stored().findOne({}, { sort: { rank: -1 } });
    const { staff, desk } = await openAtDesk(STAFF[0], id);
    await untilDesk(staff, ({ rows, hasMore }) => hasMore && rows.length === PAGE_TICKETS);
    desk.loadMore();
    await untilDesk(staff, ({ rows }) => rows.length === 2 * TICKETS_PER_HOUR);
    await user.messenger.support.close(id);
    await untilDesk(staff, ({ rows }) => rows.length === 2 * TICKETS_PER_HOUR - 1);
    expect(desk.store.getState().rows.map((row) => row.id)).not.toContain(id);
});

test('after a restored backup, the device follows the server back', async () => {
    const [kept, lost] = [await file(user), await file(user)];
    await untilSent(user);
    const backup = await stored().findOne({ _id: kept });
    await user.messenger.support.close(kept);
    await stored().deleteMany({});
    await stored().insertOne(backup);
    await user.restart();
    const tickets = await untilSupport(user, (state) => state.loaded && state.tickets);
    expect([tickets[kept].status, tickets[lost]]).toEqual(['open', undefined]);
});

test('Premium ends on time on a device that is offline', async () => {
    await user.messenger.premium.purchase('monthly');
    await user.messenger.account.updateProfile({ themeId: 'night' });
    await server.advanceClock(30 * DAY_MS - 2 * SECOND_MS);
    await user.messenger.refresh();
    user.line.setOffline(true);
    await user.until((state) => state.user.plan === 'free');
    expect(user.state().user.themeId).toBe('default');
});
