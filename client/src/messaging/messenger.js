import { createStore } from 'zustand/vanilla';

import { log } from '../logger.js';
import { assemble } from './assemble.js';
import { asRefusal } from './failures.js';
import { createLife } from './life.js';
import { INITIAL_STATE } from './state.js';

const PUBLIC_PARTS = [
    'account',
    'attachments',
    'contacts',
    'conversations',
    'links',
    'outbox',
    'premium',
    'reading',
    'support',
    'trust',
];

/**
 * The whole client without its screens. `ports` are `network`, `records`, `secrets`, `cipher`,
 * `deviceInfo`, `shield`, `push`, `connectivity`, `appActivity`, and for attachments `files`,
 * `transfers` and `media`. Screens read `store` through
 * the selectors in `views/` and call the actions, which throw a Refusal that is fit to show.
 */
export const createMessenger = (ports) => {
    const store = createStore(() => INITIAL_STATE);
    let life = null;
    let parts = null;

    // Secrets first: without them the records are of no use to anyone.
    const clearStorage = async () => {
        await ports.secrets.clear();
        await ports.records.clear();
        await ports.files.clear();
    };

    const resume = async (own, { account, connection, enter }) => {
        await Promise.all([own.records.load(), own.secrets.load()]);
        const session = own.secrets.get('session');
        if (!session && own.records.get('account')) {
            return parts.wipe(null);
        }
        connection.start();
        if (session?.deviceId && own.records.get('account')) {
            return enter();
        }
        if (session) {
            await account
                .registerDevice()
                .catch((error) => log.debug('Sign-in is unfinished', error));
        }
        own.set(({ phase }) => (phase === 'loading' ? { phase: 'signedOut' } : {}));
    };

    const begin = async ({ erase = false, signedOutReason = null } = {}) => {
        life?.end();
        const own = createLife(store, ports);
        let wiping = null;
        const wipe = (reason) =>
            (wiping ??= own.hasEnded() ? null : begin({ erase: true, signedOutReason: reason }));
        life = own;
        parts = assemble(own, { store, wipe });
        store.setState({ ...INITIAL_STATE, signedOutReason }, true);
        const ownParts = parts;
        try {
            if (erase) {
                await clearStorage();
            }
            await resume(own, ownParts);
        } catch (error) {
            log[own.hasEnded() ? 'debug' : 'error']('Mayfly could not start', error);
            own.set({ phase: 'failed', startError: asRefusal(error) });
        }
    };

    const messenger = {
        store,
        serverUrl: ports.network.serverUrl,
        /** Also tries again after `failed`. */
        start: () => begin(),
        stop: () => life?.end(),

        /** Reconnects if need be, and resolves when up to date. */
        refresh: async () => {
            parts.connection.retryNow();
            if (store.getState().deviceId) {
                await parts.sync.now();
            }
        },
        setInView: (id) => parts.alerts.setInView(id),
    };
    // A wipe replaces the parts, so each is looked up when it is used.
    for (const name of PUBLIC_PARTS) {
        Object.defineProperty(messenger, name, { get: () => parts[name] });
    }
    return messenger;
};
