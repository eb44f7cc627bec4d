import { z } from 'zod';

import { MESSAGE_TYPES, PLATFORMS } from './events.js';
import { bytes, code, displayName, email, groupName, id, nickname } from './fields.js';
import {
    KEY_BYTES,
    KEY_STOCK,
    MAX_BODY_BYTES,
    MAX_DEVICES,
    MAX_ENVELOPE_BYTES,
    MAX_ERASED_KEYS_PER_CALL,
    MAX_GROUP_MEMBERS,
    NONCE_BYTES,
} from './limits.js';

export const THEME_IDS = ['default', 'night', 'river', 'ember'];

/** A list whose length is checked before its items, so that a huge one is refused at once. */
const listOf = (item, max) => z.array(z.unknown()).max(max).pipe(z.array(item));

const publicKey = bytes(KEY_BYTES);
const key = z.object({ id, publicKey });
const cursor = z.string().max(512);

export const requestCode = z.object({ email });
export const verifyCode = z.object({ email, code });

export const updateProfile = z.object({
    displayName: displayName.optional(),
    themeId: z.enum(THEME_IDS).optional(),
});

export const registerDevice = z.object({
    publicKey,
    platform: z.enum(PLATFORMS),
    appVersion: z.string().regex(/^[\w.+-]{1,32}$/),
    supportsShield: z.boolean(),
    spareKey: key,
});

export const unlockDevice = z.object({ code });

export const updateKeys = z.object({
    oneTimeKeys: listOf(key, KEY_STOCK).default([]),
    spareKey: key.optional(),
    erasedKeyIds: listOf(id, MAX_ERASED_KEYS_PER_CALL).default([]),
});

export const addContact = z.object({ email });

export const updateContact = z.object({
    nickname: nickname.nullable().optional(),
    blocked: z.boolean().optional(),
});

// Longer lists than a group can hold pass here, so that the server can answer `group_full`.
const memberIds = listOf(id, 4 * MAX_GROUP_MEMBERS).refine(
    (ids) => ids.length > 0,
    'Choose at least one person.',
);

export const createConversation = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('direct'), memberIds: z.tuple([id]) }),
    z.object({ kind: z.literal('group'), id: id.optional(), memberIds, name: groupName }),
]);

export const renameConversation = z.object({ name: groupName });
export const addMember = z.object({ userId: id });

export const sync = z.object({ since: cursor.optional(), after: cursor.optional() });

export const takeKeys = z.object({
    conversationId: id,
    messageId: id,
    recipientIds: listOf(id, MAX_GROUP_MEMBERS).optional(),
});

const envelope = z.object({
    deviceId: id,
    keyId: id,
    nonce: bytes(NONCE_BYTES),
    ciphertext: bytes(1, MAX_ENVELOPE_BYTES),
});

export const sendMessage = z
    .object({
        id,
        conversationId: id,
        type: z.enum(MESSAGE_TYPES),
        body: bytes(1, MAX_BODY_BYTES),
        attachmentId: id.optional(),
        envelopes: listOf(envelope, MAX_GROUP_MEMBERS * MAX_DEVICES),
    })
    .refine(({ type, attachmentId }) => type !== 'text' || !attachmentId, {
        path: ['attachmentId'],
        error: 'A text has no attachment.',
    });

export const readMessage = z.object({ messageId: id, claimId: id });
export const aboutMessage = z.object({ messageId: id });
