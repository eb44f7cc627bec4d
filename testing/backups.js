// What an operator does with backups, to a server from `startServer`.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import paths from './paths.cjs';

export const makeSafe = ({ mongodbUrl, dataDir }) =>
    promisify(execFile)(process.execPath, [paths.fromRoot('launcher/cli.js'), 'restored'], {
        env: { ...process.env, MONGODB_URL: mongodbUrl, DATA_DIR: dataDir },
    });

/** Copies the database. Resolves to a function that restores the copy by the documented steps. */
export const backUp = async (server) => {
    const copies = new Map();
    for (const collection of await server.db.collections()) {
        copies.set(collection, await collection.find().toArray());
    }
    return async () => {
        await server.kill();
        for (const [collection, documents] of copies) {
            const inserts = documents.map((document) => ({ insertOne: { document } }));
            await collection.bulkWrite([{ deleteMany: { filter: {} } }, ...inserts]);
        }
        await makeSafe(server);
        await server.restart();
    };
};
