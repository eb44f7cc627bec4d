import { randomUUID } from 'node:crypto';

import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { AccountsService } from './accounts.service.js';
import { Chores } from './chores.js';
import { Clock } from './clock.js';
import { ContactsService } from './contacts.service.js';
import { MessagesService } from './messages.service.js';
import { Notifier } from './notifier.js';
import { RateLimiter } from './rate-limiter.js';
import { Removals } from './removals.js';
import { Rosters } from './rosters.js';
import * as membership from './rules/membership.js';
import { SHARED_CHANGES } from './rules/rate-limits.js';
import { changedAt } from './rules/timing.js';
import { conversationView, peopleIn } from './rules/views.js';
import { SecretService } from './secret.service.js';

const { memberIdsOf, memberOf } = membership;

// The layout of a version 4 UUID, whose version and variant digits are fixed.
const asUuid = (hex) => hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

@Injectable()
@Dependencies(
    Database,
    AccountsService,
    Chores,
    Clock,
    ContactsService,
    MessagesService,
    Notifier,
    RateLimiter,
    Removals,
    Rosters,
    SecretService,
)
export class ConversationsService {
    constructor(
        database,
        accounts,
        chores,
        clock,
        contacts,
        messages,
        notifier,
        limiter,
        removals,
        rosters,
        secret,
    ) {
        this.conversations = database.conversations;
        this.chores = chores;
        this.clock = clock;
        this.contacts = contacts;
        this.notifier = notifier;
        this.limiter = limiter;
        this.removals = removals;
        this.rosters = rosters;
        this.secret = secret;
        chores.define('name changed', ({ userId }) =>
            Promise.all([contacts.announce(userId), this.announce(userId)]),
        );
        chores.define('member gone', async ({ conversationId, userId }) => {
            const devices = (await database.users.get(userId))?.devices ?? [];
            await messages.reconcileHeldBy(
                devices.map(({ id }) => id),
                { conversationId },
            );
        });
        accounts.addDeletionStep(async (userId) => {
            await messages.reconcileSentBy(userId);
            await this.#changeAllOf(userId, (conversation, now) =>
                membership.removeAccount(conversation, userId, now),
            );
            await removals.forget(userId);
        });
    }

    async views(conversations, viewerId) {
        const users = await this.rosters.users(conversations.flatMap(peopleIn));
        return conversations.map((conversation) => conversationView(conversation, users, viewerId));
    }

    async create({ userId }, { kind, name, ...request }) {
        const memberIds = [...new Set(request.memberIds)];
        if (memberIds.includes(userId)) {
            throw new Refusal('invalid', 'Choose people other than yourself.', {
                field: 'memberIds',
            });
        }
        membership.requireRoomFor(memberIds.length + 1);
        await this.contacts.requireReachable(userId, memberIds);
        const id =
            kind === 'direct'
                ? this.#idForPair(userId, memberIds[0])
                : (request.id ?? randomUUID());
        return this.#changeAs(userId, id, (existing, now, alongside) => {
            if (existing) {
                if (existing.kind !== kind || !memberOf(existing, userId)) {
                    throw new Refusal('conflict', 'That id is taken.');
                }
                return existing;
            }
            if (kind === 'direct') {
                alongside(this.contacts.write(memberIds[0], userId, { knowsEmail: true }));
            }
            return membership.newConversation({ kind, name, creatorId: userId, memberIds }, now);
        });
    }

    rename({ userId }, id, { name }) {
        return this.#changeAs(userId, id, (group, now) =>
            membership.rename(group, userId, name, now),
        );
    }

    async addMember({ userId }, id, memberId) {
        const current = await this.conversations.get(id);
        membership.requireCreator(current, userId);
        if (memberId !== userId) {
            await this.contacts.requireReachable(userId, [memberId]);
        }
        return this.#changeAs(userId, id, (group, now) =>
            membership.add(group, userId, memberId, now),
        );
    }

    removeMember({ userId }, id, memberId) {
        return this.#changeAs(userId, id, (group, now) =>
            membership.remove(group, userId, memberId, now),
        );
    }

    /** Puts every conversation of `userId` in its members' next sync. */
    announce(userId) {
        return this.#changeAllOf(
            userId,
            (conversation, now) =>
                conversation && { ...conversation, changedAt: changedAt(conversation, now) },
        );
    }

    /** The same for a pair whoever asks, and unguessable, so that no group can take it first. */
    #idForPair(...userIds) {
        return asUuid(this.secret.hash('pair', userIds.sort().join()));
    }

    /** Resolves with the caller's view, or null if the caller is no longer a member. */
    async #changeAs(userId, id, edit) {
        await this.limiter.spend(SHARED_CHANGES, userId);
        const change = await this.#change(id, edit);
        this.#tell([change]);
        return memberOf(change.after, userId)
            ? (await this.views([change.after], userId))[0]
            : null;
    }

    async #changeAllOf(userId, edit) {
        // Ids first: a change moves a conversation along the very index that would be walked.
        const ids = await this.conversations.collection.distinct('_id', {
            'members.userId': userId,
        });
        this.#tell(await Promise.all(ids.map((id) => this.#change(id, edit))));
    }

    #change(conversationId, edit) {
        return this.chores.change(this.conversations, conversationId, (before, owe, alongside) => {
            const after = edit(before, this.clock.now(), alongside);
            for (const userId of memberIdsOf(before).filter((id) => !memberOf(after, id))) {
                alongside(this.removals.note(userId, 'conversation', conversationId));
                owe('member gone', { conversationId, userId });
            }
            return after;
        });
    }

    #tell(changes) {
        const userIds = changes
            .filter(({ before, after }) => before !== after)
            .flatMap(({ before, after }) => [...memberIdsOf(before), ...memberIdsOf(after)]);
        this.notifier.syncUsers([...new Set(userIds)]);
    }
}
