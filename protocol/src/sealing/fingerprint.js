import nacl from 'tweetnacl';

import { toUtf8 } from '../bytes.js';

const GROUPS = 8;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

/**
 * Forty digits (132 bits), in groups of five, that change with any of a person's devices.
 * `devices` are `{id, publicKey}` with the key in base64, in any order.
 */
export const fingerprintOf = (userId, devices) => {
    const lines = devices.map(({ id, publicKey }) => `${id} ${publicKey}`).sort();
    const hash = nacl.hash(toUtf8(['mayfly fingerprint 1', userId, ...lines].join('\n')));
    return Array.from({ length: GROUPS }, (_, group) => {
        const start = group * BYTES_PER_GROUP;
        const number = hash
            .subarray(start, start + BYTES_PER_GROUP)
            .reduce((sum, byte) => sum * 256 + byte, 0);
        return String(number % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0');
    }).join(' ');
};
