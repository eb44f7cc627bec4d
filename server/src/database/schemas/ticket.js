import { defineCollection } from './define.js';

const entry = { _id: false, id: String, authorId: String, body: String, createdAt: Date };

export const TICKET_INDEXES = {
    owner: { userId: 1, createdAt: -1, _id: -1 },
    queue: { status: 1, priority: 1, rank: 1, _id: 1 },
    assignee: { assigneeId: 1, status: 1, priority: 1, rank: 1, _id: 1 },
    search: { terms: 1, createdAt: -1, _id: -1 },
    firstAnswer: {
        'firstAnswer.priority': 1,
        'firstAnswer.at': -1,
        'firstAnswer.waitMs': 1,
        'firstAnswer.inTime': 1,
    },
};

/** The thread lives in the ticket, so one write adds a reply, takes the ticket and moves it on. */
export const tickets = defineCollection(
    'tickets',
    {
        userId: String,
        subject: String,
        body: String,
        diagnostics: { appVersion: String, platform: String },
        priority: Boolean,
        status: String,
        createdAt: Date,
        dueAt: Date,
        replies: [{ ...entry, from: String }],
        unread: Boolean,
        closedBy: String,
        // These two move only with what the user can see, so neither betrays a note.
        updatedAt: Date,
        version: Number,

        // The rest is for staff alone.
        assigneeId: String,
        notes: [entry],
        events: [{ _id: false, kind: String, actorId: String, assigneeId: String, at: Date }],
        firstAnswer: { priority: Boolean, at: Date, waitMs: Number, inTime: Boolean },
        // Its place among the tickets of its status, lowest first.
        rank: Number,
        terms: [String],
    },
    Object.values(TICKET_INDEXES).map((keys) => [keys]),
);
