import { MINUTE_MS } from '@mayfly/protocol/limits';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useMessenger, useMessengerState } from '../../parts/messenger.jsx';

export const useSupportState = (selector) => useStore(useMessenger().support.store, selector);

export const useDeskState = (selector) => useStore(useMessenger().support.desk.store, selector);

/** Like `useState`, for a draft that outlasts the screen and the app. */
export const useSupportDraft = (name, blank = '') => {
    const { support } = useMessenger();
    const draft = useSupportState(({ drafts }) => drafts[name]);
    return [draft ?? blank, (value) => support.setDraft(name, value)];
};

/** The server's time, to the minute. Deadlines are by its clock, not the device's. */
export const useServerTime = () => {
    const offsetMs = useMessengerState((state) => state.clockOffsetMs);
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
        return () => clearInterval(timer);
    }, []);
    return now + offsetMs;
};
