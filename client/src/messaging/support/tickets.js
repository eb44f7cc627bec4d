import { log } from '../../logger.js';
import { byId, without } from '../collections.js';
import { asRefusal } from '../failures.js';
import { deletions } from '../savedValues.js';
import { createWorker } from '../worker.js';

const KIND = 'ticket';

const latestAnswerId = (ticket) => ticket?.replies.findLast(({ from }) => from === 'staff')?.id;

/** This device's copy of the user's tickets. */
export const createTickets = (life, { connection: { api }, alerts }, store) => {
    // Ticket ids to fetch; null stands for the whole list.
    const stale = new Set();

    /** A late reply never undoes a newer one, but what was `held` before asking always gives way. */
    const put = async (fresh, held = {}) => {
        const known = store.getState().tickets;
        const newer = fresh.filter(({ id, version }) =>
            known[id] === held[id]
                ? version !== known[id]?.version
                : version > (known[id]?.version ?? 0),
        );
        store.setState({ tickets: { ...known, ...byId(newer) } });
        for (const ticket of newer) {
            const before = known[ticket.id];
            if (before && ticket.unread && latestAnswerId(ticket) !== latestAnswerId(before)) {
                alerts.raise('ticket', ticket.id);
            }
        }
        await life.records
            .write(Object.fromEntries(newer.map((ticket) => [`${KIND}:${ticket.id}`, ticket])))
            .catch((error) => log.debug('Tickets were not cached', error));
    };

    const fetchAll = async () => {
        // After a restored backup the server may have fewer or older tickets than this device.
        const held = store.getState().tickets;
        const unlisted = new Set(Object.keys(held));
        let page;
        do {
            page = await api.listTickets({ after: page?.next });
            await put(page.tickets, held);
            page.tickets.forEach(({ id }) => unlisted.delete(id));
        } while (page.next);
        const tickets = without(store.getState().tickets, [...unlisted]);
        store.setState({ tickets, loaded: true, error: null, answerMs: page.answerMs });
        await life.records.write(deletions(KIND, [...unlisted]));
    };

    const fetchOne = async (id) => put([(await api.getTicket(id)).ticket]);

    const wake = createWorker(life, 'Fetching tickets', async () => {
        for (const id of stale) {
            stale.delete(id);
            try {
                await (id ? fetchOne(id) : fetchAll());
            } catch (error) {
                stale.add(null);
                store.setState({ error: asRefusal(error) });
                throw error;
            }
        }
    });

    return {
        put,
        load: () => store.setState({ tickets: Object.fromEntries(life.records.list(KIND)) }),
        refresh: (ticketId = null) => {
            stale.add(ticketId);
            wake();
        },
        /** If this fails the mark stays, and the next look at the ticket clears it. */
        markRead: async (id) => {
            const replyId = latestAnswerId(store.getState().tickets[id]);
            try {
                await put([(await api.markTicketRead(id, { replyId })).ticket]);
            } catch (error) {
                log.debug('A ticket was not marked as read', error);
            }
        },
        close: async (id) => put([(await api.closeTicket(id)).ticket]),
    };
};
