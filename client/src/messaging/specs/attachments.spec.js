import { randomBytes } from 'node:crypto';
import { readFile as readDiskFile } from 'node:fs/promises';
import path from 'node:path';

import { CHUNK_BYTES } from '@mayfly/protocol/attachments';
import { CALLS } from '@mayfly/protocol/events';
import { DAY_MS, FREE_ATTACHMENTS } from '@mayfly/protocol/limits';

import {
    draftOf,
    fixture,
    hasLocation,
    opaquePdf,
    queueFile,
    readFile,
    sendFile,
    storedAttachments,
} from '../../../../testing/attachments.js';
import { startGroup, until } from '../../../../testing/people.js';
import { dumpDatabase } from '../../../../testing/wire-storage.js';
import { setUpWorld } from '../../../../testing/world.js';
import { sourceOf } from '../attachments/sources.js';
import { offline } from '../failures.js';

const world = setUpWorld();
const MARKER = 'marker-7f3a-plaintext';
const FILE = opaquePdf(Buffer.concat([Buffer.from(MARKER), randomBytes(2 * CHUNK_BYTES)]));

const rowsOf = async ({ id }) => (await storedAttachments(world.server, { ownerId: id })).rows;
const filesOf = async ({ ports: { files } }) => [
    ...files.scratch.list(),
    ...(await files.queue.list()),
];
const untilSent = (client) => client.until(({ outbox }) => outbox.length === 0);
const quotaOf = async (client) => {
    await client.settle();
    return client.state().attachmentsLeft;
};

/** Nothing of an attachment on these devices, or on the server for the first of them. */
const expectNoTrace = async (...clients) => {
    for (const client of clients) {
        await client.settle();
        expect(await filesOf(client)).toEqual([]);
    }
    expect(await rowsOf(clients[0])).toEqual([]);
};

const sentPair = async () => {
    const pair = await world.pair();
    const id = await sendFile(pair.sender, pair.chat, FILE);
    await pair.recipient.receive(id);
    return { ...pair, id };
};

/** The download succeeds, with one byte changed. */
const spoil =
    ({ ports }) =>
    async (proceed) => {
        const { file } = await proceed();
        const bytes = Uint8Array.from(await file.read(0, file.size));
        file.remove();
        bytes[100] ^= 1;
        return { file: ports.files.scratch.adopt(new Blob([bytes])) };
    };

test('a document is read once, and its name, type and bytes reach no server or record', async () => {
    const { sender, recipient, chat } = await world.pair();
    sender.line.setOffline(true);
    const id = await queueFile(sender, chat, FILE, { name: `${MARKER}.pdf` });
    expect(sender.ports.files.scratch.list()).toEqual([]);
    const queued = await (await sender.ports.files.queue.get(id)).blob.text();
    const records = JSON.stringify(sender.ports.records.values);
    sender.line.setOffline(false);
    await recipient.receive(id);

    const [row] = await rowsOf(sender);
    const blob = await readDiskFile(
        path.join(world.server.dataDir, 'blobs', row.objectKey),
        'utf8',
    );
    for (const place of [
        queued,
        records,
        blob,
        await dumpDatabase(world.server),
        world.server.output(),
    ]) {
        expect(place).not.toMatch(/marker-7f3a|application\/pdf/);
    }
    expect(await readFile(recipient, id)).toEqual({
        type: 'document',
        format: 'application/pdf',
        name: `${MARKER}.pdf`,
        bytes: FILE,
    });
    await expect(readFile(recipient, id)).rejects.toMatchObject({ code: 'gone' });
    await recipient.settle();
    await expectNoTrace(sender, recipient);
});

test('in a group, the file stays until the last reader, and has no location', async () => {
    const [sender, ...others] = await Promise.all([1, 2, 3].map(() => world.signIn()));
    const group = await startGroup(sender, others);
    const id = await sendFile(sender, group, fixture('located.mov'), { type: 'video' });
    for (const member of others) {
        expect(await rowsOf(sender)).toMatchObject([{ mime: 'video/*', durationSec: 2 }]);
        await member.receive(id);
        expect(hasLocation((await readFile(member, id)).bytes)).toBe(false);
        await member.settle();
    }
    await expectNoTrace(sender, ...others);
});

