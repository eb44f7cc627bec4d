import { MINUTE_MS } from '@mayfly/protocol/limits';
import { formatLink, parseLink } from '@mayfly/protocol/links';
import { Refusal } from '@mayfly/protocol/refusals';

import { makeLink } from './linkMaking.js';
import { peerIdOf } from './views/conversation.js';

/** How long a dictated message waits, in memory, for someone to sign in. */
export const DICTATION_WAIT_MS = 10 * MINUTE_MS;

/** What comes in from outside a conversation: sealed links, which need no account, and dictation. */
export const createLinks = (life, { conversations, outbox }) => {
    const { network, cipher } = life.ports;
    const { serverUrl } = network;
    // Without the session's token, so that the server cannot tie a link to an account by it.
    const api = network.createApi({ getToken: () => null, onRefusal: () => {} });
    let kept = null;
    let keptTimer;

    const takeKept = () => {
        const dictation = kept?.until > Date.now() ? kept.dictation : null;
        clearTimeout(keptTimer);
        kept = null;
        return dictation;
    };
    life.onEnd(takeKept);

    const directWith = (userId) => {
        const { conversations: known, user } = life.get();
        return Object.values(known).find((one) => peerIdOf(one, user.id) === userId)?.id;
    };

    return {
        make: (text) => makeLink({ api, cipher, serverUrl }, text),

        /** The page on our own server that opens a pasted link. Nothing is claimed. */
        pageFor: (pasted) => {
            const link = parseLink(pasted);
            if (link.origin && link.origin !== serverUrl) {
                throw new Refusal(
                    'invalid',
                    'This link is for another server. Nothing was opened. Open it in a browser.',
                );
            }
            return formatLink(serverUrl, link);
        },

        keepForSignIn: (dictation) => {
            takeKept();
            kept = { dictation, until: Date.now() + DICTATION_WAIT_MS };
            keptTimer = setTimeout(takeKept, DICTATION_WAIT_MS);
        },
        takeKept,

        /** Queues a confirmed message, offline too if the two have a conversation. Resolves to its id. */
        sendConfirmed: async (userId, text) => {
            const conversationId = directWith(userId) ?? (await conversations.startDirect(userId));
            await outbox.sendText(conversationId, text);
            return conversationId;
        },
    };
};
