import { TICKET_STATUSES } from '@mayfly/protocol/support';

import { TICKET_INDEXES } from '../../database/schemas/ticket.js';
import { termsSought } from './search-terms.js';
import { BY_RANK, NEWEST_FIRST } from './ticket-pages.js';

/**
 * The desk's filters as `{conditions, order, hint}`. A filter that is off still lists its values,
 * so that MongoDB merges a few sorted runs of the index and never sorts the queue itself.
 */
export const queueQuery = (filters, staffId, now) => {
    const { search, priority, overdue, assignee, status = search ? 'any' : 'open' } = filters;
    const statuses = TICKET_STATUSES.filter(
        (each) => [each, 'any'].includes(status) && (!overdue || each === 'open'),
    );
    const conditions = [
        { status: { $in: statuses } },
        { priority: { $in: priority === undefined ? [true, false] : [priority] } },
    ];
    if (overdue) {
        conditions.push({ rank: { $lt: +now } });
    }
    if (assignee) {
        conditions.push({ assigneeId: assignee === 'me' ? staffId : null });
    }
    if (search) {
        conditions.push({ terms: { $all: termsSought(search) } });
        return { conditions, order: NEWEST_FIRST, hint: TICKET_INDEXES.search };
    }
    return { conditions, order: BY_RANK, hint: TICKET_INDEXES[assignee ? 'assignee' : 'queue'] };
};
