// Writes sealing.json from docs/sealing.md with bare library calls, sharing no code with src/.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import nacl from 'tweetnacl';

const fixed = (label, size) => nacl.hash(Buffer.from(label)).slice(0, size);
const pair = (label) => nacl.box.keyPair.fromSecretKey(fixed(label, 32));
const base64 = (bytes) => Buffer.from(bytes).toString('base64');
const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const uuid = (digit) => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', digit);
const flip = (bytes, at) => Buffer.from(bytes).map((byte, index) => byte ^ Number(index === at));

const IDS = ['messageId', 'conversationId', 'senderId', 'senderDeviceId', 'deviceId'];
const facts = { type: 'text', ...Object.fromEntries(IDS.map((name, i) => [name, uuid(i + 1)])) };
const [sender, recipient, oneTime, message, stranger] = [
    'sender',
    'recipient',
    'one-time',
    'message',
    'stranger',
].map(pair);
const contentKey = fixed('content key', 32);
const nonce = fixed('nonce', 24);

const bodyOf = (json, size = 256) => {
    const padded = Buffer.alloc(size, ' ');
    padded.write(json);
    return join([1], nacl.secretbox(padded, new Uint8Array(24), contentKey));
};

const seal = (body, { outerPair = message, boundOneTime = oneTime } = {}) => {
    const binding = join(
        [1, 0],
        ...IDS.map((name) => facts[name]),
        createHash('sha256').update(body).digest(),
        message.publicKey,
        boundOneTime.publicKey,
    );
    const inner = nacl.box(join(contentKey, binding), nonce, recipient.publicKey, sender.secretKey);
    return join(
        [1],
        outerPair.publicKey,
        nacl.box(inner, nonce, oneTime.publicKey, outerPair.secretKey),
    );
};

const opening = (text, size) => {
    const body = bodyOf(JSON.stringify({ text }), size);
    return { text, body: base64(body), ciphertext: base64(seal(body)) };
};

const body = bodyOf('{"text":"Read once."}');
const ciphertext = seal(body);
const withBody = (other) => ({ body: base64(other), ciphertext: base64(seal(other)) });
const withMessageKey = (key) => ({ ciphertext: base64(join([1], key, ciphertext.subarray(33))) });
const LOW_ORDER = {
    zero: Buffer.alloc(32),
    one: flip(Buffer.alloc(32), 0),
    'order 8': Buffer.from(
        'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
        'hex',
    ),
    'p + 1': join([0xee], Buffer.alloc(30, 0xff), [0x7f]),
};

const mustFail = [
    ...IDS.map((name) => [`another ${name}`, 'mismatch', { facts: { ...facts, [name]: uuid(9) } }]),
    ['another type', 'mismatch', { facts: { ...facts, type: 'photo' } }],
    [
        'another body under the same key',
        'mismatch',
        { body: base64(bodyOf('{"text":"Swapped."}')) },
    ],
    [
        'the inner box in a new outer box',
        'mismatch',
        { ciphertext: base64(seal(body, { outerPair: stranger })) },
    ],
    [
        'bound to another one-time key',
        'mismatch',
        { ciphertext: base64(seal(body, { boundOneTime: stranger })) },
    ],
    ['another sender key', 'forged', { senderPublicKey: base64(stranger.publicKey) }],
    ['another nonce', 'forged', { nonce: base64(flip(nonce, 0)) }],
    ['an altered box', 'forged', { ciphertext: base64(flip(ciphertext, 200)) }],
    ['an altered body, vouched for', 'forged', withBody(flip(body, 100))],
    ['a cut-off box', 'malformed', { ciphertext: base64(ciphertext.subarray(0, -1)) }],
    ['an empty envelope', 'malformed', { ciphertext: '' }],
    ['a body that is not JSON', 'malformed', withBody(bodyOf('not JSON'))],
    [
        'a later envelope version',
        'unknown_version',
        { ciphertext: base64(join([2], ciphertext.subarray(1))) },
    ],
    ['a later body version', 'unknown_version', withBody(join([2], body.subarray(1)))],
    ...Object.entries(LOW_ORDER).flatMap(([name, key]) => [
        [`a low-order message key: ${name}`, 'weak_key', withMessageKey(key)],
        [`a low-order sender key: ${name}`, 'weak_key', { senderPublicKey: base64(key) }],
    ]),
];

const encodePair = (keys) => ({
    publicKey: base64(keys.publicKey),
    secretKey: base64(keys.secretKey),
});
const vectors = {
    about: 'Each case replaces some fields of `base`.',
    keys: Object.fromEntries(
        Object.entries({ sender, recipient, oneTime, message }).map(([name, keys]) => [
            name,
            encodePair(keys),
        ]),
    ),
    contentKey: base64(contentKey),
    base: {
        facts,
        senderPublicKey: base64(sender.publicKey),
        nonce: base64(nonce),
        ...opening('Read once.'),
    },
    mustOpen: [
        {},
        opening('مرحبا 👩‍👩‍👧 "quoted"\n'),
        opening('x'.repeat(245)),
        opening('x'.repeat(246), 512),
    ],
    mustFail: mustFail.map(([name, code, changes]) => ({ name, code, ...changes })),
};
writeFileSync(new URL('sealing.json', import.meta.url), `${JSON.stringify(vectors, null, 4)}\n`);
