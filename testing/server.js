import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import paths from './paths.cjs';

// Node's own loader: the phone presets would resolve the driver's browser build, and Jest would
// forget the idle processes after each spec file.
const load = process.getBuiltinModule('node:module').createRequire(paths.fromRoot('server/'));
const { MongoClient } = load('mongodb');
const { ServerProcess } = load(paths.fromRoot('testing/server-process.cjs'));

// A benchmark measures a process from its start.
const REUSES_PROCESSES = Boolean(process.env.JEST_WORKER_ID);

const withDatabase = (url, name) => url.replace(/^(mongodb:\/\/[^/?]+)\/?[^?]*/, `$1/${name}`);

/**
 * The real, built server in a child process, on a fresh database of the mongod at
 * TEST_MONGODB_URL. For a second process on one database, pass the first one's `mongodbUrl` as
 * `env.MONGODB_URL`; each process has its own clock.
 */
export const startServer = async ({ env = {} } = {}) => {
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
        running = ServerProcess.take((chunk) => {
            output += chunk;
        });
        try {
            await running.ask('setClockOffset', clockOffsetMs);
            port = await running.ask('start', {
                ...env,
                MONGODB_URL: mongodbUrl,
                DATA_DIR: dataDir,
                PORT: port,
            });
        } catch {
            running = null;
            throw new Error(`The server did not start:\n${output}`);
        }
    };
    const kill = async (signal = 'SIGKILL') => {
        const ending = running;
        running = null;
        await ending?.kill(signal);
    };
    const stop = async () => {
        // Another's database may be down or gone by now, and closing would wait for it.
        if (REUSES_PROCESSES && ownsDatabase) {
            await running?.release();
            running = null;
        }
        await kill();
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
        kill,
        /** Kills the server if it is running, and starts it on the same port and database. */
        restart: async () => {
            await kill();
            await start();
        },
        stop,
    };
};
