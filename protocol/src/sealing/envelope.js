import nacl from 'tweetnacl';

import { concatBytes, toBase64, toUtf8 } from '../bytes.js';
import { MESSAGE_TYPES } from '../events.js';
import { HASH_BYTES, KEY_BYTES, NONCE_BYTES } from '../limits.js';
import { randomBytes } from './cipher.js';
import { afterVersion, SealingError } from './errors.js';

const VERSION = 1;
const UUID_LENGTH = 36;
const BOUND_IDS = ['messageId', 'conversationId', 'senderId', 'senderDeviceId', 'deviceId'];
const BINDING_BYTES = 2 + BOUND_IDS.length * UUID_LENGTH + HASH_BYTES + 2 * KEY_BYTES;
const CIPHERTEXT_BYTES = 1 + KEY_BYTES + 2 * nacl.box.overheadLength + KEY_BYTES + BINDING_BYTES;

/** All that the sender vouches for. The opener builds the same bytes from what it was told. */
const bindingOf = (facts, bodyHash, messagePublicKey, oneTimePublicKey) => {
    const typeCode = MESSAGE_TYPES.indexOf(facts.type);
    const ids = BOUND_IDS.map((name) => toUtf8(facts[name]));
    if (typeCode < 0 || ids.some((id) => id.length !== UUID_LENGTH)) {
        throw new SealingError('malformed', "The message's type or ids are not valid.");
    }
    return concatBytes([VERSION, typeCode], ...ids, bodyHash, messagePublicKey, oneTimePublicKey);
};

const requireKey = (key) => {
    if (key.length !== KEY_BYTES) {
        throw new SealingError('malformed', 'A public key has the wrong length.');
    }
    return key;
};

/** A device's long-term key pair, remembering its box key with each peer. */
export const createIdentity = (cipher, keyPair) => {
    const agree = cipher.agreement(keyPair);
    const boxKeys = new Map();
    return {
        publicKey: keyPair.publicKey,
        boxKeyWith: async (publicKey) => {
            const name = toBase64(requireKey(publicKey));
            if (!boxKeys.has(name)) {
                boxKeys.set(name, await agree(publicKey));
            }
            return boxKeys.get(name);
        },
    };
};

/**
 * Seals `contentKey` for each of `devices`, `{deviceId, publicKey, oneTimePublicKey}`, and gives
 * `{nonce, ciphertext}` for each, in order. `facts` has the message's `messageId`,
 * `conversationId`, `senderId`, `senderDeviceId` and `type`.
 */
export const sealEnvelopes = async (cipher, { identity, facts, body, contentKey, devices }) => {
    const bodyHash = await cipher.hash(body);
    const messagePair = await cipher.keyPair();
    const agree = cipher.agreement(messagePair);
    const envelopes = [];
    try {
        for (const { deviceId, publicKey, oneTimePublicKey } of devices) {
            const innerKey = await identity.boxKeyWith(publicKey);
            const outerKey = await agree(requireKey(oneTimePublicKey));
            const nonce = randomBytes(NONCE_BYTES);
            const payload = concatBytes(
                contentKey,
                bindingOf(
                    { ...facts, deviceId },
                    bodyHash,
                    messagePair.publicKey,
                    oneTimePublicKey,
                ),
            );
            const inner = cipher.secretbox(payload, nonce, innerKey);
            const outer = cipher.secretbox(inner, nonce, outerKey);
            envelopes.push({
                nonce,
                ciphertext: concatBytes([VERSION], messagePair.publicKey, outer),
            });
            // The inner box opens with long-term keys alone, so it is as secret as the payload.
            [payload, inner, outerKey].forEach((secret) => secret.fill(0));
        }
    } finally {
        messagePair.secretKey.fill(0);
    }
    return envelopes;
};

/**
 * The content key, if `envelope` came from `senderPublicKey` for exactly this `body` and these
 * `facts`, which here include the opening device's `deviceId`.
 */
export const openEnvelope = async (
    cipher,
    { identity, oneTimePair, senderPublicKey, facts, body, envelope: { nonce, ciphertext } },
) => {
    const rest = afterVersion(ciphertext, VERSION, 'envelope');
    if (ciphertext.length !== CIPHERTEXT_BYTES || nonce.length !== NONCE_BYTES) {
        throw new SealingError('malformed', 'The envelope has the wrong length.');
    }
    const messagePublicKey = rest.slice(0, KEY_BYTES);
    const bodyHash = await cipher.hash(body);
    const expected = bindingOf(facts, bodyHash, messagePublicKey, oneTimePair.publicKey);

    const innerKey = await identity.boxKeyWith(senderPublicKey);
    const outerKey = await cipher.agreement(oneTimePair)(messagePublicKey);
    const inner = cipher.openSecretbox(rest.subarray(KEY_BYTES), nonce, outerKey);
    const payload = inner && cipher.openSecretbox(inner, nonce, innerKey);
    try {
        if (!payload) {
            throw new SealingError('forged', 'The envelope is not authentic.');
        }
        if (!nacl.verify(payload.subarray(KEY_BYTES), expected)) {
            throw new SealingError('mismatch', 'The envelope was sealed for another message.');
        }
        return payload.slice(0, KEY_BYTES);
    } finally {
        [payload, inner, outerKey].forEach((secret) => secret?.fill(0));
    }
};
