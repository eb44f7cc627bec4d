/** What was sent, opened and retracted, as the people saw it. It asks the server nothing. */
export const createLedger = () => {
    const entries = new Map();
    const unsettled = new Set();
    const faults = { doubled: 0, openedTwice: 0, openedAfterRetract: 0 };

    const settleIfDone = (entry) => {
        if (entry.retracted || entry.openedBy.size === entry.recipients.length) {
            unsettled.delete(entry);
        }
    };

    return {
        entries,
        unsettled,

        /** `content` is unique to this message, and `recipients` are people's ids. */
        sent: (id, content, recipients) => {
            const entry = { id, content, recipients, openedBy: new Set(), retracted: false };
            entries.set(id, entry);
            unsettled.add(entry);
            return entry;
        },

        opened: (id, personId, content) => {
            const entry = entries.get(id);
            // Content under an id that it was not sent with is a second copy of some message.
            if (entry?.content !== content || !entry.recipients.includes(personId)) {
                faults.doubled += 1;
                return;
            }
            faults.openedTwice += Number(entry.openedBy.has(personId));
            faults.openedAfterRetract += Number(entry.retracted);
            entry.openedBy.add(personId);
            settleIfDone(entry);
        },

        retracted: (id) => {
            const entry = entries.get(id);
            entry.retracted = true;
            faults.openedAfterRetract += entry.openedBy.size;
            settleIfDone(entry);
        },

        /** Once everyone has caught up. Each count must be zero. */
        faults: () => ({ lost: unsettled.size, ...faults }),
    };
};
