import { randomUUID } from 'node:crypto';

import { CALLS, HINTS } from '@mayfly/protocol/events';
import {
    DAY_MS,
    ENDED_MESSAGE_RETENTION_MS,
    MAX_BODY_BYTES,
    MESSAGE_LIFETIME_MS,
    MINUTE_MS,
} from '@mayfly/protocol/limits';

import { dumpDatabase, storedContent } from '../../../testing/wire-storage.js';
import { NO_CONTENT, refusal, synced, useServer } from '../../../testing/wire-suite.js';
import { must, newPair, randomBase64, signIn, signUp } from '../../../testing/wire.js';

const server = useServer();

describe.each([
    ['a short body', 300],
    ['the largest body', MAX_BODY_BYTES],
])('%s', (_name, size) => {
    test('is withheld until the read, served as sent, and deleted by destroy', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const { id, body, envelopes, message } = await sender.send(conversationId, {
            body: randomBase64(size),
        });
        const bubble = {
            id,
            conversationId,
            senderId: sender.userId,
            senderDeviceId: sender.deviceId,
            senderPublicKey: sender.registration.publicKey,
            type: 'text',
            createdAt: message.createdAt,
            status: 'delivered',
            readCount: 0,
            recipientCount: 1,
            revision: 1,
            envelope: 'sealed',
        };
        expect(await recipient.heard(HINTS.messageNew)).toEqual([
            { event: HINTS.messageNew, message: bubble },
        ]);
        await server.advanceClock(MINUTE_MS);
        await server.sweep();
        expect(await synced(recipient, id)).toEqual(bubble);

        expect(await recipient.read(id)).toEqual({ ok: true, body, envelope: envelopes[0] });
        expect(await sender.heard(HINTS.messageStatus)).toMatchObject([
            {
                message: {
                    id,
                    status: 'read',
                    readCount: 1,
                    recipients: [{ userId: recipient.userId, readAt: expect.any(String) }],
                },
            },
        ]);
        expect(await synced(recipient, id)).toMatchObject({ envelope: 'claimed' });

        await must(recipient.call(CALLS.destroy, { messageId: id }));
        expect(await synced(recipient, id)).toBeUndefined();
        const dump = await dumpDatabase(server);
        expect([body, envelopes[0].ciphertext].filter((secret) => dump.includes(secret))).toEqual(
            [],
        );
    });
});

test('only the same claim can be repeated, and only until it is destroyed', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const { id } = await sender.send(conversationId);
    const claimId = randomUUID();
    const first = await must(recipient.read(id, claimId));
    expect(await recipient.read(id, claimId)).toEqual(first);
    expect(await recipient.read(id)).toEqual(refusal('gone'));
    expect(await recipient.call(CALLS.destroy, { messageId: id })).toEqual({ ok: true });
    expect(await recipient.call(CALLS.destroy, { messageId: id })).toEqual({ ok: true });
    expect(await recipient.read(id, claimId)).toEqual(refusal('gone'));
});

test('a message that has not been opened can be neither destroyed nor screenshotted', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const { id: messageId } = await sender.send(conversationId);
    expect(await recipient.call(CALLS.destroy, { messageId })).toEqual(refusal('forbidden'));
    expect(await recipient.call(CALLS.screenshot, { messageId })).toEqual(refusal('forbidden'));
    expect((await recipient.read(messageId)).ok).toBe(true);
});

test('a resend stores nothing and gets the same message, whatever has happened since', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const { message, ...draft } = await sender.send(conversationId);
    expect(await sender.call(CALLS.send, { ...draft, body: randomBase64(40) })).toEqual({
        ok: true,
        message,
    });
    expect((await storedContent(server, draft.id)).body).toBe(draft.body);
    expect(await recipient.heard(HINTS.messageNew)).toHaveLength(1);

    await recipient.readAndDestroy(draft.id);
    await must(recipient.http('DELETE', '/me'));
    expect((await sender.call(CALLS.send, draft)).message).toMatchObject({
        createdAt: message.createdAt,
        status: 'read',
    });
    expect(await storedContent(server, draft.id)).toEqual(NO_CONTENT);
});

test("another sender cannot reuse a message's id", async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const { id, body } = await sender.send(conversationId);
    expect(await recipient.call(CALLS.send, await recipient.draft(conversationId, { id }))).toEqual(
        refusal('conflict'),
    );
    expect((await recipient.read(id)).body).toBe(body);
});

test('a send that names an attachment nobody uploaded stores nothing', async () => {
    const { sender, conversationId } = await newPair(server);
    const draft = await sender.draft(conversationId, { type: 'photo', attachmentId: randomUUID() });
    expect(await sender.call(CALLS.send, draft)).toEqual(refusal('attachment_missing'));
    expect(await synced(sender, draft.id)).toBeUndefined();
});

test('someone who has not finished signing up cannot be sent to', async () => {
    const [sender, unfinished] = [await signUp(server), await signIn(server)];
    const conversationId = await sender.startDirect(unfinished);
    await expect(sender.draft(conversationId)).rejects.toMatchObject({ code: 'no_devices' });
});

test('a screenshot is told once, live and to a sender who was away', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const { id: messageId } = await sender.send(conversationId);
    await recipient.readAndDestroy(messageId);
    await server.advanceClock(MINUTE_MS);
    const { cursor } = await sender.sync();
    await must(recipient.call(CALLS.screenshot, { messageId }));
    await must(recipient.call(CALLS.screenshot, { messageId }));
    const notice = { messageId, byUserId: recipient.userId, at: expect.any(String) };
    expect(await sender.heard(HINTS.screenshotNotice)).toMatchObject([notice]);
    expect((await sender.sync(cursor)).screenshots).toEqual([notice]);
    expect((await recipient.sync()).screenshots).toEqual([]);
});

