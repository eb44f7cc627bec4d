import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import paths from './paths.cjs';

// Node's own loader, because the phone presets would resolve the driver's browser build.
const { MongoClient } = process
    .getBuiltinModule('node:module')
    .createRequire(paths.fromRoot('server/'))('mongodb');

const withDatabase = (url, name) => url.replace(/^(mongodb:\/\/[^/?]+)\/?[^?]*/, `$1/${name}`);

const launch = ({ env, clockOffsetMs, execArgv, onOutput }) => {
    const child = fork(paths.fromRoot('testing/server-entry.js'), [String(clockOffsetMs)], {
        env,
        execArgv: ['--expose-gc', ...execArgv],
        silent: true,
    });
    child.stdout.on('data', onOutput);
    child.stderr.on('data', onOutput);
    const closed = once(child, 'close');
    const waiting = new Map();
    child.on('message', ({ id, result }) => waiting.get(id)(result));
    const replyTo = (id) =>
        new Promise((resolve, reject) => {
            waiting.set(id, resolve);
            closed.then(() => reject(new Error('The server has exited.')), reject);
        });
    return {
        pid: child.pid,
        listening: replyTo('listening'),
        ask: (command, argument) => {
            const id = randomUUID();
            child.send({ id, command, argument }, () => {});
            return replyTo(id);
        },
        end: async (signal) => {
            child.kill(signal);
            await closed;
        },
    };
};

/**
 * The real, built server in a child process, on a fresh database of the mongod at
 * TEST_MONGODB_URL. For a second process on one database, pass the first one's `mongodbUrl` as
 * `env.MONGODB_URL`; each process has its own clock.
 */
export const startServer = async ({ env = {}, execArgv = [] } = {}) => {
    const ownsDatabase = !env.MONGODB_URL;
    if (ownsDatabase && !process.env.TEST_MONGODB_URL) {
        throw new Error('TEST_MONGODB_URL is not set. Run this through the test runner.');
    }
    const mongodbUrl =
        env.MONGODB_URL ?? withDatabase(process.env.TEST_MONGODB_URL, `test-${randomUUID()}`);
    const dataDir = env.DATA_DIR ?? (await mkdtemp(path.join(tmpdir(), 'mayfly-test-')));
    const mongo = new MongoClient(mongodbUrl, { appName: 'test' });
    let port = env.PORT ?? 0;
    let clockOffsetMs = 0;
    let output = '';
    let running = null;

    const start = async () => {
        const { PATH, HOME, TMPDIR } = process.env;
        running = launch({
            env: {
                PATH,
                HOME,
                TMPDIR,
                ...env,
                MONGODB_URL: mongodbUrl,
                DATA_DIR: dataDir,
                PORT: port,
            },
            clockOffsetMs,
            execArgv,
            onOutput: (chunk) => {
                output += chunk;
            },
        });
        port = await running.listening.catch(() => {
            throw new Error(`The server did not start:\n${output}`);
        });
    };
    const end = async (signal) => {
        const ending = running;
        running = null;
        await ending?.end(signal);
    };
    const stop = async () => {
        await end('SIGKILL');
        if (ownsDatabase) {
            await mongo.db().dropDatabase();
        }
        await mongo.close();
        if (!env.DATA_DIR) {
            await rm(dataDir, { recursive: true, force: true });
        }
    };

    await start().catch(async (error) => {
        await stop();
        throw error;
    });
    return {
        url: `http://127.0.0.1:${port}`,
        mongodbUrl,
        db: mongo.db(),
        dataDir,
        pid: () => running?.pid,
        /** The server's time. */
        now: () => new Date(Date.now() + clockOffsetMs),
        /** The clock keeps running, and keeps its lead over a restart. */
        advanceClock: async (ms) => {
            clockOffsetMs += ms;
            await running?.ask('setClockOffset', clockOffsetMs);
        },
        sweep: async () => {
            const failed = await running.ask('sweep');
            if (failed.length) {
                throw new Error(`The sweep failed at ${failed.join(', ')}:\n${output}`);
            }
        },
        /** `process.memoryUsage()` after a full collection. */
        memory: () => running.ask('memory'),
        /** All that the server has logged, over every restart. */
        output: () => output,
        kill: (signal = 'SIGKILL') => end(signal),
        /** Kills the server if it is running, and starts it on the same port and database. */
        restart: async () => {
            await end('SIGKILL');
            await start();
        },
        stop,
    };
};
