import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_SEALED_BYTES, OCTET_STREAM } from '@mayfly/protocol/attachments';
import { CALLS, HINTS } from '@mayfly/protocol/events';
import { BlobStore } from '../server/src/services/blobs/blob-store.js';
import { S3Blobs } from '../server/src/services/blobs/s3-blobs.js';
import { CODES } from '../server/src/services/rules/rate-limits.js';
import { s3Url } from '../server/src/setting-parsers.js';
import { testBlobStoreContract } from '../testing/blob-store-contract.js';
import { startServer } from '../testing/server.js';
import { tally } from '../testing/wire-suite.js';
import { must, newEmail, request, signUp, times } from '../testing/wire.js';
import { startCluster } from './cluster.js';

// Ample for a reply that waits for nothing.
const SILENCE_MS = 500;

let cluster;
beforeAll(async () => {
    cluster = await startCluster();
});
afterAll(() => cluster?.stop());

async function pairAcrossProcesses() {
    const [sender, recipient] = await Promise.all(cluster.servers.map((server) => signUp(server)));
    return { sender, recipient, chat: await sender.startDirect(recipient) };
}

describe('blobs in S3', () => {
    testBlobStoreContract(
        () => new BlobStore(new S3Blobs(s3Url(`${cluster.env.S3_URL}/contract`)), console.error),
    );
});

describe('a wrong password stops a server from starting', () => {
    test.each(['S3_URL', 'REDIS_URL'])('in %s', async (name) => {
        const url = Object.assign(new URL(cluster.env[name]), { password: 'wrong' });
        await expect(startServer({ env: { ...cluster.env, [name]: url.href } })).rejects.toThrow(
            `${name}:`,
        );
    });
});

describe('across two processes', () => {
    test('hints reach the other side', async () => {
        const { sender, recipient, chat } = await pairAcrossProcesses();
        const arrived = once(recipient.socket, HINTS.messageNew);
        const { id } = await sender.send(chat);
        expect(await arrived).toMatchObject([{ message: { id } }]);

        const disconnected = once(recipient.socket, 'disconnect');
        await must(request(sender.server, 'DELETE', `/devices/${recipient.deviceId}`, recipient));
        expect((await disconnected)[0]).toBe('io server disconnect');
    });

    test('one of two simultaneous reads wins', async () => {
        const { sender, recipient, chat } = await pairAcrossProcesses();
        const twin = await recipient.through(sender.server);
        const outcomes = await times(40, async () => {
            const { id } = await sender.send(chat);
            return tally(await Promise.all([recipient.read(id), twin.read(id)]));
        });
        expect(outcomes).toEqual(Array(40).fill({ ok: 1, gone: 1 }));
    });

    test('the largest attachment goes in by one, comes out by the other, and leaves the bucket', async () => {
        const { sender, recipient, chat } = await pairAcrossProcesses();
        const keysBefore = await cluster.seaweed.keys();
        const [attachmentId, bytes] = [randomUUID(), randomBytes(MAX_SEALED_BYTES)];
        const query = new URLSearchParams({
            id: attachmentId,
            mime: OCTET_STREAM,
            size: bytes.length,
        });
        const call = ({ server, token }, path, options) =>
            fetch(`${server.url}/attachments${path}`, {
                headers: { Authorization: `Bearer ${token}`, 'Content-Type': OCTET_STREAM },
                ...options,
            });
        await must((await call(sender, `?${query}`, { method: 'POST', body: bytes })).json());
        const { id } = await sender.send(chat, { type: 'document', attachmentId });

        const received = await (await call(recipient, `/${attachmentId}`)).arrayBuffer();
        expect(bytes.equals(Buffer.from(received))).toBe(true);
        expect(await cluster.seaweed.keys()).toHaveLength(keysBefore.length + 1);
        await recipient.readAndDestroy(id);
        expect(await cluster.seaweed.keys()).toEqual(keysBefore);
    });

    test('a rate limit is one limit', async () => {
        const body = { email: newEmail() };
        const replies = await times(3 * CODES.limit, (index) =>
            request(cluster.servers[index % 2], 'POST', '/auth/email', { body }),
        );
        expect(tally(replies)).toEqual({ ok: CODES.limit, rate_limited: 2 * CODES.limit });
    });

    test('messages are accepted while Redis is down, and devices catch up when it is back', async () => {
        const { sender, recipient, chat } = await pairAcrossProcesses();
        await cluster.redis.kill();
        const { id } = await sender.send(chat);
        expect(await recipient.heard(HINTS.messageNew)).toEqual([]);

        const toldToSync = once(recipient.socket, HINTS.syncNeeded);
        await cluster.redis.start();
        await toldToSync;
        expect((await recipient.sync()).messages).toMatchObject([{ id }]);

        const arrived = once(recipient.socket, HINTS.messageNew);
        const next = await sender.send(chat);
        expect(await arrived).toMatchObject([{ message: { id: next.id } }]);
    });

    test('a read is not answered until a majority has it', async () => {
        const { sender, recipient, chat } = await pairAcrossProcesses();
        const { id, body } = await sender.send(chat);
        let reading;
        const early = await cluster.replicaSet.withoutFollowers(() => {
            reading = recipient.read(id);
            return Promise.race([reading, sleep(SILENCE_MS, 'silence')]);
        });
        expect(early).toBe('silence');
        expect(await reading).toMatchObject({ body });
    });

    test('a read outlives the primary that recorded it', async () => {
        const { sender, recipient, chat } = await pairAcrossProcesses();
        const { id } = await sender.send(chat);
        await must(recipient.read(id));
        await cluster.replicaSet.killPrimary();

        let reply;
        do reply = await recipient.read(id);
        while (reply.code === 'unavailable');
        expect(reply.code).toBe('gone');
        expect(await recipient.call(CALLS.destroy, { messageId: id })).toEqual({ ok: true });
    });
});
