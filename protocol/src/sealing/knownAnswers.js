import nacl from 'tweetnacl';

import { fromBase64, toUtf8 } from '../bytes.js';
import { REFERENCE_ENGINES } from './engines.js';

// RFC 7748, section 6.1.
const OUR_PAIR = {
    secretKey: fromBase64('dwdtCnMYpX08FsFyUbJmRd9ML4frwJkqsXf7pR25LCo='),
    publicKey: fromBase64('hSDwCYkwp1R0i33ctD73Wg2/Og0mOBr066SpjqqbTmo='),
};
const THEIR_KEY = fromBase64('3p7bfXt9wbTTW2HC7OQ1Nz+DQ8hbeGdNrfx+FG+IK08=');
const SHARED = fromBase64('Sl2dW6TOLeFyjjv0gDUPJeB+IclH0Z4zdvCbPB4WF0I=');

// A view into a larger buffer, as chunks are, to catch an engine that ignores the offset.
const MESSAGE = toUtf8(
    '..The same bytes from either engine, over more than one block of Salsa20.',
).subarray(2);
const NONCE = THEIR_KEY.slice(0, nacl.secretbox.nonceLength);

const CHECKS = {
    agreement: ({ keyPair, multiplier }) => {
        const fresh = keyPair();
        return (
            nacl.verify(multiplier(OUR_PAIR)(THEIR_KEY), SHARED) &&
            nacl.verify(
                multiplier(fresh)(OUR_PAIR.publicKey),
                multiplier(OUR_PAIR)(fresh.publicKey),
            )
        );
    },
    secretbox: ({ seal, open }) => {
        const box = REFERENCE_ENGINES.secretbox.seal(MESSAGE, NONCE, SHARED);
        const forged = box.map((byte, index) => (index === 0 ? byte ^ 1 : byte));
        return (
            nacl.verify(seal(MESSAGE, NONCE, SHARED), box) &&
            nacl.verify(open(box, NONCE, SHARED), MESSAGE) &&
            open(forged, NONCE, SHARED) === null
        );
    },
    hash: (hash) => nacl.verify(hash(MESSAGE), REFERENCE_ENGINES.hash(MESSAGE)),
};

/** Whether `engine` gives the known answers for `job`. One that throws does not. */
export const givesKnownAnswers = (job, engine) => {
    try {
        return CHECKS[job](engine);
    } catch {
        return false;
    }
};
