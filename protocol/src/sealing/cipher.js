import nacl from 'tweetnacl';

import { toUtf8 } from '../bytes.js';
import { KEY_BYTES } from '../limits.js';
import { nativeEngines, REFERENCE_ENGINES } from './engines.js';
import { SealingError } from './errors.js';
import { givesKnownAnswers } from './knownAnswers.js';

// Key agreements between pauses: about a frame or two of work on a phone.
const REFERENCE_AGREEMENTS_PER_TURN = 2;
const NATIVE_AGREEMENTS_PER_TURN = 64;

// The fixed inputs with which box.before hashes a shared point.
const HSALSA_INPUT = new Uint8Array(16);
const HSALSA_CONSTANT = toUtf8('expand 32-byte k');

const nextTimer = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Sets where randomness comes from: `fill(bytes)` must fill them from the system's generator. */
export const useRandomSource = (fill) =>
    nacl.setPRNG((bytes, size) => fill(bytes.subarray(0, size)));

export const randomBytes = (size) => nacl.randomBytes(size);

/** Resolves at once `perTurn` times, then after a pause. Callers that overlap share the count. */
const createPacer = (perTurn, pause) => {
    let used = 0;
    let resting = null;
    return async (work) => {
        while (used >= perTurn) {
            resting ??= pause().then(() => {
                used = 0;
                resting = null;
            });
            await resting;
        }
        used += 1;
        return work();
    };
};

const boxKeyFrom = (point) => {
    if (nacl.verify(point, new Uint8Array(KEY_BYTES))) {
        throw new SealingError('weak_key', 'The public key has low order.');
    }
    const key = new Uint8Array(KEY_BYTES);
    nacl.lowlevel.crypto_core_hsalsa20(key, HSALSA_INPUT, point, HSALSA_CONSTANT);
    point.fill(0);
    return key;
};

const createCipher = (chosen, pause) => {
    const { agreement, secretbox, hash } = { ...REFERENCE_ENGINES, ...chosen };
    const paced = createPacer(
        chosen.agreement ? NATIVE_AGREEMENTS_PER_TURN : REFERENCE_AGREEMENTS_PER_TURN,
        pause,
    );
    return {
        /** The jobs that are not done in JavaScript. */
        nativeJobs: Object.keys(chosen),
        pause,
        keyPair: () => paced(agreement.keyPair),
        /** `agreement(ours)(theirPublicKey)` resolves to what `box.before` gives. */
        agreement: (keyPair) => {
            const multiply = agreement.multiplier(keyPair);
            return (publicKey) => paced(() => boxKeyFrom(multiply(publicKey)));
        },
        secretbox: secretbox.seal,
        /** Null if the box is not authentic. */
        openSecretbox: secretbox.open,
        /** Resolves to the SHA-256. */
        hash: async (bytes) => hash(bytes),
    };
};

/** Plain JavaScript throughout. `pause` lets the screen draw; `hash` may be a faster SHA-256. */
export const createReferenceCipher = ({ pause = nextTimer, hash } = {}) =>
    createCipher(hash ? { hash } : {}, pause);

/** Uses `crypto` for each job where it gives the known answers, and JavaScript for the rest. */
export const chooseCipher = (crypto, { pause = nextTimer } = {}) => {
    const proven = Object.entries(nativeEngines(crypto)).filter(([job, engine]) =>
        givesKnownAnswers(job, engine),
    );
    return createCipher(Object.fromEntries(proven), pause);
};