describe('sending', () => {
    test.each(['uploadAttachment', CALLS.send])(
        'a lost reply to %s: one message, one charge',
        async (call) => {
            const { sender, recipient, chat } = await world.pair();
            const dropped = sender.line.dropReply(call);
            const id = await sendFile(sender, chat, FILE);
            await dropped;
            await recipient.receive(id);
            expect(recipient.timeline(chat)).toHaveLength(1);
            expect(await quotaOf(sender)).toBe(FREE_ATTACHMENTS - 1);
            expect(await filesOf(sender)).toEqual([]);
        },
    );

    test('a queued file survives a restart and keeps its place; orphans do not', async () => {
        const { sender, recipient, chat } = await world.pair();
        sender.line.setOffline(true);
        const first = await queueFile(sender, chat, FILE);
        const second = await sender.messenger.outbox.sendText(chat, 'after');
        await draftOf(sender, FILE);
        await sender.ports.files.queue.create('cut-short-by-a-crash').finish();
        sender.stop();
        sender.line.setOffline(false);
        await sender.restart();
        await recipient.receive(second);
        expect(recipient.timeline(chat).map(({ id }) => id)).toEqual([first, second]);
        expect((await readFile(recipient, first)).bytes).toEqual(FILE);
        expect(await filesOf(sender)).toEqual([]);
    });

    test('a file that the server swept is uploaded again, and charged once', async () => {
        const { sender, recipient, chat } = await world.pair();
        sender.line.once(CALLS.takeKeys, async (proceed) => {
            await world.server.advanceClock(DAY_MS + 1);
            await world.server.sweep();
            expect(await rowsOf(sender)).toEqual([]);
            return proceed();
        });
        const id = await sendFile(sender, chat, FILE);
        await recipient.receive(id);
        expect((await readFile(recipient, id)).bytes).toEqual(FILE);
        expect(await quotaOf(sender)).toBe(FREE_ATTACHMENTS - 1);
    });

    test('cancelling while it is sealed stops the work and uploads nothing', async () => {
        const { sender, chat } = await world.pair();
        const draft = await draftOf(sender, FILE);
        const read = jest.fn(async (_offset, length) => new Uint8Array(length));
        const source = { size: 1600 * CHUNK_BYTES, read };
        const sending = sender.messenger.attachments.send(chat, { ...draft, source });
        const { id } = await sender.until(({ outbox }) =>
            outbox.find(({ progress }) => progress >= 0),
        );
        await sender.messenger.outbox.discard(id);
        expect(await sending).toBeNull();
        expect(read.mock.calls.length).toBeLessThan(1600);
        await expectNoTrace(sender);
    });

    test('cancelling after the upload deletes it and gives the quota back', async () => {
        const { sender, recipient, chat } = await world.pair();
        const withdrawn = sender.line.once('deleteAttachment', (proceed) => proceed());
        sender.line.once(CALLS.takeKeys, async (proceed, { messageId }) => {
            expect(sender.state().attachmentsLeft).toBe(FREE_ATTACHMENTS - 1);
            await sender.messenger.outbox.discard(messageId);
            return proceed();
        });
        await queueFile(sender, chat, FILE);
        await withdrawn;
        await expectNoTrace(sender, recipient);
        expect(await quotaOf(sender)).toBe(FREE_ATTACHMENTS);
        expect(recipient.timeline(chat)).toEqual([]);
    });

    test('a full disk queues nothing, and the draft can be sent again', async () => {
        const { sender, recipient, chat } = await world.pair();
        const draft = await draftOf(sender, FILE);
        jest.spyOn(sender.ports.files.queue, 'create').mockImplementationOnce(() => {
            throw new Error('ENOSPC');
        });
        const send = () => sender.messenger.attachments.send(chat, draft);
        await expect(send()).rejects.toMatchObject({ code: 'storage' });
        expect(sender.state().outbox).toEqual([]);
        const id = await send();
        await recipient.receive(id);
        expect((await readFile(recipient, id)).bytes).toEqual(FILE);
    });

    test('signing out erases queued files and drafts', async () => {
        const { sender, chat } = await world.pair();
        sender.line.setOffline(true);
        await queueFile(sender, chat, FILE);
        await draftOf(sender, FILE);
        await sender.messenger.account.eraseThisDevice();
        expect(await filesOf(sender)).toEqual([]);
    });

    test('the quota counts what is queued, the server holds it across devices, and it rolls', async () => {
        const { sender, chat } = await world.pair();
        const other = await world.addDevice(sender);
        other.line.setOffline(true);
        await queueFile(other, chat, 'refused by the server');
        sender.line.setOffline(true);
        for (let count = 0; count < FREE_ATTACHMENTS; count += 1) {
            await queueFile(sender, chat, 'note');
        }
        expect(await sender.messenger.attachments.hasQuota()).toBe(false);
        await expect(queueFile(sender, chat, 'note')).rejects.toMatchObject({
            code: 'premium_required',
        });
        sender.line.setOffline(false);
        await sender.until(({ outbox }) => outbox[0]?.state !== 'queued');
        await sender.settle();
        await sender.messenger.trust.accept(sender.id, sender.state().trust[sender.id]);
        await untilSent(sender);

        other.line.setOffline(false);
        const { failure } = await other.until(({ outbox }) =>
            outbox.find((entry) => entry.failure),
        );
        expect(failure.code).toBe('premium_required');
        await world.server.advanceClock(7 * DAY_MS);
        expect(await sender.messenger.attachments.hasQuota()).toBe(true);
    });
});

