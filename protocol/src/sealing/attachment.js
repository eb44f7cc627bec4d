import nacl from 'tweetnacl';

import {
    CHUNK_BYTES,
    CHUNK_TAG_BYTES,
    chunkCount,
    paddedSize,
    sealedSize,
    VERSION_BYTES,
} from '../attachments.js';
import { concatBytes } from '../bytes.js';
import { HASH_BYTES, NONCE_BYTES } from '../limits.js';
import { afterVersion, SealingError } from './errors.js';

// Both directions go from a `source`, `{size, read(offset, length)}`, to `write(bytes)`, and hold a
// few chunks at a time. `onProgress(share)` is called between turns of work, and may throw to stop.

const VERSION = 1;
const BOX_BYTES = CHUNK_BYTES + CHUNK_TAG_BYTES;
const NO_BYTES = new Uint8Array(0);
// The body's nonce is all zeros, so no chunk can share it.
const CHUNK_NONCE_MARK = 1;
// Work between pauses: about one frame.
const TURN_MS = 16;

const chunkNonce = (index, count) => {
    const nonce = new Uint8Array(NONCE_BYTES);
    nonce[0] = CHUNK_NONCE_MARK;
    nonce[1] = index === count - 1 ? 1 : 0;
    new DataView(nonce.buffer).setUint32(NONCE_BYTES - 4, index);
    return nonce;
};

/** How much of the first `size` bytes falls in this chunk. */
const shareOf = (size, index) => Math.max(0, Math.min(CHUNK_BYTES, size - index * CHUNK_BYTES));

/** For work that is awaited later, or never if something else fails first. */
const started = (promise) => {
    promise.catch(() => {});
    return promise;
};

/**
 * Passes each chunk from `read(index)` to `handle(bytes, index)`, which gives back the chunk's box,
 * and resolves to the digest of the boxes. Everyone in a group has the content key and could make
 * other chunks with the same tags, so only a hash of whole boxes ties them to the sender.
 * The next read and the last hash run meanwhile, where the platform has threads for them.
 */
const digestChunks = async (cipher, count, { read, handle, onProgress }) => {
    const hashes = new Uint8Array(count * HASH_BYTES);
    let reading = read(0);
    let hashing = null;
    let turnStart = Date.now();
    for (let index = 0; index < count; index += 1) {
        const bytes = await reading;
        reading = index + 1 < count ? started(read(index + 1)) : null;
        const box = await handle(bytes, index);
        await hashing;
        hashing = started(cipher.hash(box).then((hash) => hashes.set(hash, index * HASH_BYTES)));
        if (Math.abs(Date.now() - turnStart) >= TURN_MS) {
            onProgress?.((index + 1) / count);
            await cipher.pause();
            turnStart = Date.now();
        }
    }
    await hashing;
    return cipher.hash(hashes);
};

/** Resolves to the digest, for the body. Never use `contentKey` for a second file. */
export const sealAttachment = async (cipher, { contentKey, source, write, onProgress }) => {
    const count = chunkCount(source.size);
    await write(Uint8Array.of(VERSION));
    return digestChunks(cipher, count, {
        onProgress,
        read: async (index) => {
            const length = shareOf(source.size, index);
            const bytes = length ? await source.read(index * CHUNK_BYTES, length) : NO_BYTES;
            if (bytes.length !== length) {
                throw new RangeError('The file changed while it was being sealed.');
            }
            const padding = shareOf(paddedSize(source.size), index) - length;
            return padding ? concatBytes(bytes, new Uint8Array(padding)) : bytes;
        },
        handle: async (padded, index) => {
            const box = cipher.secretbox(padded, chunkNonce(index, count), contentKey);
            await write(box);
            return box;
        },
    });
};

/** `size` and `digest` are the body's. Nothing written may be used unless this resolves. */
export const openAttachment = async (cipher, options) => {
    const { contentKey, size, digest, source, write, onProgress } = options;
    afterVersion(await source.read(0, Math.min(VERSION_BYTES, source.size)), VERSION, 'attachment');
    if (source.size !== sealedSize(size)) {
        throw new SealingError('malformed', 'The attachment is not the size that its body gives.');
    }
    const count = chunkCount(size);
    const found = await digestChunks(cipher, count, {
        onProgress,
        read: async (index) =>
            source.read(
                VERSION_BYTES + index * BOX_BYTES,
                shareOf(paddedSize(size), index) + CHUNK_TAG_BYTES,
            ),
        handle: async (box, index) => {
            const padded = cipher.openSecretbox(box, chunkNonce(index, count), contentKey);
            if (!padded) {
                throw new SealingError('forged', 'A chunk is not authentic.');
            }
            await write(padded.subarray(0, shareOf(size, index)));
            return box;
        },
    });
    if (!nacl.verify(found, digest)) {
        throw new SealingError('mismatch', 'The attachment is not the one that its body names.');
    }
};
