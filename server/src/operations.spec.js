import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { CALLS } from '@mayfly/protocol/events';
import supertest from 'supertest';

import { startMongod } from '../../launcher/mongod.js';
import { freePort } from '../../launcher/processes.js';
import { startMailServer } from '../../testing/mail-server.js';
import { startServer } from '../../testing/server.js';
import { refusal, tally } from '../../testing/wire-suite.js';
import { must, newEmail, request, signUp, signUpMany, times } from '../../testing/wire.js';
import { GUESSES_BY_ADDRESS } from './services/rules/rate-limits.js';

let mail, serve;
const running = [];
const start = async (env) => running[running.push(await startServer({ env })) - 1];
const post = (server, path, body) => request(server, 'POST', path, { body });

beforeAll(async () => {
    mail = await startMailServer();
    serve = { MODE: 'serve', PUBLIC_URL: 'https://mayfly.example.com', SMTP_URL: mail.url };
});
afterAll(() => Promise.all([mail, ...running].map((each) => each.stop())));

describe('a deployment', () => {
    let server;
    beforeAll(async () => {
        server = await start(serve);
    });

    test('mails a code that signs in, and logs neither it nor the address', async () => {
        const email = newEmail();
        await must(post(server, '/auth/email', { email }));
        const code = mail.codeFor(email);
        expect(mail.messages.at(-1)).toMatchObject({
            from: 'no-reply@mayfly.example.com',
            to: [email],
        });
        expect(mail.messages.at(-1).source).toMatch(/^Subject: \D+$/m);

        const other = code === '000000' ? '111111' : '000000';
        expect(await post(server, '/auth/verify', { email, code: other })).toMatchObject(
            refusal('wrong_code'),
        );
        expect(await post(server, '/auth/verify', { email, code })).toMatchObject({
            user: { email },
        });
        expect(server.output()).not.toMatch(new RegExp(`${code}|${email}`));
    });

    test('says when an address takes no mail, without logging it', async () => {
        const email = 'nobody@refused.example.com';
        expect(await post(server, '/auth/email', { email })).toMatchObject(
            refusal('invalid', { field: 'email' }),
        );
        expect(server.output()).not.toContain(email);
    });

    test('answers through a proxy, with no fixed code, no test billing and no metrics', async () => {
        const forwarded = { Host: 'mayfly.example.com', 'X-Forwarded-For': '203.0.113.7' };
        const { body, headers } = await supertest(server.url).get('/health').set(forwarded);
        expect(body).toEqual({ ok: true, fixedCode: null, testBilling: false });
        expect(headers['strict-transport-security']).toMatch(/max-age=\d{8}/);
        expect((await request(server, 'GET', '/metrics')).status).toBe(404);
    });

    const guess = async (target, forwardedFor) => {
        const call = supertest(target.url)
            .post('/auth/verify')
            .set('X-Forwarded-For', forwardedFor);
        return (await call.send({ email: newEmail(), code: '123456' })).body;
    };
    const { limit } = GUESSES_BY_ADDRESS;

    test('limits by the address that its proxy saw, a /64 as one, whatever the client claims', async () => {
        const replies = await times(limit + 1, (n) =>
            guess(server, `198.51.100.${n % 250}, 2001:db8::${n}`),
        );
        expect(tally(replies)).toEqual({ wrong_code: limit, rate_limited: 1 });
        expect((await guess(server, '2001:db8:0:1::1')).code).toBe('wrong_code');
    });

    test('ignores forwarded addresses from a proxy that it does not trust', async () => {
        const wary = await start({ ...serve, TRUST_PROXY: '10.0.0.1' });
        const replies = await times(limit + 1, (n) => guess(wary, `2001:db8:${n}::1`));
        expect(tally(replies)).toEqual({ wrong_code: limit, rate_limited: 1 });
    });

    test('keeps its database from a trial', async () => {
        await expect(start({ MONGODB_URL: server.mongodbUrl })).rejects.toThrow(
            'cannot be tried out',
        );
    });
});

