import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { pick } from '../../device/pickers';
import { explain } from '../parts/explain.js';
import { useMessenger } from '../parts/messenger.jsx';
import { useSnackbar } from '../parts/Snackbar.jsx';

/** `step` is null, choosing, recording or reviewing. */
const CLOSED = { step: null, draft: null, checking: null, error: null };

/** The sheet's steps. Whoever moves on from a draft erases its plaintext, unless Send took it. */
const createAttaching = (messenger, conversationId) => {
    const store = createStore(() => CLOSED);
    // Work that finishes after the sheet has moved on finds another visit here.
    let visit = {};
    let hasLeft = false;

    const go = (state) => {
        store.getState().draft?.discard();
        visit = {};
        store.setState({ ...CLOSED, ...state });
    };
    const back = (type, error = null) =>
        go({ step: type === 'voice' ? 'recording' : 'choosing', error });

    const review = async (choice, picking) => {
        const own = (visit = {});
        try {
            const picked = await picking;
            if (picked && own === visit) {
                store.setState({ checking: choice, error: null });
                const draft = await messenger.attachments.prepare(choice.type, picked);
                return own === visit ? go({ step: 'reviewing', draft }) : draft.discard();
            }
            picked?.file.remove();
        } catch (error) {
            if (own === visit) {
                back(choice.type, error);
            }
        }
    };

    return {
        store,
        open: () => go({ step: 'choosing' }),
        close: () => go({}),
        choose: (choice) =>
            choice.type === 'voice' ? back('voice') : review(choice, pick(choice.type, choice)),
        recorded: (take) =>
            store.getState().step === 'recording'
                ? review({ type: 'voice' }, take)
                : take.file.remove(),
        again: (error) => back(store.getState().draft?.type, error),

        /** Closes at once. If sealing fails, the draft comes back with the reason, or `onLost` is told. */
        send: async (onLost) => {
            const { draft } = store.getState();
            if (!draft) {
                return;
            }
            store.setState(CLOSED);
            try {
                await messenger.attachments.send(conversationId, draft);
            } catch (error) {
                if (hasLeft || store.getState().step) {
                    draft.discard();
                    onLost(error);
                } else {
                    go({ step: 'reviewing', draft, error });
                }
            }
        },

        enter: () => {
            hasLeft = false;
            return () => {
                hasLeft = true;
                go({});
            };
        },
    };
};

export const useAttaching = (conversationId) => {
    const messenger = useMessenger();
    const say = useSnackbar();
    const [attaching] = useState(() => createAttaching(messenger, conversationId));
    useEffect(() => attaching.enter(), [attaching]);
    return {
        ...attaching,
        ...useStore(attaching.store),
        send: () => attaching.send((error) => say(`Not sent. ${explain(error)}`)),
    };
};
