import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';

import { HOUR_MS } from '@mayfly/protocol/limits';

import { newKey, testBlobStoreContract } from '../../../../testing/blob-store-contract.js';
import { BlobStore } from './blob-store.js';
import { FileBlobs } from './file-blobs.js';
import { MemoryBlobs } from './memory-blobs.js';

describe('blobs in memory', () => {
    testBlobStoreContract(() => new BlobStore(new MemoryBlobs()));
});

describe('blobs in files', () => {
    let root, files, store, onFailure;
    const storedFiles = () =>
        readdirSync(root, { recursive: true }).filter((name) =>
            statSync(join(root, name)).isFile(),
        );
    beforeEach(() => {
        root = mkdtempSync(join(tmpdir(), 'mayfly-spec-'));
        files = new FileBlobs(root);
        onFailure = jest.fn();
        store = new BlobStore(files, onFailure);
    });
    afterEach(() => rmSync(root, { recursive: true }));

    testBlobStoreContract(() => store);

    test('lets exactly one of several racing uploads win, for its owner only', async () => {
        const key = newKey();
        const contents = ['a', 'b', 'c', 'd'];
        const stored = await Promise.all(contents.map((text) => store.put(key, Buffer.from(text))));
        expect(contents.filter((_, index) => stored[index])).toEqual([
            String(await store.read(key)),
        ]);
        expect(storedFiles()).toEqual([key]);
        expect(statSync(join(root, key)).mode & 0o077).toBe(0);
    });

    test('leaves no draft of a refused upload, and leaves its request open for the refusal', async () => {
        const request = new PassThrough();
        request.write('too long');
        await expect(store.put(newKey(), request, 3)).rejects.toMatchObject({ code: 'invalid' });
        expect(request.destroyed).toBe(false);
        expect(storedFiles()).toEqual([]);
    });

    test('reports a disk that takes no writes as unavailable', async () => {
        writeFileSync(join(root, '.drafts'), '');
        await expect(store.put(newKey(), Buffer.from('a'))).rejects.toMatchObject({
            code: 'unavailable',
        });
        expect(onFailure).toHaveBeenCalledTimes(1);
    });

    test("sweeps a killed process's draft once nobody can be writing it", async () => {
        mkdirSync(join(root, '.drafts'));
        writeFileSync(join(root, '.drafts', 'left'), 'half');
        await files.sweep(new Date());
        expect(storedFiles()).toEqual(['.drafts/left']);
        await files.sweep(new Date(Date.now() + HOUR_MS));
        expect(storedFiles()).toEqual([]);
    });

    test.each(['../outside', 'links/../../outside', 'links/', '.drafts/left', 'links/a?b'])(
        'takes no key like %s',
        async (key) => {
            await expect(store.get(key)).rejects.toThrow('not a blob key');
        },
    );
});
