import { defineCollection } from './define.js';

/** The index of the blob store: a row is written before its blob, and deleted after it. */
export const attachments = defineCollection(
    'attachments',
    {
        ownerId: String,
        // uploading, stored, bound (to `messageId`) or ending.
        state: String,
        messageId: String,
        // New for each try at the upload, so that two tries never write one blob.
        objectKey: String,
        // Names its use of the quota. Unset once a message has it: from then on there is no refund.
        chargeId: String,
        sizeBytes: Number,
        mime: String,
        durationSec: Number,
        // When the sweep next looks at it.
        dueAt: Date,
    },
    [[{ dueAt: 1 }], [{ ownerId: 1 }]],
);

/** One a free account, with the time of each attachment, so that the window really rolls. */
export const attachmentQuotas = defineCollection(
    'attachmentQuotas',
    { uses: [{ _id: false, chargeId: String, endsAt: Date }], dueAt: Date },
    [[{ dueAt: 1 }]],
);
