import { createSelector, weakMapMemoize } from 'reselect';

import { byField } from '../collections.js';
import { selectIsPremium, selectNameOf } from './people.js';

const NO_MESSAGES = {};

const incomingItem = weakMapMemoize((message, nameOf) => ({
    kind: 'incoming',
    id: message.id,
    at: message.createdAt,
    type: message.type,
    senderId: message.senderId,
    senderName: nameOf(message.senderId),
}));

const outgoingItem = weakMapMemoize((message, nameOf, isPremium) => {
    const named = (userId, facts) => ({ userId, name: nameOf(userId), ...facts });
    return {
        kind: 'outgoing',
        id: message.id,
        at: message.createdAt,
        type: message.type,
        status: message.status,
        readCount: message.readCount,
        recipientCount: message.recipientCount,
        recipients: (message.recipients ?? []).map(({ userId, readAt }) =>
            named(userId, { readAt }),
        ),
        skipped: (message.skippedIds ?? []).map((userId) => named(userId)),
        screenshots: Object.entries(message.screenshots).map(([userId, at]) =>
            named(userId, { at }),
        ),
        /** Sent from another of the user's devices, with a copy here that opens once. */
        canOpen: message.envelope !== 'none',
        canRetract: isPremium && message.status === 'delivered' && message.readCount === 0,
    };
});

const statusOf = ({ state }, connection) => {
    if (state === 'queued') {
        return connection === 'offline' ? 'waiting' : 'sending';
    }
    return state === 'sealing' ? 'sending' : state;
};

const unsentItem = weakMapMemoize((entry, status) => ({
    kind: 'unsent',
    id: entry.id,
    at: new Date(entry.queuedAt).toISOString(),
    type: entry.type,
    /** sending, waiting (for network), needsTrust, stale or failed */
    status,
    failure: entry.failure ?? null,
    /** From 0 to 1 while an attachment is sealed or uploaded. */
    progress: entry.progress ?? null,
}));

const EVENT_TEXTS = {
    created: ({ actor }) => `${actor} created the group`,
    renamed: ({ actor, name }) => `${actor} renamed the group to “${name}”`,
    added: ({ actor, object }) => `${actor} added ${object}`,
    removed: ({ actor, object }) => `${actor} removed ${object}`,
    left: ({ subject }) => `${subject} left`,
    promoted: ({ subject, isMe }) => `${subject} now ${isMe ? 'run' : 'runs'} the group`,
    appeared: ({ subject }) => `${subject} joined`,
    newDevice: ({ subject, isMe }) =>
        isMe ? 'A new device signed in to your account' : `${subject} signed in on a new device`,
};

const eventItem = (event, myId, nameOf) => {
    const name = (userId, forMe) => (userId === myId ? forMe : nameOf(userId));
    const userId = event.userId ?? event.actorId;
    const text = EVENT_TEXTS[event.kind]({
        actor: name(event.actorId, 'You'),
        subject: name(userId, 'You'),
        object: name(userId, 'you'),
        isMe: userId === myId,
        name: event.name,
    });
    return { kind: 'event', id: event.id, at: event.at, event: event.kind, text };
};

const newDeviceEvents = ({ members }, trust, myId) => {
    const joinedAt = members.find(({ userId }) => userId === myId)?.joinedAt;
    return members.flatMap(({ userId }) =>
        (trust[userId] ?? [])
            .filter(({ addedAt }) => addedAt >= joinedAt)
            .map((pin) => ({
                id: `${pin.id} ${pin.publicKey}`,
                kind: 'newDevice',
                userId,
                at: pin.addedAt,
            })),
    );
};

const selectEventItems = createSelector(
    [
        ({ conversations }, id) => conversations[id],
        ({ trust }) => trust,
        ({ user }) => user?.id,
        selectNameOf,
    ],
    (conversation, trust, myId, nameOf) =>
        conversation
            ? [
                  ...conversation.events,
                  ...conversation.appearances,
                  ...newDeviceEvents(conversation, trust, myId),
              ]
                  .filter(({ kind }) => kind in EVENT_TEXTS)
                  .map((event) => eventItem(event, myId, nameOf))
            : [],
);

/**
 * What a conversation shows, oldest first by the server's clock, and then what has not gone out
 * yet. Each item's `kind` is incoming, outgoing, unsent or event.
 */
export const selectTimeline = createSelector(
    [
        (_, id) => id,
        ({ messages }, id) => messages[id] ?? NO_MESSAGES,
        selectEventItems,
        ({ outbox }) => outbox,
        ({ connection }) => connection,
        ({ user }) => user?.id,
        selectNameOf,
        selectIsPremium,
    ],
    (id, messages, events, outbox, connection, myId, nameOf, isPremium) => [
        ...Object.values(messages)
            .map((message) =>
                message.senderId === myId
                    ? outgoingItem(message, nameOf, isPremium)
                    : incomingItem(message, nameOf),
            )
            .concat(events)
            .sort(byField('at')),
        ...outbox
            .filter((entry) => entry.conversationId === id && !messages[entry.id])
            .map((entry) => unsentItem(entry, statusOf(entry, connection))),
    ],
);
