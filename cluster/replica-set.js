import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { mongoClient } from '../launcher/mongo-client.js';
import { startMongod } from '../launcher/mongod.js';
import { freePort } from '../launcher/processes.js';

const NAME = 'mayfly';
const MEMBERS = 3;
// MongoDB's default is 10 seconds, which would leave a short run time for few failovers.
const ELECTION_TIMEOUT_MS = 2000;
const POLL_MS = 100;
// Without the last, a member that is stopped keeps serving for 15 seconds.
const ARGS = [
    '--replSet',
    NAME,
    '--oplogSize',
    '200',
    '--wiredTigerCacheSizeGB',
    '0.25',
    '--setParameter',
    'shutdownTimeoutMillisForSignaledShutdown=0',
];

function member(dataDir, port) {
    const host = `127.0.0.1:${port}`;
    const access = () => ({
        args: ['--bind_ip', '127.0.0.1', '--port', String(port), '--nounixsocket'],
        address: { host: '127.0.0.1', port },
        url: `mongodb://${host}/admin?directConnection=true`,
    });
    const self = {
        host,
        start: async () => (self.mongod = await startMongod({ dataDir, args: ARGS, access })),
        async command(command) {
            const client = await mongoClient(self.mongod.url);
            return client
                .db()
                .command(command)
                .finally(() => client.close());
        },
    };
    return self;
}

/** Three real members on loopback, with their files under `folder`. */
export async function startReplicaSet(folder) {
    const members = [];
    for (let index = 0; index < MEMBERS; index += 1) {
        members.push(member(join(folder, `mongod-${index}`), await freePort()));
        await members[index].start();
    }
    await members[0].command({
        replSetInitiate: {
            _id: NAME,
            members: members.map(({ host }, _id) => ({ _id, host })),
            settings: { electionTimeoutMillis: ELECTION_TIMEOUT_MS, heartbeatIntervalMillis: 500 },
        },
    });

    /** Waits until there is a primary and the others follow it. */
    async function settled() {
        for (;;) {
            const roles = await Promise.all(members.map((each) => each.command({ hello: 1 })));
            const primary = members[roles.findIndex((role) => role.isWritablePrimary)];
            if (primary && roles.filter((role) => role.secondary).length === MEMBERS - 1)
                return primary;
            await sleep(POLL_MS);
        }
    }

    await settled();
    return {
        url: `mongodb://${members.map(({ host }) => host).join(',')}/mayfly?replicaSet=${NAME}`,
        /** Kills the primary, and brings it back as a follower once another has taken over. */
        async killPrimary() {
            const killed = await settled();
            process.kill(killed.mongod.pid, 'SIGKILL');
            await killed.mongod.exited;
            const survivors = members.filter((each) => each !== killed);
            const isPrimary = async (each) => (await each.command({ hello: 1 })).isWritablePrimary;
            while (!(await Promise.all(survivors.map(isPrimary))).includes(true))
                await sleep(POLL_MS);
            await killed.start();
        },
        /** Runs `work` while the followers take no writes. */
        async withoutFollowers(work) {
            const primary = await settled();
            const followers = members.filter((each) => each !== primary);
            const tell = (command) => Promise.all(followers.map((each) => each.command(command)));
            await tell({ fsync: 1, lock: true });
            return work().finally(() => tell({ fsyncUnlock: 1 }));
        },
        stop: () => Promise.all(members.map(({ mongod }) => mongod.stop())),
    };
}
