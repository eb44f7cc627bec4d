import { openDB } from 'idb';

import { createBlobFiles } from './blobFiles';

const STORE = 'queue';

let opening = null;
const database = () =>
    (opening ??= openDB('mayfly-files', 1, {
        upgrade: (created) => created.createObjectStore(STORE),
    }));

export const files = createBlobFiles({
    get: async (id) => (await database()).get(STORE, id),
    keys: async () => (await database()).getAllKeys(STORE),
    delete: async (id) => (await database()).delete(STORE, id),
    clear: async () => (await database()).clear(STORE),
    put: async (id, blob) => {
        const { store, done } = (await database()).transaction(STORE, 'readwrite', {
            durability: 'strict',
        });
        await Promise.all([store.put(blob, id), done]);
    },
});
