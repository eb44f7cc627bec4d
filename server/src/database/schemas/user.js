import { defineCollection } from './define.js';

const device = {
    _id: false,
    id: String,
    tokenHash: String,
    publicKey: String,
    platform: String,
    supportsShield: Boolean,
    appVersion: String,
    createdAt: Date,
    lastSeen: Date,
    // From a restore until the device gives a sign-in code.
    locked: Boolean,
};

/** Devices and tokens live in the account, so one write adds, caps or removes them. */
export const users = defineCollection(
    'users',
    {
        email: String,
        displayName: String,
        createdAt: Date,
        plan: String,
        expiresAt: Date,
        trialUsed: Boolean,
        themeId: String,
        blockedIds: [String],
        devices: [device],
        // Tokens that have no device yet.
        signIns: [{ _id: false, tokenHash: String, expiresAt: Date }],
    },
    [[{ email: 1 }, { unique: true }]],
);
