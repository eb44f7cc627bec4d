import crypto from 'node:crypto';

import fc from 'fast-check';

import vectors from '../../vectors/sealing.json';
import { fromBase64, toBase64 } from '../bytes.js';
import { MAX_BODY_BYTES, MAX_ENVELOPE_BYTES, MAX_TEXT_CHARS } from '../limits.js';
import { newContentKey, openBody, sealBody } from './body.js';
import { chooseCipher, createReferenceCipher, useRandomSource } from './cipher.js';
import { createIdentity, openEnvelope, sealEnvelopes } from './envelope.js';

const SEEDED = { seed: 1, numRuns: 60 };
const pause = async () => {};
const keys = Object.fromEntries(
    Object.entries(vectors.keys).map(([name, { publicKey, secretKey }]) => [
        name,
        { publicKey: fromBase64(publicKey), secretKey: fromBase64(secretKey) },
    ]),
);

beforeEach(() => useRandomSource(crypto.randomFillSync));

describe.each([
    ['tweetnacl', createReferenceCipher({ pause })],
    ['the native path', chooseCipher(crypto, { pause })],
])('with %s', (_name, cipher) => {
    const recipient = createIdentity(cipher, keys.recipient);
    const sender = createIdentity(cipher, keys.sender);
    const { facts } = vectors.base;

    const open = async (changes) => {
        const vector = { ...vectors.base, ...changes };
        const body = fromBase64(vector.body);
        const contentKey = await openEnvelope(cipher, {
            identity: recipient,
            oneTimePair: keys.oneTime,
            senderPublicKey: fromBase64(vector.senderPublicKey),
            facts: vector.facts,
            body,
            envelope: {
                nonce: fromBase64(vector.nonce),
                ciphertext: fromBase64(vector.ciphertext),
            },
        });
        return openBody(cipher, body, contentKey).text;
    };

    const seal = async (text, { contentKey = newContentKey(), device } = {}) => {
        const body = sealBody(cipher, { text }, contentKey);
        const target = {
            deviceId: facts.deviceId,
            publicKey: keys.recipient.publicKey,
            oneTimePublicKey: keys.oneTime.publicKey,
            ...device,
        };
        const [{ nonce, ciphertext }] = await sealEnvelopes(cipher, {
            identity: sender,
            facts,
            body,
            contentKey,
            devices: [target],
        });
        return { body: toBase64(body), nonce: toBase64(nonce), ciphertext: toBase64(ciphertext) };
    };

    test.each(vectors.mustOpen)('vector %# opens, and sealing gives its bytes', async (changes) => {
        const { text, body, nonce, ciphertext } = { ...vectors.base, ...changes };
        expect(await open(changes)).toBe(text);

        const draws = [keys.message.secretKey, fromBase64(nonce)];
        useRandomSource((bytes) => bytes.set(draws.shift()));
        const sealed = await seal(text, { contentKey: fromBase64(vectors.contentKey) });
        expect(sealed).toEqual({ body, nonce, ciphertext });
    });

    test.each(vectors.mustFail)('refuses $name', async ({ code, ...changes }) => {
        await expect(open(changes)).rejects.toMatchObject({ name: 'SealingError', code });
    });

    test.each(['publicKey', 'oneTimePublicKey'])(
        'will not seal to a low-order %s',
        async (field) => {
            const device = { [field]: new Uint8Array(32) };
            await expect(seal('Hello', { device })).rejects.toMatchObject({ code: 'weak_key' });
        },
    );

    test('any text comes back as it went in, lone surrogates included', () =>
        fc.assert(
            fc.asyncProperty(fc.array(fc.nat(0xffff), { maxLength: 300 }), async (units) => {
                const text = `${String.fromCharCode(...units)}\ud800 `;
                expect(await open(await seal(text))).toBe(text);
            }),
            SEEDED,
        ));

    test('changing any one bit stops it from opening', () =>
        fc.assert(
            fc.asyncProperty(
                fc.constantFrom('body', 'nonce', 'ciphertext'),
                fc.nat(),
                async (field, bit) => {
                    const bytes = fromBase64(vectors.base[field]);
                    bytes[(bit >> 3) % bytes.length] ^= 1 << (bit % 8);
                    await expect(open({ [field]: toBase64(bytes) })).rejects.toMatchObject({
                        name: 'SealingError',
                    });
                },
            ),
            SEEDED,
        ));

    test('arbitrary bytes get a SealingError and nothing else', () =>
        fc.assert(
            fc.asyncProperty(
                fc.constantFrom('body', 'nonce', 'ciphertext', 'senderPublicKey'),
                fc.uint8Array({ maxLength: 400, size: 'max' }),
                (field, bytes) =>
                    expect(open({ [field]: toBase64(bytes) })).rejects.toMatchObject({
                        name: 'SealingError',
                    }),
            ),
            SEEDED,
        ));

    test('the largest text fits the limits that the server checks', async () => {
        const text = '👩🏽‍❤️‍💋‍👨🏿'.repeat(MAX_TEXT_CHARS);
        const sealed = await seal(text);
        expect(fromBase64(sealed.body).length).toBeLessThanOrEqual(MAX_BODY_BYTES);
        expect(fromBase64(sealed.ciphertext).length).toBeLessThanOrEqual(MAX_ENVELOPE_BYTES);
        expect(await open(sealed)).toBe(text);
    });

    test('short texts are all one size, and no two sealings share a nonce or key', async () => {
        const [short, longer] = [await seal('No'), await seal('y'.repeat(200))];
        expect(short.body).toHaveLength(longer.body.length);
        expect(short.nonce).not.toBe(longer.nonce);
        expect(short.ciphertext.slice(0, 40)).not.toBe(longer.ciphertext.slice(0, 40));
    });
});
