import { z } from 'zod';

import { id, line, paragraphs } from './fields.js';
import { registerDevice } from './requests.js';

export const TICKET_STATUSES = ['open', 'answered', 'closed'];

// Lengths in graphemes.
export const MAX_SUBJECT_CHARS = 120;
export const MAX_TICKET_CHARS = 4000;
export const MAX_SEARCH_CHARS = 200;
// A search word this long also finds the longer words that start with it.
export const MIN_PREFIX_CHARS = 3;

export const TICKETS_PER_HOUR = 20;
export const REPLIES_PER_HOUR = 120;
// The user's replies, staff's replies and the notes of one ticket each have this much room, so
// that none can crowd out another, and a full thread says nothing about its notes.
export const MAX_THREAD_ENTRIES = 100;
export const MAX_THREAD_BYTES = 512 * 1024;

export const PAGE_TICKETS = 30;
// The desk stops counting here, so that its figures cost the same however long the queue is.
export const MAX_DESK_COUNT = 1000;
// Time to first answer is taken over the latest tickets of each kind, this many in this many days.
export const FIRST_ANSWER_SAMPLE = 500;
export const FIRST_ANSWER_DAYS = 30;

export const ticketSubject = line('A subject', MAX_SUBJECT_CHARS);
export const ticketBody = paragraphs('A message', MAX_TICKET_CHARS);
export const noteBody = paragraphs('A note', MAX_TICKET_CHARS);

/** A few characters of the id, for people to quote and search for. */
export const ticketReference = (ticketId) => ticketId.slice(0, 8).toUpperCase();

const flag = z.stringbool();
// How many replies the thread had when a member of staff last looked at it.
const seenReplies = z.int().nonnegative().optional();
const after = z
    .string()
    .regex(/^-?\d{1,15}_[0-9a-f-]{36}$/, 'Expected the `next` of an earlier page.')
    .optional();

// An `id` from the client makes a call safe to repeat.
export const fileTicket = z.object({
    id: id.optional(),
    subject: ticketSubject,
    body: ticketBody,
    diagnostics: registerDevice.pick({ appVersion: true, platform: true }).optional(),
});
export const listTickets = z.object({ after });
export const reply = z.object({ id: id.optional(), body: ticketBody });
export const markRead = z.object({ replyId: id });

export const listQueue = z.object({
    status: z.enum([...TICKET_STATUSES, 'any']).optional(),
    priority: flag.optional(),
    overdue: flag.optional(),
    assignee: z.enum(['me', 'nobody']).optional(),
    search: z
        .string()
        .trim()
        .max(MAX_SEARCH_CHARS, `A search can be at most ${MAX_SEARCH_CHARS} characters.`)
        .optional(),
    brief: flag.optional(),
    after,
});
export const answer = reply.extend({ seenReplies, close: z.boolean().optional() });
export const addNote = z.object({ id: id.optional(), body: noteBody });
export const assign = z.object({ assigneeId: id.nullable(), fromId: id.nullable().default(null) });
export const closeFromDesk = z.object({ seenReplies });