describe('reading', () => {
    test('a failed download spends no read, and a retry works', async () => {
        const { sender, recipient, id } = await sentPair();
        recipient.line.once('downloadAttachment', () => Promise.reject(offline()));
        await expect(readFile(recipient, id)).rejects.toMatchObject({ code: 'offline' });
        await sender.settle();
        expect(sender.message(id)).toMatchObject({ status: 'delivered', readCount: 0 });
        expect((await readFile(recipient, id)).bytes).toEqual(FILE);
    });

    test('leaving during the download spends no read and leaves no file', async () => {
        const { sender, recipient, id } = await sentPair();
        const reader = recipient.messenger.reading.begin({ messageId: id });
        const left = recipient.line.once('downloadAttachment', async (proceed) => {
            const reply = await proceed();
            reader.release();
            return reply;
        });
        reader.proceed();
        await left;
        await sender.settle();
        expect(sender.message(id).readCount).toBe(0);
        expect(await filesOf(recipient)).toEqual([]);
        expect((await readFile(recipient, id)).bytes).toEqual(FILE);
    });

    test('a download that was spoilt on the way is fetched again', async () => {
        const { recipient, id } = await sentPair();
        recipient.line.once('downloadAttachment', spoil(recipient));
        expect((await readFile(recipient, id)).bytes).toEqual(FILE);
    });

    test('a file that the server altered is never shown, and nothing of it stays', async () => {
        const { sender, recipient, id } = await sentPair();
        recipient.line.intercept = ({ name }, proceed) =>
            name === 'downloadAttachment' ? spoil(recipient)(proceed) : proceed();
        await expect(readFile(recipient, id)).rejects.toMatchObject({ code: 'tampered' });
        await recipient.settle();
        await expectNoTrace(sender, recipient);
    });

    test('a full disk keeps the key, so the message opens once there is room', async () => {
        const { recipient, id } = await sentPair();
        jest.spyOn(recipient.ports.files.scratch, 'create').mockImplementationOnce(() => {
            throw new Error('ENOSPC');
        });
        await expect(readFile(recipient, id)).rejects.toMatchObject({ code: 'storage' });
        expect((await readFile(recipient, id)).bytes).toEqual(FILE);
    });

    test.each([
        ['video', 'video/mp4', '#EXTM3U', 'tampered'],
        ['document', 'text/plain', '\xff', 'tampered'],
        ['document', 'text/html', '<p>', 'newer_message'],
    ])('a %s that claims to be %s but is %j is not shown', async (type, format, bytes, code) => {
        const { sender, recipient, chat } = await world.pair();
        const source = sourceOf(Buffer.from(bytes, 'latin1'));
        const id = await sender.messenger.outbox.sendDraft(chat, { type, format, source });
        await recipient.receive(id);
        await expect(readFile(recipient, id)).rejects.toMatchObject({ code });
        expect(await filesOf(recipient)).toEqual([]);
    });

    test('progress rises, and going to the background removes the plaintext', async () => {
        const { recipient, id } = await sentPair();
        const reader = recipient.messenger.reading.begin({ messageId: id });
        const shares = [];
        reader.store.subscribe(({ progress }) => progress === null || shares.push(progress));
        reader.proceed();
        const { file } = await until(reader.store, ({ content }) => content);
        expect(shares.at(-1)).toBeGreaterThan(shares[0]);
        expect(await filesOf(recipient)).toEqual([file]);
        recipient.ports.appActivity.emit('background');
        expect(await filesOf(recipient)).toEqual([]);
        await expect(file.read(0, 1)).rejects.toThrow('removed');
    });
});
