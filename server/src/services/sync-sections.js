import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { withSlot } from '../database/slot-queries.js';
import { Clock } from './clock.js';
import { ContactsService } from './contacts.service.js';
import { ConversationsService } from './conversations.service.js';
import { memberOf } from './rules/membership.js';
import { asOf, slotOf } from './rules/message-life.js';
import { messageView, screenshotView } from './rules/views.js';

const WITHOUT_CONTENT = { body: 0, 'slots.nonce': 0, 'slots.ciphertext': 0 };
const GONE_FIELDS = {
    contact: 'goneContactIds',
    conversation: 'goneConversationIds',
    message: 'goneMessageIds',
};

/**
 * The lists that sync pages through, in order. Each is one index range: `filter` fixes the index's
 * first fields, and it goes on by `order` and id, starting at `from` (null for the beginning).
 * `cost` is an item's share of a page, and `add` puts a run of items on the page.
 */
@Injectable()
@Dependencies(Database, Clock, ContactsService, ConversationsService)
export class SyncSections {
    constructor(database, clock, contacts, conversations) {
        this.database = database;
        this.clock = clock;
        this.contacts = contacts;
        this.conversations = conversations;
    }

    list(caller, { changedSince, planChanged, startedAt }) {
        const { userId, deviceId, user } = caller;
        const { contacts, conversations, messages, removals } = this.database;
        const ofMessages = {
            store: messages,
            cost: 2,
            projection: WITHOUT_CONTENT,
            add: (page, found) => this.#addMessages(page, found, caller, startedAt),
        };
        // The user's own messages come with the outgoing ones.
        const incoming = (state) => ({
            ...withSlot({ deviceId, state, endedAt: null }),
            senderId: { $ne: userId },
        });
        return [
            {
                store: contacts,
                filter: { ownerId: userId },
                order: 'changedAt',
                // Nicknames show or hide with the plan.
                from: planChanged ? null : changedSince,
                cost: 1,
                add: async (page, found) =>
                    page.contacts.push(...(await this.contacts.views(found, user))),
            },
            {
                store: conversations,
                filter: { 'members.userId': userId },
                order: 'changedAt',
                from: changedSince,
                cost: 10,
                add: (page, found) => this.#addConversations(page, found, userId),
            },
            { ...ofMessages, filter: { senderId: userId }, order: 'changedAt', from: changedSince },
            deviceId && {
                ...ofMessages,
                filter: incoming('sealed'),
                order: 'createdAt',
                from: changedSince,
            },
            // A claim lasts a moment, so the few that are open are listed every time.
            deviceId && {
                ...ofMessages,
                filter: incoming('claimed'),
                order: 'createdAt',
                from: null,
            },
            changedSince && {
                store: removals,
                filter: { userId },
                order: 'at',
                from: changedSince,
                cost: 1,
                add: (page, found) => this.#addRemovals(page, found, userId),
            },
        ].filter(Boolean);
    }

    /** Ids of the incoming messages whose envelope this device has lost since then. */
    async endedSince({ userId, deviceId }, since, limit) {
        const ended = withSlot({
            deviceId,
            state: { $in: ['spent', 'cleared'] },
            endedAt: { $gte: since },
        });
        const found = await this.database.messages.collection
            .find({ ...ended, senderId: { $ne: userId } }, { projection: { _id: 1 }, limit })
            .toArray();
        return found.map(({ _id }) => _id);
    }

    async #addConversations(page, conversations, userId) {
        page.conversations.push(...(await this.conversations.views(conversations, userId)));
    }

    /** The user's entry among the members of each of these conversations that they are in. */
    async #memberships(conversationIds, userId) {
        const found = await this.database.conversations.collection
            .find(
                { _id: { $in: [...new Set(conversationIds)] } },
                { projection: { members: { $elemMatch: { userId } } } },
            )
            .toArray();
        return new Map(
            found.filter(({ members }) => members).map(({ _id, members }) => [_id, members[0]]),
        );
    }

    async #addMessages(page, found, { userId, deviceId }, startedAt) {
        const memberships = await this.#memberships(
            found.map(({ conversationId }) => conversationId),
            userId,
        );
        const now = this.clock.now();
        // A message newer than this sync may be in a conversation that its earlier pages did not have.
        const unlisted = new Set();
        for (const stored of found) {
            const message = asOf(stored, now);
            const view = messageView(message, userId, slotOf(message, deviceId));
            const isOwn = message.senderId === userId;
            const isSinceJoining =
                memberships.get(message.conversationId)?.revision <= message.conversationRevision;
            if (isSinceJoining && (isOwn || view.envelope !== 'none')) {
                page.messages.push(view);
                if (isOwn) {
                    page.screenshots.push(
                        ...message.screenshots.map((each) => screenshotView(message, each)),
                    );
                }
                if (message.createdAt >= startedAt) {
                    unlisted.add(message.conversationId);
                }
            }
        }
        page.conversations.forEach(({ id }) => unlisted.delete(id));
        const conversations = await this.database.conversations.getMany([...unlisted]);
        await this.#addConversations(
            page,
            conversations.filter((each) => memberOf(each, userId)),
            userId,
        );
    }

    async #addRemovals(page, removals, userId) {
        const left = removals
            .filter(({ kind }) => kind === 'conversation')
            .map(({ itemId }) => itemId);
        const rejoined = await this.#memberships(left, userId);
        for (const { kind, itemId } of removals) {
            if (kind !== 'conversation' || !rejoined.has(itemId)) {
                page[GONE_FIELDS[kind]].push(itemId);
            }
        }
    }
}
