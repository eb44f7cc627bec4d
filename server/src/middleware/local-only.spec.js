import supertest from 'supertest';

import { startServer } from '../../../testing/server.js';
import { refusal, useServer } from '../../../testing/wire-suite.js';
import { connect, must, newEmail, request, signUp } from '../../../testing/wire.js';
import { refuseOutsider } from './local-only.js';

describe('a trial server', () => {
    const server = useServer();
    let token;
    beforeAll(async () => {
        ({ token } = await signUp(server));
    });
    const tryBoth = async (headers) => ({
        http: (await supertest(server.url).get('/health').set(headers)).body,
        socket: await connect(server, token, { extraHeaders: headers }).then(
            (socket) => socket.close() && 'open',
            () => 'refused',
        ),
    });

    test.each([
        ['a program that sends no Origin', {}],
        ['its own page', { Host: 'localhost:4400', Origin: 'http://localhost:4400' }],
        [
            'its page under a second name',
            { Host: 'b.localhost:4400', Origin: 'http://b.localhost:4400' },
        ],
        ['its page over IPv6', { Host: '[::1]:4400', Origin: 'http://[::1]:4400' }],
        ["React Native's WebSocket", { Host: '127.0.0.1:4400', Origin: 'http://127.0.0.1:4400' }],
    ])('answers %s', async (_, headers) => {
        expect(await tryBoth(headers)).toMatchObject({ http: { ok: true }, socket: 'open' });
    });

    test.each([
        { 'X-Forwarded-For': '203.0.113.7' },
        { Forwarded: 'for=203.0.113.7' },
        { 'X-Real-IP': '203.0.113.7' },
        { Host: 'rebound.example.com' },
        { Host: 'localhost.example.com' },
        { Host: '127.0.0.1.example.com' },
        { Host: '192.168.1.20:4400' },
        { Origin: 'https://elsewhere.example.com' },
        { Origin: 'null' },
        { Host: 'localhost:4400', Origin: 'http://localhost:8080' },
    ])('refuses %j', async (headers) => {
        expect(await tryBoth(headers)).toEqual({ http: refusal('forbidden'), socket: 'refused' });
    });
});

describe('a server for the local network', () => {
    const from = (remoteAddress, host = '192.168.1.20:4400') => ({
        socket: { remoteAddress },
        headers: { host, origin: `http://${host}` },
    });

    test('answers its neighbours, whom a trial refuses', () => {
        expect(refuseOutsider(from('192.168.1.31'), 'lan')).toBeNull();
        expect(refuseOutsider(from('::ffff:10.0.0.4', 'laptop.local:4400'), 'lan')).toBeNull();
        expect(refuseOutsider(from('192.168.1.31', 'localhost'), 'trial').code).toBe('forbidden');
    });

    test('refuses the internet, and a name that is not local', () => {
        expect(refuseOutsider(from('203.0.113.7'), 'lan').code).toBe('forbidden');
        expect(refuseOutsider(from('192.168.1.31', 'rebound.example.com'), 'lan').code).toBe(
            'forbidden',
        );
    });

    test('prints random codes in its terminal', async () => {
        const server = await startServer({ env: { MODE: 'lan', HOST: '127.0.0.1' } });
        const email = newEmail();
        try {
            await must(request(server, 'POST', '/auth/email', { body: { email } }));
            expect(await request(server, 'GET', '/health')).toMatchObject({ fixedCode: null });
            const [, code] = server.output().match(`Sign-in code for ${email}: (\\d{6})`);
            expect(
                await request(server, 'POST', '/auth/verify', { body: { email, code } }),
            ).toMatchObject({ user: { email } });
        } finally {
            await server.stop();
        }
    });
});
