import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { MAX_SEALED_BYTES } from '@mayfly/protocol/attachments';
import { CALLS } from '@mayfly/protocol/events';
import { DAY_MS, FREE_ATTACHMENTS, HOUR_MS, MESSAGE_LIFETIME_MS } from '@mayfly/protocol/limits';

import { storedAttachments } from '../../../testing/attachments.js';
import { startServer } from '../../../testing/server.js';
import { must, signIn, signUp, signUpMany, times } from '../../../testing/wire.js';
import { setPlan } from '../../../testing/wire-storage.js';
import { refusal, tally, useServer } from '../../../testing/wire-suite.js';

const server = useServer();
const BYTES = randomBytes(3000);

/** An upload whose body the test writes itself. */
const beginUpload = ({ server: { url }, token }, query, type = 'application/octet-stream') => {
    const facts = { id: randomUUID(), mime: 'image/*', size: BYTES.length, ...query };
    const request = httpRequest(`${url}/attachments?${new URLSearchParams(facts)}`, {
        method: 'POST',
        agent: false,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': type },
    });
    const reply = once(request, 'response').then(
        async ([response]) => ({ ...(await json(response)), status: response.statusCode }),
        () => null,
    );
    request.on('error', () => {}).flushHeaders();
    return { id: facts.id, request, reply };
};

const upload = (client, { bytes = BYTES, type, ...query } = {}) => {
    const { request, reply } = beginUpload(client, query, type);
    request.end(bytes);
    return reply;
};

const download = async ({ server: { url }, token }, id) => {
    const response = await fetch(`${url}/attachments/${id}`, {
        headers: { Authorization: `Bearer ${token}` },
    });
    return response.ok ? Buffer.from(await response.arrayBuffer()) : response.status;
};

const leftOf = async (client) => (await client.sync()).attachmentsLeft;
const rowOf = (_id, on = server) => on.db.collection('attachments').findOne({ _id });
const blobPath = ({ objectKey }, on = server) => path.join(on.dataDir, 'blobs', objectKey);
const eventually = async (check) => {
    while (!(await check())) {
        await setTimeout(10);
    }
};
const expectGone = async (row) =>
    expect([await rowOf(row._id), existsSync(blobPath(row))]).toEqual([null, false]);

const sendOne = async (recipients = 1, on = server) => {
    const [sender, ...others] = await signUpMany(on, recipients + 1);
    const chat = await sender.startGroup(others);
    const { id: attachmentId } = await must(upload(sender));
    const { id } = await sender.send(chat, { type: 'photo', attachmentId });
    return { sender, others, chat, id, attachmentId, row: await rowOf(attachmentId, on) };
};

describe('the quota', () => {
    test('lets exactly ten of many simultaneous uploads in, and stores nothing of the rest', async () => {
        const sender = await signUp(server);
        const replies = await times(FREE_ATTACHMENTS + 5, () => upload(sender));
        expect(tally(replies)).toEqual({ ok: FREE_ATTACHMENTS, premium_required: 5 });
        expect(await beginUpload(sender).reply).toEqual(
            refusal('premium_required', { status: 402 }),
        );
        const { rows } = await storedAttachments(server, { ownerId: sender.userId });
        expect(rows).toHaveLength(FREE_ATTACHMENTS);
        expect(await upload(sender, { id: rows[0]._id })).toMatchObject({
            ok: true,
            attachmentsLeft: 0,
        });

        await setPlan(server, sender.userId);
        expect(await upload(sender)).toMatchObject({ ok: true, attachmentsLeft: null });
    });

    test('rolls: each attachment comes back seven days after its own time', async () => {
        const { sender, chat } = await sendOne();
        await server.advanceClock(3 * DAY_MS);
        await sender.send(chat, { type: 'photo', attachmentId: (await upload(sender)).id });
        for (const [days, used] of [
            [3.9, 2],
            [0.2, 1],
            [2.8, 1],
            [0.2, 0],
        ]) {
            await server.advanceClock(days * DAY_MS);
            await server.sweep();
            expect(await leftOf(sender)).toBe(FREE_ATTACHMENTS - used);
        }
        expect(
            await server.db.collection('attachmentQuotas').findOne({ _id: sender.userId }),
        ).toBeNull();
    });

    test('is not given back by a read or a delete, and a used id is charged again', async () => {
        const { sender, others, id, attachmentId } = await sendOne();
        await must(sender.http('DELETE', `/attachments/${attachmentId}`));
        expect(await download(others[0], attachmentId)).toEqual(BYTES);
        await others[0].readAndDestroy(id);
        expect((await upload(sender, { id: attachmentId })).attachmentsLeft).toBe(
            FREE_ATTACHMENTS - 2,
        );
    });
});

