// A ticket's life, as pure edits. Each returns the next ticket, or the same one if the change has
// been made already, which is what makes every call safe to repeat. `moment` is
// `{now, answerMs: {priority, standard}}`.
import { Refusal } from '@mayfly/protocol/refusals';
import { MAX_THREAD_BYTES, MAX_THREAD_ENTRIES, ticketReference } from '@mayfly/protocol/support';

import { withTermsOf } from './search-terms.js';

const MAX_EVENTS = 100;

const deadline = (priority, { now, answerMs }) =>
    new Date(now.getTime() + (priority ? answerMs.priority : answerMs.standard));

/** A change that the user can see. Open tickets rank by deadline, the others latest first. */
const publish = (ticket, changes) => {
    const next = { ...ticket, ...changes, version: ticket.version + 1 };
    return { ...next, rank: next.status === 'open' ? +next.dueAt : -next.updatedAt };
};

const has = (entries, { id }) => entries.some((entry) => entry.id === id);

const checkRoom = (entries, entry, problem) => {
    const bytes = [...entries, entry].reduce((sum, { body }) => sum + Buffer.byteLength(body), 0);
    if (entries.length >= MAX_THREAD_ENTRIES || bytes > MAX_THREAD_BYTES) {
        throw new Refusal('too_large', problem);
    }
};

const withReply = (ticket, reply, now) => {
    const sameSide = ticket.replies.filter(({ from }) => from === reply.from);
    checkRoom(sameSide, reply, 'This ticket has no room for more replies. Start a new one.');
    return {
        ...ticket,
        replies: [...ticket.replies, { ...reply, createdAt: now }],
        terms: withTermsOf(reply.body, ticket.terms),
        updatedAt: now,
        closedBy: null,
    };
};

const withEvent = (ticket, event) => ({
    ...ticket,
    events: [...ticket.events, event].slice(-MAX_EVENTS),
});

export const file = ({ id, subject, body, diagnostics = null }, user, isPremium, moment) => {
    const searchable = [ticketReference(id), user.email, user.displayName, subject, body];
    const blank = { replies: [], notes: [], events: [], assigneeId: null, version: 0 };
    return publish(blank, {
        userId: user._id,
        subject,
        body,
        diagnostics,
        priority: isPremium,
        status: 'open',
        createdAt: moment.now,
        updatedAt: moment.now,
        dueAt: deadline(isPremium, moment),
        unread: false,
        closedBy: null,
        terms: withTermsOf(searchable.join(' ')),
    });
};

/** Gives an unfinished ticket priority. Its deadline can only come closer. */
export const raise = (ticket, moment) => {
    if (ticket.priority || ticket.status === 'closed') {
        return ticket;
    }
    const dueAt = new Date(Math.min(ticket.dueAt, deadline(true, moment)));
    return publish(ticket, { priority: true, dueAt });
};

/**
 * Adding to an open ticket leaves its deadline; any other reply reopens it with a new one. Priority
 * outlasts the plan until the ticket is closed, so that one trial does not buy it for ever.
 */
export const replyAsUser = (ticket, { id, body }, isPremium, moment) => {
    if (has(ticket.replies, { id })) {
        return ticket;
    }
    const next = withReply(ticket, { id, body, from: 'user', authorId: ticket.userId }, moment.now);
    if (ticket.status === 'open') {
        return publish(next, {});
    }
    const priority = isPremium || (ticket.priority && ticket.status !== 'closed');
    return publish(next, { status: 'open', priority, dueAt: deadline(priority, moment) });
};

/** Only the latest answer clears the mark: another may have come since the user looked. */
export const markRead = (ticket, replyId) =>
    ticket.unread && ticket.replies.findLast(({ from }) => from === 'staff').id === replyId
        ? publish(ticket, { unread: false })
        : ticket;

const close = (ticket, closedBy, actorId, now) =>
    publish(withEvent(ticket, { kind: 'closed', actorId, at: now }), {
        status: 'closed',
        closedBy,
        updatedAt: now,
    });

export const closeAsUser = (ticket, { now }) =>
    ticket.status === 'closed' ? ticket : close(ticket, 'user', ticket.userId, now);

/** Moves the ticket only if it is still with `fromId`, so of two who take it, one is told. */
export const assign = (ticket, { assigneeId, fromId }, actorId, { now }) => {
    if (ticket.assigneeId === assigneeId) {
        return ticket;
    }
    if (ticket.assigneeId !== fromId) {
        throw new Refusal('conflict', 'Someone else has just taken or moved this ticket.');
    }
    return withEvent({ ...ticket, assigneeId }, { kind: 'assigned', actorId, assigneeId, at: now });
};

const checkMayAct = (ticket, staffId, seenReplies = ticket.replies.length) => {
    if (ticket.assigneeId && ticket.assigneeId !== staffId) {
        throw new Refusal('conflict', 'Someone else has this ticket. Take it over first.');
    }
    if (seenReplies < ticket.replies.length) {
        throw new Refusal('conflict', 'A new reply has just come in. Read it, then try again.');
    }
};

export const closeAsStaff = (ticket, { seenReplies }, staffId, { now }) => {
    if (ticket.status === 'closed') {
        return ticket;
    }
    checkMayAct(ticket, staffId, seenReplies);
    return close(ticket, 'staff', staffId, now);
};

/** Answering takes the ticket in the same write, so of two who answer at once, one is told. */
export const replyAsStaff = (ticket, request, staffId, moment) => {
    if (has(ticket.replies, request)) {
        return ticket;
    }
    const { id, body, seenReplies } = request;
    const { now } = moment;
    checkMayAct(ticket, staffId, seenReplies);
    const taken = assign(ticket, { assigneeId: staffId, fromId: null }, staffId, moment);
    const answered = publish(
        withReply(taken, { id, body, from: 'staff', authorId: staffId }, now),
        {
            status: 'answered',
            unread: true,
            firstAnswer: ticket.firstAnswer ?? {
                priority: ticket.priority,
                at: now,
                waitMs: now - ticket.createdAt,
                inTime: now <= ticket.dueAt,
            },
        },
    );
    return request.close ? close(answered, 'staff', staffId, now) : answered;
};

export const addNote = (ticket, { id, body }, authorId, { now }) => {
    if (has(ticket.notes, { id })) {
        return ticket;
    }
    checkRoom(ticket.notes, { body }, 'This ticket has no room for more notes.');
    return {
        ...ticket,
        notes: [...ticket.notes, { id, body, authorId, createdAt: now }],
        terms: withTermsOf(body, ticket.terms),
    };
};
