// Where `navigator.connection` exists NetInfo listens only to that, and misses these two events.
export const connectivity = {
    subscribe: (callback) => {
        const report = () => callback(navigator.onLine);
        const listening = new AbortController();
        window.addEventListener('online', report, { signal: listening.signal });
        window.addEventListener('offline', report, { signal: listening.signal });
        report();
        return () => listening.abort();
    },
};
