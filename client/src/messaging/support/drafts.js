import { without } from '../collections.js';
import { createWorker } from '../worker.js';

const KIND = 'supportDraft';

/** The name of the new ticket's draft. A reply's draft goes by its ticket's id. */
export const NEW_TICKET = 'new';

/** What has been typed for support, kept across restarts. Tickets are not secret from the device. */
export const createDrafts = (life, store) => {
    const unsaved = new Set();

    // One write at a time, so a slow one never brings back a draft that has been sent.
    const save = createWorker(life, 'Saving a draft', async () => {
        for (const name of unsaved) {
            const draft = store.getState().drafts[name];
            await life.records.write({ [`${KIND}:${name}`]: draft ?? null });
            if (store.getState().drafts[name] === draft) {
                unsaved.delete(name);
            }
        }
    });

    return {
        load: () => store.setState({ drafts: Object.fromEntries(life.records.list(KIND)) }),
        /** An empty or null draft is deleted. */
        set: (name, draft) => {
            store.setState(({ drafts }) => ({
                drafts: draft ? { ...drafts, [name]: draft } : without(drafts, [name]),
            }));
            unsaved.add(name);
            save();
        },
    };
};
