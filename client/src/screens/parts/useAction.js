import { useRef, useState } from 'react';

/**
 * Runs `action` one call at a time. `run` never rejects: it resolves to whether the action worked,
 * and a failure is left in `error` until the next run or `clear`.
 */
export const useAction = (action) => {
    const running = useRef(false);
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState(null);

    const run = async (...values) => {
        if (running.current) {
            return false;
        }
        running.current = true;
        setBusy(true);
        setError(null);
        try {
            await action(...values);
            return true;
        } catch (failure) {
            setError(failure);
            return false;
        } finally {
            running.current = false;
            setBusy(false);
        }
    };

    return { run, busy, error, clear: () => setError(null) };
};
