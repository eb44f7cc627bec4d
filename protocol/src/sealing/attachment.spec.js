import crypto from 'node:crypto';

import fc from 'fast-check';
import nacl from 'tweetnacl';

import { CHUNK_BYTES, MAX_SEALED_BYTES, paddedSize, sealedSize } from '../attachments.js';
import { MAX_ATTACHMENT_BYTES } from '../limits.js';
import { openAttachment, sealAttachment } from './attachment.js';
import { chooseCipher, createReferenceCipher } from './cipher.js';

const BOX = CHUNK_BYTES + 16;
const SEEDED = { seed: 5, numRuns: 40 };
const cipher = chooseCipher(crypto);
const contentKey = new Uint8Array(32).fill(7);

const counting = (size) => Buffer.from(Uint8Array.from({ length: size }, (_, at) => at % 251));
const sourceOf = (bytes) => ({
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
});

const seal = async (plain, { using = cipher, ...options } = {}) => {
    const parts = [];
    const write = (bytes) => parts.push(bytes);
    const source = sourceOf(plain);
    const digest = await sealAttachment(using, { contentKey, source, write, ...options });
    return { sealed: Buffer.concat(parts), digest, size: plain.length };
};

const open = async ({ sealed, ...facts }) => {
    const parts = [];
    const write = (bytes) => parts.push(bytes);
    await openAttachment(cipher, { contentKey, source: sourceOf(sealed), write, ...facts });
    return Buffer.concat(parts);
};

const sha256 = (...parts) => crypto.createHash('sha256').update(Buffer.concat(parts)).digest();

test.each([0, 1, ...[1, 2, 40].flatMap((n) => [-1, 0, 1].map((by) => n * CHUNK_BYTES + by))])(
    '%i bytes open as they were sealed',
    async (size) => {
        const plain = counting(size);
        const file = await seal(plain);
        expect(file.sealed.length).toBe(sealedSize(size));
        expect((await open(file)).equals(plain)).toBe(true);
    },
);

test('the bytes are the documented ones, with either engine', async () => {
    const plain = counting(CHUNK_BYTES + 1);
    const nonce = (isLast, index) => Uint8Array.of(1, isLast, ...new Uint8Array(21), index);
    const padded = Buffer.concat([plain], CHUNK_BYTES + 2048);
    const boxes = [
        nacl.secretbox(padded.subarray(0, CHUNK_BYTES), nonce(0, 0), contentKey),
        nacl.secretbox(padded.subarray(CHUNK_BYTES), nonce(1, 1), contentKey),
    ];
    for (const using of [cipher, createReferenceCipher()]) {
        const { sealed, digest } = await seal(plain, { using });
        expect(sealed.equals(Buffer.concat([Uint8Array.of(1), ...boxes]))).toBe(true);
        expect(Buffer.from(digest)).toEqual(sha256(...boxes.map((box) => sha256(box))));
    }
});

test('padding hides the exact size, costs little, and never passes the limit', () => {
    expect(sealedSize(1_000_001)).toBe(sealedSize(1_010_000));
    expect(MAX_SEALED_BYTES).toBe(1 + MAX_ATTACHMENT_BYTES + 1600 * 16);
    fc.assert(
        fc.property(fc.nat(MAX_ATTACHMENT_BYTES), (size) => {
            const padded = paddedSize(size);
            expect(padded).toBeGreaterThanOrEqual(size);
            expect(padded).toBeLessThanOrEqual(Math.min(size * 1.12, MAX_ATTACHMENT_BYTES));
        }),
        { ...SEEDED, numRuns: 500 },
    );
});

describe('a file of three chunks', () => {
    let file;
    const box = (index) => file.sealed.subarray(1 + index * BOX, 1 + (index + 1) * BOX);
    const joined = (...indexes) => Buffer.concat([Uint8Array.of(1), ...indexes.map(box)]);
    const refusal = (changes) =>
        open({ ...file, ...changes }).then(
            () => 'opened',
            ({ code }) => code,
        );

    beforeAll(async () => {
        file = await seal(counting(3 * CHUNK_BYTES));
    });

    test('is refused when cut or lengthened', async () => {
        expect(await refusal({ sealed: Buffer.alloc(0) })).toBe('malformed');
        expect(await refusal({ sealed: file.sealed.subarray(0, -1) })).toBe('malformed');
        expect(await refusal({ sealed: joined(0, 1) })).toBe('malformed');
        expect(await refusal({ sealed: joined(0, 1, 2, 2) })).toBe('malformed');
    });

    test('is refused when cut at a boundary, even if the size agrees', async () => {
        expect(await refusal({ sealed: joined(0, 1), size: 2 * CHUNK_BYTES })).toBe('forged');
    });

    test('is refused when reordered or repeated', async () => {
        expect(await refusal({ sealed: joined(1, 0, 2) })).toBe('forged');
        expect(await refusal({ sealed: joined(0, 0, 2) })).toBe('forged');
    });

    test('is refused when any bit changes', () =>
        fc.assert(
            fc.asyncProperty(fc.integer({ min: 1, max: 3 * BOX }), fc.nat(7), async (at, bit) => {
                const sealed = Buffer.from(file.sealed);
                sealed[at] ^= 1 << bit;
                expect(await refusal({ sealed })).toBe('forged');
            }),
            SEEDED,
        ));

    test('is refused under another key or version', async () => {
        expect(await refusal({ contentKey: new Uint8Array(32) })).toBe('forged');
        const sealed = Buffer.concat([Uint8Array.of(2), file.sealed.subarray(1)]);
        expect(await refusal({ sealed })).toBe('unknown_version');
    });

    test('is refused when someone with the content key swaps a chunk', async () => {
        const { sealed } = await seal(counting(3 * CHUNK_BYTES).fill(0, 0, 10));
        expect(await refusal({ sealed })).toBe('mismatch');
    });
});

test('sealing reads at most two chunks ahead of what it has written', async () => {
    let held = 0;
    let most = 0;
    const read = async (_offset, length) => {
        most = Math.max(most, (held += 1));
        return new Uint8Array(length);
    };
    const write = ({ length }) => (held -= length > 1 ? 1 : 0);
    await sealAttachment(cipher, { contentKey, source: { size: 16 * CHUNK_BYTES, read }, write });
    expect(most).toBe(2);
});

test('a file that shrinks while it is sealed is an error, not zeros', async () => {
    const source = { ...sourceOf(counting(10)), size: 20 };
    await expect(seal(counting(20), { source })).rejects.toThrow('changed');
});
