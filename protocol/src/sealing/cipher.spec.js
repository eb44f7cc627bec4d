import crypto from 'node:crypto';

import fc from 'fast-check';
import nacl from 'tweetnacl';

import { toBase64 } from '../bytes.js';
import { chooseCipher, createReferenceCipher } from './cipher.js';
import { fingerprintOf } from './fingerprint.js';

const pause = async () => {};
const key = fc.uint8Array({ minLength: 32, maxLength: 32 });

test('node:crypto takes the jobs that it can do, and tweetnacl keeps the rest', () => {
    expect(chooseCipher(crypto).nativeJobs).toEqual(['agreement', 'hash']);
});

test.each([
    ['gives a wrong answer', () => Buffer.alloc(32, 7)],
    [
        'throws',
        () => {
            throw new Error('Not linked');
        },
    ],
])('an engine that %s is not used', async (_fault, diffieHellman) => {
    const cipher = chooseCipher({ ...crypto, diffieHellman }, { pause });
    expect(cipher.nativeJobs).toEqual(['hash']);
    const [ours, theirs] = [await cipher.keyPair(), nacl.box.keyPair()];
    expect(await cipher.agreement(ours)(theirs.publicKey)).toEqual(
        nacl.box.before(ours.publicKey, theirs.secretKey),
    );
});

test('the native path agrees with box.before on any keys', () => {
    const cipher = chooseCipher(crypto, { pause });
    return fc.assert(
        fc.asyncProperty(key, key, async (ourSecret, theirSecret) => {
            const ours = nacl.box.keyPair.fromSecretKey(ourSecret);
            const { publicKey } = nacl.box.keyPair.fromSecretKey(theirSecret);
            expect(await cipher.agreement(ours)(publicKey)).toEqual(
                nacl.box.before(publicKey, ourSecret),
            );
        }),
        { seed: 2, numRuns: 30 },
    );
});

test('tweetnacl does at most two key agreements between pauses, however many callers it has', async () => {
    const turns = [0];
    const cipher = createReferenceCipher({
        pause: () => new Promise(setImmediate).then(() => turns.push(0)),
    });
    const { scalarMult } = nacl;
    const spy = jest.spyOn(nacl, 'scalarMult').mockImplementation((...args) => {
        turns[turns.length - 1] += 1;
        return scalarMult(...args);
    });
    const { publicKey } = nacl.box.keyPair();
    const agree = cipher.agreement(nacl.box.keyPair());
    await Promise.all(Array.from({ length: 9 }, () => agree(publicKey)));
    spy.mockRestore();
    expect(turns).toEqual([2, 2, 2, 2, 1]);
});

describe('a fingerprint', () => {
    const device = (id, fill) => ({ id, publicKey: toBase64(new Uint8Array(32).fill(fill)) });
    const [phone, laptop] = [device('a', 1), device('b', 2)];

    test('is forty digits, whatever the order of the devices', () => {
        expect(fingerprintOf('user', [phone, laptop])).toMatch(/^\d{5}( \d{5}){7}$/);
        expect(fingerprintOf('user', [phone, laptop])).toBe(fingerprintOf('user', [laptop, phone]));
    });

    test('changes with the person, a device or a key', () => {
        const all = [
            fingerprintOf('user', [phone, laptop]),
            fingerprintOf('other', [phone, laptop]),
            fingerprintOf('user', [phone]),
            fingerprintOf('user', [phone, device('b', 3)]),
            fingerprintOf('user', [phone, device('c', 2)]),
        ];
        expect(new Set(all).size).toBe(all.length);
    });
});
