import { randomUUID } from 'node:crypto';

import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { AccountsService } from '../accounts.service.js';
import { Clock } from '../clock.js';
import { queueQuery } from './queue-query.js';
import { readPage } from './ticket-pages.js';
import * as rules from './ticket-rules.js';
import { existing, TicketStore } from './ticket-store.js';
import { staffView } from './ticket-views.js';

const ROW = { terms: 0, notes: 0, events: 0 };
const BRIEF_ROW = { ...ROW, replies: { $slice: -1 } };

/** Support as staff have it. Its callers have checked that `staff` is a member of staff. */
@Injectable()
@Dependencies(TicketStore, AccountsService, Clock)
export class DeskService {
    constructor(store, accounts, clock) {
        this.store = store;
        this.accounts = accounts;
        this.clock = clock;
    }

    async queue(staff, { after, brief, ...filters }) {
        const { tickets, next } = await readPage(this.store.collection, {
            ...queueQuery(filters, staff._id, this.clock.now()),
            after,
            projection: brief ? BRIEF_ROW : ROW,
        });
        return { tickets: await this.#views(tickets), next };
    }

    async get(ticketId) {
        return this.#view(existing(await this.store.get(ticketId)));
    }

    reply(staff, ticketId, request) {
        return this.#change(rules.replyAsStaff, staff, ticketId, { id: randomUUID(), ...request });
    }

    addNote(staff, ticketId, request) {
        return this.#change(rules.addNote, staff, ticketId, { id: randomUUID(), ...request });
    }

    async assign(staff, ticketId, request) {
        const { assigneeId } = request;
        if (assigneeId && !(await this.store.staff()).some(({ _id }) => _id === assigneeId)) {
            throw new Refusal('invalid', 'That person is not on the support staff.', {
                field: 'assigneeId',
            });
        }
        return this.#change(rules.assign, staff, ticketId, request);
    }

    close(staff, ticketId, request) {
        return this.#change(rules.closeAsStaff, staff, ticketId, request);
    }

    async #change(rule, staff, ticketId, request) {
        return this.#view(
            await this.store.change(ticketId, (ticket, moment) =>
                rule(existing(ticket), request, staff._id, moment),
            ),
        );
    }

    async #view(ticket) {
        return existing((await this.#views([ticket]))[0]);
    }

    /** Leaves out a ticket whose account is being deleted at this moment. */
    async #views(tickets) {
        const owners = await this.accounts.getMany(tickets.map(({ userId }) => userId));
        const byId = new Map(owners.filter(Boolean).map((owner) => [owner._id, owner]));
        const now = this.clock.now();
        return tickets
            .filter(({ userId }) => byId.has(userId))
            .map((ticket) => {
                const owner = byId.get(ticket.userId);
                const { email, displayName } = owner;
                const plan = this.accounts.isPremium(owner) ? 'premium' : 'free';
                return staffView(ticket, { email, displayName, plan }, now);
            });
    }
}
