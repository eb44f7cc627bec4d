import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { toBase64Url } from './bytes.js';
import { formatLink, parseLink } from './links.js';
import { openBody, sealBody } from './sealing/body.js';
import { createReferenceCipher } from './sealing/cipher.js';
import { openLink, proofOf, sealLink } from './sealing/link.js';

const RUNS = { seed: 12, numRuns: 40 };
const ORIGIN = 'https://mayfly.example.com';
const cipher = createReferenceCipher();
const links = fc.record({ id: fc.uuid(), key: fc.uint8Array({ minLength: 32, maxLength: 32 }) });
const refusal = (code) => expect.objectContaining({ code });

describe('a link’s address', () => {
    test.each([
        ['as made', (url) => url],
        ['between spaces', (url) => ` \t${url}\n`],
        ['in a sentence', (url) => `Here it is: ${url} Read it soon.`],
        ['before punctuation', (url) => `(${url}).`],
        ['in angle brackets', (url) => `<${url}>`],
        ['wrapped by a mail program', (url) => url.replace(/.{30}/g, '$&\r\n')],
        ['with invisible breaks', (url) => url.replace(/.{9}/g, '$&\u200b')],
        ['with an encoded # sign', (url) => url.replace('#', '%23')],
        ['with encoded spaces after it', (url) => `${url}%20%`],
        ['with a tracking query', (url) => url.replace('#', '/?fbclid=abc#')],
        ['inside a redirect', (url) => `https://example.org/?to=${encodeURIComponent(url)}&n=1`],
        ['with its start in capitals', (url) => url.replace(/^[^#]*/, (all) => all.toUpperCase())],
    ])('is found %s', (_, damage) =>
        fc.assert(
            fc.property(links, (link) => {
                const found = parseLink(damage(formatLink(ORIGIN, link)));
                expect(found).toEqual({ ...link, origin: ORIGIN });
            }),
            RUNS,
        ),
    );

    test('cut anywhere, says what is missing', () => {
        const [link] = fc.sample(links, RUNS);
        const url = formatLink(ORIGIN, link);
        const hash = url.indexOf('#');
        for (let end = 0; end < url.length; end += 1) {
            const code = end < hash ? 'not_a_link' : end <= hash + 1 ? 'key_missing' : 'key_cut';
            expect(() => parseLink(url.slice(0, end))).toThrow(refusal(code));
        }
    });

    test('ends in a letter or digit, which no app takes for punctuation', () =>
        fc.assert(
            fc.property(links, (link) => /[a-z\d]$/i.test(formatLink(ORIGIN, link))),
            RUNS,
        ));
});

describe('a link’s sealing', () => {
    test('gives back any text', () =>
        fc.assert(
            fc.property(fc.string({ unit: 'binary', maxLength: 400 }), (text) => {
                const { key, ciphertext, proof } = sealLink(cipher, text);
                expect(openLink(cipher, ciphertext, key)).toBe(text);
                expect(proof).toEqual(proofOf(key));
            }),
            RUNS,
        ));

    test('splits one labelled SHA-512 into the content key and the proof', () => {
        const { key, ciphertext, proof } = sealLink(cipher, 'hello');
        const digest = new Uint8Array(
            createHash('sha512').update('mayfly link 1').update(key).digest(),
        );
        const contentKey = digest.slice(0, 32);

        expect(toBase64Url(proof)).toBe(toBase64Url(digest.slice(32)));
        expect(openBody(cipher, ciphertext, contentKey)).toEqual({ text: 'hello' });
        expect(() => openLink(cipher, sealBody(cipher, { text: 1 }, contentKey), key)).toThrow(
            refusal('malformed'),
        );
    });

    test('does not open with the proof, or once any byte is changed', () => {
        const { key, ciphertext, proof } = sealLink(cipher, 'hello');
        expect(() => openBody(cipher, ciphertext, proof)).toThrow(refusal('forged'));
        ciphertext.forEach((byte, index) => {
            expect(() => openLink(cipher, ciphertext.with(index, byte ^ 1), key)).toThrow(
                refusal(index === 0 ? 'unknown_version' : 'forged'),
            );
        });
    });
});
