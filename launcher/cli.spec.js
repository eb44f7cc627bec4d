import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { openTerminal } from '../testing/command.js';
import { startMailServer } from '../testing/mail-server.js';
import { must, request, signUp, signUpMany, WireClient } from '../testing/wire.js';
import { build } from './build.js';
import { install } from './install.js';
import { ROOT } from './paths.cjs';

// Run alone, this file may have to build the web app first.
const BUILD_TIMEOUT_MS = 600_000;

let folder;
const terminals = [];
const inTerminal = (words, env) =>
    terminals[
        terminals.push(openTerminal(words, { cwd: ROOT, env: { DATA_DIR: folder, ...env } })) - 1
    ];
const mayfly = (args, env) => inTerminal([process.execPath, 'launcher/cli.js', ...args], env);
const isMongodRunning = () =>
    execFileSync('ps', ['-eww', '-o', 'args='], { encoding: 'utf8' }).includes(
        `--dbpath ${folder}`,
    );
const failure = (text) => ({ code: 1, output: expect.stringContaining(text) });

beforeAll(() => install().then(() => build()), BUILD_TIMEOUT_MS);
beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'mayfly-spec-'));
});
afterEach(async () => {
    await Promise.all(terminals.splice(0).map((terminal) => terminal.pressCtrlC()));
    rmSync(folder, { recursive: true });
});

describe('npm start', () => {
    test('says where to go, stops cleanly on Ctrl-C, and remembers its accounts', async () => {
        const first = inTerminal(['npm', 'start']);
        const server = await first.server();
        const { token, email } = await signUp(server);
        expect(isMongodRunning()).toBe(true);

        const { output } = await first.pressCtrlC();
        expect(output).toMatch(
            `http://localhost:${server.port}\n    http://127.0.0.1:${server.port}`,
        );
        expect(output).toMatch(/The code is 000000.*Mayfly has stopped/s);
        expect(isMongodRunning()).toBe(false);

        const second = inTerminal(['npm', 'start']);
        expect(await request(await second.server(), 'GET', '/me', { token })).toMatchObject({
            user: { email },
        });
        process.kill(second.pid, 'SIGTERM');
        expect((await second.closed).output).toContain('Mayfly has stopped');
        expect(isMongodRunning()).toBe(false);
    });

    test('names a port or a folder that is taken, and leaves its owner running', async () => {
        const server = await mayfly([]).server();
        expect(await mayfly([], { PORT: server.port }).closed).toEqual(
            failure(`Port ${server.port} is taken`),
        );
        expect(await mayfly([]).closed).toEqual(failure('its own DATA_DIR'));
        expect((await request(server, 'GET', '/health')).ok).toBe(true);
    });

    test('with --memory keeps nothing, and serves the web app compressed and confined', async () => {
        const terminal = mayfly(['--memory'], { TMPDIR: folder, DATA_DIR: join(folder, 'data') });
        const server = await terminal.server();
        await signUp(server);

        const page = await supertest(server.url).get('/');
        expect(page.headers['cache-control']).toBe('no-cache');
        expect(page.headers['content-security-policy']).toMatch(/^default-src 'none';/);
        expect(page.headers['content-security-policy']).not.toMatch(/https?:|\*|'unsafe-eval'/);
        const [, script] = /<script src="([^"]+)"/.exec(page.text);
        expect(
            (await supertest(server.url).head(script).set('Accept-Encoding', 'gzip, br')).headers,
        ).toMatchObject({
            'content-encoding': 'br',
            'content-type': expect.stringContaining('javascript'),
            'cache-control': expect.stringContaining('immutable'),
        });
        for (const path of [
            '/.inputs',
            '/assets/..%2f..%2fpackage.json',
            '/assets/%zz',
            '/assets/none.png',
        ]) {
            expect([400, 404]).toContain((await request(server, 'GET', path)).status);
        }

        expect((await terminal.pressCtrlC()).code).toBe(0);
        expect(readdirSync(folder)).toEqual([]);
    });

    test.each([
        [['--public'], {}, 'Usage: mayfly'],
        [['launch'], {}, 'There is no command called launch'],
        [['serve'], {}, 'SMTP_URL is not set'],
        [[], { PORT: 'eighty' }, 'PORT must be a number'],
        [[], { DATA_DIR: join(ROOT, 'package.json', 'data') }, 'DATA_DIR cannot be written to'],
        [['grant', 'a@example.com', 'gold'], {}, 'The plan must be premium or free'],
        [['grant', 'a@example.com', 'premium', '--days', '1.5'], {}, 'a whole number'],
        [['restored'], {}, 'There is no database in'],
    ])('explains %j with %j, without a stack', async (args, env, cause) => {
        const result = await mayfly(args, env).closed;
        expect(result).toEqual(failure(cause));
        expect(result.output).not.toMatch(/^\s+at /m);
        expect(existsSync(join(folder, 'mongodb'))).toBe(false);
    });
});

describe("an operator's commands", () => {
    test('grant and end Premium while the server runs', async () => {
        const mail = await startMailServer();
        const server = await mayfly(['serve'], {
            PUBLIC_URL: 'https://mayfly.example.com',
            SMTP_URL: mail.url,
        }).server();
        const email = 'subscriber@example.com';
        await must(request(server, 'POST', '/auth/email', { body: { email } }));
        await mail.stop();
        const { token } = await must(
            request(server, 'POST', '/auth/verify', { body: { email, code: mail.codeFor(email) } }),
        );
        const me = async () => (await request(server, 'GET', '/me', { token })).user;

        const granted = await mayfly(['grant', 'Subscriber@example.com', 'premium', '--days', '30'])
            .closed;
        expect(await me()).toMatchObject({ plan: 'premium' });
        expect(granted).toEqual({
            code: 0,
            output: expect.stringContaining((await me()).expiresAt),
        });

        await mayfly(['grant', email, 'free']).closed;
        expect(await me()).toMatchObject({ plan: 'free' });
        expect(await mayfly(['grant', 'nobody@example.com', 'premium']).closed).toEqual(
            failure('No account has'),
        );
    });

    test('make a restored database safe, once its server has stopped', async () => {
        const before = mayfly([]);
        const [sender, recipient] = await signUpMany(await before.server(), 2);
        const { id } = await sender.send(await sender.startDirect(recipient));
        expect(await mayfly(['restored']).closed).toEqual(failure('Stop the server first'));
        await before.pressCtrlC();

        expect(await mayfly(['restored']).closed).toEqual({
            code: 0,
            output: expect.stringContaining('Messages ended: 1'),
        });

        const after = await new WireClient(await mayfly([]).server(), recipient).unlock();
        expect((await after.read(id)).code).toBe('gone');
        expect((await after.sync()).keysLeft).toBe(0);
    });
});
