import { defineCollection } from './define.js';

/** The id is `<ownerId>:<contactId>`. Blocks are in the owner's account, where a send finds them. */
export const contacts = defineCollection(
    'contacts',
    {
        ownerId: String,
        contactId: String,
        // False for someone known only from a group.
        knowsEmail: Boolean,
        nickname: String,
        changedAt: Date,
    },
    [[{ ownerId: 1, changedAt: 1, _id: 1 }], [{ contactId: 1 }]],
);