describe('an upload', () => {
    test.each([
        [{ size: MAX_SEALED_BYTES + 1 }, 'too_large', 413],
        [{ mime: 'video/mp4', durationSec: 181 }, 'too_large', 413],
        [{ mime: 'audio/*', durationSec: 301 }, 'too_large', 413],
        [{ size: 0 }, 'invalid', 400],
        [{ size: '1e3' }, 'invalid', 400],
        [{ id: '../etc' }, 'invalid', 400],
        [{ mime: '<b>' }, 'invalid', 400],
    ])('with %j is refused before any byte is sent', async (query, code, status) => {
        const sender = await signUp(server, { keys: 0 });
        expect(await beginUpload(sender, query).reply).toMatchObject({ code, status });
        expect(await leftOf(sender)).toBe(FREE_ATTACHMENTS);
    });

    test('needs a device, and plain bytes', async () => {
        expect((await upload(await signIn(server))).ok).toBe(false);
        const sender = await signUp(server);
        expect(await upload(sender, { type: 'application/json', bytes: '{}' })).toMatchObject({
            code: 'invalid',
        });
    });

    test('that is short, long or cut off is refunded and leaves nothing', async () => {
        const sender = await signUp(server);
        for (const size of [BYTES.length - 1, BYTES.length + 1]) {
            expect(await upload(sender, { size })).toMatchObject({ code: 'invalid' });
        }
        const { id, request } = beginUpload(sender);
        request.write(BYTES.subarray(0, 100));
        await eventually(async () => (await leftOf(sender)) < FREE_ATTACHMENTS);
        request.destroy();
        await eventually(async () => !(await rowOf(id)));
        expect(await leftOf(sender)).toBe(FREE_ATTACHMENTS);
        expect((await storedAttachments(server, { ownerId: sender.userId })).rows).toEqual([]);
    });

    test('takes over from a stalled try, and never changes afterwards', async () => {
        const [sender, recipient] = await signUpMany(server, 2);
        const { id, request, reply } = beginUpload(sender);
        await eventually(async () => (await leftOf(sender)) < FREE_ATTACHMENTS);
        const stalled = await rowOf(id);
        await must(upload(sender, { id }));
        request.end(randomBytes(BYTES.length));
        await reply;
        await must(upload(sender, { id, bytes: randomBytes(BYTES.length) }));
        expect(await upload(sender, { id, size: 1, bytes: 'x' })).toMatchObject({
            code: 'conflict',
        });
        expect(await upload(recipient, { id })).toMatchObject({ code: 'conflict' });

        await sender.send(await sender.startDirect(recipient), { type: 'photo', attachmentId: id });
        expect(await download(recipient, id)).toEqual(BYTES);
        expect(existsSync(blobPath(stalled))).toBe(false);
        expect(await leftOf(sender)).toBe(FREE_ATTACHMENTS - 1);
    });

    test.each([
        ['replaced', (sender, id) => upload(sender, { id })],
        ['withdrawn', (sender, id) => sender.http('DELETE', `/attachments/${id}`)],
    ])('that was %s is swept even if a slow store finishes it later', async (_how, giveUp) => {
        const sender = await signUp(server);
        await must(upload(sender));
        const { id, request } = beginUpload(sender);
        await eventually(async () => (await leftOf(sender)) === FREE_ATTACHMENTS - 2);
        const stalled = await rowOf(id);
        await must(giveUp(sender, id));
        await server.advanceClock(HOUR_MS);
        await server.sweep();

        await writeFile(blobPath(stalled), BYTES);
        await server.advanceClock(DAY_MS);
        await server.sweep();
        expect(existsSync(blobPath(stalled))).toBe(false);
        request.destroy();
    });

    test('serves one message, of its owner', async () => {
        const { sender, others, chat, attachmentId } = await sendOne();
        const { id: unsent } = await upload(sender);
        for (const [client, id] of [
            [sender, attachmentId],
            [sender, randomUUID()],
            [others[0], unsent],
        ]) {
            const draft = await client.draft(chat, { type: 'photo', attachmentId: id });
            expect(await client.call(CALLS.send, draft)).toMatchObject({
                code: 'attachment_missing',
            });
        }
        expect(await download(others[0], attachmentId)).toEqual(BYTES);
    });

    test('that is never sent goes by its owner’s word, after a day, or with the account', async () => {
        const [sender, other] = await signUpMany(server, 2);
        const uploadRow = async () => rowOf((await upload(sender)).id);
        const [withdrawn, forgotten] = await times(2, uploadRow);
        await other.http('DELETE', `/attachments/${forgotten._id}`);
        await sender.http('DELETE', `/attachments/${withdrawn._id}`);
        await expectGone(withdrawn);
        expect(await leftOf(sender)).toBe(FREE_ATTACHMENTS - 1);

        await server.advanceClock(DAY_MS);
        await server.sweep();
        await expectGone(forgotten);
        expect(await leftOf(sender)).toBe(FREE_ATTACHMENTS);

        const orphan = await uploadRow();
        await must(sender.http('DELETE', '/me'));
        await expectGone(orphan);
    });
});

