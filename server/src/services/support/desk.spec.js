import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@mayfly/protocol/limits';
import { PAGE_TICKETS, ticketReference } from '@mayfly/protocol/support';

import { startServer } from '../../../../testing/server.js';
import { idsOf, refusal, tally, useServer } from '../../../../testing/wire-suite.js';
import * as support from '../../../../testing/wire-support.js';
import { signUp, times, WireClient } from '../../../../testing/wire.js';

const { asOwner, atDesk, deskTicket, fileTicket, listIds, startTrial, STAFF } = support;

const options = {
    env: { ...support.WITH_STAFF.env, SUPPORT_PRIORITY_HOURS: '2', SUPPORT_STANDARD_HOURS: '10' },
};
const server = useServer(() => options);
const person = async (fields) => {
    const client = await signUp(server, { keys: 0, ...fields });
    client.socket.close();
    return client;
};
const post = (client, { id }, action, body) =>
    client.http('POST', `/support/queue/${id}/${action}`, body);
const queue = (filters) => listIds(first, 'queue', filters);

let first, second, user;
beforeAll(async () => {
    [first, second] = await Promise.all(STAFF.map((email) => person({ email })));
});
beforeEach(async () => {
    await server.db.collection('tickets').deleteMany({});
    user = await person();
});

test('of two who answer or take a ticket at once, on two processes, exactly one does', async () => {
    const twin = await startServer({ env: { ...options.env, MONGODB_URL: server.mongodbUrl } });
    try {
        const rivals = [first, new WireClient(twin, second)];
        const tickets = await times(20, () => fileTicket(user));
        for (const [index, ticket] of tickets.entries()) {
            const isAnswer = index % 2 === 0;
            const replies = await times(2, (side) =>
                isAnswer
                    ? post(rivals[side], ticket, 'replies', { body: 'Mine.' })
                    : post(rivals[side], ticket, 'assignee', { assigneeId: rivals[side].userId }),
            );
            expect(tally(replies)).toEqual({ ok: 1, conflict: 1 });
            const stored = await deskTicket(first, ticket);
            expect(stored.assigneeId).toBe(rivals[replies.findIndex(({ ok }) => ok)].userId);
            expect(stored.replies).toHaveLength(Number(isAnswer));
        }
    } finally {
        await twin.stop();
    }
});

test('only the holder answers or closes; anyone on the staff adds a note or takes over', async () => {
    const ticket = await fileTicket(user);
    await atDesk(first, ticket, 'assignee', { assigneeId: first.userId });
    expect(await post(second, ticket, 'replies', { body: 'Hi' })).toMatchObject(
        refusal('conflict'),
    );
    expect(await post(second, ticket, 'close')).toMatchObject(refusal('conflict'));
    await atDesk(second, ticket, 'notes', { body: 'I know this one.' });
    expect(
        await post(first, ticket, 'assignee', { assigneeId: user.userId, fromId: first.userId }),
    ).toMatchObject(refusal('invalid'));

    await atDesk(first, ticket, 'assignee', { assigneeId: second.userId, fromId: first.userId });
    const answer = { id: randomUUID(), body: 'Fixed.', close: true };
    await times(3, () => atDesk(second, ticket, 'replies', answer));
    expect(await deskTicket(first, ticket)).toMatchObject({
        status: 'closed',
        closedBy: 'staff',
        unread: true,
        user: { email: user.email, plan: 'free' },
        replies: [{ from: 'staff', authorId: second.userId, body: 'Fixed.' }],
        notes: [{ authorId: second.userId, body: 'I know this one.' }],
        events: [
            { kind: 'assigned', actorId: first.userId, assigneeId: first.userId },
            { kind: 'assigned', actorId: first.userId, assigneeId: second.userId },
            { kind: 'closed', actorId: second.userId },
        ],
    });
});

test('staff cannot answer or close past a reply that they have not seen', async () => {
    const ticket = await fileTicket(user);
    await asOwner(user, ticket, 'replies', { body: 'One more thing.' });
    for (const action of ['replies', 'close']) {
        expect(await post(first, ticket, action, { body: 'Done.', seenReplies: 0 })).toMatchObject(
            refusal('conflict'),
        );
    }
    expect((await atDesk(first, ticket, 'close', { seenReplies: 1 })).status).toBe('closed');
});

