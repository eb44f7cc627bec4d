const LEVELS = ['debug', 'info', 'warn', 'error'];
const LOWEST_SHOWN = LEVELS.indexOf(globalThis.__DEV__ ? 'info' : 'warn');

// An error's message and fields can quote a request, a key or plaintext. Only its kind is logged.
const writerFor = (level) => (event, error) => {
    if (LEVELS.indexOf(level) >= LOWEST_SHOWN) {
        console[level](error ? `${event} (${error.code ?? error.name})` : event);
    }
};

/** `log.warn('What happened, in fixed words', error)`, and likewise for the other levels. */
export const log = Object.fromEntries(LEVELS.map((level) => [level, writerFor(level)]));
