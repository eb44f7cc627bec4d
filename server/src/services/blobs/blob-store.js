import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { Refusal } from '@mayfly/protocol/refusals';

// A kind and an id, such as `attachments/<uuid>`. Nothing in it can leave a folder or a URL's path.
const KEY_PATTERN = /^[a-z]+\/[a-z0-9-]{1,128}$/;

/**
 * Passes on exactly `size` bytes or throws. The last chunk waits for the source's end, so that no
 * backend has a complete blob from a source that turns out longer.
 */
async function* exactly(source, size) {
    let received = 0;
    let held;
    try {
        // A request that is refused stays open, so that the refusal can be sent.
        for await (const chunk of source.iterator({ destroyOnReturn: false })) {
            received += chunk.length;
            if (received > size) break;
            if (held) yield held;
            held = chunk;
        }
    } catch {
        throw new Refusal('invalid', 'The upload was cut off.');
    }
    if (received !== size) {
        throw new Refusal('invalid', 'The upload is not the size that was declared.');
    }
    if (held) yield held;
}

/** Large ciphertext, kept out of the database because a database does not forget. */
export class BlobStore {
    #backend;
    #onFailure;

    constructor(backend, onFailure) {
        this.#backend = backend;
        this.#onFailure = onFailure;
    }

    /**
     * Stores a Readable or a Buffer of `size` bytes, whole and durably or not at all. Resolves to
     * false, and changes nothing, if the key already has a blob.
     */
    put(key, source, size = source.length) {
        const stream = source instanceof Readable ? source : Readable.from([source]);
        return this.#attempt('put', key, exactly(stream, size), size);
    }

    /** `{stream, size}`, or null. The caller reads the stream to its end or destroys it. */
    get(key) {
        return this.#attempt('get', key);
    }

    /** A small blob as a Buffer, or null. */
    async read(key) {
        const blob = await this.get(key);
        return blob && buffer(blob.stream).catch((error) => this.#refuse('read', error));
    }

    /** Durable, and safe to repeat. */
    delete(key) {
        return this.#attempt('delete', key);
    }

    async #attempt(operation, key, ...args) {
        if (!KEY_PATTERN.test(key)) throw new TypeError('That is not a blob key.');
        try {
            return await this.#backend[operation](key, ...args);
        } catch (error) {
            return this.#refuse(operation, error);
        }
    }

    #refuse(operation, error) {
        if (error instanceof Refusal) throw error;
        this.#onFailure(`The blob store could not ${operation}`, error);
        throw new Refusal('unavailable');
    }
}
