import { createSavedValues } from './savedValues.js';

/**
 * One stretch of the app's running, up to a stop or a wipe. All rules reach the store and the
 * storage through it, so nothing that was under way for one account can touch the next.
 */
export const createLife = (store, ports) => {
    const cleanUps = new Set();
    let ended = false;
    const hasEnded = () => ended;

    return {
        ports,
        records: createSavedValues(ports.records, hasEnded),
        secrets: createSavedValues(ports.secrets, hasEnded),
        get: store.getState,
        set: (change) => {
            if (!ended) {
                store.setState(change);
            }
        },
        /** The time by the server's clock, in milliseconds. */
        now: () => Date.now() + store.getState().clockOffsetMs,
        hasEnded,
        onEnd: (cleanUp) => (ended ? cleanUp() : cleanUps.add(cleanUp)),
        end: () => {
            ended = true;
            cleanUps.forEach((cleanUp) => cleanUp());
            cleanUps.clear();
        },
    };
};
