import { parse } from '@mayfly/protocol/fields';
import * as shapes from '@mayfly/protocol/support';
import { v4 as uuid } from 'uuid';

import { asRefusal, isPassing } from '../failures.js';
import { createWorker } from '../worker.js';
import { NEW_TICKET } from './drafts.js';

const KIND = 'supportPending';

/**
 * Tickets and replies on their way. Each is stored with its id before it is sent, and the server
 * keeps an id once, so neither a lost reply nor a restart files it twice. An entry is
 * `{ticketId, request, createdAt, order, problem?, refused?}`; a ticket's `request.id` is its `ticketId`.
 */
export const createPending = (life, { connection: { api } }, { store, tickets, drafts }) => {
    const entries = () => store.getState().pending;

    const load = () => {
        const stored = life.records.list(KIND).map(([, entry]) => entry);
        store.setState({ pending: stored.sort((a, b) => a.order - b.order) });
    };

    const write = async (id, entry) => {
        await life.records.write({ [`${KIND}:${id}`]: entry });
        load();
    };

    const send = async (entry) => {
        const { ticketId, request } = entry;
        try {
            const { ticket } = await (request.id === ticketId
                ? api.fileTicket(request)
                : api.replyToTicket(ticketId, request));
            await tickets.put([ticket]);
        } catch (error) {
            const refused = !isPassing(error);
            if (error.code !== 'offline' && life.records.get(`${KIND}:${request.id}`)) {
                await write(request.id, { ...entry, problem: asRefusal(error).message, refused });
            }
            if (refused) {
                return;
            }
            throw error;
        }
        await write(request.id, null);
    };

    const wake = createWorker(life, 'Sending to support', async () => {
        const next = () => entries().find(({ refused }) => !refused);
        while (next()) {
            await send(next());
        }
    });

    let lastOrder = 0;
    const add = async (ticketId, request) => {
        lastOrder = Math.max(lastOrder, entries().at(-1)?.order ?? 0) + 1;
        const createdAt = new Date(life.now()).toISOString();
        await write(request.id, { ticketId, request, createdAt, order: lastOrder });
        wake();
    };

    return {
        load,
        wake,
        /** Resolves to the ticket's id once it is safe on this device. */
        file: async ({ subject, body, withDiagnostics }) => {
            const id = uuid();
            const diagnostics = withDiagnostics ? life.ports.deviceInfo : undefined;
            await add(id, parse(shapes.fileTicket, { id, subject, body, diagnostics }));
            drafts.set(NEW_TICKET, null);
            return id;
        },
        reply: async (ticketId, body) => add(ticketId, parse(shapes.reply, { id: uuid(), body })),
        retry: async (id) => {
            const { problem, refused, ...entry } = life.records.get(`${KIND}:${id}`);
            await write(id, entry);
            wake();
        },
        /** A ticket takes its unsent replies with it. */
        discard: async (id) => {
            const going = entries().filter(({ ticketId, request }) =>
                [ticketId, request.id].includes(id),
            );
            await Promise.all(going.map(({ request }) => write(request.id, null)));
        },
    };
};