describe('the mail server', () => {
    test('refusing the password stops the start', async () => {
        const SMTP_URL = Object.assign(new URL(mail.url), { password: 'wrong' }).href;
        await expect(start({ ...serve, SMTP_URL })).rejects.toThrow(
            'refused the user name or password',
        );
    });

    test('offering no TLS, where that is required, stops the start', async () => {
        await expect(start({ ...serve, SMTP_URL: `${mail.url}?requireTLS=true` })).rejects.toThrow(
            'offers no TLS',
        );
    });

    test('being down stops only signing in', async () => {
        const stopped = await startMailServer();
        await stopped.stop();
        const server = await start({ ...serve, SMTP_URL: stopped.url });
        expect(await post(server, '/auth/email', { email: newEmail() })).toMatchObject(
            refusal('unavailable'),
        );
        expect(server.output()).toContain('Nobody can sign in until SMTP_URL answers');
    });
});

describe('a running server', () => {
    let server, METRICS_PORT;
    beforeAll(async () => {
        METRICS_PORT = await freePort();
        server = await start({ METRICS_PORT });
    });

    test("keeps a trial's database from being served", async () => {
        await expect(start({ ...serve, MONGODB_URL: server.mongodbUrl })).rejects.toThrow(
            'cannot be served',
        );
    });

    test('counts calls on a port of their own, and names nobody', async () => {
        const [sender, recipient] = await signUpMany(server, 2);
        await sender.send(await sender.startDirect(recipient));
        await recipient.call(recipient.email, {});
        await recipient.http('GET', `/${recipient.userId}`);
        await recipient.http('DELETE', `/devices/${randomUUID()}`);

        const { text } = await supertest(`http://127.0.0.1:${METRICS_PORT}`).get('/metrics');

        expect(text).toContain('mayfly_call_seconds_count{call="message:send",outcome="ok"} 1');
        expect(text).toContain(
            'mayfly_call_seconds_count{call="DELETE /devices/:id",outcome="404"} 1',
        );
        expect(text).toMatch(/^mayfly_sockets 2$/m);
        expect(text).toMatch(/^mayfly_database_up 1$/m);
        expect(text).not.toMatch(/@|[0-9a-f]{8}-[0-9a-f]{4}-|127\.0\.0\.1/);
    });

    test('finishes what is under way when it is told to stop, and starts nothing new', async () => {
        const client = await signUp(server);
        const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
        const slow = httpRequest(`${server.url}/auth/email`, { method: 'POST', headers });
        await once(slow, 'continue');

        const stopping = server.kill('SIGTERM');
        while ((await request(server, 'GET', '/health')).ok);
        expect(await client.call(CALLS.destroy, { messageId: randomUUID() })).toEqual(
            refusal('unavailable'),
        );
        const disconnected = once(client.socket, 'disconnect');
        const [response] = await once(slow.end(JSON.stringify({ email: newEmail() })), 'response');

        expect(await json(response)).toEqual({ ok: true });
        // After this reason, unlike 'io server disconnect', a client reconnects by itself.
        expect((await disconnected)[0]).toBe('transport close');
        await stopping;
        expect(server.output()).not.toContain('ERROR');
    });
});

test('health follows the database down and up', async () => {
    const dataDir = mkdtempSync(join(tmpdir(), 'mayfly-spec-'));
    let mongod = await startMongod({ dataDir });
    try {
        const server = await start({ MONGODB_URL: mongod.url });
        await mongod.stop();
        expect(await request(server, 'GET', '/health')).toMatchObject({
            status: 503,
            code: 'unavailable',
        });
        mongod = await startMongod({ dataDir });
        while (!(await request(server, 'GET', '/health')).ok);
        expect((await signUp(server)).deviceId).toBeTruthy();
    } finally {
        await mongod.stop();
        rmSync(dataDir, { recursive: true });
    }
});