test('filters combine, and answered tickets come latest first', async () => {
    const premium = await person();
    await startTrial(premium);
    const [standard, mine, early, late] = await times(4, () => fileTicket(user));
    const priority = await fileTicket(premium);
    await atDesk(first, mine, 'assignee', { assigneeId: first.userId });
    await atDesk(second, early, 'replies', { body: 'Hi' });
    await server.advanceClock(3 * HOUR_MS);
    await atDesk(first, late, 'replies', { body: 'Hi' });

    expect(await queue({ priority: true })).toEqual([priority.id]);
    expect(await queue({ overdue: true, status: 'any' })).toEqual([priority.id]);
    expect(await queue({ assignee: 'me' })).toEqual([mine.id]);
    expect(await queue({ assignee: 'nobody' })).toEqual([priority.id, standard.id]);
    expect(await queue({ assignee: 'nobody', priority: false })).toEqual([standard.id]);
    expect(await queue({ status: 'answered' })).toEqual([late.id, early.id]);
    expect(await queue({ status: 'answered', assignee: 'me' })).toEqual([late.id]);
    expect(await queue({ status: 'closed' })).toEqual([]);
    expect(await queue({ status: 'closed', overdue: true })).toEqual([]);
    for (const query of ['status=lost', 'after=1', 'search=a&search=b', 'priority=maybe']) {
        expect(await first.http('GET', `/support/queue?${query}`)).toMatchObject(
            refusal('invalid'),
        );
    }
});

test('search finds the starts of words anywhere in a ticket, and reads no character as a pattern', async () => {
    const named = await person({ name: 'Zoë Sender' });
    const refund = await fileTicket(named, { subject: 'Refunds (C++)', body: 'Café bill .*' });
    const other = await fileTicket(user, { subject: '无法登录账户', body: 'لا أستطيع الدخول' });
    await atDesk(first, other, 'notes', { body: 'Escalated' });
    await atDesk(first, other, 'replies', { body: 'Reinstall it', close: true });

    const reference = `#${ticketReference(refund.id)}`;
    for (const search of ['REFUND', 'cafe ref', '(c++', 'zoe', named.email, reference]) {
        expect([search, await queue({ search })]).toEqual([search, [refund.id]]);
    }
    for (const search of ['登录', 'الدخول', 'escalate', 'reinstall']) {
        expect([search, await queue({ search })]).toEqual([search, [other.id]]);
    }
    for (const search of ['.*', 'r.fund', '^(a+)+$x', '{"$ne":1}', 'refund reinstall', '\\']) {
        expect([search, await queue({ search })]).toEqual([search, []]);
    }
    expect(await queue({ search: 'reinstall', status: 'open' })).toEqual([]);
});

test('pages neither skip nor repeat tickets with one deadline, and no filter scans or sorts', async () => {
    const owners = await times(5, () => person());
    const tickets = await times(100, (index) => fileTicket(owners[index % owners.length]));
    await server.db.collection('tickets').updateMany({}, { $set: { rank: 1 } });

    await server.db.command({ profile: 2 });
    for (const filters of [{}, { assignee: 'nobody' }, { overdue: true }, { status: 'any' }]) {
        expect(await queue(filters)).toEqual(idsOf(tickets));
    }
    expect((await queue({ search: 'broke' })).sort()).toEqual(idsOf(tickets));
    await server.db.command({ profile: 0 });

    const reads = await server.db
        .collection('system.profile')
        .find({ 'command.find': 'tickets' })
        .toArray();
    expect(reads).toHaveLength(5 * Math.ceil(tickets.length / PAGE_TICKETS));
    for (const { planSummary, hasSortStage } of reads) {
        expect([planSummary.split(' ')[0], hasSortStage]).toEqual(['IXSCAN', undefined]);
    }
});

test('the summary counts the queue and compares first answers over the last 30 days', async () => {
    const premium = await person();
    await startTrial(premium);
    const [quick, slow, waiting] = await times(3, () => fileTicket(premium));
    const [standard, mine] = await times(2, () => fileTicket(user));
    await atDesk(first, mine, 'assignee', { assigneeId: first.userId });
    for (const [hours, ticket] of [
        [1, quick],
        [2, slow],
        [5, standard],
        [1, quick],
    ]) {
        await server.advanceClock(hours * HOUR_MS);
        await atDesk(first, ticket, 'replies', { body: 'Hi' });
    }
    await atDesk(first, waiting, 'notes', { body: 'A note is no answer.' });

    const { counts, firstAnswer, staff } = await first.http('GET', '/support/summary');
    const about = (hours) => expect.closeTo(hours * HOUR_MS, -5);
    expect(counts).toEqual({ open: 2, overdue: 1, mine: 1 });
    expect(firstAnswer).toEqual({
        priority: { count: 2, inTime: 1, medianMs: about(2) },
        standard: { count: 1, inTime: 1, medianMs: about(8) },
    });
    expect(staff.map(({ email }) => email)).toEqual(STAFF);

    await server.advanceClock(31 * DAY_MS);
    expect((await first.http('GET', '/support/summary')).firstAnswer.priority).toEqual({
        count: 0,
        inTime: 0,
        medianMs: null,
    });
});

test('the tickets of a member of staff who deletes their account go back to the queue', async () => {
    const ticket = await fileTicket(user);
    await atDesk(second, ticket, 'assignee', { assigneeId: second.userId });
    await second.http('DELETE', '/me');
    expect(await queue({ assignee: 'nobody' })).toEqual([ticket.id]);
});
