import { MEGABYTE } from '@mayfly/protocol/attachments';

// Each read or new Blob is a round trip to the browser, so chunks are handled several at a time.
const BATCH_BYTES = MEGABYTE;

const readerOf = (blob) => {
    let batch = { start: 0, bytes: new Uint8Array(0) };
    return async (offset, length) => {
        let { start, bytes } = batch;
        if (offset < start || offset + length > start + bytes.length) {
            const slice = blob.slice(offset, offset + Math.max(length, BATCH_BYTES));
            [start, bytes] = [offset, new Uint8Array(await slice.arrayBuffer())];
            batch = { start, bytes };
        }
        return bytes.subarray(offset - start, offset - start + length);
    };
};

const createWriter = (type, keep) => {
    let blobs = [];
    let pending = [];
    let pendingBytes = 0;
    const flush = () => {
        blobs.push(new Blob(pending));
        [pending, pendingBytes] = [[], 0];
    };
    return {
        write: (bytes) => {
            pending.push(bytes);
            pendingBytes += bytes.length;
            if (pendingBytes >= BATCH_BYTES) {
                flush();
            }
        },
        finish: async () => {
            flush();
            return keep(new Blob(blobs, { type }));
        },
        abort: () => {
            [blobs, pending] = [[], []];
        },
    };
};

/**
 * The `files` port on Blobs. Scratch files live in memory, behind addresses that are revoked.
 * Queued ciphertext goes to `saved`: `{get, put, delete, keys, clear}`.
 */
export const createBlobFiles = (saved, addresses = URL) => {
    const live = new Set();

    const adopt = (blob) => {
        const file = {
            blob,
            size: blob.size,
            uri: addresses.createObjectURL(blob),
            read: readerOf(blob),
            remove: () => {
                addresses.revokeObjectURL(file.uri);
                live.delete(file);
                file.blob = null;
                file.read = () => Promise.reject(new Error('The file has been removed.'));
            },
        };
        live.add(file);
        return file;
    };

    const scratch = {
        adopt,
        create: (format) => createWriter(format, adopt),
        list: () => [...live],
        clear: () => live.forEach((file) => file.remove()),
    };

    return {
        scratch,
        queue: {
            create: (id) => createWriter('', (blob) => saved.put(id, blob)),
            get: async (id) => {
                const blob = await saved.get(id);
                return blob ? { blob, size: blob.size } : null;
            },
            remove: saved.delete,
            list: saved.keys,
        },
        clear: async () => {
            scratch.clear();
            await saved.clear();
        },
    };
};
