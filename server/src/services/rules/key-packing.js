// Each take and each send reads a whole ring. So its stock and its holds are each one buffer of
// fixed-width ASCII records, which costs the driver nothing to decode and the collector nothing to move.

// A UUID, and 32 bytes in base64.
const ID_LENGTH = 36;
const KEY_LENGTH = ID_LENGTH + 44;
// Two ids, a key, a flag and a time of up to 13 digits, with six separators.
const HOLD_LENGTH = 2 * ID_LENGTH + KEY_LENGTH + 1 + 13 + 6;

const pack = (records) => Buffer.from(records.join(''), 'latin1');
const recordAt = (packed, start, length) => packed.toString('latin1', start, start + length);

export const NONE = pack([]);

export const packKeys = (keys) => pack(keys.map(({ id, publicKey }) => id + publicKey));

export const keyCount = (stock) => stock.length / KEY_LENGTH;

export const keysFrom = (stock, index) => stock.subarray(index * KEY_LENGTH);

export const keyAt = (stock, index) => {
    const record = recordAt(stock, index * KEY_LENGTH, KEY_LENGTH);
    return { id: record.slice(0, ID_LENGTH), publicKey: record.slice(ID_LENGTH) };
};

export const unpackKeys = (stock) =>
    Array.from({ length: keyCount(stock) }, (_, index) => keyAt(stock, index));

// Only a record starts with a line break, so a search cannot match in the middle of one.
const holdPrefix = ({ messageId, senderId }) => `\n${messageId} ${senderId} `;

export const packHolds = (holds) =>
    pack(
        holds.map(({ keyId, publicKey, spare, heldUntil, ...taker }) =>
            `${holdPrefix(taker)}${keyId} ${publicKey} ${Number(spare)} ${heldUntil.getTime()}`.padEnd(
                HOLD_LENGTH,
            ),
        ),
    );

const holdFrom = (packed, start) => {
    const fields = recordAt(packed, start, HOLD_LENGTH).trim().split(' ');
    const [messageId, senderId, keyId, publicKey, spare, heldUntil] = fields;
    return {
        messageId,
        senderId,
        keyId,
        publicKey,
        spare: spare === '1',
        heldUntil: new Date(Number(heldUntil)),
    };
};

export const holdCount = (packed) => packed.length / HOLD_LENGTH;

export const unpackHolds = (packed) =>
    Array.from({ length: holdCount(packed) }, (_, index) => holdFrom(packed, index * HOLD_LENGTH));

export const lastHoldOf = (packed, taker) => {
    const start = packed.lastIndexOf(holdPrefix(taker), undefined, 'latin1');
    return start < 0 ? undefined : holdFrom(packed, start);
};
