// npm run soak -- [--messages 100000] [--kills 100] [--people 48] [--seed 1]
import { rmSync } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { build } from '../launcher/build.js';
import { startMongod } from '../launcher/mongod.js';
import { startServer } from '../testing/server.js';
import { createBlobDisk } from './blobDisk.js';
import { isSound, soak } from './soak.js';

const DEFAULTS = { messages: 100_000, kills: 100, people: 48, seed: 1 };
const KILLS_PER_FULL_DISK = 5;

const { values } = parseArgs({
    options: Object.fromEntries(
        Object.entries(DEFAULTS).map(([name, value]) => [
            name,
            { type: 'string', default: `${value}` },
        ]),
    ),
});
const { kills, ...size } = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, Number(value)]),
);

await build(['server']);
process.once('SIGINT', () => process.exit(130));
const dataDir = await mkdtemp(path.join(tmpdir(), 'mayfly-soak-'));
const startDatabase = () => startMongod({ dataDir: path.join(dataDir, 'database') });
const disk = await createBlobDisk(dataDir);
// At exit, so that Ctrl-C leaves nothing either.
process.once('exit', () => rmSync(dataDir, { recursive: true, force: true, maxRetries: 3 }));
let mongod = await startDatabase();
const server = await startServer({ env: { MONGODB_URL: mongod.url, DATA_DIR: dataDir } });

const killDatabase = async () => {
    process.kill(mongod.pid, 'SIGKILL');
    await mongod.exited;
    mongod = await startDatabase();
};

const faults = Array.from({ length: kills }, (_, index) => [
    index % 2 ? killDatabase : server.restart,
    ...(disk.canFill && index % KILLS_PER_FULL_DISK === 0 ? [disk.fillForAWhile] : []),
]).flat();

try {
    const startedAt = Date.now();
    const result = await soak({
        ...size,
        servers: [server],
        countBlobs: disk.countBlobs,
        faults,
        onProgress: (counts) =>
            console.error(`${counts.faults} of ${faults.length} faults, ${counts.sent} sent`),
    });
    const fullDisks = disk.canFill
        ? faults.length - kills
        : 'none: this user cannot mount a small disk';
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    console.log(JSON.stringify({ seed: size.seed, seconds, kills, fullDisks, ...result }, null, 4));
    process.exitCode = isSound(result) ? 0 : 1;
} finally {
    await server.stop();
    await mongod.stop();
}
