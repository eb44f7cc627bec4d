import { READER_IDLE_MS } from '@mayfly/protocol/limits';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { log } from '../logger.js';
import { asRefusal } from './failures.js';

const WIPED = { content: null, progress: null, idleUntil: null, error: null };

/** One visit to Reader, from the tap to the wipe. The screen only draws its store. */
const createReader = (life, { opening, receipts, turns }, messageId) => {
    const { shield, deviceInfo, appActivity } = life.ports;
    const store = createStore(() => ({
        ...WIPED,
        /** explaining, preparing, open, failed or closed */
        phase: 'explaining',
        shielded: false,
        hidden: false,
    }));
    const leaving = new AbortController();
    const { signal } = leaving;
    const phase = () => store.getState().phase;
    const set = (change) => signal.aborted || store.setState(change);
    let raisedShield = null;
    let idleTimer;
    let playing = false;

    const lowerShield = () => {
        raisedShield?.lower();
        raisedShield = null;
    };

    /** The one wipe routine. The shield stays up until the screen has gone: see `release`. */
    const close = () => {
        clearTimeout(idleTimer);
        set({ ...WIPED, phase: 'closed' });
        leaving.abort();
    };

    const touch = () => {
        if (phase() === 'open') {
            clearTimeout(idleTimer);
            // Hidden content does not play, and must not wait for ever.
            const waits = playing && !store.getState().hidden;
            idleTimer = waits ? undefined : setTimeout(close, READER_IDLE_MS);
            set({ idleUntil: waits ? null : Date.now() + READER_IDLE_MS });
        }
    };

    const raiseShield = async () => {
        if (deviceInfo.supportsShield && !raisedShield) {
            raisedShield = await shield.raise().catch((error) => {
                log.warn('The shield did not rise, so the message is masked', error);
                return null;
            });
            set({ shielded: Boolean(raisedShield) });
            if (signal.aborted) {
                lowerShield();
            }
        }
    };

    const open = async () => {
        set({ phase: 'preparing', error: null });
        try {
            // An earlier visit to the same message may still be waiting for its reply.
            const content = await turns.runExclusive(async () => {
                const message = await opening.check(messageId);
                await raiseShield();
                return opening.open(message, {
                    signal,
                    onProgress: (progress) => set({ progress }),
                });
            });
            set({ phase: 'open', content, progress: null });
            touch();
        } catch (error) {
            set({ phase: 'failed', error: asRefusal(error), progress: null });
        }
    };

    const stopWatching = [
        shield.onScreenshot(() => {
            if (phase() === 'open') {
                receipts
                    .screenshot(messageId)
                    .catch((error) => log.error('A notice was lost', error));
            }
        }),
        appActivity.subscribe((activity) => {
            if (activity === 'background') {
                close();
            } else {
                set({ hidden: activity !== 'active' });
                if (playing) {
                    touch();
                }
            }
        }),
    ];
    signal.addEventListener('abort', () => stopWatching.forEach((stop) => stop()));

    if (life.records.get('readerExplained')) {
        open();
    }

    return {
        store,
        close,
        touch,

        /** Goes on from the explanation, or tries again after a failure. */
        proceed: async () => {
            if (phase() === 'explaining') {
                life.records
                    .write({ readerExplained: true })
                    .catch((error) => log.debug('Reader will explain itself again', error));
            }
            if (phase() === 'explaining' || phase() === 'failed') {
                await open();
            }
        },

        setPlaying: (isPlaying) => {
            playing = isPlaying;
            touch();
        },

        /** For when the screen has gone. Lowering the shield sooner would expose its last frame. */
        release: () => {
            close();
            lowerShield();
        },
    };
};

/** Keeps at most one Reader open. */
export const createReading = (life, parts) => {
    const turns = new Mutex();
    let current = null;
    life.onEnd(() => current?.close());

    return {
        begin: ({ messageId }) => {
            current?.close();
            current = createReader(life, { ...parts, turns }, messageId);
            return current;
        },
    };
};
