/** A hidden tab is in the background; a visible one without the keyboard is only interrupted. */
export const appActivity = {
    subscribe: (callback) => {
        const report = (whenVisible) =>
            callback(document.visibilityState === 'hidden' ? 'background' : whenVisible);
        const reportFocus = () => report(document.hasFocus() ? 'active' : 'inactive');

        const listening = new AbortController();
        const options = { signal: listening.signal };
        window.addEventListener('focus', () => report('active'), options);
        window.addEventListener('blur', () => report('inactive'), options);
        document.addEventListener('visibilitychange', reportFocus, options);
        // The back-forward cache keeps a page's memory and its last frame.
        window.addEventListener('pagehide', () => callback('background'), options);
        window.addEventListener('pageshow', reportFocus, options);
        return () => listening.abort();
    },
};
