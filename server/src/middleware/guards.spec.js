import { randomUUID } from 'node:crypto';

import { CALLS, HINTS } from '@mayfly/protocol/events';
import { MAX_BODY_BYTES, MINUTE_MS } from '@mayfly/protocol/limits';
import supertest from 'supertest';

import { setPlan } from '../../../testing/wire-storage.js';
import { refusal, tally, useServer } from '../../../testing/wire-suite.js';
import {
    connect,
    inTurn,
    newEmail,
    newPair,
    randomBase64,
    request,
    signIn,
    signUp,
    times,
} from '../../../testing/wire.js';

const server = useServer();
const id = randomUUID();

describe('a token', () => {
    let badTokens;

    beforeAll(async () => {
        const [first, second] = await times(2, () => signUp(server));
        const secretOf = ({ token }) => token.split('.')[1];
        badTokens = [
            undefined,
            'nonsense',
            first.userId,
            `${first.userId}.${secretOf(second)}`,
            `${id}.${secretOf(first)}`,
        ];
    });

    test.each([
        'GET /me',
        'PATCH /me',
        'DELETE /me',
        'POST /devices',
        'POST /devices/keys',
        'DELETE /devices/:id',
        'POST /contacts',
        'PATCH /contacts/:id',
        'POST /conversations',
        'PATCH /conversations/:id',
        'POST /conversations/:id/members',
        'DELETE /conversations/:id/members/:id',
        'GET /sync',
    ])('is needed for %s', async (route) => {
        const [method, path] = route.replaceAll(':id', id).split(' ');
        for (const token of badTokens) {
            expect(await request(server, method, path, { token })).toEqual(
                refusal('unauthorized', { status: 401 }),
            );
        }
    });

    test('is needed for a socket, and must have a device', async () => {
        for (const token of [...badTokens, { $ne: null }, 7]) {
            await expect(connect(server, token)).rejects.toMatchObject({ code: 'unauthorized' });
        }
        const bare = await signIn(server);
        await expect(bare.connect()).rejects.toMatchObject({ code: 'forbidden' });
        expect(await bare.http('POST', '/devices/keys', {})).toMatchObject(refusal('forbidden'));
    });
});

test("what is someone else's answers a stranger exactly as what does not exist", async () => {
    const { sender, recipient } = await newPair(server);
    const groupId = await sender.startGroup([recipient]);
    const { message, ...sent } = await sender.send(groupId);
    const stranger = await signUp(server);
    await setPlan(server, stranger.userId);
    const attempts = ({ conversationId, messageId, userId, deviceId }) =>
        Promise.all([
            stranger.http('DELETE', `/devices/${deviceId}`),
            stranger.http('PATCH', `/contacts/${userId}`, { blocked: true }),
            stranger.http('POST', '/conversations', { kind: 'direct', memberIds: [userId] }),
            stranger.http('PATCH', `/conversations/${conversationId}`, { name: 'Mine' }),
            stranger.http('POST', `/conversations/${conversationId}/members`, {
                userId: stranger.userId,
            }),
            stranger.http('DELETE', `/conversations/${conversationId}/members/${userId}`),
            stranger.call(CALLS.takeKeys, { conversationId, messageId }),
            stranger.call(CALLS.send, { ...sent, id, conversationId }),
            stranger.read(messageId),
            ...[CALLS.destroy, CALLS.retract, CALLS.screenshot].map((call) =>
                stranger.call(call, { messageId }),
            ),
        ]);
    const { userId, deviceId } = recipient;
    const replies = await attempts({
        conversationId: groupId,
        messageId: sent.id,
        userId,
        deviceId,
    });
    expect(tally(replies)).toEqual({ not_found: 12 });
    expect(await attempts({ conversationId: id, messageId: id, userId: id, deviceId: id })).toEqual(
        replies,
    );

    await sender.send(groupId);
    expect(await stranger.heard(HINTS.messageNew)).toEqual([]);
    expect(await stranger.sync()).toMatchObject({ contacts: [], conversations: [], messages: [] });
    expect((await recipient.read(sent.id)).ok).toBe(true);
});

describe('bad input gets the one refusal shape', () => {
    test.each([
        ['malformed JSON', '/auth/email', '{"email": "a-secret', 400, 'invalid'],
        ['no body', '/auth/email', '', 400, 'invalid'],
        ['a list', '/auth/email', '[]', 400, 'invalid'],
        [
            'a query operator',
            '/auth/verify',
            '{"email": {"$ne": null}, "code": "000000"}',
            400,
            'invalid',
        ],
        [
            'an oversized body',
            '/auth/email',
            JSON.stringify({ email: 'a'.repeat(2 ** 20) }),
            413,
            'too_large',
        ],
        ['a malformed path', '/conversations/%E0%A4%A/members', '{}', 400, 'invalid'],
        ['an unknown route', '/nowhere', '{}', 404, 'not_found'],
    ])('%s', async (_name, path, text, status, code) => {
        const response = await supertest(server.url).post(path).type('json').send(text);
        expect([response.status, response.body]).toMatchObject([status, refusal(code)]);
        expect(response.text).not.toContain('a-secret');
    });

    test('on a socket, which stays usable', async () => {
        const { sender, conversationId } = await newPair(server);
        const draft = await sender.draft(conversationId);
        sender.socket.emit(CALLS.read);
        expect(await sender.socket.emitWithAck(CALLS.read)).toEqual(refusal('invalid'));
        expect(await sender.call(CALLS.destroy, { messageId: { $gt: '' } })).toEqual(
            refusal('invalid', { field: 'messageId' }),
        );
        expect(await sender.call(CALLS.send, { ...draft, body: Buffer.alloc(9) })).toEqual(
            refusal('invalid', { field: 'body' }),
        );
        expect(
            await sender.call(CALLS.send, { ...draft, body: randomBase64(MAX_BODY_BYTES + 1) }),
        ).toEqual(refusal('too_large', { field: 'body' }));
        expect(await sender.call('constructor', {})).toEqual(refusal('not_found'));
        expect((await sender.call(CALLS.send, draft)).ok).toBe(true);
    });
});

describe('rate limits', () => {
    const limited = useServer(() => ({ env: { LIMIT_BY_ADDRESS: 'on' } }));
    const post = (target, path, count) =>
        inTurn(count / 10, () =>
            times(10, () =>
                request(target, 'POST', path, { body: { email: newEmail(), code: '111111' } }),
            ),
        );

    test.each([
        [CALLS.send, 600],
        [CALLS.takeKeys, 1200],
    ])('%s is limited to %i a minute for each account', async (call, limit) => {
        const { sender, recipient, conversationId } = await newPair(server);
        const draft = await sender.draft(conversationId);
        const payload = { ...draft, messageId: draft.id };
        await server.advanceClock(MINUTE_MS);
        const replies = await inTurn(limit / 300, () =>
            times(301, () => sender.call(call, payload)),
        );
        expect(tally(replies.flat())).toEqual({ ok: limit, rate_limited: limit / 300 });
        expect(await sender.call(call, payload)).toEqual(
            refusal('rate_limited', { retryAfterMs: expect.any(Number) }),
        );
        await recipient.send(conversationId);
    });

    test('codes and guesses are limited by IP address only where the settings say so', async () => {
        expect(tally((await post(limited, '/auth/email', 110)).flat())).toEqual({
            ok: 100,
            rate_limited: 10,
        });
        expect(tally((await post(limited, '/auth/verify', 310)).flat())).toEqual({
            wrong_code: 300,
            rate_limited: 10,
        });
        expect(tally((await post(server, '/auth/email', 110)).flat())).toEqual({ ok: 110 });
    });
});
