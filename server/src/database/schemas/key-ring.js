import { defineCollection } from './define.js';

const hold = {
    _id: false,
    messageId: String,
    senderId: String,
    keyId: String,
    publicKey: String,
    spare: Boolean,
    heldUntil: Date,
};

/** One device's keys. The id is the device's. */
export const keyRings = defineCollection('keyRings', {
    // Each is `<id> <publicKey>`. Those before `next` have been handed out.
    stock: [String],
    next: Number,
    // How many each sender has taken since the last refill, by user id.
    takers: Object,
    spare: { id: String, publicKey: String, addedAt: Date },
    retiredSpares: [{ _id: false, id: String, addedAt: Date, retiredAt: Date }],
    holds: [hold],
    // Spent keys that no message's slot names.
    spentKeyIds: [String],
    uploads: Number,
    restoredAt: Date,
});

/** Key ids that have left a ring, kept so that none is accepted twice. */
export const pastKeys = defineCollection('pastKeys', { deviceId: String, keyIds: [String] }, [
    [{ deviceId: 1, keyIds: 1 }],
]);
