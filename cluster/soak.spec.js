import { setTimeout as sleep } from 'node:timers/promises';
import { isSound, soak } from '../soak/soak.js';
import { startCluster } from './cluster.js';

const MESSAGES = Number(process.env.SOAK_MESSAGES ?? 3000);
const SEED = Number(process.env.SOAK_SEED ?? 1);
const ROUNDS = 3;
// Long enough for traffic to meet the outage.
const OUTAGE_MS = 1500;

let cluster;
beforeAll(async () => {
    cluster = await startCluster();
});
afterAll(() => cluster?.stop());

test('the ledger balances while servers and primaries are killed and Redis restarts', async () => {
    const { servers, replicaSet, redis, seaweed } = cluster;
    const outage = (kill, start) => () =>
        kill()
            .then(() => sleep(OUTAGE_MS))
            .then(start);
    const [first, second] = servers.map((server) => outage(server.kill, server.restart));
    const restartRedis = outage(redis.kill, redis.start);
    const allAtOnce = () => Promise.all([second(), replicaSet.killPrimary(), restartRedis()]);
    const round = [first, replicaSet.killPrimary, restartRedis, allAtOnce];

    const result = await soak({
        servers,
        countBlobs: async () => (await seaweed.keys()).length,
        faults: Array(ROUNDS).fill(round).flat(),
        messages: MESSAGES,
        people: 12,
        seed: SEED,
    });

    process.stdout.write(`${JSON.stringify({ seed: SEED, ...result }, null, 4)}\n`);
    expect(result.counts.sent).toBeGreaterThanOrEqual(MESSAGES);
    expect(isSound(result)).toBe(true);
});
