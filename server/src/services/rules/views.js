// Stored documents as the wire shows them.
import { memberOf } from './membership.js';
import { isLive, readCount } from './message-life.js';

export const deviceView = ({ id, publicKey, platform, supportsShield }) => ({
    id,
    publicKey,
    platform,
    supportsShield,
});

export const ownDeviceView = (device) => ({
    ...deviceView(device),
    appVersion: device.appVersion,
    createdAt: device.createdAt,
    lastSeen: device.lastSeen,
    locked: device.locked,
});

export const contactView = (contact, user, { owner, isPremium }) => ({
    id: user._id,
    displayName: user.displayName,
    email: contact.knowsEmail ? user.email : null,
    nickname: (isPremium && contact.nickname) || null,
    blocked: owner.blockedIds.includes(user._id),
});

const eventsFor = (conversation, viewerId) => {
    const joined = memberOf(conversation, viewerId).revision;
    return conversation.events.filter(({ revision }) => revision >= joined);
};

const namedIn = (events) =>
    events.flatMap(({ actorId, userId }) => (userId ? [actorId, userId] : [actorId]));

/** Everyone whose name `conversationView` needs. */
export const peopleIn = (conversation) => [
    ...conversation.members.map(({ userId }) => userId),
    ...namedIn(conversation.events),
];

/** `users` maps ids to accounts; a deleted one is absent, and shows as a name of null. */
export const conversationView = (conversation, users, viewerId) => {
    const { _id, kind, name, creatorId, createdAt } = conversation;
    const events = eventsFor(conversation, viewerId);
    const nameOf = (userId) => users.get(userId)?.displayName ?? null;
    return {
        id: _id,
        kind,
        name,
        creatorId,
        createdAt,
        members: conversation.members.map(({ userId, joinedAt }) => ({
            userId,
            displayName: nameOf(userId),
            role: userId === creatorId ? 'creator' : 'member',
            joinedAt,
            devices: users.get(userId)?.devices.map(deviceView) ?? [],
        })),
        events: events.map(({ revision, ...event }) => event),
        formerMembers: [...new Set(namedIn(events))]
            .filter((userId) => !memberOf(conversation, userId))
            .map((userId) => ({ userId, displayName: nameOf(userId) })),
    };
};

/** For one of `viewerId`'s devices, which has `slot` in the message or none. */
export const messageView = (message, viewerId, slot) => {
    const view = {
        id: message._id,
        conversationId: message.conversationId,
        senderId: message.senderId,
        senderDeviceId: message.senderDeviceId,
        senderPublicKey: message.senderPublicKey,
        type: message.type,
        createdAt: message.createdAt.toISOString(),
        status: message.status,
        readCount: readCount(message),
        recipientCount: message.recipients.length,
        attachmentId: message.attachmentId,
        revision: message.revision,
        envelope: slot && isLive(slot) ? slot.state : 'none',
    };
    if (viewerId === message.senderId) {
        view.recipients = message.recipients;
        view.skippedIds = message.skippedIds;
    }
    return view;
};

export const screenshotView = (message, { byUserId, at }) => ({
    messageId: message._id,
    byUserId,
    at,
});
