// Two server processes on one database, so that nothing but the database can decide a race.
import { randomUUID } from 'node:crypto';

import { CALLS } from '@mayfly/protocol/events';
import {
    KEY_STOCK,
    MAX_CODE_TRIES,
    MAX_DEVICES,
    MAX_GROUP_MEMBERS,
    MESSAGE_LIFETIME_MS,
    MINUTE_MS,
} from '@mayfly/protocol/limits';

import { setPlan, storedContent } from '../../../testing/wire-storage.js';
import { NO_CONTENT, synced, tally, useServer } from '../../../testing/wire-suite.js';
import {
    inTurn,
    must,
    newEmail,
    newKeys,
    newPair,
    newRegistration,
    randomBase64,
    request,
    signIn,
    signUp,
    signUpMany,
    times,
} from '../../../testing/wire.js';

const server = useServer();
const twin = useServer(() => ({ env: { MONGODB_URL: server.mongodbUrl } }));
const either = (index) => (index % 2 ? twin : server);
const httpOn = (index, { token }, method, path, body) =>
    request(either(index), method, path, { token, body });
const advanceClocks = (ms) => Promise.all([server.advanceClock(ms), twin.advanceClock(ms)]);

test('retract races read 500 times, with exactly one winner each time', async () => {
    const outcomes = await times(10, async (index) => {
        const { sender, recipient, conversationId } = await newPair(server);
        const reader = await recipient.through(either(index));
        await setPlan(server, sender.userId);
        const raced = await inTurn(50, async (turn) => {
            const { id: messageId } = await sender.send(conversationId);
            const retracting = sender.call(CALLS.retract, { messageId });
            // A retract first reads the sender's plan, so the read gives it a varying head start.
            await inTurn(turn % 8, () => reader.call('no such call'));
            const [read, retract] = await Promise.all([reader.read(messageId), retracting]);
            return { messageId, read, retract };
        });
        const { messages } = await sender.sync();
        return raced.map(({ messageId, read, retract }) => {
            const { status } = messages.find(({ id }) => id === messageId);
            return { code: [read.code ?? 'ok', retract.code ?? 'ok', status].join() };
        });
    });
    const {
        'ok,already_read,read': reads = 0,
        'gone,ok,retracted': retracts = 0,
        ...others
    } = tally(outcomes.flat());
    expect(others).toEqual({});
    expect(reads + retracts).toBe(500);
    expect(Math.min(reads, retracts)).toBeGreaterThan(0);
});

test('of three devices that open a message at once, exactly one gets it', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const others = await Promise.all(
        [server, twin].map((each) => signUp(each, { email: recipient.email })),
    );
    const sent = await times(100, () => sender.send(conversationId));
    for (const { id } of sent) {
        expect(
            tally(await Promise.all([recipient, ...others].map((device) => device.read(id)))),
        ).toEqual({ ok: 1, gone: 2 });
    }
});

test('a full group that reads at once is counted exactly, and leaves nothing', async () => {
    const [sender, ...readers] = await times(MAX_GROUP_MEMBERS, (index) =>
        signUp(either(index), { keys: 2 }),
    );
    const { id } = await sender.send(await sender.startGroup(readers), {
        body: randomBase64(50_000),
    });
    await Promise.all(readers.map((reader) => reader.readAndDestroy(id)));
    expect(await synced(sender, id)).toMatchObject({
        status: 'read',
        readCount: 49,
        recipientCount: 49,
    });
    expect(await storedContent(server, id)).toEqual(NO_CONTENT);
});

test('parallel takes never share a one-time key, also across a refill', async () => {
    const recipient = await signUp(server);
    const senders = await times(4, (index) => signUp(either(index)));
    const conversationIds = await Promise.all(
        senders.map((sender) => sender.startDirect(recipient)),
    );
    const [drafts] = await Promise.all([
        times(160, (index) => senders[index % 4].draft(conversationIds[index % 4])),
        recipient.uploadKeys({ oneTimeKeys: newKeys(20) }),
    ]);
    const spareId = recipient.registration.spareKey.id;
    const oneTime = drafts
        .map(({ envelopes }) => envelopes[0].keyId)
        .filter((id) => id !== spareId);
    expect(new Set(oneTime).size).toBe(oneTime.length);
    expect(oneTime.length + (await recipient.sync()).keysLeft).toBe(KEY_STOCK + 20);
});

test('the same take, upload or send made twice at once has the effect of one', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const senders = [sender, await sender.through(twin)];
    const oneTimeKeys = newKeys(10);
    await times(6, (index) =>
        must(httpOn(index, recipient, 'POST', '/devices/keys', { oneTimeKeys })),
    );
    await times(30, async () => {
        const id = randomUUID();
        const drafts = await times(4, (index) =>
            senders[index % 2].draft(conversationId, { id, body: randomBase64(20_000) }),
        );
        const replies = await times(4, (index) =>
            must(senders[index % 2].call(CALLS.send, drafts[index])),
        );
        expect(new Set(replies.map(({ message }) => message.createdAt)).size).toBe(1);
        // Body and envelope come from the same one of the four.
        const { body, envelope } = await must(recipient.read(id));
        expect(drafts.find((draft) => draft.body === body).envelopes).toEqual([envelope]);
    });
    expect((await recipient.sync()).keysLeft).toBe(KEY_STOCK + 10 - 30);
    await advanceClocks(MINUTE_MS);
    await server.sweep();
    expect(await server.db.collection('bodies').countDocuments()).toBe(30);
});

