import mongoose from 'mongoose';

const topologyChanges = new WeakMap();

/**
 * The write concern under which this deployment answers only once a write is in the journal. A lone
 * mongod that is asked for a majority leaves the waiting to replication, and so does not wait.
 */
export const journaledConcernFor = async (uri, options) => {
    const probe = await mongoose.createConnection(uri, options).asPromise();
    const { setName, msg } = await probe.db.command({ hello: 1 }).finally(() => probe.close());
    const isReplicated = setName || msg === 'isdbgrid';
    return { w: isReplicated ? 'majority' : 1, journal: true };
};

/**
 * Gives a function that tells whether the database may have restarted or failed over since now. If
 * so, what was read before may have been lost, and a later flush says nothing about it.
 */
export const watchForRestart = (client) => {
    if (!topologyChanges.has(client)) {
        topologyChanges.set(client, 0);
        client.on('topologyDescriptionChanged', () =>
            topologyChanges.set(client, topologyChanges.get(client) + 1),
        );
    }
    const changes = topologyChanges.get(client);
    return () => topologyChanges.get(client) !== changes;
};
