import naclUtil from 'tweetnacl-util';

// For keys and bodies only: tweetnacl-util needs far more memory than its input.
export const toBase64 = naclUtil.encodeBase64;
export const fromBase64 = naclUtil.decodeBase64;
export const toUtf8 = naclUtil.decodeUTF8;
export const fromUtf8 = naclUtil.encodeUTF8;

export const toBase64Url = (bytes) =>
    toBase64(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');

export const fromBase64Url = (text) =>
    fromBase64(
        text
            .replace(/-/g, '+')
            .replace(/_/g, '/')
            .padEnd(Math.ceil(text.length / 4) * 4, '='),
    );

export const concatBytes = (...parts) => {
    const joined = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        joined.set(part, offset);
        offset += part.length;
    }
    return joined;
};
