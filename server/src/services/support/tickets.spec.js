import { randomUUID } from 'node:crypto';

import { HINTS } from '@mayfly/protocol/events';
import { DAY_MS, HOUR_MS } from '@mayfly/protocol/limits';
import * as limits from '@mayfly/protocol/support';

import { dumpDatabase, setPlan } from '../../../../testing/wire-storage.js';
import { refusal, tally, useServer } from '../../../../testing/wire-suite.js';
import * as support from '../../../../testing/wire-support.js';
import { signUp, times } from '../../../../testing/wire.js';

const { asOwner, atDesk, deskTicket, fileTicket, listIds, ownTicket, startTrial } = support;

const server = useServer(() => support.WITH_STAFF);
const clients = [];
const person = async (email) => {
    const client = await signUp(server, { email, keys: 0 });
    clients.push(client);
    return client;
};
const hoursLeft = ({ dueAt }) => Math.round((new Date(dueAt) - server.now()) / HOUR_MS);
const answer = (ticket) => atDesk(staff, ticket, 'replies', { body: 'Try this.' });
const addTo = (client, ticket) => asOwner(client, ticket, 'replies', { body: 'Still broken.' });

let staff;
beforeAll(async () => {
    staff = await person(support.STAFF[0]);
});
afterAll(() => clients.forEach(({ socket }) => socket.close()));

test('priority and deadline come from the plan, whatever the request says', async () => {
    const client = await person();
    const free = await fileTicket(client, { priority: true, dueAt: new Date(0), status: 'closed' });
    expect(free).toMatchObject({
        userId: client.userId,
        subject: 'Help',
        body: 'It broke.',
        priority: false,
        status: 'open',
        diagnostics: null,
        replies: [],
    });
    expect(hoursLeft(free)).toBe(48);

    await startTrial(client);
    const premium = await fileTicket(client, { priority: false });
    expect([premium.priority, hoursLeft(premium)]).toEqual([true, 4]);
});

test('a new premium ticket goes ahead of a free one, until the free one has waited 44 hours', async () => {
    const [free, premium] = [await person(), await person()];
    await startTrial(premium);
    const old = await fileTicket(free);
    await server.advanceClock(43 * HOUR_MS);
    const ahead = await fileTicket(premium);
    await server.advanceClock(2 * HOUR_MS);
    const behind = await fileTicket(premium);

    const expected = [ahead.id, old.id, behind.id];
    const ours = async (filters) =>
        (await listIds(staff, 'queue', filters)).filter((id) => expected.includes(id));
    expect(await ours()).toEqual(expected);
    expect(await ours({ overdue: true })).toEqual([]);

    await server.advanceClock(3.5 * HOUR_MS);
    expect(await ours({ overdue: true })).toEqual([ahead.id, old.id]);
    expect((await deskTicket(staff, old)).overdue).toBe(true);
    expect((await deskTicket(staff, behind)).overdue).toBe(false);
});

test('adding to an open ticket keeps its deadline, and reopening counts it again', async () => {
    const client = await person();
    const ticket = await fileTicket(client);
    await server.advanceClock(10 * HOUR_MS);
    expect((await addTo(client, ticket)).dueAt).toBe(ticket.dueAt);

    expect((await answer(ticket)).status).toBe('answered');
    expect(await listIds(staff, 'queue')).not.toContain(ticket.id);
    const reopened = await addTo(client, ticket);
    expect([reopened.status, hoursLeft(reopened)]).toEqual(['open', 48]);

    expect(await asOwner(client, ticket, 'close')).toMatchObject({ closedBy: 'user' });
    await server.advanceClock(5 * DAY_MS);
    const again = await addTo(client, ticket);
    expect([again.status, again.closedBy, hoursLeft(again)]).toEqual(['open', null, 48]);
});

