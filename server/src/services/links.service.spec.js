import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { HOUR_MS, MAX_BODY_BYTES, MESSAGE_LIFETIME_MS, MINUTE_MS } from '@mayfly/protocol/limits';
import { LINK_CLAIM_MS } from '@mayfly/protocol/links';
import request from 'supertest';

import { makeSafe } from '../../../testing/backups.js';
import { startServer } from '../../../testing/server.js';

const random = (size) => randomBytes(size).toString('base64');

let server;

beforeAll(async () => {
    server = await startServer({ env: { LIMIT_BY_ADDRESS: 'on' } });
});

// Each test starts with no links and a fresh hour of its rate limits.
afterEach(async () => {
    await server.advanceClock(MESSAGE_LIFETIME_MS);
    await server.sweep();
});

afterAll(() => server?.stop());

const post = async (route, body, { url } = server) => {
    const response = await request(url).post(route).send(body);
    return { status: response.status, ...response.body };
};

const make = async (size = 300) => {
    const [ciphertext, proof] = [random(size), random(32)];
    const { id, ...reply } = await post('/links', { ciphertext, proof });
    const call = (action) => (fields, at) =>
        post(`/links/${id}/${action}`, { proof, claimId: randomUUID(), ...fields }, at);
    const [check, open, destroy] = ['check', 'open', 'destroy'].map(call);
    return { id, reply, ciphertext, proof, check, open, destroy };
};

const blobFolder = () => path.join(server.dataDir, 'blobs/links');
const leftovers = async () => ({
    blobs: await readdir(blobFolder()),
    records: await server.db.collection('links').distinct('_id'),
});
const NOTHING = { blobs: [], records: [] };
const GONE = { status: 410, code: 'gone', message: 'This message is no longer available.' };

test('of 50 opens at once, over two processes, one wins', async () => {
    const second = await startServer({
        env: { MONGODB_URL: server.mongodbUrl, DATA_DIR: server.dataDir },
    });
    try {
        const link = await make();
        const replies = await Promise.all(
            Array.from({ length: 50 }, (_, index) => link.open({}, index % 2 ? second : server)),
        );
        expect(replies.filter(({ ok }) => ok)).toEqual([
            { status: 200, ok: true, ciphertext: link.ciphertext },
        ]);
        expect(replies.filter(({ code }) => code === 'gone')).toHaveLength(49);
    } finally {
        await second.stop();
    }
});

test('the winner may ask again, even of a killed server, until it destroys the link', async () => {
    const link = await make();
    const claimId = randomUUID();
    await link.open({ claimId });
    await server.restart();

    expect(await link.open()).toMatchObject(GONE);
    expect(await link.check()).toMatchObject(GONE);
    expect(await link.destroy()).toMatchObject(GONE);
    expect(await link.open({ claimId })).toMatchObject({ ciphertext: link.ciphertext });

    expect(await link.destroy({ claimId })).toMatchObject({ ok: true });
    expect(await leftovers()).toEqual(NOTHING);
    expect(await link.destroy({ claimId })).toMatchObject({ ok: true });
    expect(await link.open({ claimId })).toMatchObject(GONE);
});

test('a claim runs out 10 minutes after the first open, however often it is repeated', async () => {
    const link = await make();
    const claimId = randomUUID();
    await link.open({ claimId });
    await server.advanceClock(LINK_CLAIM_MS - MINUTE_MS);
    await server.sweep();
    expect(await link.open({ claimId })).toMatchObject({ ok: true });

    await server.advanceClock(MINUTE_MS);
    expect(await link.open({ claimId })).toMatchObject(GONE);
    await server.sweep();
    expect(await leftovers()).toEqual(NOTHING);
});

