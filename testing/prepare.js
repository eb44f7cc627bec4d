import { build } from '../launcher/build.js';
import { startMongod } from '../launcher/mongod.js';

/**
 * Builds what a run needs and points TEST_MONGODB_URL at a throwaway mongod, unless it is set.
 * Resolves to a function that stops that mongod.
 */
export async function prepareRun(targets) {
    await build(targets);
    if (process.env.TEST_MONGODB_URL) return async () => {};
    const mongod = await startMongod();
    process.env.TEST_MONGODB_URL = mongod.url;
    return mongod.stop;
}
