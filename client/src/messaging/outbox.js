import { toBase64 } from '@mayfly/protocol/bytes';
import { CALLS } from '@mayfly/protocol/events';
import { messageText, parse } from '@mayfly/protocol/fields';
import { OUTBOX_CONFIRM_AFTER_MS } from '@mayfly/protocol/limits';
import { newContentKey, sealBody } from '@mayfly/protocol/sealing/body';
import { v4 as newId } from 'uuid';

import { log } from '../logger.js';
import { createUploads } from './attachments/uploads.js';
import { asRefusal, isPassing } from './failures.js';
import { createOutboxEntries } from './outboxEntries.js';
import { requireWritable } from './views/conversation.js';
import { createWorker } from './worker.js';

// An entry's `state` is one of:
//   sealing     not yet saved
//   queued      goes out when it can
//   needsTrust  waits for the user to be shown a new device
//   stale       has waited so long that it goes only if the user says so
//   failed      was refused; `failure` says why
// The first three hold back the later messages of their conversation.
const IN_LINE = new Set(['sealing', 'queued', 'needsTrust']);

/** Sends messages in order, exactly once, whatever happens to the connection or the app. */
export const createOutbox = (life, { store, connection, sync, mailbox, trust, deliver }) => {
    const entries = createOutboxEntries(life);
    const uploads = createUploads(life, { store, connection, entries });
    const lanes = new Map();

    const sendEntry = async (entry) => {
        const { id } = entry;
        if (Date.now() - entry.queuedAt > OUTBOX_CONFIRM_AFTER_MS) {
            return entries.save(id, { state: 'stale' });
        }
        if (entry.inDoubt) {
            // The last try may have arrived. If so, the sync lists it and that settles the entry.
            await sync.now();
            return entries.update(id, { inDoubt: false });
        }
        try {
            const message = await uploads.before(entry, () =>
                deliver(entry, () => entries.isWanted(id)),
            );
            if (message) {
                await mailbox.put([message]);
            }
            await entries.remove([id]);
        } catch (error) {
            if (isPassing(error)) {
                entries.update(id, { inDoubt: true });
                throw error;
            }
            if (error.code === 'untrusted_key') {
                return entries.update(id, { state: 'needsTrust' });
            }
            const { code, message } = asRefusal(error);
            await entries.save(id, { state: 'failed', failure: { code, message } });
        }
    };

    const drain = async (conversationId) => {
        const next = () =>
            life
                .get()
                .outbox.find(
                    (entry) => entry.conversationId === conversationId && IN_LINE.has(entry.state),
                );
        while (!life.hasEnded() && sync.isCaughtUp() && next()?.state === 'queued') {
            await sendEntry(next());
        }
    };

    // Each conversation has its own lane, so one that is stuck holds up no other.
    const wake = (conversationId) => {
        if (!lanes.has(conversationId)) {
            lanes.set(
                conversationId,
                createWorker(life, 'Sending', () => drain(conversationId)),
            );
        }
        lanes.get(conversationId)();
    };

    const wakeAll = () =>
        new Set(life.get().outbox.map((entry) => entry.conversationId)).forEach(wake);

    sync.onDone(() => {
        const { outbox, conversations } = life.get();
        const homeless = outbox.filter(({ conversationId }) => !conversations[conversationId]);
        entries
            .remove(homeless.map(({ id }) => id))
            .catch((error) => log.debug('Unsendable messages remain', error));
        wakeAll();
    });
    mailbox.onPut((messages) => entries.remove(messages.map(({ id }) => id)));
    trust.onAccept(() => {
        life.get()
            .outbox.filter(({ state }) => state === 'needsTrust')
            .forEach(({ id }) => entries.update(id, { state: 'queued' }));
        wakeAll();
    });

    /** Shows the bubble at once. `contentFor(contentKey, id)` gives the body's `content` and any `attachment`. */
    const enqueue = async (conversationId, type, contentFor) => {
        const recipientIds = requireWritable(life.get(), conversationId);
        const id = newId();
        const contentKey = newContentKey();
        entries.add({ id, conversationId, type, recipientIds });
        try {
            const { content, attachment } = await contentFor(contentKey, id);
            const body = toBase64(sealBody(life.ports.cipher, content, contentKey));
            await entries.saveSealed(id, { body, attachment }, toBase64(contentKey));
            return id;
        } catch (error) {
            entries.abandon(id);
            throw error;
        } finally {
            contentKey.fill(0);
            wake(conversationId);
        }
    };

    return {
        load: entries.load,

        /** Resolves to the message's id once it is safely queued. */
        sendText: async (conversationId, typed) => {
            const text = parse(messageText, typed);
            return enqueue(conversationId, 'text', () => ({ content: { text } }));
        },

        /** The same for a draft of an attachment. */
        sendDraft: (conversationId, draft) =>
            enqueue(conversationId, draft.type, (contentKey, id) =>
                uploads.seal(draft, contentKey, id),
            ),

        /** Sends a failed or stale message after all. */
        retry: async (id) => {
            await entries.save(id, { state: 'queued', failure: null, queuedAt: Date.now() });
            wakeAll();
        },

        discard: async (id) => {
            const entry = entries.find(id);
            await entries.remove([id]);
            uploads.withdraw(entry);
            wakeAll();
        },

        /** Final if it resolves: nobody has read the message and nobody can. */
        retract: async (messageId) => {
            try {
                const { message } = await connection.call(CALLS.retract, { messageId });
                await mailbox.put([message]);
            } catch (error) {
                sync.soon();
                throw error;
            }
        },
    };
};
