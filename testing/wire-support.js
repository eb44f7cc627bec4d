// Support calls for a WireClient. Each resolves with the ticket, or throws the refusal.
import { must } from './wire.js';

export const STAFF = ['first.staff@example.com', 'second.staff@example.com'];
export const WITH_STAFF = { env: { STAFF_EMAILS: STAFF.join(',') } };

const ticketFrom = async (client, method, path, body) =>
    (await must(client.http(method, `/support/${path}`, body))).ticket;

export const fileTicket = (client, fields) =>
    ticketFrom(client, 'POST', 'tickets', { subject: 'Help', body: 'It broke.', ...fields });

export const ownTicket = (client, { id }) => ticketFrom(client, 'GET', `tickets/${id}`);

export const deskTicket = (client, { id }) => ticketFrom(client, 'GET', `queue/${id}`);

/** `action` is replies, read or close. */
export const asOwner = (client, { id }, action, body) =>
    ticketFrom(client, 'POST', `tickets/${id}/${action}`, body);

/** `action` is replies, notes, assignee or close. */
export const atDesk = (client, { id }, action, body) =>
    ticketFrom(client, 'POST', `queue/${id}/${action}`, body);

/** The ids on every page of a list, in order. */
export const listIds = async (client, list, filters = {}) => {
    const ids = [];
    let after;
    do {
        const query = new URLSearchParams({ ...filters, ...(after && { after }) });
        const page = await must(client.http('GET', `/support/${list}?${query}`));
        ids.push(...page.tickets.map(({ id }) => id));
        after = page.next;
    } while (after);
    return ids;
};

export const startTrial = (client) => must(client.http('POST', '/billing/trial'));
