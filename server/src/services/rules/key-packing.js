// Each take and each send reads a whole ring, and decoding costs by the field rather than by the
// byte. So a ring stores its stock as one string, and each hold as another.

// A UUID, and 32 bytes in base64.
const ID_LENGTH = 36;
const KEY_LENGTH = ID_LENGTH + 44;

export const packKeys = (keys) => keys.map(({ id, publicKey }) => id + publicKey).join('');

export const keyCount = (stock) => stock.length / KEY_LENGTH;

export const keysFrom = (stock, index) => stock.slice(index * KEY_LENGTH);

export const keyAt = (stock, index) => {
    const rest = keysFrom(stock, index);
    return { id: rest.slice(0, ID_LENGTH), publicKey: rest.slice(ID_LENGTH, KEY_LENGTH) };
};

export const unpackKeys = (stock) =>
    Array.from({ length: keyCount(stock) }, (_, index) => keyAt(stock, index));

export const holdPrefix = ({ messageId, senderId }) => `${messageId} ${senderId} `;

export const packHold = ({ keyId, publicKey, spare, heldUntil, ...taker }) =>
    holdPrefix(taker) + [keyId, publicKey, Number(spare), heldUntil.getTime()].join(' ');

export const unpackHold = (packed) => {
    const [messageId, senderId, keyId, publicKey, spare, heldUntil] = packed.split(' ');
    return {
        messageId,
        senderId,
        keyId,
        publicKey,
        spare: spare === '1',
        heldUntil: new Date(Number(heldUntil)),
    };
};
