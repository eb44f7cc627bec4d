// A message's states, as pure functions. Each returns the next message, or the same object if
// there is nothing to do, or throws the refusal.
import { ENDED_MESSAGE_RETENTION_MS, MESSAGE_LIFETIME_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';

import { changedAt, later } from './timing.js';

export const isLive = (slot) => slot.endedAt === null;
export const hasContent = (message) => message.slots.some(isLive);
export const slotOf = (message, deviceId) =>
    message.slots.find((slot) => slot.deviceId === deviceId);

const expiryOf = (message) => later(message.createdAt, MESSAGE_LIFETIME_MS);
const hasRead = (recipient) => recipient.readAt !== null;
const always = () => true;

export const readCount = (message) => message.recipients.filter(hasRead).length;

export const newMessage = (fields, recipientIds, envelopes, now) => ({
    ...fields,
    status: 'delivered',
    createdAt: now,
    changedAt: now,
    dueAt: later(now, MESSAGE_LIFETIME_MS),
    recipients: recipientIds.map((userId) => ({ userId, readAt: null })),
    screenshots: [],
    slots: envelopes.map((envelope) => ({ ...envelope, state: 'sealed', endedAt: null })),
});

const endSlots = (slots, shouldEnd, now) =>
    slots.map((slot) => {
        if (!isLive(slot) || !shouldEnd(slot)) {
            return slot;
        }
        const { nonce, ciphertext, ...rest } = slot;
        // A spare key outlives its envelopes; the ring decides when it is spent.
        return { ...rest, state: slot.spare ? 'cleared' : 'spent', endedAt: now };
    });

const statusOf = (recipients) => {
    if (!recipients.every(hasRead)) {
        return 'delivered';
    }
    return recipients.length ? 'read' : 'expired';
};

const differs = (before, after) =>
    before.length !== after.length || before.some((item, index) => item !== after[index]);

export const changedForSender = (before, after) =>
    before.status !== after.status ||
    differs(before.recipients, after.recipients) ||
    before.slots.some(
        (slot, index) => slot.userId === before.senderId && slot !== after.slots[index],
    );

/** Applies `changes` and all that follows from them: who still counts, the status, the content. */
const settle = (message, changes, now) => {
    const next = { ...message, ...changes };
    const waiting = new Set(next.slots.filter(isLive).map(({ userId }) => userId));
    if (next.status === 'delivered') {
        next.recipients = next.recipients.filter(
            (each) => hasRead(each) || waiting.has(each.userId),
        );
        next.status = statusOf(next.recipients);
    }
    if (next.status !== 'delivered') {
        next.endedAt ??= now;
    }
    waiting.delete(next.senderId);
    if (!waiting.size) {
        next.slots = endSlots(next.slots, always, now);
        next.body = undefined;
        next.releaseDue = next.bodyId || next.attachmentId ? true : undefined;
        next.dueAt = later(next.endedAt, ENDED_MESSAGE_RETENTION_MS);
    }
    if (changedForSender(message, next)) {
        next.changedAt = changedAt(message, now);
    }
    return next;
};

/** Ends every envelope at once. */
export const expire = (message, now) => {
    if (!hasContent(message)) {
        return message;
    }
    const slots = endSlots(message.slots, always, now);
    const endedAt = new Date(Math.min(now, expiryOf(message)));
    const ending = message.status === 'delivered' ? { status: 'expired', endedAt } : {};
    return settle(message, { slots, ...ending }, now);
};

/** The message as it stands at `now`, whether or not the sweep has got to it. */
export const asOf = (message, now) => (expiryOf(message) <= now ? expire(message, now) : message);

/** Ends the envelopes that `isLost` picks. Whoever has lost their last one unread stops counting. */
export const withdraw = (message, isLost, now) => {
    const slots = endSlots(message.slots, isLost, now);
    return differs(message.slots, slots) ? settle(message, { slots }, now) : message;
};

const requireParty = (message, userId) => {
    if (
        !message ||
        (message.senderId !== userId && !message.slots.some((slot) => slot.userId === userId))
    ) {
        throw new Refusal('not_found');
    }
};

export const claim = (message, { userId, deviceId }, claimId, now) => {
    requireParty(message, userId);
    const slot = slotOf(asOf(message, now), deviceId);
    if (slot?.state === 'claimed' && slot.claimId === claimId) {
        return message;
    }
    if (slot?.state !== 'sealed') {
        throw new Refusal('gone');
    }
    const slots = endSlots(
        message.slots,
        (other) => other.userId === userId && other !== slot,
        now,
    ).map((each) => (each === slot ? { ...slot, state: 'claimed', claimId } : each));
    const recipients = message.recipients.map((each) =>
        each.userId === userId ? { userId, readAt: now } : each,
    );
    return settle(message, { slots, recipients }, now);
};

export const destroy = (message, { userId, deviceId }, now) => {
    requireParty(message, userId);
    if (slotOf(message, deviceId)?.state === 'sealed') {
        throw new Refusal('forbidden', 'This message has not been opened.');
    }
    return withdraw(message, (slot) => slot.deviceId === deviceId, now);
};

export const retract = (message, { userId, isPremium }, now) => {
    if (message?.senderId !== userId) {
        throw new Refusal('not_found');
    }
    if (message.status === 'retracted') {
        return message;
    }
    if (!isPremium) {
        throw new Refusal('premium_required');
    }
    if (readCount(message)) {
        throw new Refusal('already_read');
    }
    if (asOf(message, now).status !== 'delivered') {
        throw new Refusal('gone');
    }
    return settle(
        message,
        { status: 'retracted', slots: endSlots(message.slots, always, now) },
        now,
    );
};

/** One notice for each reader. A sender's screenshot of their own copy is news to nobody. */
export const noteScreenshot = (message, { userId }, now) => {
    requireParty(message, userId);
    if (!message.slots.some((slot) => slot.userId === userId && slot.claimId)) {
        throw new Refusal('forbidden', 'This message has not been opened.');
    }
    if (
        userId === message.senderId ||
        message.screenshots.some(({ byUserId }) => byUserId === userId)
    ) {
        return message;
    }
    const screenshots = [...message.screenshots, { byUserId: userId, at: now }];
    return { ...message, screenshots, changedAt: changedAt(message, now) };
};

/**
 * Ends what the present members and devices are no longer owed. `roster` must have been read after
 * the message was stored, or a device newer than the roster would look removed.
 */
export const reconcile = (message, { conversation, users }, now) => {
    if (!users.has(message.senderId)) {
        return expire(message, now);
    }
    const owed = new Set(
        (conversation?.members ?? [])
            .filter(({ revision }) => revision <= message.conversationRevision)
            .flatMap(({ userId }) => users.get(userId)?.devices ?? [])
            .map(({ id }) => id),
    );
    return withdraw(message, ({ deviceId }) => !owed.has(deviceId), now);
};
