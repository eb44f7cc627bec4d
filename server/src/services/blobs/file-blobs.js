import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { link, mkdir, open, readdir, rm, stat, unlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { MINUTE_MS } from '@mayfly/protocol/limits';

// Longer than a connection may stay silent, so no process is still writing such a draft.
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;
// Larger reads and writes than Node's default cost much less CPU for each megabyte.
const BUFFER_BYTES = 512 * 1024;

const unless = (code, fallback) => (error) => {
    if (error.code !== code) throw error;
    return fallback;
};

/** Makes a folder's new and removed names survive a power cut. Windows cannot open a folder. */
async function flushFolder(path) {
    if (process.platform === 'win32') return;
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
}

async function makeFolder(path) {
    const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
    for (let made = path; made.length >= firstMade?.length; made = dirname(made)) {
        await flushFolder(dirname(made));
    }
}

/** A file for each blob. An upload is written as a draft, and gets its name once it is flushed. */
export class FileBlobs {
    #root;
    #draftsFolder;
    #writing = new Set();

    constructor(root) {
        this.#root = root;
        this.#draftsFolder = join(root, '.drafts');
    }

    async put(key, chunks) {
        const path = join(this.#root, key);
        const draft = join(this.#draftsFolder, randomUUID());
        await makeFolder(this.#draftsFolder);
        await makeFolder(dirname(path));
        // Opened here, or a source that fails at once could have the file made after its removal.
        const file = await open(draft, 'wx', 0o600);
        this.#writing.add(draft);
        try {
            const options = { fd: file, flush: true, highWaterMark: BUFFER_BYTES };
            await pipeline(chunks, createWriteStream(null, options));
            // Unlike a rename, a link never replaces what is there.
            const stored = await link(draft, path).then(() => true, unless('EEXIST', false));
            await flushFolder(dirname(path));
            return stored;
        } finally {
            this.#writing.delete(draft);
            await rm(draft, { force: true });
        }
    }

    async get(key) {
        const file = await open(join(this.#root, key)).catch(unless('ENOENT', null));
        if (!file) return null;
        const { size } = await file.stat();
        return { stream: file.createReadStream({ highWaterMark: BUFFER_BYTES }), size };
    }

    async delete(key) {
        const path = join(this.#root, key);
        if (await unlink(path).then(() => true, unless('ENOENT', false))) {
            await flushFolder(dirname(path));
        }
    }

    /** Removes the drafts that a killed process left. */
    async sweep(now) {
        for (const name of await readdir(this.#draftsFolder).catch(unless('ENOENT', []))) {
            const draft = join(this.#draftsFolder, name);
            const found = !this.#writing.has(draft) && (await stat(draft).catch(unless('ENOENT')));
            if (found && now - found.mtimeMs > ABANDONED_AFTER_MS) await rm(draft, { force: true });
        }
    }
}
