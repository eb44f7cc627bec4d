import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../testing/server.js';
import { startRedis } from './redis.js';
import { startReplicaSet } from './replica-set.js';
import { startSeaweed } from './seaweed.js';

/** Two server processes that share nothing but a replica set, Redis and an S3 bucket. */
export async function startCluster() {
    const folder = mkdtempSync(join(tmpdir(), 'mayfly-cluster-'));
    const started = [];
    const keep = (part) => started.unshift(part) && part;
    const stop = async () => {
        for (const part of started) await part.stop();
        rmSync(folder, { recursive: true, force: true });
    };
    try {
        const redis = keep(await startRedis());
        const replicaSet = keep(await startReplicaSet(folder));
        const seaweed = keep(await startSeaweed(folder));
        const env = { MONGODB_URL: replicaSet.url, REDIS_URL: redis.url, S3_URL: seaweed.url };
        const servers = [keep(await startServer({ env })), keep(await startServer({ env }))];
        return { env, servers, replicaSet, redis, seaweed, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
