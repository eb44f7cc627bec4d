import { defineCollection } from './define.js';

/** A sealed link. Its ciphertext is in the blob store, and nothing here says who made it. */
export const link = defineCollection(
    'links',
    {
        proofHash: String,
        createdAt: Date,
        openedAt: Date,
        // The hash of the one claim that may have the ciphertext.
        claimHash: String,
        destroyed: Boolean,
        // When the link stops answering, and the sweep may remove it.
        dueAt: Date,
    },
    [[{ dueAt: 1 }]],
);
