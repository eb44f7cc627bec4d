import { concatBytes, fromUtf8, toUtf8 } from '../bytes.js';
import { KEY_BYTES, MAX_PADDED_BODY_BYTES, NONCE_BYTES } from '../limits.js';
import { randomBytes } from './cipher.js';
import { afterVersion, SealingError } from './errors.js';

const VERSION = 1;
const SMALLEST_STEP_BYTES = 256;
const SPACE = 0x20;
// A content key seals one body, so its nonce can be fixed. Attachment chunks' nonces start with 1.
const BODY_NONCE = new Uint8Array(NONCE_BYTES);

export const newContentKey = () => randomBytes(KEY_BYTES);

/** JSON ignores trailing spaces, so they hide the length and need no removing. */
const pad = (json) => {
    let size = SMALLEST_STEP_BYTES;
    while (size < json.length) {
        size *= 2;
    }
    if (size > MAX_PADDED_BODY_BYTES) {
        throw new RangeError('The content is too large for a body.');
    }
    const padded = new Uint8Array(size).fill(SPACE);
    padded.set(json);
    return padded;
};

/** Seals `content`, a JSON object. Never use `contentKey` for a second body. */
export const sealBody = (cipher, content, contentKey) => {
    const padded = pad(toUtf8(JSON.stringify(content)));
    const box = cipher.secretbox(padded, BODY_NONCE, contentKey);
    padded.fill(0);
    return concatBytes([VERSION], box);
};

export const openBody = (cipher, body, contentKey) => {
    const box = afterVersion(body, VERSION, 'body');
    const padded = cipher.openSecretbox(box, BODY_NONCE, contentKey);
    if (!padded) {
        throw new SealingError('forged', 'The body is not authentic.');
    }
    try {
        return { ...JSON.parse(fromUtf8(padded)) };
    } catch {
        // The parser's own error would quote the plaintext.
        throw new SealingError('malformed', 'The body is not JSON.');
    } finally {
        padded.fill(0);
    }
};
