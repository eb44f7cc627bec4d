import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

/** Blobs in a map, gone with the process. */
export class MemoryBlobs {
    #blobs = new Map();

    async put(key, chunks) {
        const bytes = await buffer(chunks);
        if (this.#blobs.has(key)) return false;
        this.#blobs.set(key, bytes);
        return true;
    }

    async get(key) {
        const bytes = this.#blobs.get(key);
        return bytes ? { stream: Readable.from([bytes]), size: bytes.length } : null;
    }

    async delete(key) {
        this.#blobs.delete(key);
    }
}
