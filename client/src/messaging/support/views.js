import { createSelector } from 'reselect';

import { byField } from '../collections.js';

const withPending = (ticket, pending) => {
    const unsent = pending
        .filter(({ ticketId, request }) => ticketId === ticket.id && request.id !== ticket.id)
        .filter(({ request }) => !ticket.replies.some(({ id }) => id === request.id))
        .map((entry) => ({ ...entry.request, from: 'user', createdAt: entry.createdAt, entry }));
    return unsent.length > 0 ? { ...ticket, replies: [...ticket.replies, ...unsent] } : ticket;
};

/** The user's tickets, latest activity first. What is still to be sent carries its `entry`. */
export const selectTickets = createSelector(
    [({ tickets }) => tickets, ({ pending }) => pending],
    (tickets, pending) => {
        const unfiled = pending
            .filter(({ ticketId, request }) => request.id === ticketId && !tickets[ticketId])
            .map((entry) => ({
                ...entry.request,
                status: 'unsent',
                createdAt: entry.createdAt,
                updatedAt: entry.createdAt,
                replies: [],
                entry,
            }));
        return [...Object.values(tickets), ...unfiled]
            .map((ticket) => withPending(ticket, pending))
            .sort(byField('updatedAt'))
            .reverse();
    },
);

export const selectUnreadTickets = ({ tickets }) =>
    Object.values(tickets).filter(({ unread }) => unread).length;

/** A ticket's opening message, replies and, at the desk, notes and events, in order. */
export const threadOf = ({ id, body, createdAt, entry, replies, notes = [], events = [] }) => {
    const said = [{ id, body, createdAt, entry, from: 'user' }, ...replies];
    const asides = [
        ...events.map((event, index) => ({ id: `event ${index}`, createdAt: event.at, event })),
        ...notes.map((note) => ({ ...note, from: 'note' })),
    ];
    if (asides.length === 0) {
        return said;
    }
    // An answer takes and may close its ticket in one instant: it is shown between the two.
    const timeOf = (item) => Date.parse(item.createdAt) - (item.event?.kind === 'assigned') / 2;
    return [...said, ...asides].sort((a, b) => timeOf(a) - timeOf(b));
};