test('upgrading raises unfinished tickets, and never puts a deadline back', async () => {
    const client = await person();
    const nearlyDue = await fileTicket(client);
    await server.advanceClock(46 * HOUR_MS);
    const [fresh, closed] = [await fileTicket(client), await fileTicket(client)];
    await asOwner(client, closed, 'close');
    await startTrial(client);

    expect(await deskTicket(staff, nearlyDue)).toMatchObject({
        priority: true,
        dueAt: nearlyDue.dueAt,
    });
    expect(hoursLeft(await deskTicket(staff, fresh))).toBe(4);
    expect((await deskTicket(staff, closed)).priority).toBe(false);
});

test('a ticket is raised even if it races the upgrade, or the upgrade is cut short', async () => {
    const client = await person();
    const [tickets] = await Promise.all([times(10, () => fileTicket(client)), startTrial(client)]);
    for (const ticket of tickets) {
        expect((await deskTicket(staff, ticket)).priority).toBe(true);
    }

    const other = await person();
    await fileTicket(other);
    await setPlan(server, other.userId);
    expect((await other.http('GET', '/support/tickets')).tickets[0].priority).toBe(true);
});

test('expiry lowers no ticket until it has been closed', async () => {
    const client = await person();
    await startTrial(client);
    const ticket = await fileTicket(client);
    await server.advanceClock(8 * DAY_MS);
    expect(await ownTicket(client, ticket)).toEqual(ticket);
    expect((await fileTicket(client)).priority).toBe(false);

    await answer(ticket);
    expect(hoursLeft(await addTo(client, ticket))).toBe(4);
    await asOwner(client, ticket, 'close');
    expect(await addTo(client, ticket)).toMatchObject({ priority: false, status: 'open' });
});

test('an answer is unread until its owner has seen the latest one', async () => {
    const client = await person();
    const ticket = await fileTicket(client);
    await asOwner(staff, ticket, 'replies', { body: 'First.' });
    const [first, second] = (await answer(ticket)).replies;
    expect((await ownTicket(client, ticket)).replies[0]).toEqual({
        id: first.id,
        from: 'staff',
        body: 'First.',
        createdAt: first.createdAt,
    });
    expect((await asOwner(client, ticket, 'read', { replyId: first.id })).unread).toBe(true);
    expect((await asOwner(client, ticket, 'read', { replyId: second.id })).unread).toBe(false);
});

test('a repeated ticket or reply is stored once', async () => {
    const client = await person();
    const [id, replyId] = [randomUUID(), randomUUID()];
    await times(5, () => fileTicket(client, { id }));
    await times(5, () => asOwner(client, { id }, 'replies', { id: replyId, body: 'More.' }));
    expect(await listIds(client, 'tickets')).toEqual([id]);

    await answer({ id });
    const repeated = await asOwner(client, { id }, 'replies', { id: replyId, body: 'More.' });
    expect([repeated.status, repeated.replies.length]).toEqual(['answered', 2]);
    await expect(fileTicket(await person(), { id })).rejects.toMatchObject({ code: 'conflict' });
});

test("nobody reaches another person's ticket, and only staff reach the desk", async () => {
    const [owner, stranger] = [await person(), await person()];
    const { id } = await fileTicket(owner);
    const body = { body: 'Hello', replyId: id, assigneeId: null };
    const post = (client, paths) =>
        Promise.all(paths.map((path) => client.http('POST', `/support/${path}`, body)));
    const get = (client, paths) =>
        Promise.all(paths.map((path) => client.http('GET', `/support/${path}`)));
    const under = (list, actions) => actions.map((action) => `${list}/${id}/${action}`);

    expect(await listIds(stranger, 'tickets')).toEqual([]);
    expect(
        tally([
            ...(await get(stranger, [`tickets/${id}`])),
            ...(await post(stranger, under('tickets', ['replies', 'read', 'close']))),
        ]),
    ).toEqual({ not_found: 4 });
    expect(
        tally([
            ...(await get(owner, ['queue', 'summary', `queue/${id}`])),
            ...(await post(owner, under('queue', ['replies', 'notes', 'assignee', 'close']))),
        ]),
    ).toEqual({ forbidden: 7 });
    expect(await stranger.heard(HINTS.ticketChanged)).toEqual([]);
});

