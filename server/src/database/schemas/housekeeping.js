import { defineCollection } from './define.js';

const BY_DUE_TIME = [{ dueAt: 1 }];

export const secrets = defineCollection('secrets', { value: String });

/** One window of one rate limit. */
export const allowances = defineCollection('allowances', { used: Number, dueAt: Date }, [
    BY_DUE_TIME,
]);

/** An address's latest sign-in code. The id is a keyed hash of the address. */
export const codes = defineCollection(
    'codes',
    { codeHash: String, triesLeft: Number, dueAt: Date },
    [BY_DUE_TIME],
);

/** What must follow a change, written down before it so that the sweep can finish after a crash. */
export const chores = defineCollection('chores', { kind: String, subject: Object, dueAt: Date }, [
    BY_DUE_TIME,
]);

/** Tells one user's next sync that a contact, conversation or outgoing message has been deleted. */
export const removals = defineCollection(
    'removals',
    { userId: String, kind: String, itemId: String, at: Date },
    [[{ userId: 1, at: 1, _id: 1 }], [{ at: 1 }]],
);
