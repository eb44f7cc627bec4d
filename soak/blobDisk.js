import { spawnSync } from 'node:child_process';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const DISK_BYTES = 16 * 1024 * 1024;
const FULL_FOR_MS = 1500;

/** Puts the blob folder on a small disk of its own, where this user may mount one. */
export const createBlobDisk = async (dataDir) => {
    const dir = path.join(dataDir, 'blobs');
    const filler = path.join(dir, 'filler');
    await mkdir(dir, { recursive: true });
    const mount = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', dir]);
    const canFill = mount.status === 0;
    process.once('exit', () => canFill && spawnSync('umount', ['--lazy', dir]));

    return {
        canFill,

        fillForAWhile: async () => {
            await writeFile(filler, Buffer.alloc(DISK_BYTES)).catch((error) => {
                if (error.code !== 'ENOSPC') {
                    throw error;
                }
            });
            await sleep(FULL_FOR_MS);
            await rm(filler);
        },

        countBlobs: async () => {
            const entries = await readdir(dir, { recursive: true, withFileTypes: true });
            return entries.filter((entry) => entry.isFile()).length;
        },
    };
};
