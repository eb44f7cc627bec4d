import { parse } from '@mayfly/protocol/fields';
import { MINUTE_MS } from '@mayfly/protocol/limits';
import * as shapes from '@mayfly/protocol/support';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { byId } from '../collections.js';
import { asRefusal, isPassing } from '../failures.js';
import { createWorker } from '../worker.js';

const INITIAL_STATE = {
    filters: { status: 'open' },
    /** The queue's loaded pages; null until the first has come. */
    rows: null,
    hasMore: false,
    summary: null,
    error: null,
    /** The ticket being worked on, whole. */
    selectedId: null,
    ticket: null,
    ticketError: null,
};

/** The support desk. It is live only while a screen watches it, and stores nothing on the device. */
export const createDesk = (life, { connection: { api } }) => {
    const store = createStore(() => INITIAL_STATE);
    const { getState: get, setState: set } = store;
    let timer = null;
    let pageCount = 1;
    let lastTry = null;
    life.onEnd(() => clearInterval(timer));

    const loader = (name, errorField, load) =>
        createWorker(life, name, async () => {
            try {
                await (timer && load());
            } catch (error) {
                set({ [errorField]: asRefusal(error) });
                if (isPassing(error)) {
                    throw error;
                }
            }
        });

    // Every loaded page is read again, since one answer moves all the rows below it.
    const loadQueue = loader('Loading the queue', 'error', async () => {
        const { filters } = get();
        const rows = [];
        let after;
        for (let page = 0; page < pageCount && (after || page === 0); page++) {
            const { tickets, next } = await api.listQueue({ ...filters, brief: true, after });
            rows.push(...tickets);
            after = next;
        }
        if (filters === get().filters) {
            set({ rows: Object.values(byId(rows)), hasMore: Boolean(after), error: null });
        }
    });

    const loadSummary = loader('Loading the figures', 'error', async () =>
        set({ summary: await api.getDeskSummary() }),
    );

    const putTicket = ({ ticket }) => {
        if (ticket.id === get().selectedId && ticket.revision >= (get().ticket?.revision ?? 0)) {
            set({ ticket, ticketError: null });
        }
    };

    const loadTicket = loader('Loading a ticket', 'ticketError', async () => {
        const { selectedId } = get();
        if (selectedId) {
            putTicket(await api.getDeskTicket(selectedId));
        }
    });

    const refresh = (ticketId) => {
        loadQueue();
        loadSummary();
        if (!ticketId || ticketId === get().selectedId) {
            loadTicket();
        }
    };

    // A refusal usually means that the ticket has changed, so it is fetched either way.
    const act = (call, { id }, request) =>
        call(id, request)
            .then(putTicket)
            .finally(() => refresh(id));

    /** The same words, sent again after a failure, keep their id and so are stored once. */
    const write = async (call, ticket, request) => {
        const words = `${ticket.id} ${request.body}`;
        if (lastTry?.call !== call || lastTry.words !== words) {
            lastTry = { call, words, id: uuid() };
        }
        await act(call, ticket, { ...request, id: lastTry.id });
        lastTry = null;
    };

    return {
        store,
        refresh,
        /** Keeps the desk live until the result is called. Tickets fall overdue without a hint. */
        watch: () => {
            timer = setInterval(refresh, MINUTE_MS);
            refresh();
            return () => {
                clearInterval(timer);
                timer = null;
            };
        },
        setFilters: (filters) => {
            pageCount = 1;
            set({ filters, rows: null, hasMore: false, error: null });
            loadQueue();
        },
        loadMore: () => {
            pageCount = Math.ceil(get().rows.length / shapes.PAGE_TICKETS) + 1;
            loadQueue();
        },
        select: (selectedId) => {
            set({ selectedId, ticket: null, ticketError: null });
            loadTicket();
        },

        // Each takes the ticket as it is on screen, so the server can tell if it has moved on.
        answer: async (ticket, body, { close = false } = {}) => {
            const request = { body, close, seenReplies: ticket.replies.length };
            await write(api.answerTicket, ticket, parse(shapes.answer, request));
        },
        addNote: async (ticket, body) =>
            write(api.addTicketNote, ticket, parse(shapes.addNote, { body })),
        assign: (ticket, assigneeId) =>
            act(api.assignTicket, ticket, { assigneeId, fromId: ticket.assigneeId }),
        close: (ticket) => act(api.closeDeskTicket, ticket, { seenReplies: ticket.replies.length }),
    };
};
