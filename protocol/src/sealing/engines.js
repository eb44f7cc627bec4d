import { sha256 } from '@noble/hashes/sha2.js';
import nacl from 'tweetnacl';

import { concatBytes, toBase64Url } from '../bytes.js';
import { KEY_BYTES } from '../limits.js';

// Each engine does one job, and the two engines for a job give the same bytes.

const TAG_BYTES = nacl.secretbox.overheadLength;
const BASE_POINT = Uint8Array.from({ length: KEY_BYTES }, (_, index) => (index === 0 ? 9 : 0));
const SECRETBOX = 'xsalsa20-poly1305';

export const REFERENCE_ENGINES = {
    agreement: {
        keyPair: () => nacl.box.keyPair(),
        multiplier: (keyPair) => (publicKey) => nacl.scalarMult(keyPair.secretKey, publicKey),
    },
    secretbox: { seal: nacl.secretbox, open: nacl.secretbox.open },
    // tweetnacl has only SHA-512, which most phones cannot do in hardware.
    hash: sha256,
};

// OpenSSL imports a JWK ten times as fast as DER.
const jwk = (parts) => ({ format: 'jwk', key: { kty: 'OKP', crv: 'X25519', ...parts } });

const nativeAgreement = (crypto) => {
    const multiplier = (keyPair) => {
        const privateKey = crypto.createPrivateKey(
            jwk({ x: toBase64Url(keyPair.publicKey), d: toBase64Url(keyPair.secretKey) }),
        );
        return (theirKey) => {
            const publicKey = crypto.createPublicKey(jwk({ x: toBase64Url(theirKey) }));
            try {
                return new Uint8Array(crypto.diffieHellman({ privateKey, publicKey }));
            } catch {
                // OpenSSL throws on a low-order key, where tweetnacl gives zeros.
                return new Uint8Array(KEY_BYTES);
            }
        };
    };
    // Made as tweetnacl makes it, from the one random source. The import needs an `x` but ignores it.
    const keyPair = () => {
        const secretKey = nacl.randomBytes(KEY_BYTES);
        return {
            secretKey,
            publicKey: multiplier({ secretKey, publicKey: BASE_POINT })(BASE_POINT),
        };
    };
    return { keyPair, multiplier };
};

/** Engines on `node:crypto`, or on react-native-quick-crypto, which has the same calls. */
export const nativeEngines = (crypto) => ({
    agreement: nativeAgreement(crypto),
    secretbox: {
        seal: (message, nonce, key) => {
            const cipher = crypto.createCipheriv(SECRETBOX, key, nonce);
            const parts = [cipher.update(message), cipher.final()];
            return concatBytes(cipher.getAuthTag(), ...parts);
        },
        open: (box, nonce, key) => {
            // quick-crypto skips the tag check when there is no ciphertext.
            if (box.length <= TAG_BYTES) {
                return nacl.secretbox.open(box, nonce, key);
            }
            const decipher = crypto.createDecipheriv(SECRETBOX, key, nonce);
            decipher.setAuthTag(box.slice(0, TAG_BYTES));
            const start = decipher.update(box.subarray(TAG_BYTES));
            try {
                return concatBytes(start, decipher.final());
            } catch {
                return null;
            }
        },
    },
    hash: (bytes) => new Uint8Array(crypto.createHash('sha256').update(bytes).digest()),
});
