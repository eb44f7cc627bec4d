import { HINTS } from '@mayfly/protocol/events';
import { HOUR_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { getModelToken } from '@nestjs/mongoose';

import { tickets } from '../../database/schemas/ticket.js';
import { Store } from '../../database/store.js';
import { logFailure } from '../../logger.js';
import { SETTINGS } from '../../settings.js';
import { AccountsService } from '../accounts.service.js';
import { Clock } from '../clock.js';
import { Notifier } from '../notifier.js';

export const existing = (ticket) => {
    if (!ticket) {
        throw new Refusal('not_found', 'That ticket could not be found.');
    }
    return ticket;
};

/** Where every change to a ticket is made, and who is told of it. */
@Injectable()
@Dependencies(getModelToken(tickets.name), AccountsService, Notifier, Clock, SETTINGS)
export class TicketStore {
    #store;

    constructor(model, accounts, notifier, clock, settings) {
        this.#store = new Store(model);
        this.collection = this.#store.collection;
        this.accounts = accounts;
        this.notifier = notifier;
        this.clock = clock;
        this.staffEmails = settings.staffEmails;
        this.answerMs = {
            priority: settings.supportPriorityHours * HOUR_MS,
            standard: settings.supportStandardHours * HOUR_MS,
        };
    }

    get(ticketId) {
        return this.#store.get(ticketId);
    }

    /** Applies `edit(ticket | null, moment)` atomically, and resolves to the result. */
    async change(ticketId, edit) {
        const { before, after } = await this.#store.change(ticketId, (ticket) =>
            edit(ticket, { now: this.clock.now(), answerMs: this.answerMs }),
        );
        // Even an empty hint would tell the owner when staff write a note.
        if (after && after.version !== before?.version) {
            this.notifier.toUsers([after.userId], HINTS.ticketChanged, { ticketId });
        }
        if (after !== before) {
            await this.tellDesk(ticketId);
        }
        return after;
    }

    /** The accounts of those members of staff who have one. */
    async staff() {
        const found = this.staffEmails.map((email) => this.accounts.findByEmail(email));
        return (await Promise.all(found)).filter(Boolean);
    }

    /** `ticketId` is null when many have changed. The change is made, so this must not fail it. */
    async tellDesk(ticketId) {
        try {
            const staffIds = (await this.staff()).map(({ _id }) => _id);
            this.notifier.toUsers(staffIds, HINTS.ticketChanged, { ticketId, desk: true });
        } catch (error) {
            logFailure('The support desk was not told of a change', error);
        }
    }
}