test('parallel adds stop at the cap of 50', async () => {
    const creator = await signUp(server);
    const people = await times(MAX_GROUP_MEMBERS + 9, () => signIn(server));
    const [inside, outside] = [people.slice(0, 45), people.slice(45)];
    const id = await creator.startGroup(inside);
    await Promise.all(
        outside.map(({ email }) => must(creator.http('POST', '/contacts', { email }))),
    );
    const replies = await Promise.all(
        outside.map(({ userId }, index) =>
            httpOn(index, creator, 'POST', `/conversations/${id}/members`, { userId }),
        ),
    );
    expect(tally(replies)).toEqual({ ok: 4, group_full: 10 });
    expect((await creator.sync()).conversations[0].members).toHaveLength(MAX_GROUP_MEMBERS);
});

test('parallel registrations stop at ten devices', async () => {
    const email = newEmail();
    const early = await inTurn(MAX_DEVICES - 3, () => signUp(server, { email, keys: 0 }));
    await advanceClocks(60 * MINUTE_MS);
    const late = await inTurn(8, () => signIn(server, email));
    const replies = await Promise.all(
        late.map((client, index) => httpOn(index, client, 'POST', '/devices', newRegistration())),
    );
    expect(tally(replies)).toEqual({ ok: 3, too_many_devices: 5 });
    expect((await early[0].sync()).user.devices).toHaveLength(MAX_DEVICES);
});

test('a pair has one direct conversation, whoever starts it', async () => {
    await times(10, async () => {
        const pair = await times(2, () => signIn(server));
        await times(2, (index) =>
            must(pair[index].http('POST', '/contacts', { email: pair[1 - index].email })),
        );
        const replies = await times(2, (index) =>
            must(
                httpOn(index, pair[index], 'POST', '/conversations', {
                    kind: 'direct',
                    memberIds: [pair[1 - index].userId],
                }),
            ),
        );
        expect(replies[0].conversation).toEqual(replies[1].conversation);
        expect((await pair[0].sync()).conversations).toHaveLength(1);
    });
});

test('parallel guesses share five tries, and a right code works once', async () => {
    const guess = (index, email, code) =>
        request(either(index), 'POST', '/auth/verify', { body: { email, code } });
    await times(10, async () => {
        const [guessed, known] = [newEmail(), newEmail()];
        await Promise.all(
            [guessed, known].map((email) =>
                request(server, 'POST', '/auth/email', { body: { email } }),
            ),
        );
        await times(MAX_CODE_TRIES, (index) => guess(index, guessed, '111111'));
        expect((await guess(0, guessed, '000000')).code).toBe('wrong_code');
        expect(tally(await times(4, (index) => guess(index, known, '000000')))).toEqual({
            ok: 1,
            wrong_code: 3,
        });
    });
});

test.each([
    [
        'member',
        (conversationId, { userId }) => `/conversations/${conversationId}/members/${userId}`,
    ],
    ['device', (_conversationId, { deviceId }) => `/devices/${deviceId}`],
    ['account', () => '/me'],
])('a %s removed during sends keeps no envelope', async (_kind, pathFor) => {
    await times(5, async () => {
        const [sender, stayer, leaver] = await signUpMany(server, 3);
        const conversationId = await sender.startGroup([stayer, leaver]);
        const drafts = await times(20, () => sender.draft(conversationId));
        await Promise.all([
            must(httpOn(1, leaver, 'DELETE', pathFor(conversationId, leaver))),
            times(4, (lane) =>
                inTurn(5, (turn) => sender.call(CALLS.send, drafts[lane * 5 + turn])),
            ),
        ]);
        for (const { id, recipientCount } of (await sender.sync()).messages) {
            expect(recipientCount).toBe(1);
            expect((await storedContent(server, id)).envelopes).toMatchObject([
                { deviceId: stayer.deviceId },
            ]);
        }
    });
});

test('the limit on sends holds across processes', async () => {
    const { sender, conversationId } = await newPair(server);
    const senders = [sender, await sender.through(twin)];
    const draft = await sender.draft(conversationId);
    const replies = await times(700, (index) => senders[index % 2].call(CALLS.send, draft));
    const { ok, rate_limited: refused } = tally(replies);
    // The other process may be left with a lease that it has not used.
    expect([ok > 570, ok <= 600, ok + refused]).toEqual([true, true, 700]);
    await advanceClocks(MINUTE_MS);
    expect((await sender.call(CALLS.send, draft)).ok).toBe(true);
});

test('two sweeps at once expire and purge everything, and spend each key once', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const sent = await times(40, () => sender.send(conversationId));
    await advanceClocks(2 * MESSAGE_LIFETIME_MS + MINUTE_MS);
    await Promise.all([server.sweep(), twin.sweep()]);
    expect((await sender.sync()).messages).toEqual([]);
    expect((await recipient.sync()).spentKeyIds.sort()).toEqual(
        sent.map(({ envelopes }) => envelopes[0].keyId).sort(),
    );
});
