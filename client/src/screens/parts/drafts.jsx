import { createContext, useContext, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { askBeforeClosing } from '../../device/typing';

const DraftsContext = createContext(null);

/** Keeps what has been typed in each conversation. In memory only: plaintext is never stored. */
export const DraftsProvider = ({ children }) => {
    const [store] = useState(() => createStore(() => ({})));
    const hasAny = useStore(store, (drafts) => Object.values(drafts).some(Boolean));
    useEffect(() => (hasAny ? askBeforeClosing() : undefined), [hasAny]);
    return <DraftsContext value={store}>{children}</DraftsContext>;
};

/** Like `useState`, for one conversation's text. The setter also takes a function. */
export const useDraft = (conversationId) => {
    const store = useContext(DraftsContext);
    const setText = (change) =>
        store.setState(({ [conversationId]: text = '' }) => ({
            [conversationId]: typeof change === 'function' ? change(text) : change,
        }));
    return [useStore(store, (drafts) => drafts[conversationId] ?? ''), setText];
};

export const useHasDraft = (conversationId) =>
    useStore(useContext(DraftsContext), (drafts) => Boolean(drafts[conversationId]?.trim()));
