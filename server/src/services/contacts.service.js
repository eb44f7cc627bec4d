import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { AccountsService } from './accounts.service.js';
import { Clock } from './clock.js';
import { Notifier } from './notifier.js';
import { RateLimiter } from './rate-limiter.js';
import { Removals } from './removals.js';
import { Rosters } from './rosters.js';
import { requireNotBlockedBy } from './rules/membership.js';
import { LOOK_UPS } from './rules/rate-limits.js';
import { changedAt } from './rules/timing.js';
import { contactView } from './rules/views.js';

// Each direct send reads this list with the account.
const MAX_BLOCKED = 2000;

const idOf = (ownerId, contactId) => `${ownerId}:${contactId}`;

const withBlock = (user, contactId, blocked) => {
    const others = user.blockedIds.filter((id) => id !== contactId);
    if (blocked && others.length >= MAX_BLOCKED) {
        throw new Refusal('too_large', `You can block at most ${MAX_BLOCKED} people.`);
    }
    return { ...user, blockedIds: blocked ? [...others, contactId] : others };
};

@Injectable()
@Dependencies(Database, AccountsService, Clock, Notifier, RateLimiter, Removals, Rosters)
export class ContactsService {
    constructor(database, accounts, clock, notifier, limiter, removals, rosters) {
        this.database = database;
        this.contacts = database.contacts;
        this.accounts = accounts;
        this.clock = clock;
        this.notifier = notifier;
        this.limiter = limiter;
        this.removals = removals;
        this.rosters = rosters;
        accounts.addDeletionStep((userId) => this.#forget(userId));
    }

    async views(contacts, owner) {
        const users = await this.rosters.users(contacts.map(({ contactId }) => contactId));
        const viewer = { owner, isPremium: this.accounts.isPremium(owner) };
        return contacts
            .filter(({ contactId }) => users.has(contactId))
            .map((contact) => contactView(contact, users.get(contact.contactId), viewer));
    }

    async add({ userId, user }, { email }) {
        await this.limiter.spend(LOOK_UPS, userId);
        if (email === user.email) {
            throw new Refusal('invalid', 'That is your own address.', { field: 'email' });
        }
        const found = await this.accounts.findByEmail(email);
        if (!found) {
            throw new Refusal('not_found', 'Nobody uses Mayfly with that address.');
        }
        return this.#save(userId, found._id, { knowsEmail: true });
    }

    async update({ userId, user }, contactId, { nickname, blocked }) {
        if (!(await this.#knows(userId, contactId))) {
            throw new Refusal('not_found');
        }
        if (nickname && !this.accounts.isPremium(user)) {
            throw new Refusal('premium_required');
        }
        return this.#save(userId, contactId, nickname === undefined ? {} : { nickname }, blocked);
    }

    /** Refuses unless the caller knows each one's address and none has blocked the caller. */
    async requireReachable(userId, contactIds) {
        const [contacts, users] = await Promise.all([
            this.contacts.getMany(contactIds.map((contactId) => idOf(userId, contactId))),
            this.accounts.getMany(contactIds),
        ]);
        if (!contacts.every((contact, index) => contact?.knowsEmail && users[index])) {
            throw new Refusal('not_found', 'Add this person by their e-mail address first.');
        }
        users.forEach((user) => requireNotBlockedBy(user, userId));
    }

    /** A write for `alongside`: makes or changes a contact. */
    write(ownerId, contactId, fields) {
        return this.contacts.upsert(idOf(ownerId, contactId), {
            $set: { ownerId, contactId, ...fields },
            $max: { changedAt: this.clock.now() },
            $inc: { revision: 1 },
        });
    }

    /** Puts `userId` in the next sync of everyone who has them as a contact. */
    announce(userId) {
        return this.contacts.inBatches({ contactId: userId }, {}, async (contacts) => {
            const touch = (contact) =>
                contact && { ...contact, changedAt: changedAt(contact, this.clock.now()) };
            await Promise.all(contacts.map(({ _id }) => this.contacts.change(_id, touch)));
            this.notifier.syncUsers(contacts.map(({ ownerId }) => ownerId));
        });
    }

    async #knows(userId, otherId) {
        const isKnown =
            userId !== otherId &&
            ((await this.contacts.get(idOf(userId, otherId))) ??
                (await this.database.conversations.collection.findOne(
                    { 'members.userId': { $all: [userId, otherId] } },
                    { projection: { _id: 1 } },
                )));
        return Boolean(isKnown && (await this.database.users.get(otherId)));
    }

    async #save(userId, contactId, fields, blocked) {
        const owner = await this.accounts.change(userId, (user, _owe, alongside) => {
            alongside(this.write(userId, contactId, fields));
            return blocked === undefined ? { ...user } : withBlock(user, contactId, blocked);
        });
        const contact = await this.contacts.get(idOf(userId, contactId));
        const [view] = await this.views(contact ? [contact] : [], owner);
        if (!view) {
            throw new Refusal('not_found');
        }
        return view;
    }

    async #forget(userId) {
        await this.contacts.inBatches({ contactId: userId }, {}, async (contacts) => {
            await Promise.all(contacts.map((contact) => this.#delete(contact)));
            this.notifier.syncUsers(contacts.map(({ ownerId }) => ownerId));
        });
        await this.contacts.collection.deleteMany({ ownerId: userId });
    }

    async #delete({ _id, ownerId, contactId }) {
        await this.database.users.change(ownerId, (owner) =>
            owner?.blockedIds.includes(contactId) ? withBlock(owner, contactId, false) : owner,
        );
        await this.contacts.change(_id, (_contact, alongside) => {
            alongside(this.removals.note(ownerId, 'contact', contactId));
            return null;
        });
    }
}
