import { createSelector, weakMapMemoize } from 'reselect';

import { byField } from '../collections.js';
import * as pins from '../pins.js';
import { peerIdOf, titleOf } from './conversation.js';
import { selectNameOf } from './people.js';

const NO_MESSAGES = {};
const NEEDS_THE_USER = new Set(['needsTrust', 'stale', 'failed']);

const countUnread = weakMapMemoize(
    (messages, myId) => Object.values(messages).filter(({ senderId }) => senderId !== myId).length,
);

// A row is the same object until something in it changes, so a long list redraws one row.
const rowOf = weakMapMemoize(
    (conversation, title, peerId, unread, latestAt, hasKeyChange, unsent) => ({
        id: conversation.id,
        kind: conversation.kind,
        memberCount: conversation.members.length,
        title,
        peerId,
        unread,
        latestAt,
        hasKeyChange,
        /** null, `waiting` to go out, or `stuck` until the user acts. */
        unsent,
    }),
);

const unsentByConversation = (outbox) => {
    const unsent = {};
    for (const { conversationId, state } of outbox) {
        unsent[conversationId] = NEEDS_THE_USER.has(state)
            ? 'stuck'
            : (unsent[conversationId] ?? 'waiting');
    }
    return unsent;
};

/** One row a conversation, the most recently active first. */
export const selectInbox = createSelector(
    [
        ({ conversations }) => conversations,
        ({ messages }) => messages,
        ({ activeAt }) => activeAt,
        ({ outbox }) => outbox,
        ({ trust }) => trust,
        ({ user }) => user?.id,
        selectNameOf,
    ],
    (conversations, messages, activeAt, outbox, trust, myId, nameOf) => {
        const unsent = unsentByConversation(outbox);
        const hasNewDevice = ({ userId }) =>
            userId !== myId && pins.unaccepted(trust[userId] ?? []).length > 0;
        return Object.values(conversations)
            .map((conversation) =>
                rowOf(
                    conversation,
                    titleOf(conversation, myId, nameOf),
                    peerIdOf(conversation, myId),
                    countUnread(messages[conversation.id] ?? NO_MESSAGES, myId),
                    activeAt[conversation.id] ?? conversation.createdAt,
                    conversation.members.some(hasNewDevice),
                    unsent[conversation.id] ?? null,
                ),
            )
            .sort(byField('latestAt'))
            .reverse();
    },
);

export const selectUnreadCount = createSelector([selectInbox], (rows) =>
    rows.reduce((sum, { unread }) => sum + unread, 0),
);