test('a check, a wrong proof, a stranger’s destroy and the page itself burn nothing', async () => {
    const link = await make();
    expect(await link.check()).toEqual({ status: 200, ok: true });
    expect(await link.open({ proof: random(32) })).toMatchObject({ code: 'forbidden' });
    expect(await link.check({ proof: random(32) })).toMatchObject({ code: 'forbidden' });
    expect(await link.open({ proof: { $ne: null } })).toMatchObject({ code: 'invalid' });
    expect(await link.open({ claimId: undefined })).toMatchObject({ code: 'invalid' });
    expect(await link.destroy()).toMatchObject({ ok: false });
    await request(server.url).get(`/l/${link.id}`).expect(200);

    expect(await link.open()).toMatchObject({ ciphertext: link.ciphertext });
});

test('an open that finds the blob store failing burns nothing', async () => {
    const link = await make();
    const blob = path.join(blobFolder(), link.id);
    await rename(blob, `${blob}-aside`);
    await mkdir(blob);
    expect(await link.open()).toMatchObject({ code: 'unavailable' });

    await rmdir(blob);
    await rename(`${blob}-aside`, blob);
    expect(await link.open()).toMatchObject({ ciphertext: link.ciphertext });
});

test('an unopened link lasts 30 days', async () => {
    const link = await make();
    await server.advanceClock(MESSAGE_LIFETIME_MS - MINUTE_MS);
    await server.sweep();
    expect(await link.check()).toMatchObject({ ok: true });

    await server.advanceClock(MINUTE_MS);
    expect(await link.open()).toMatchObject(GONE);
    await server.sweep();
    expect(await leftovers()).toEqual(NOTHING);
});

test('a link whose blob was not restored is gone', async () => {
    const link = await make();
    await rm(path.join(blobFolder(), link.id));
    expect(await link.open()).toMatchObject(GONE);
});

test('making a restored backup safe deletes every link', async () => {
    const link = await make();
    await makeSafe(server);
    expect(await leftovers()).toEqual(NOTHING);
    expect(await link.open()).toMatchObject(GONE);
});

test('the database holds neither the ciphertext, nor the proof, nor the claim', async () => {
    const link = await make();
    const claimId = randomUUID();
    await link.open({ claimId });
    const stored = JSON.stringify(await server.db.collection('links').findOne({ _id: link.id }));

    expect(stored).toContain('openedAt');
    [link.ciphertext, link.proof, claimId].forEach((value) => expect(stored).not.toContain(value));
});

test('size is limited', async () => {
    const largest = await make(MAX_BODY_BYTES);
    expect(await largest.open()).toMatchObject({ ciphertext: largest.ciphertext });
    expect((await make(MAX_BODY_BYTES + 1)).reply).toMatchObject({ status: 413 });
    expect((await make(0)).reply).toMatchObject({ code: 'invalid' });
});

test('one address may make 60 links an hour, and can still open them', async () => {
    const links = await Promise.all(Array.from({ length: 61 }, () => make()));
    const refused = links.filter(({ reply }) => !reply.ok);
    expect(refused.map(({ reply }) => reply.code)).toEqual(['rate_limited']);
    expect(await links.find(({ id }) => id).open()).toMatchObject({ ok: true });

    await server.advanceClock(HOUR_MS);
    expect((await make()).reply).toMatchObject({ ok: true });
});

test.each(['/l', `/l/${randomUUID()}`, '/l/100%'])('%s is small and locked down', async (page) => {
    const { headers, text } = await request(server.url).get(page).expect(200);

    expect(headers).toMatchObject({
        'cache-control': 'no-store',
        'referrer-policy': 'no-referrer',
        'content-encoding': 'gzip',
    });
    expect(headers['content-security-policy']).toMatch(/^default-src 'none'; script-src 'sha256-/);
    expect(headers['content-security-policy']).not.toMatch(/unsafe|\*|https?:/);
    expect(gzipSync(text).length).toBeLessThan(100_000);

    const plain = await request(server.url).get(page).set('Accept-Encoding', 'identity');
    expect(plain.headers).not.toHaveProperty('content-encoding');
    expect(plain.text).toBe(text);
});
