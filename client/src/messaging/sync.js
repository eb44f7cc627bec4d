import { HINTS } from '@mayfly/protocol/events';
import { MINUTE_MS } from '@mayfly/protocol/limits';

import { asRefusal } from './failures.js';
import { createWorker } from './worker.js';

// A hint can be lost without the connection dropping.
const SAFETY_SYNC_MS = 5 * MINUTE_MS;

/**
 * Brings the directory and the mailbox up to date with the server. The first sync of each run is a
 * full one, which mends whatever the cache got wrong; later ones ask only for changes.
 */
export const createSync = (life, { connection, directory, mailbox, keyring }) => {
    const listeners = [];
    let since;
    let waiters = [];
    let caughtUp = false;

    const applyHeader = async (page) => {
        life.set({
            clockOffsetMs: Date.parse(page.serverTime) - Date.now(),
            attachmentsLeft: page.attachmentsLeft,
            connection: connection.isUp() ? 'online' : life.get().connection,
        });
        await directory.putUser(page.user);
        await keyring.takeStock(page);
    };

    const dropGone = ({ contacts = [], conversations = [], messages = [] }) => {
        mailbox.drop(messages);
        directory.dropConversations(conversations);
        directory.dropContacts(contacts);
    };

    const applyLists = async ({ contacts = [], conversations = [], messages = [], ...page }) => {
        directory.putContacts(contacts);
        await directory.putConversations(conversations);
        await mailbox.put(messages);
        mailbox.putScreenshots(page.screenshots ?? []);
        mailbox.end(page.goneMessageIds ?? []);
        dropGone({
            contacts: page.goneContactIds,
            conversations: page.goneConversationIds,
            messages: page.goneMessageIds,
        });
    };

    const fetchPages = async () => {
        // Only what was here before the first page can be missing from a full sync for being gone.
        const unlisted = {
            contacts: new Set(Object.keys(life.get().contacts)),
            conversations: new Set(Object.keys(life.get().conversations)),
            messages: new Set(mailbox.ids()),
        };
        let full = false;
        let page;
        do {
            const after = page?.next;
            page = await connection.inTurn(async () => {
                const reply = await connection.api.sync({ since, after });
                if (!after) {
                    full = reply.full;
                    await applyHeader(reply);
                }
                await applyLists(reply);
                return reply;
            });
            for (const [list, ids] of Object.entries(unlisted)) {
                page[list]?.forEach(({ id }) => ids.delete(id));
            }
        } while (page.next);
        if (full) {
            dropGone(
                Object.fromEntries(Object.entries(unlisted).map(([list, ids]) => [list, [...ids]])),
            );
        }
        since = page.cursor;
    };

    const soon = createWorker(life, 'Sync', async () => {
        const served = waiters;
        waiters = [];
        try {
            await fetchPages();
        } catch (error) {
            const refusal = asRefusal(error);
            life.set(
                refusal.code === 'offline' ? { connection: 'offline' } : { syncError: refusal },
            );
            served.forEach(({ reject }) => reject(refusal));
            throw error;
        }
        caughtUp = true;
        life.set({ synced: true, syncError: null });
        served.forEach(({ resolve }) => resolve());
        listeners.forEach((listener) => listener());
    });

    const onMessage = async ({ message }) => {
        const { conversations } = life.get();
        const members = conversations[message.conversationId]?.members ?? [];
        // The sender's keys are pinned from the directory first, never from a message alone.
        if (members.some(({ userId }) => userId === message.senderId)) {
            await mailbox.put([message]);
        } else {
            soon();
        }
    };

    const onEnded = ({ messageId, spentKeyIds }) => {
        mailbox.end([messageId]);
        return keyring.eraseSpent(spentKeyIds);
    };

    connection.onHint(HINTS.messageNew, onMessage);
    connection.onHint(HINTS.messageStatus, onMessage);
    connection.onHint(HINTS.messageRetracted, onEnded);
    connection.onHint(HINTS.messageGone, onEnded);
    connection.onHint(HINTS.screenshotNotice, (notice) =>
        mailbox.find(notice.messageId) ? mailbox.putScreenshots([notice]) : soon(),
    );
    connection.onHint(HINTS.syncNeeded, soon);
    connection.onUp(() => {
        caughtUp = false;
        soon();
    });

    return {
        soon,
        /** Resolves when a sync that began after this call has finished. */
        now: () =>
            new Promise((resolve, reject) => {
                waiters.push({ resolve, reject });
                soon();
            }),
        /** Whether the socket is up and a sync has finished since it connected. */
        isCaughtUp: () => caughtUp && connection.isUp(),
        onDone: (listener) => listeners.push(listener),
        start: () => {
            const syncIfUp = () => connection.isUp() && soon();
            const timer = setInterval(syncIfUp, SAFETY_SYNC_MS);
            life.onEnd(() => clearInterval(timer));
            life.onEnd(
                life.ports.appActivity.subscribe((activity) => activity === 'active' && syncIfUp()),
            );
        },
    };
};
