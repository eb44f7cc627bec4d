import { openDB } from 'idb';

const DATABASE = 'mayfly';
const OWNER = 'owner';
const DURABLE = { durability: 'strict' };

/**
 * Both stores live in IndexedDB, which runs transactions in the order they were made. Opening them
 * makes this tab their owner, and every change checks that first: a tab that was taken over while
 * frozen cannot write back a key that its successor has erased.
 */
export const openStores = async () => {
    const database = await openDB(DATABASE, 1, {
        upgrade: (created) =>
            ['records', 'secrets', OWNER].forEach((name) => created.createObjectStore(name)),
    });
    const thisTab = crypto.randomUUID();
    await database.put(OWNER, thisTab, OWNER);

    const change = async (name, apply) => {
        const transaction = database.transaction([name, OWNER], 'readwrite', DURABLE);
        const applyAsOwner = async () => {
            if ((await transaction.objectStore(OWNER).get(OWNER)) !== thisTab) {
                throw new Error('Mayfly is now open in another tab.');
            }
            await apply(transaction.objectStore(name));
        };
        await Promise.all([applyAsOwner(), transaction.done]);
    };

    const storeNamed = (name) => ({
        readAll: async () => {
            const { store } = database.transaction(name);
            const [names, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
            return Object.fromEntries(names.map((key, index) => [key, values[index]]));
        },
        write: (changes) =>
            change(name, (store) =>
                Promise.all(
                    Object.entries(changes).map(([key, value]) =>
                        value === null ? store.delete(key) : store.put(value, key),
                    ),
                ),
            ),
        clear: () => change(name, (store) => store.clear()),
    });

    // Without this a browser short of space may drop the keys. Firefox asks first, so do not wait.
    navigator.storage.persist();
    return { records: storeNamed('records'), secrets: storeNamed('secrets') };
};
