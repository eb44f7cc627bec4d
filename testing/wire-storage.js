// Looks behind the wire, into the database of a server from `startServer`.

/** What the database still holds of a message's sealed content, in base64. */
export const storedContent = async (server, messageId) => {
    const message = await server.db.collection('messages').findOne({ _id: messageId });
    const separate = await server.db.collection('bodies').findOne({ messageId }, { hint: '_id_' });
    return {
        body: message?.body ?? separate?.body ?? null,
        envelopes: (message?.slots ?? [])
            .filter(({ ciphertext }) => ciphertext)
            .map(({ deviceId, keyId, nonce, ciphertext }) => ({
                deviceId,
                keyId,
                nonce,
                ciphertext,
            })),
    };
};

/** Every document of every collection, as JSON, to search for what must not be there. */
export const dumpDatabase = async (server) => {
    const dump = {};
    for (const collection of await server.db.collections()) {
        dump[collection.collectionName] = await collection.find().toArray();
    }
    return JSON.stringify(dump);
};

export const setPlan = (server, userId, { plan = 'premium', expiresAt = null } = {}) =>
    server.db
        .collection('users')
        .updateOne({ _id: userId }, { $set: { plan, expiresAt }, $inc: { revision: 1 } });
