import {
    linkSync,
    mkdirSync,
    readFileSync,
    rmSync,
    statSync,
    utimes,
    writeFileSync,
} from 'node:fs';
import { randomUUID } from 'node:crypto';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_MS = 200;
// After a reboot, or in a container, a dead owner's process id may be another's. So an owner also
// touches its lock, and one that has not been touched for long is abandoned.
const TOUCH_EVERY_MS = 5000;
const UNTOUCHED_LIMIT_MS = 60_000;

export function isRunning(pid) {
    try {
        return process.kill(pid, 0);
    } catch (error) {
        return error.code === 'EPERM';
    }
}

function isAbandoned(path) {
    try {
        const isUntouched = Date.now() - statSync(path).mtimeMs > UNTOUCHED_LIMIT_MS;
        return isUntouched || !isRunning(Number(readFileSync(path, 'utf8')));
    } catch (error) {
        if (error.code === 'ENOENT') return false;
        throw error;
    }
}

function tryToTake(path) {
    // A link appears with its content in place, so no rival ever reads a lock without an owner.
    const draft = `${path}.${randomUUID()}`;
    writeFileSync(draft, String(process.pid));
    try {
        linkSync(draft, path);
        return true;
    } catch (error) {
        if (error.code === 'EEXIST') return false;
        throw error;
    } finally {
        rmSync(draft);
    }
}

/**
 * Runs `work` while no other process holds the lock at `path`. It uses no package, since it also
 * guards the installing of packages.
 */
export async function withLock(path, work) {
    mkdirSync(dirname(path), { recursive: true });
    while (!tryToTake(path)) {
        if (isAbandoned(path)) {
            // Under a lock of its own, or a slower rival could delete the next owner's lock.
            await withLock(`${path}.takeover`, () => isAbandoned(path) && rmSync(path));
        } else {
            await sleep(RETRY_MS);
        }
    }
    const touching = setInterval(
        () => utimes(path, new Date(), new Date(), () => {}),
        TOUCH_EVERY_MS,
    );
    try {
        return await work();
    } finally {
        clearInterval(touching);
        rmSync(path, { force: true });
    }
}
