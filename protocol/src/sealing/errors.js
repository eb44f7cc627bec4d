/**
 * Sealed bytes that cannot be trusted or understood. `code` is one of `unknown_version`,
 * `malformed`, `weak_key`, `forged` and `mismatch`.
 */
export class SealingError extends Error {
    constructor(code, message) {
        super(message);
        this.name = 'SealingError';
        this.code = code;
    }
}

/** What follows a sealed form's version byte, once that is known to be `version`. */
export const afterVersion = (bytes, version, form) => {
    if (bytes.length === 0) {
        throw new SealingError('malformed', `The ${form} is empty.`);
    }
    if (bytes[0] !== version) {
        throw new SealingError('unknown_version', `The ${form} has version ${bytes[0]}.`);
    }
    return bytes.subarray(1);
};
