import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { REPLIES_PER_HOUR, TICKETS_PER_HOUR } from '@mayfly/protocol/support';
import { Dependencies, Injectable } from '@nestjs/common';

import { TICKET_INDEXES } from '../../database/schemas/ticket.js';
import { AccountsService } from '../accounts.service.js';
import { RateLimiter } from '../rate-limiter.js';
import { NEWEST_FIRST, readPage } from './ticket-pages.js';
import * as rules from './ticket-rules.js';
import { existing, TicketStore } from './ticket-store.js';
import { ownerView } from './ticket-views.js';

const FILING = { name: 'tickets', limit: TICKETS_PER_HOUR, windowMs: HOUR_MS };
const REPLYING = { name: 'ticket replies', limit: REPLIES_PER_HOUR, windowMs: HOUR_MS };

const ownedBy = (user, ticket) => existing(ticket?.userId === user._id ? ticket : null);

/** Support as a user has it: their own tickets and nothing else. */
@Injectable()
@Dependencies(TicketStore, AccountsService, RateLimiter)
export class TicketsService {
    constructor(store, accounts, limiter) {
        this.store = store;
        this.accounts = accounts;
        this.limiter = limiter;
        accounts.addDeletionStep((userId) => this.#forget(userId));
    }

    async file(user, { id = randomUUID(), ...request }) {
        if (!(await this.store.get(id))) {
            await this.limiter.spend(FILING, user._id);
        }
        const isPremium = this.accounts.isPremium(user);
        const ticket = await this.store.change(
            id,
            (filed, moment) => filed ?? rules.file({ id, ...request }, user, isPremium, moment),
        );
        if (ticket.userId !== user._id) {
            throw new Refusal('conflict', 'That ticket id is in use.');
        }
        // A deletion or an upgrade that ran meanwhile did not find this ticket.
        const [current] = await this.accounts.getMany([user._id]);
        if (!current) {
            await this.#forget(user._id);
            throw new Refusal('unauthorized');
        }
        const isUpgraded = !isPremium && this.accounts.isPremium(current);
        return isUpgraded ? this.#change(user, id, rules.raise) : ownerView(ticket);
    }

    async list(user, { after }) {
        if (!after) {
            // Finishes an upgrade that a crash cut short.
            await this.matchPlan(user);
        }
        const { tickets, next } = await readPage(this.store.collection, {
            conditions: [{ userId: user._id }],
            order: NEWEST_FIRST,
            after,
            hint: TICKET_INDEXES.owner,
            projection: { terms: 0, notes: 0, events: 0 },
        });
        return { tickets: tickets.map(ownerView), next, answerMs: this.store.answerMs };
    }

    async get(user, ticketId) {
        return ownerView(ownedBy(user, await this.store.get(ticketId)));
    }

    async isOwn(user, ticketId) {
        return (await this.store.get(ticketId))?.userId === user._id;
    }

    async reply(user, ticketId, { id = randomUUID(), body }) {
        const { replies } = await this.get(user, ticketId);
        if (!replies.some((reply) => reply.id === id)) {
            await this.limiter.spend(REPLYING, user._id);
        }
        const isPremium = this.accounts.isPremium(user);
        return this.#change(user, ticketId, (ticket, moment) =>
            rules.replyAsUser(ticket, { id, body }, isPremium, moment),
        );
    }

    markRead(user, ticketId, { replyId }) {
        return this.#change(user, ticketId, (ticket) => rules.markRead(ticket, replyId));
    }

    close(user, ticketId) {
        return this.#change(user, ticketId, rules.closeAsUser);
    }

    /** Raises the unfinished tickets of someone who has Premium. */
    async matchPlan(user) {
        if (!this.accounts.isPremium(user)) {
            return;
        }
        const ids = await this.store.collection.distinct(
            '_id',
            { userId: user._id, priority: false, status: { $ne: 'closed' } },
            { hint: TICKET_INDEXES.owner },
        );
        const raise = (ticket, moment) => ticket && rules.raise(ticket, moment);
        await Promise.all(ids.map((id) => this.store.change(id, raise)));
    }

    async #change(user, ticketId, edit) {
        return ownerView(
            await this.store.change(ticketId, (ticket, moment) =>
                edit(ownedBy(user, ticket), moment),
            ),
        );
    }

    /** Removes a deleted account's tickets, and puts back those that it held as staff. */
    async #forget(userId) {
        const { deletedCount } = await this.store.collection.deleteMany({ userId });
        const { modifiedCount } = await this.store.collection.updateMany(
            { assigneeId: userId },
            { $set: { assigneeId: null }, $inc: { revision: 1 } },
        );
        if (deletedCount + modifiedCount > 0) {
            await this.store.tellDesk(null);
        }
    }
}
