import { HINTS } from '@mayfly/protocol/events';
import { createStore } from 'zustand/vanilla';

import { createDesk } from './support/desk.js';
import { createDrafts } from './support/drafts.js';
import { createPending } from './support/pending.js';
import { createTickets } from './support/tickets.js';

const INITIAL_STATE = {
    /** By id, as the server last gave them. */
    tickets: {},
    /** Whether the list has been fetched since the app started, and why not if that failed. */
    loaded: false,
    error: null,
    /** `{priority, standard}`: how soon an answer is due, once the server has said. */
    answerMs: null,
    /** Tickets and replies that the server has not accepted yet, oldest first. */
    pending: [],
    drafts: {},
};

/** The user's own tickets, in `store`, and for staff the `desk`. */
export const createSupport = (life, parts) => {
    const store = createStore(() => INITIAL_STATE);
    const drafts = createDrafts(life, store);
    const tickets = createTickets(life, parts, store);
    const pending = createPending(life, parts, { store, tickets, drafts });
    const desk = createDesk(life, parts);

    parts.onEnter(() => [drafts, tickets, pending].forEach(({ load }) => load()));
    parts.connection.onUp(() => {
        pending.wake();
        tickets.refresh();
        desk.refresh();
    });
    parts.connection.onHint(HINTS.ticketChanged, (hint) =>
        (hint.desk ? desk : tickets).refresh(hint.ticketId),
    );

    return {
        store,
        desk,
        setDraft: drafts.set,
        file: pending.file,
        reply: pending.reply,
        retry: pending.retry,
        discard: pending.discard,
        refresh: () => tickets.refresh(),
        markRead: tickets.markRead,
        close: tickets.close,
    };
};
