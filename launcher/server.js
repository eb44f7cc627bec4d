import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from './build.js';
import { Failure } from './failure.js';
import { install, isCheckout } from './install.js';
import { ROOT } from './paths.cjs';

export const importFromServer = (file) => import(pathToFileURL(join(ROOT, 'server', 'dist', file)));

/** Installs and builds what the server needs, and reads its settings from the environment. */
export async function loadSettings(mode) {
    await install();
    await build(['server']);
    const { readSettings } = await importFromServer('settings.js');
    const purpose = ['trial', 'lan'].includes(mode) ? 'trial' : 'serve';
    const DATA_DIR = process.env.DATA_DIR || join(isCheckout() ? 'data' : 'mayfly-data', purpose);
    return readSettings({ ...process.env, DATA_DIR, MODE: mode });
}

export const databaseDir = (settings) => join(settings.dataDir, 'mongodb');

/** Words what the driver throws when the server first connects. */
export function explainDatabaseError(error) {
    if (!/^Mongo/.test(error.name)) throw error;
    throw new Failure(
        `MongoDB cannot be used: ${error.message}\nCheck MONGODB_URL, and that MongoDB is running.`,
    );
}
