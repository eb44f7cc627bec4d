import { randomBytes, randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

export const newKey = () => `attachments/${randomUUID()}`;

/** What every backend of the blob store must do. `getStore` gives the store under test. */
export function testBlobStoreContract(getStore) {
    test.each([1, 65_536, 3_000_001])(
        'gives back %i bytes until they are deleted',
        async (size) => {
            const [store, key, bytes] = [getStore(), newKey(), randomBytes(size)];
            const half = size >> 1;
            const source = Readable.from([bytes.subarray(0, half), bytes.subarray(half)]);
            expect(await store.put(key, source, size)).toBe(true);

            const blob = await store.get(key);
            expect(blob.size).toBe(size);
            expect((await buffer(blob.stream)).equals(bytes)).toBe(true);

            await store.delete(key);
            await store.delete(key);
            expect(await store.get(key)).toBeNull();
        },
    );

    test('never overwrites', async () => {
        const [store, key] = [getStore(), newKey()];
        await store.put(key, Buffer.from('first'));
        expect(await store.put(key, Buffer.from('second'))).toBe(false);
        expect(String(await store.read(key))).toBe('first');
    });

    test.each([
        ['shorter', ['123']],
        ['longer', ['12345']],
        ['longer by a later chunk', ['1234', '5']],
    ])('stores nothing from a source that is %s than declared', async (_, chunks) => {
        const [store, key] = [getStore(), newKey()];
        const source = Readable.from(chunks.map((chunk) => Buffer.from(chunk)));
        await expect(store.put(key, source, 4)).rejects.toMatchObject({ code: 'invalid' });
        expect(await store.get(key)).toBeNull();
    });

    test('shows nothing of an upload that is under way or cut, and takes it again', async () => {
        const [store, key, source] = [getStore(), newKey(), new PassThrough()];
        const putting = store.put(key, source, 300_000);
        await new Promise((resolve) => source.write(randomBytes(100_000), resolve));
        await new Promise((resolve) => source.write(randomBytes(100_000), resolve));
        expect(await store.get(key)).toBeNull();

        source.destroy(new Error('aborted'));
        await expect(putting).rejects.toMatchObject({ code: 'invalid' });
        expect(await store.get(key)).toBeNull();
        expect(await store.put(key, Buffer.from('again'))).toBe(true);
    });
}
