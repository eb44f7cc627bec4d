import { defineCollection } from './define.js';

/** One device's place in a message. It holds the envelope while `sealed` or `claimed`. */
const slot = {
    _id: false,
    deviceId: String,
    userId: String,
    keyId: String,
    spare: Boolean,
    // sealed, claimed, spent (the device is still to erase the key) or cleared.
    state: String,
    // Null while the envelope is here. An equality on it lets the index sort by `createdAt`.
    endedAt: Date,
    claimId: String,
    nonce: String,
    ciphertext: String,
};

const SLOTS_BY_DEVICE = {
    'slots.deviceId': 1,
    'slots.state': 1,
    'slots.endedAt': 1,
    createdAt: 1,
    _id: 1,
};

/** All that a read, a retract and an expiry compete for is in this one document. */
export const messages = defineCollection(
    'messages',
    {
        conversationId: String,
        conversationRevision: Number,
        senderId: String,
        senderDeviceId: String,
        senderPublicKey: String,
        type: { type: String },
        status: String,
        createdAt: Date,
        endedAt: Date,
        // When the sender's view of it last changed.
        changedAt: Date,
        // When the sweep next has work: to expire it, or to delete the row.
        dueAt: Date,
        recipients: [{ _id: false, userId: String, readAt: Date }],
        skippedIds: [String],
        screenshots: [{ _id: false, byUserId: String, at: Date }],
        slots: [slot],
        body: String,
        bodyId: String,
        attachmentId: String,
        // Set while a body or attachment that is stored elsewhere is still to be deleted.
        releaseDue: Boolean,
    },
    [
        [SLOTS_BY_DEVICE],
        [{ senderId: 1, changedAt: 1, _id: 1 }],
        [{ dueAt: 1 }],
        [{ releaseDue: 1 }, { sparse: true }],
    ],
);

/** A body too large to rewrite with its message. `dueAt` stays until the sweep has seen it in use. */
export const bodies = defineCollection('bodies', { messageId: String, body: String, dueAt: Date }, [
    [{ dueAt: 1 }, { sparse: true }],
]);
