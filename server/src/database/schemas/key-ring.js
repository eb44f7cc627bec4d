import { defineCollection } from './define.js';

/** One device's keys. The id is the device's. */
export const keyRings = defineCollection(
    'keyRings',
    {
        // One-time keys, packed. Those before `next` have been handed out.
        stock: Buffer,
        next: Number,
        // How many each sender has taken since the last refill, by user id.
        takers: Object,
        spare: { id: String, publicKey: String, addedAt: Date },
        retiredSpares: [{ _id: false, id: String, addedAt: Date, retiredAt: Date }],
        // Packed too. Each is a message, its sender, the key and when the hold lapses.
        holds: Buffer,
        // Spent keys that no message's slot names.
        spentKeyIds: [String],
        uploads: Number,
        restoredAt: Date,
        // When the sweep should settle the holds.
        dueAt: Date,
    },
    [[{ dueAt: 1 }, { sparse: true }]],
);

/** Key ids that have left a ring, kept so that none is accepted twice. */
export const pastKeys = defineCollection('pastKeys', { deviceId: String, keyIds: [String] }, [
    [{ deviceId: 1, keyIds: 1 }],
]);
