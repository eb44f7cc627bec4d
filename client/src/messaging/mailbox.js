// Enough to outlast any hint or page that is still on its way.
const REMEMBERED_ENDINGS = 10_000;

/** This device's list of sealed and outgoing messages. It never holds content. */
export const createMailbox = (life, { trust }) => {
    const conversationOf = new Map();
    const ended = new Set();
    const listeners = { put: [], arrive: [] };

    const isOwn = (message) => message.senderId === life.get().user.id;
    const find = (id) => life.get().messages[conversationOf.get(id)]?.[id];

    /** Replaces each message, or removes it where `keep` says no. */
    const commit = (changed, keep) => {
        if (changed.length === 0) {
            return;
        }
        const before = life.get();
        const messages = { ...before.messages };
        const activeAt = { ...before.activeAt };
        for (const message of changed) {
            const { id, conversationId, createdAt } = message;
            if (messages[conversationId] === before.messages[conversationId]) {
                messages[conversationId] = { ...messages[conversationId] };
            }
            if (keep(message)) {
                messages[conversationId][id] = message;
                conversationOf.set(id, conversationId);
            } else {
                delete messages[conversationId][id];
                conversationOf.delete(id);
            }
            if (!(activeAt[conversationId] >= createdAt)) {
                activeAt[conversationId] = createdAt;
            }
        }
        life.set({ messages, activeAt });
    };

    const belongs = (message) => isOwn(message) || message.envelope !== 'none';

    const merge = (message) => {
        const known = find(message.id);
        if (known && known.revision >= message.revision) {
            return known.envelope === message.envelope || known.revision > message.revision
                ? null
                : { ...known, envelope: ended.has(known.id) ? 'none' : message.envelope };
        }
        const envelope = ended.has(message.id) ? 'none' : message.envelope;
        return { ...message, envelope, screenshots: known?.screenshots ?? {} };
    };

    return {
        find,
        ids: () => [...conversationOf.keys()],
        /** The listener hears of every message that the server names, and is waited for. */
        onPut: (listener) => listeners.put.push(listener),
        /** The listener hears of other people's messages that are new to this device. */
        onArrive: (listener) => listeners.arrive.push(listener),

        restore: (messages) =>
            commit(
                messages.filter(({ id }) => !ended.has(id)),
                belongs,
            ),

        put: async (named) => {
            const { conversations } = life.get();
            const changed = named
                .filter(({ conversationId }) => conversations[conversationId])
                .map(merge)
                .filter(Boolean);
            const openable = changed.filter(({ envelope }) => envelope !== 'none');
            const arrived = openable.filter((message) => !isOwn(message) && !find(message.id));
            const seen = trust.seeSenders(openable);
            commit(changed, belongs);
            if (arrived.length > 0) {
                listeners.arrive.forEach((listener) => listener(arrived));
            }
            await Promise.all([seen, ...listeners.put.map((listener) => listener(named))]);
        },

        putScreenshots: (screenshots) => {
            const changed = new Map();
            for (const { messageId, byUserId, at } of screenshots) {
                const message = changed.get(messageId) ?? find(messageId);
                if (message && !message.screenshots[byUserId]) {
                    const taken = { ...message.screenshots, [byUserId]: at };
                    changed.set(messageId, { ...message, screenshots: taken });
                }
            }
            commit([...changed.values()], belongs);
        },

        /** These can never be opened here again. An incoming bubble goes; an outgoing one stays. */
        end: (ids) => {
            ids.forEach((id) => ended.add(id));
            for (const oldest of ended) {
                if (ended.size <= REMEMBERED_ENDINGS) {
                    break;
                }
                ended.delete(oldest);
            }
            const known = ids.map(find).filter(Boolean);
            commit(
                known.map((message) => ({ ...message, envelope: 'none' })),
                belongs,
            );
        },

        drop: (ids) => {
            commit(ids.map(find).filter(Boolean), () => false);
            ids.forEach((id) => conversationOf.delete(id));
        },
    };
};
