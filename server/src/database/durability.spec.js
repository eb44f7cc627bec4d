// What the server assumes of mongod and its driver, each staged with one of mongod's fail points.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { CALLS } from '@mayfly/protocol/events';
import { HOUR_MS } from '@mayfly/protocol/limits';

import { startMongod } from '../../../launcher/mongod.js';
import { startServer } from '../../../testing/server.js';
import { setPlan } from '../../../testing/wire-storage.js';
import { refusal } from '../../../testing/wire-suite.js';
import { must, newPair, request } from '../../../testing/wire.js';

const args = ['--setParameter', 'enableTestCommands=1'];
const NEVER_ANSWER = { blockConnection: true, blockTimeMS: HOUR_MS };
// Ample for a reply that waits for nothing.
const SILENCE_MS = 500;

let dataDir, mongod, server;

beforeAll(async () => {
    dataDir = await mkdtemp(join(tmpdir(), 'mayfly-durability-'));
    mongod = await startMongod({ dataDir, args });
    server = await startServer({ env: { MONGODB_URL: mongod.url } });
});

afterAll(async () => {
    await server?.stop();
    await mongod.stop();
    await rm(dataDir, { recursive: true, force: true });
});

const failPoint = async (name, data = {}, mode = 'alwaysOn') => {
    const admin = server.db.admin();
    const { count } = await admin.command({ configureFailPoint: name, mode, data });
    return {
        reached: () =>
            admin.command({ waitForFailPoint: name, timesEntered: count + 1, maxTimeMS: HOUR_MS }),
        end: () => admin.command({ configureFailPoint: name, mode: 'off' }),
    };
};

const pauseJournal = async () => {
    const pause = await failPoint('pauseJournalFlusherBeforeFlush');
    await pause.reached();
    return pause;
};

test('no read, refusal or sync is answered while the journal is held up', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const [unread, spent] = [await sender.send(conversationId), await sender.send(conversationId)];
    await recipient.readAndDestroy(spent.id);

    for (const [call, reply] of [
        [() => recipient.read(unread.id), { body: unread.body }],
        [() => recipient.read(spent.id), refusal('gone')],
        [() => recipient.sync(), { spentKeyIds: [spent.envelopes[0].keyId] }],
    ]) {
        const pause = await pauseJournal();
        const replying = call();
        const early = await Promise.race([replying, sleep(SILENCE_MS, 'silence')]);
        await pause.end();
        expect(early).toBe('silence');
        expect(await replying).toMatchObject(reply);
    }
});

test('a call that outlives a crash reports nothing that the crash took back', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    await setPlan(server, sender.userId);
    const { id } = await sender.send(conversationId);
    const messages = server.db.collection('messages');
    const unretracted = await messages.findOne({ _id: id });
    await must(sender.call(CALLS.retract, { messageId: id }));

    // Sync has read which keys are spent by the time that it asks for contacts.
    const stall = await failPoint('failCommand', {
        failCommands: ['find'],
        namespace: server.db.collection('contacts').namespace,
        ...NEVER_ANSWER,
    });
    const syncing = recipient.http('GET', '/sync');
    await stall.reached();
    await messages.replaceOne({ _id: id }, unretracted, { writeConcern: { journal: true } });
    // Frozen meanwhile, the server sees an instant restart however slow this machine is.
    process.kill(server.pid(), 'SIGSTOP');
    process.kill(mongod.pid, 'SIGKILL');
    await mongod.exited;
    mongod = await startMongod({ dataDir, args });
    process.kill(server.pid(), 'SIGCONT');

    expect(await syncing).toMatchObject({ spentKeyIds: [], messages: [{ id }] });
});

test('commands that are never answered are given up, and hold up no later call', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const { id, body } = await sender.send(conversationId);
    const claimId = randomUUID();
    const ask = () => [sender.http('GET', '/me'), request(server, 'GET', '/health')];

    const pause = await pauseJournal();
    const reading = recipient.read(id, claimId);
    while (!(await server.db.collection('messages').findOne({ _id: id, status: 'read' })));
    const stall = { failCommands: ['find', 'ping'], ...NEVER_ANSWER };
    await failPoint('failCommand', stall, { times: 2 });
    const replies = await Promise.all([reading, ...ask()]);
    await pause.end();

    expect(replies).toMatchObject(replies.map(() => refusal('unavailable')));
    expect(await recipient.read(id, claimId)).toMatchObject({ body });
    expect(await Promise.all(ask())).toMatchObject([{ ok: true }, { ok: true }]);
});
