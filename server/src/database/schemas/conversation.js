import { defineCollection } from './define.js';

// `revision` is the conversation's when this happened: an order that needs no clocks to agree.
const member = { _id: false, userId: String, joinedAt: Date, revision: Number };
const event = {
    _id: false,
    id: String,
    kind: String,
    at: Date,
    revision: Number,
    actorId: String,
    userId: String,
    name: String,
};

export const conversations = defineCollection(
    'conversations',
    {
        kind: String,
        name: String,
        creatorId: String,
        createdAt: Date,
        changedAt: Date,
        // In order of joining.
        members: [member],
        events: [event],
    },
    [[{ 'members.userId': 1, changedAt: 1, _id: 1 }]],
);

/** Whom a group message is for, from `keys:take` until its send. The id is `<senderId>:<messageId>`. */
export const audiences = defineCollection('audiences', { recipientIds: [String], dueAt: Date }, [
    [{ dueAt: 1 }],
]);
