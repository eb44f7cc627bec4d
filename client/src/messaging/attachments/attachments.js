import { quotaUsedUp } from '@mayfly/protocol/attachments';

import { log } from '../../logger.js';
import { selectIsPremium } from '../views/people.js';
import { prepareDraft } from './drafts.js';

const isUncharged = ({ type, state, attachment }) =>
    type !== 'text' && state !== 'failed' && !attachment?.uploaded;

/** How many more this account may queue, or null if there is no limit or it is not yet known. */
export const selectAttachmentsLeft = (state) =>
    state.attachmentsLeft === null || selectIsPremium(state)
        ? null
        : Math.max(0, state.attachmentsLeft - state.outbox.filter(isUncharged).length);

/** What the screens do with a file before it joins the outbox. */
export const createAttachments = (life, { connection, sync, outbox }) => {
    const isUsedUp = () => selectAttachmentsLeft(life.get()) === 0;

    // Whatever a crash or the last account left.
    life.ports.files.scratch.clear();

    return {
        /** Whether one more may be sent. The week may have rolled on since the last sync. */
        hasQuota: async () => {
            if (isUsedUp() && connection.isUp()) {
                await sync.now().catch((error) => log.debug('The quota may be out of date', error));
            }
            return !isUsedUp();
        },

        prepare: (type, picked) => prepareDraft(life.ports, type, picked),

        /**
         * Shows the bubble at once, and resolves to the message's id when it is safely queued, or
         * to null if it was cancelled. If it throws, the draft is still the caller's.
         */
        send: async (conversationId, draft) => {
            if (isUsedUp()) {
                throw quotaUsedUp();
            }
            const id = await outbox
                .sendDraft(conversationId, draft)
                .catch((error) => (error.code === 'stopped' ? null : Promise.reject(error)));
            draft.discard();
            return id;
        },
    };
};
