import { SECOND_MS } from '@mayfly/protocol/limits';

import { log } from '../logger.js';
import { isPassing } from './failures.js';

const FIRST_RETRY_MS = 400;
const LONGEST_RETRY_MS = 30 * SECOND_MS;

const backoffMs = (failures) =>
    Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/**
 * Gives `wake()`, which runs `task` in the background: one run at a time, once more if it was woken
 * meanwhile, and again with backoff for as long as it throws.
 */
export const createWorker = (life, name, task) => {
    let running = false;
    let wanted = false;
    let failures = 0;
    let retryTimer;
    life.onEnd(() => clearTimeout(retryTimer));

    const attempt = async () => {
        clearTimeout(retryTimer);
        try {
            await task();
            failures = 0;
        } catch (error) {
            if (life.hasEnded()) {
                return;
            }
            log[isPassing(error) ? 'debug' : 'error'](`${name} will be tried again`, error);
            const delayMs = Math.max(backoffMs(failures++), error.details?.retryAfterMs ?? 0);
            retryTimer = setTimeout(wake, delayMs);
        }
    };

    const wake = async () => {
        wanted = true;
        if (running) {
            return;
        }
        running = true;
        while (wanted && !life.hasEnded()) {
            wanted = false;
            await attempt();
        }
        running = false;
    };

    return () => {
        wake();
    };
};
