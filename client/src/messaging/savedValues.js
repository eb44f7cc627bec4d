import { log } from '../logger.js';
import { failure } from './failures.js';

const FORMAT_VERSION = 1;

const decode = (text) => {
    const { version, value } = JSON.parse(text);
    if (version !== FORMAT_VERSION) {
        throw failure('newer_data');
    }
    return value;
};

const encode = (value) =>
    value === null ? null : JSON.stringify({ version: FORMAT_VERSION, value });

/**
 * Versioned JSON values over a storage port (`records` or `secrets`). Reads come from memory, and
 * show only what is durable. Names are `kind` or `kind:id`.
 */
export const createSavedValues = (port, hasEnded) => {
    const kinds = new Map();

    const slotOf = (name) => {
        const [kind] = name.split(':', 1);
        if (!kinds.has(kind)) {
            kinds.set(kind, new Map());
        }
        return [kinds.get(kind), name.slice(kind.length + 1)];
    };

    const remember = (name, value) => {
        const [values, id] = slotOf(name);
        if (value === null) {
            values.delete(id);
        } else {
            values.set(id, value);
        }
    };

    const viaPort = async (work) => {
        // Work left over from before a wipe must neither write nor go on.
        if (hasEnded()) {
            throw failure('stopped');
        }
        const result = await work().catch((error) => {
            log.error('Storage failed', error);
            throw failure(error.code === 'secrets_lost' ? error.code : 'storage');
        });
        if (hasEnded()) {
            throw failure('stopped');
        }
        return result;
    };

    return {
        load: async () => {
            for (const [name, text] of Object.entries(await viaPort(() => port.readAll()))) {
                remember(name, decode(text));
            }
        },
        get: (name) => {
            const [values, id] = slotOf(name);
            return values.get(id);
        },
        /** `[id, value]` for each value of this kind. */
        list: (kind) => [...(kinds.get(kind) ?? [])],
        /** Null deletes. Not atomic across names: where order matters, write twice. */
        write: async (changes) => {
            const entries = Object.entries(changes);
            if (entries.length > 0) {
                const encoded = entries.map(([name, value]) => [name, encode(value)]);
                await viaPort(() => port.write(Object.fromEntries(encoded)));
                entries.forEach(([name, value]) => remember(name, value));
            }
        },
    };
};

/** The changes that delete these ids of one kind. */
export const deletions = (kind, ids) =>
    Object.fromEntries(ids.map((id) => [`${kind}:${id}`, null]));
