import { DAY_MS } from '@mayfly/protocol/limits';
import { FIRST_ANSWER_DAYS, FIRST_ANSWER_SAMPLE, MAX_DESK_COUNT } from '@mayfly/protocol/support';
import { Dependencies, Injectable } from '@nestjs/common';

import { TICKET_INDEXES } from '../../database/schemas/ticket.js';
import { Clock } from '../clock.js';
import { queueQuery } from './queue-query.js';
import { TicketStore } from './ticket-store.js';

const medianOf = (values) => {
    const sorted = values.toSorted((a, b) => a - b);
    const middle = (sorted.length - 1) / 2;
    return Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
};

/** The desk's figures. Each reads a bounded stretch of one index, and no ticket. */
@Injectable()
@Dependencies(TicketStore, Clock)
export class SummaryService {
    constructor(store, clock) {
        this.store = store;
        this.clock = clock;
    }

    async read({ _id: staffId }) {
        const [open, overdue, mine, priority, standard, staff] = await Promise.all([
            this.#count({}, staffId),
            this.#count({ overdue: true }, staffId),
            this.#count({ assignee: 'me' }, staffId),
            this.#firstAnswers(true),
            this.#firstAnswers(false),
            this.store.staff(),
        ]);
        return {
            counts: { open, overdue, mine },
            firstAnswer: { priority, standard },
            answerMs: this.store.answerMs,
            staff: staff.map(({ _id, email, displayName }) => ({ id: _id, email, displayName })),
        };
    }

    #count(filters, staffId) {
        const { conditions, hint } = queueQuery(filters, staffId, this.clock.now());
        return this.store.collection.countDocuments(
            { $and: conditions },
            { hint, limit: MAX_DESK_COUNT },
        );
    }

    async #firstAnswers(priority) {
        const since = this.clock.after(-FIRST_ANSWER_DAYS * DAY_MS);
        const found = await this.store.collection
            .find({ 'firstAnswer.priority': priority, 'firstAnswer.at': { $gte: since } })
            .hint(TICKET_INDEXES.firstAnswer)
            .sort({ 'firstAnswer.at': -1 })
            .project({ _id: 0, 'firstAnswer.waitMs': 1, 'firstAnswer.inTime': 1 })
            .limit(FIRST_ANSWER_SAMPLE)
            .batchSize(FIRST_ANSWER_SAMPLE)
            .toArray();
        const answers = found.map(({ firstAnswer }) => firstAnswer);
        return {
            count: answers.length,
            inTime: answers.filter(({ inTime }) => inTime).length,
            medianMs: answers.length ? medianOf(answers.map(({ waitMs }) => waitMs)) : null,
        };
    }
}
