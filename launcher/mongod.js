import { chmodSync, mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { Failure } from './failure.js';
import { withLock } from './lock.js';
import { passwordAccess, socketAccess } from './mongod-access.js';
import { findMongod } from './mongod-binary.js';
import { isListening, startDaemon } from './processes.js';

const READY_LINE = 'Waiting for connections';
const QUIET_ARGS = ['--quiet', '--setParameter', 'diagnosticDataCollectionEnabled=false'];
const defaultAccess = process.platform === 'win32' ? passwordAccess : socketAccess;

const inUse = (dir) =>
    `Another Mayfly is using ${dir}. Stop it, or give this one its own DATA_DIR.`;

/** mongod logs a JSON object a line. Those above information (I) and warning (W) name the cause. */
function explain(dir, output) {
    if (output.includes('DBPathInUse')) return inUse(dir);
    const causes = output.split('\n').filter((line) => !/"s":"[IW]"/.test(line));
    return `mongod did not start on ${dir}:\n${causes.join('\n') || output.slice(-2000)}`;
}

/**
 * Starts a standalone mongod that only this user can reach, and that ends when this process does.
 * Without `dataDir` it keeps its files in a temporary folder, which goes when it stops.
 * Resolves to `{url, pid, stop, exited}`; `url` names the database `mayfly`.
 */
export async function startMongod({ dataDir, args = [], access = defaultAccess } = {}) {
    const command = await findMongod();
    const dir = dataDir ? resolve(dataDir) : mkdtempSync(join(tmpdir(), 'mayfly-db-'));
    mkdirSync(dir, { recursive: true, mode: 0o700 });
    chmodSync(dir, 0o700);

    return withLock(join(dir, 'starting.lock'), async () => {
        const { args: accessArgs, address, url, prepare } = await access(dir);
        // A second mongod would replace the first one's socket before it found the folder locked.
        if (await isListening(address)) throw new Failure(inUse(dir));
        const mongod = await startDaemon({
            command,
            args: ['--dbpath', dir, ...QUIET_ARGS, ...accessArgs, ...args],
            readyText: READY_LINE,
            explain: (output) => explain(dir, output),
            scratchPaths: dataDir ? [] : [dir],
        });
        await prepare?.().catch(async (error) => {
            await mongod.stop();
            throw error;
        });
        return { ...mongod, url };
    });
}

/** The URL of the private mongod that is running on `dataDir`, or null. */
export async function runningMongodUrl(dataDir) {
    const { address, url } = await defaultAccess(resolve(dataDir));
    return (await isListening(address)) ? url : null;
}