describe('several devices', () => {
    test('a device is not told to erase its spare key when one of its messages is read elsewhere', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const desktop = await signUp(server, { email: recipient.email, keys: 0 });
        const { id } = await sender.send(conversationId);
        await must(recipient.read(id));
        expect(await desktop.heard(HINTS.messageGone)).toMatchObject([
            { messageId: id, spentKeyIds: [] },
        ]);
    });

    test("reading on one ends the others' envelopes, and counts once", async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const desktop = await signUp(server, { email: recipient.email });
        const { id, envelopes } = await sender.send(conversationId);
        const { cursor } = await desktop.sync();
        await must(recipient.read(id));

        expect(await desktop.heard(HINTS.messageGone)).toMatchObject([
            { messageId: id, spentKeyIds: [envelopes[1].keyId] },
        ]);
        expect(await desktop.read(id)).toEqual(refusal('gone'));
        expect(await desktop.sync(cursor)).toMatchObject({
            messages: [],
            goneMessageIds: [id],
            spentKeyIds: [envelopes[1].keyId],
        });
        expect((await storedContent(server, id)).envelopes).toEqual([envelopes[0]]);
        expect(await synced(sender, id)).toMatchObject({
            status: 'read',
            readCount: 1,
            recipientCount: 1,
        });
    });

    test("the sender's copy opens once and is not a read", async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const desktop = await signUp(server, { email: sender.email });
        const { id } = await sender.send(conversationId);
        expect(await desktop.heard(HINTS.messageNew)).toMatchObject([
            { message: { id, envelope: 'sealed', skippedIds: [] } },
        ]);
        await desktop.readAndDestroy(id);
        await must(desktop.call(CALLS.screenshot, { messageId: id }));

        expect(await desktop.read(id)).toEqual(refusal('gone'));
        expect(await sender.read(id)).toEqual(refusal('gone'));
        expect(await desktop.sync()).toMatchObject({
            messages: [{ status: 'delivered', readCount: 0, envelope: 'none' }],
            screenshots: [],
        });
        expect((await recipient.read(id)).ok).toBe(true);
    });

    test("the sender's copy goes when the body does", async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const desktop = await signUp(server, { email: sender.email });
        const { id } = await sender.send(conversationId);
        const { cursor } = await desktop.sync();
        await recipient.readAndDestroy(id);

        expect(
            (await desktop.heard(HINTS.messageStatus)).map(({ message }) => message.envelope),
        ).toEqual(['sealed', 'none']);
        expect(await desktop.read(id)).toEqual(refusal('gone'));
        expect(await desktop.sync(cursor)).toMatchObject({
            messages: [{ id, envelope: 'none' }],
            goneMessageIds: [],
        });
        expect(await storedContent(server, id)).toEqual(NO_CONTENT);
    });

    test('a new device gets nothing that was sent earlier', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const { id } = await sender.send(conversationId);
        const desktop = await signUp(server, { email: recipient.email });
        expect(await synced(desktop, id)).toBeUndefined();
        expect(await desktop.read(id)).toEqual(refusal('gone'));
        expect((await recipient.read(id)).ok).toBe(true);
    });

    test('every socket of a device is told', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const second = await recipient.through(server);
        await sender.send(conversationId);
        expect([
            await recipient.heard(HINTS.messageNew),
            await second.heard(HINTS.messageNew),
        ]).toMatchObject([[{}], [{}]]);
    });
});

describe('time', () => {
    test('an unread message ends at 30 days, sweep or no sweep, and its row 30 days later', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const { id, envelopes } = await sender.send(conversationId, { body: randomBase64(50_000) });
        await server.advanceClock(MESSAGE_LIFETIME_MS - DAY_MS);
        await server.sweep();
        expect(await synced(recipient, id)).toMatchObject({ envelope: 'sealed' });

        await server.advanceClock(DAY_MS);
        expect(await recipient.read(id)).toEqual(refusal('gone'));
        expect(await synced(recipient, id)).toBeUndefined();
        await server.sweep();
        expect(await storedContent(server, id)).toEqual(NO_CONTENT);
        expect(await recipient.heard(HINTS.messageGone)).toMatchObject([{ messageId: id }]);

        await server.advanceClock(ENDED_MESSAGE_RETENTION_MS - DAY_MS);
        await server.sweep();
        const { cursor, messages } = await sender.sync();
        expect(messages).toMatchObject([{ id, status: 'expired' }]);
        await server.advanceClock(DAY_MS);
        await server.sweep();
        expect(await sender.sync(cursor)).toMatchObject({
            full: false,
            messages: [],
            goneMessageIds: [id],
        });
        expect(await recipient.read(id)).toEqual(refusal('not_found'));
        // The recipient has been away all along, and must still erase the key.
        expect((await recipient.sync()).spentKeyIds).toEqual([envelopes[0].keyId]);
    });

    test('a claim that is never destroyed ends at 30 days, and the message stays read', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const { id } = await sender.send(conversationId);
        const claimId = randomUUID();
        await server.advanceClock(2 * DAY_MS);
        await must(recipient.read(id, claimId));
        await server.advanceClock(MESSAGE_LIFETIME_MS - 3 * DAY_MS);
        await server.sweep();
        expect((await recipient.read(id, claimId)).ok).toBe(true);
        await server.advanceClock(DAY_MS);
        await server.sweep();
        expect(await recipient.read(id, claimId)).toEqual(refusal('gone'));
        expect(await storedContent(server, id)).toEqual(NO_CONTENT);
        expect(await synced(sender, id)).toMatchObject({ status: 'read' });
    });
});
