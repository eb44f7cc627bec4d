import crypto from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { chooseCipher } from '@mayfly/protocol/sealing/cipher';

import { createTransfers } from '../client/src/device/transfers.web.js';
import { createBlobFiles } from '../client/src/storage/blobFiles.js';

const createSignal = () => {
    const listeners = new Set();
    return {
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit: (value) => [...listeners].forEach((listener) => listener(value)),
    };
};

/** A storage port in memory. `beforeWrite(changes)` may throw, to play a full disk or a crash. */
export const createMemoryStore = (values = {}) => {
    const store = {
        values: { ...values },
        beforeWrite: () => {},
        readAll: async () => ({ ...store.values }),
        write: async (changes) => {
            await store.beforeWrite(changes);
            for (const [name, value] of Object.entries(changes)) {
                if (value === null) {
                    delete store.values[name];
                } else {
                    store.values[name] = value;
                }
            }
        },
        clear: async () => {
            store.values = {};
        },
    };
    return store;
};

// Nothing here shows a file, and the phone presets' URL makes no address for a Blob.
const NO_ADDRESSES = { createObjectURL: () => null, revokeObjectURL: () => {} };

/** The web's own files and transfers, with a map for its database. Node cannot draw a picture. */
const createAttachmentPorts = () => {
    const saved = new Map();
    const files = createBlobFiles(
        {
            get: async (id) => saved.get(id),
            put: async (id, blob) => saved.set(id, blob),
            delete: async (id) => saved.delete(id),
            keys: async () => [...saved.keys()],
            clear: async () => saved.clear(),
        },
        NO_ADDRESSES,
    );
    const media = {
        redraw: async ({ blob }) => files.scratch.adopt(blob),
        loadViewer: async () => {},
    };
    return { files, transfers: createTransfers(files, 'arraybuffer'), media };
};

/** What a phone would provide, for running the real client rules in Node. */
export const createHeadlessPorts = ({ platform = 'ios', supportsShield = true, cipher } = {}) => {
    const screenshots = createSignal();
    const notifications = [];
    return {
        ...createAttachmentPorts(),
        records: createMemoryStore(),
        secrets: createMemoryStore(),
        cipher: cipher ?? chooseCipher(crypto, { pause: () => setImmediate() }),
        deviceInfo: { platform, appVersion: '1.0.0', supportsShield },
        shield: {
            raise: async () => ({ lower: () => {} }),
            onScreenshot: screenshots.subscribe,
            takeScreenshot: screenshots.emit,
        },
        push: { notifications, register: () => {}, notify: (notice) => notifications.push(notice) },
        connectivity: createSignal(),
        appActivity: createSignal(),
    };
};
