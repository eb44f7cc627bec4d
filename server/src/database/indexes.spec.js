import { CALLS } from '@mayfly/protocol/events';
import { DAY_MS, MINUTE_MS } from '@mayfly/protocol/limits';

import { setPlan } from '../../../testing/wire-storage.js';
import { useServer } from '../../../testing/wire-suite.js';
import {
    inTurn,
    must,
    newKey,
    newKeys,
    newPair,
    randomBase64,
    signUp,
    signUpMany,
    times,
} from '../../../testing/wire.js';

// More than any query of the tour below has reason to look at, and fewer than the bystanders have.
const MAX_EXAMINED = 30;

const server = useServer();

/** Every kind of query that `work` made the server run, by mongod's own account. */
const profile = async (work) => {
    await server.db.collection('system.profile').drop();
    await server.db.createCollection('system.profile', { capped: true, size: 32 * 2 ** 20 });
    await server.db.command({ profile: 2 });
    await work();
    await server.db.command({ profile: 0 });
    const entries = await server.db
        .collection('system.profile')
        .find({ planSummary: { $exists: true }, appName: { $ne: 'test' } })
        .toArray();
    return entries.map(
        ({ ns, op, command, planSummary, hasSortStage, keysExamined, docsExamined }) => ({
            collection: ns.slice(ns.indexOf('.') + 1),
            op,
            command: JSON.stringify(command),
            planSummary,
            isScan: planSummary.includes('COLLSCAN') || Boolean(hasSortStage),
            examined: Math.max(keysExamined ?? 0, docsExamined ?? 0),
        }),
    );
};

const tour = async () => {
    const { sender, recipient, conversationId } = await newPair(server, { keys: 2, name: 'Name' });
    const [desktop, third] = [
        await signUp(server, { email: recipient.email }),
        await signUp(server),
    ];
    await setPlan(server, sender.userId);
    const { cursor } = await recipient.sync();
    const groupId = await sender.startGroup([recipient, third]);
    const [read, retracted] = await inTurn(3, () =>
        sender.send(conversationId, { body: randomBase64(20_000) }),
    );
    await sender.send(groupId);
    await recipient.readAndDestroy(read.id);
    await must(recipient.call(CALLS.screenshot, { messageId: read.id }));
    await must(sender.call(CALLS.retract, { messageId: retracted.id }));
    await recipient.uploadKeys({
        oneTimeKeys: newKeys(3),
        spareKey: newKey(),
        erasedKeyIds: [read.envelopes[0].keyId],
    });
    await must(recipient.http('PATCH', `/contacts/${third.userId}`, { blocked: true }));
    await must(sender.http('PATCH', '/me', { displayName: 'Renamed' }));
    await must(sender.http('DELETE', `/conversations/${groupId}/members/${third.userId}`));
    await Promise.all([
        sender.sync(),
        recipient.sync(),
        recipient.sync(cursor),
        third.sync(cursor),
    ]);
    await must(recipient.http('DELETE', `/devices/${desktop.deviceId}`));
    await must(sender.http('DELETE', '/me'));
    await server.advanceClock(MINUTE_MS);
    await server.sweep();
};

let owner;

beforeAll(async () => {
    const [first, ...bystanders] = await signUpMany(server, 2 * MAX_EXAMINED, { keys: 20 });
    owner = first;
    await Promise.all(
        bystanders.map(async (each) => {
            const conversationId = await each.startDirect(owner);
            await times(10, () => each.send(conversationId));
        }),
    );
    await server.advanceClock(2 * DAY_MS);
    await server.sweep();
});

test("no query scans, sorts or looks through other people's data", async () => {
    const queries = await profile(tour);
    expect(queries.filter(({ isScan, examined }) => isScan || examined > MAX_EXAMINED)).toEqual([]);
    expect(queries.map(({ collection, op }) => `${op} ${collection}`)).toEqual(
        expect.arrayContaining([
            'query messages',
            'bulkWrite messages',
            'query removals',
            'remove pastKeys',
            'query chores',
        ]),
    );
});

test('a page of a large sync reads no more than a page, and a quiet sync next to nothing', async () => {
    let sync;
    const paged = await profile(async () => {
        sync = await owner.sync();
    });
    expect(sync.pages).toBeGreaterThan(1);
    expect(paged.filter(({ isScan, examined }) => isScan || examined > 510)).toEqual([]);
    const quiet = await profile(() => owner.sync(sync.cursor));
    expect(quiet.filter(({ isScan, examined }) => isScan || examined > 5)).toEqual([]);
});

test('expiry and purge use indexes', async () => {
    await server.advanceClock(61 * DAY_MS);
    const queries = await profile(() => server.sweep());
    expect(queries.filter(({ isScan }) => isScan)).toEqual([]);
    expect(
        queries.some(({ op, collection }) => op === 'bulkWrite' && collection === 'messages'),
    ).toBe(true);
});
