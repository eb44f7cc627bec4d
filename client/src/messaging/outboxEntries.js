import { log } from '../logger.js';
import { deletions } from './savedValues.js';

const idsOf = (entries) => entries.map(({ id }) => id);

/**
 * The outbox's entries, in the store and on disk. A record holds only ciphertext; its content key
 * is a secret, written before the record and erased before it. So a record without its key was
 * settled, and a key without its record was never queued. An attachment's sealed file has the
 * entry's id; it is written first and removed last.
 */
export const createOutboxEntries = (life) => {
    const { records, secrets } = life;
    const { queue } = life.ports.files;
    const leaving = new Set();
    let lastPlace = 0;

    const find = (id) => life.get().outbox.find((entry) => entry.id === id);

    const update = (id, changes) =>
        life.set(({ outbox }) => ({
            outbox: outbox.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
        }));

    const forget = (ids) =>
        life.set(({ outbox }) => ({ outbox: outbox.filter(({ id }) => !ids.includes(id)) }));

    const removeFiles = (ids) =>
        Promise.all(ids.map((id) => queue.remove(id))).catch((error) =>
            log.warn('A sealed file is left until the next start', error),
        );

    const erase = async (ids) => {
        await secrets.write(deletions('contentKey', ids));
        await records.write(deletions('outbox', ids));
    };

    const save = async (id, changes) => {
        if (find(id)) {
            await records.write({ [`outbox:${id}`]: { ...find(id), ...changes } });
            update(id, changes);
        }
    };

    return {
        find,
        update,
        save,

        /** False from the moment that its removal is asked for, which takes a while to reach the disk. */
        isWanted: (id) => Boolean(find(id)) && !leaving.has(id),

        /** Drops an entry that could not be saved. */
        abandon: (id) => {
            forget([id]);
            // A stop may have come after the record was written. The next start knows.
            if (!life.hasEnded()) {
                removeFiles([id]);
            }
        },

        load: async () => {
            const ids = new Set(
                [...records.list('outbox'), ...secrets.list('contentKey')].map(([id]) => id),
            );
            const isWhole = (id) => records.get(`outbox:${id}`) && secrets.get(`contentKey:${id}`);
            await erase([...ids].filter((id) => !isWhole(id)));
            const outbox = records.list('outbox').map(([, entry]) => entry);
            outbox.sort((a, b) => a.place - b.place);
            lastPlace = outbox.at(-1)?.place ?? 0;
            life.set({ outbox });
            await removeFiles((await queue.list()).filter((id) => !isWhole(id)));
        },

        // A counter keeps the order, because the device's clock can be set back.
        add: (entry) => {
            const added = { ...entry, state: 'sealing', place: ++lastPlace, queuedAt: Date.now() };
            life.set(({ outbox }) => ({ outbox: [...outbox, added] }));
        },

        saveSealed: async (id, sealed, contentKey) => {
            await secrets.write({ [`contentKey:${id}`]: contentKey });
            await save(id, { ...sealed, state: 'queued' });
            if (!find(id)) {
                await erase([id]);
                await removeFiles([id]);
            }
        },

        /** Ignores ids that are not in the outbox. */
        remove: async (ids) => {
            const named = new Set(ids);
            const present = life.get().outbox.filter(({ id }) => named.has(id));
            if (present.length > 0) {
                present.forEach(({ id }) => leaving.add(id));
                await erase(idsOf(present)).finally(() =>
                    present.forEach(({ id }) => leaving.delete(id)),
                );
                forget(idsOf(present));
                await removeFiles(idsOf(present.filter(({ attachment }) => attachment)));
            }
        },
    };
};
