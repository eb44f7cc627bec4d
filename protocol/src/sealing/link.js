import nacl from 'tweetnacl';

import { concatBytes, toUtf8 } from '../bytes.js';
import { KEY_BYTES } from '../limits.js';
import { openBody, sealBody } from './body.js';
import { randomBytes } from './cipher.js';
import { SealingError } from './errors.js';

const LABEL = toUtf8('mayfly link 1');

/** The two halves of one hash. The server sees the proof, which tells it nothing of the other half. */
const derive = (key) => {
    const digest = nacl.hash(concatBytes(LABEL, key));
    return { contentKey: digest.subarray(0, KEY_BYTES), proof: digest.slice(KEY_BYTES) };
};

const withContentKey = (key, work) => {
    const { contentKey } = derive(key);
    try {
        return work(contentKey);
    } finally {
        contentKey.fill(0);
    }
};

/** Shows the server that the caller has the link's whole key. */
export const proofOf = (key) => derive(key).proof;

/** `ciphertext` and `proof` are for the server; `key` is for the link's fragment alone. */
export const sealLink = (cipher, text) => {
    const key = randomBytes(KEY_BYTES);
    const ciphertext = withContentKey(key, (contentKey) => sealBody(cipher, { text }, contentKey));
    return { key, proof: proofOf(key), ciphertext };
};

export const openLink = (cipher, ciphertext, key) => {
    const { text } = withContentKey(key, (contentKey) => openBody(cipher, ciphertext, contentKey));
    if (typeof text !== 'string') {
        throw new SealingError('malformed', 'The link holds no text.');
    }
    return text;
};