describe('a sent blob', () => {
    test('is only for devices with an envelope, and goes with the last of them', async () => {
        const { sender, others, id, attachmentId, row } = await sendOne(2);
        expect(await download(await signUp(server), attachmentId)).toBe(404);
        expect(await download(sender, attachmentId)).toBe(404);
        await others[0].readAndDestroy(id);
        expect(await download(others[0], attachmentId)).toBe(404);
        await must(others[1].read(id));
        expect(await download(others[1], attachmentId)).toEqual(BYTES);
        await must(others[1].call(CALLS.destroy, { messageId: id }));
        await expectGone(row);
    });

    test('goes with a retract', async () => {
        const { sender, id, row } = await sendOne();
        await setPlan(server, sender.userId);
        await must(sender.call(CALLS.retract, { messageId: id }));
        await expectGone(row);
    });

    test('goes with its sender’s account', async () => {
        const { sender, row } = await sendOne();
        await must(sender.http('DELETE', '/me'));
        await expectGone(row);
    });

    test('outlasts the sweep until its message expires', async () => {
        const { others, attachmentId, row } = await sendOne();
        await server.advanceClock(MESSAGE_LIFETIME_MS - DAY_MS);
        await server.sweep();
        expect(await download(others[0], attachmentId)).toEqual(BYTES);
        await server.advanceClock(DAY_MS);
        await server.sweep();
        await expectGone(row);
    });

    test('is swept if the server died before storing its message', async () => {
        const { id, row } = await sendOne();
        await server.db.collection('messages').deleteOne({ _id: id });
        await server.advanceClock(DAY_MS);
        await server.sweep();
        await expectGone(row);
    });
});

test('a killed server charges a retried upload once, and a missing blob is not called gone', async () => {
    const own = await startServer();
    try {
        const { sender, others, attachmentId, row } = await sendOne(1, own);
        const { id } = beginUpload(sender);
        await eventually(async () => (await leftOf(sender)) === FREE_ATTACHMENTS - 2);
        await own.restart();
        expect(await upload(sender, { id })).toMatchObject({
            attachmentsLeft: FREE_ATTACHMENTS - 2,
        });
        expect(await download(others[0], attachmentId)).toEqual(BYTES);

        await rename(blobPath(row, own), path.join(own.dataDir, 'elsewhere'));
        expect(await download(others[0], attachmentId)).toBe(503);
    } finally {
        await own.stop();
    }
});
