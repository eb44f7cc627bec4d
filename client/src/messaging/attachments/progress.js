import { failure } from '../failures.js';

/** Passes on a share only when its percentage changes, since each one redraws a screen. */
export const inPercents = (onProgress) => {
    let last = null;
    return (share) => {
        const percent = Math.floor(share * 100);
        if (percent !== last) {
            last = percent;
            onProgress(percent / 100);
        }
    };
};

/** An `onProgress` for sealing or opening, as one stretch of a longer job. It throws to stop them. */
export const stage =
    ({ signal, onProgress }, from, to) =>
    (share) => {
        if (signal.aborted) {
            throw failure('stopped');
        }
        onProgress(from + share * (to - from));
    };