test('notes and hand-overs change nothing that the owner can see or hear', async () => {
    const client = await person();
    const ticket = await fileTicket(client);
    const seen = async () => [
        await client.http('GET', '/support/tickets'),
        await ownTicket(client, ticket),
        await client.heard(HINTS.ticketChanged),
    ];
    const before = await seen();
    await server.advanceClock(HOUR_MS);
    await atDesk(staff, ticket, 'assignee', { assigneeId: staff.userId });
    await times(limits.MAX_THREAD_ENTRIES, () => atDesk(staff, ticket, 'notes', { body: 'Shh' }));
    expect(await seen()).toEqual(before);

    await expect(atDesk(staff, ticket, 'notes', { body: 'Shh' })).rejects.toMatchObject({
        code: 'too_large',
    });
    expect((await addTo(client, ticket)).version).toBe(ticket.version + 1);
    await answer(ticket);
    expect(JSON.stringify(await seen())).not.toMatch(new RegExp(`Shh|${staff.userId}`));
});

test('lengths are counted in characters as people see them', async () => {
    const client = await person();
    const file = (fields) =>
        client.http('POST', '/support/tickets', { subject: 'A', body: 'B', ...fields });
    const family = '👨‍👩‍👧';
    const full = {
        subject: family.repeat(limits.MAX_SUBJECT_CHARS),
        body: family.repeat(limits.MAX_TICKET_CHARS),
    };
    expect((await file(full)).ticket).toMatchObject(full);
    for (const field of ['subject', 'body']) {
        for (const value of [`${full[field]}x`, ' \n ', { $ne: '' }, undefined]) {
            expect(await file({ [field]: value })).toMatchObject(refusal('invalid', { field }));
        }
    }
});

test('tickets are limited by the hour, but a repeat is free, and long lists come in pages', async () => {
    const client = await person();
    const batch = () => times(limits.TICKETS_PER_HOUR, () => fileTicket(client));
    const first = await batch();
    await expect(fileTicket(client)).rejects.toMatchObject({ code: 'rate_limited' });
    expect(await fileTicket(client, { id: first[0].id })).toEqual(first[0]);

    await server.advanceClock(HOUR_MS);
    const newestFirst = [...first, ...(await batch())]
        .map(({ createdAt, id }) => `${createdAt} ${id}`)
        .sort()
        .reverse();
    expect(await listIds(client, 'tickets')).toEqual(newestFirst.map((key) => key.split(' ')[1]));
});

test('a thread that its owner has filled can still be answered, and replies are limited by the hour', async () => {
    const client = await person();
    const [ticket, other] = [await fileTicket(client), await fileTicket(client)];
    const reply = ({ id }) => client.http('POST', `/support/tickets/${id}/replies`, { body: 'Hi' });
    const { MAX_THREAD_ENTRIES: room, REPLIES_PER_HOUR: rate } = limits;
    expect(tally(await times(room + 1, () => reply(ticket)))).toEqual({ ok: room, too_large: 1 });
    expect((await answer(ticket)).status).toBe('answered');
    expect(tally(await times(rate - room, () => reply(other))).rate_limited).toBe(1);
});

test('deleting an account removes its tickets, even those being filed', async () => {
    const client = await person();
    const subject = `marker${randomUUID().slice(0, 8)}`;
    await atDesk(staff, await fileTicket(client, { subject }), 'notes', { body: subject });
    await Promise.all([
        times(10, () => client.http('POST', '/support/tickets', { subject, body: 'Late' })),
        client.http('DELETE', '/me'),
    ]);
    expect(await dumpDatabase(server)).not.toContain(subject);
    expect(await staff.heard(HINTS.ticketChanged)).toContainEqual(
        expect.objectContaining({ ticketId: null, desk: true }),
    );
});
