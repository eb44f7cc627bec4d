import { randomUUID } from 'node:crypto';

import { CALLS, HINTS } from '@mayfly/protocol/events';
import {
    HOUR_MS,
    KEY_HOLD_MS,
    KEY_REFILL_AT,
    KEY_STOCK,
    MAX_KEYS_PER_SENDER,
    MINUTE_MS,
} from '@mayfly/protocol/limits';

import { dumpDatabase } from '../../../testing/wire-storage.js';
import { idsOf, refusal, useServer } from '../../../testing/wire-suite.js';
import { inTurn, must, newKey, newKeys, newPair, signUp, times } from '../../../testing/wire.js';

const server = useServer();
const keyIdOf = ({ envelopes }) => envelopes[0].keyId;
const spentOn = async (device) => (await device.sync()).spentKeyIds.sort();
const take = (client, conversationId, messageId = randomUUID()) =>
    must(client.call(CALLS.takeKeys, { conversationId, messageId }));

test("a take lists the members' devices less the calling one, each with a key that it uploaded", async () => {
    const { sender, recipient, conversationId } = await newPair(server, { keys: 0 });
    const desktop = await signUp(server, {
        email: sender.email,
        keys: 0,
        platform: 'desktop',
        supportsShield: false,
    });
    const key = newKey();
    await recipient.uploadKeys({ oneTimeKeys: [key] });
    const entry = ({
        deviceId,
        userId,
        registration: { publicKey, platform, supportsShield },
    }) => ({ id: deviceId, userId, publicKey, platform, supportsShield });
    expect((await take(sender, conversationId)).devices).toEqual([
        { ...entry(recipient), key: { ...key, spare: false } },
        { ...entry(desktop), key: { ...desktop.registration.spareKey, spare: true } },
    ]);
});

test('asking again gives the same key, across a refill and a new spare', async () => {
    const { sender, recipient, conversationId } = await newPair(server, { keys: 1 });
    const ids = [randomUUID(), randomUUID()];
    const takeBoth = () => inTurn(2, (index) => take(sender, conversationId, ids[index]));
    const first = await takeBoth();
    await recipient.uploadKeys({ oneTimeKeys: newKeys(5), spareKey: newKey() });
    expect(await takeBoth()).toEqual(first);
    expect(await recipient.sync()).toMatchObject({ keysLeft: 5, spentKeyIds: [] });
});

test('a hold lasts 24 hours; then its key is spent and the message takes another', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const [kept, lapsed] = await inTurn(2, () => sender.draft(conversationId));
    await server.advanceClock(KEY_HOLD_MS - HOUR_MS);
    expect(await spentOn(recipient)).toEqual([]);
    await must(sender.call(CALLS.send, kept));
    await server.advanceClock(HOUR_MS + MINUTE_MS);

    expect(await sender.call(CALLS.send, lapsed)).toEqual(refusal('stale_keys'));
    const resent = await sender.send(conversationId, { id: lapsed.id });
    expect(keyIdOf(resent)).not.toBe(keyIdOf(lapsed));
    expect(await spentOn(recipient)).toEqual([keyIdOf(lapsed)]);
});

test('the sweep tells a device of a lapsed hold, and forgets what it was for', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const draft = await sender.draft(conversationId);
    await server.advanceClock(MINUTE_MS);
    await server.sweep();
    const { length: hints } = await recipient.heard(HINTS.syncNeeded);
    await server.advanceClock(KEY_HOLD_MS);
    await server.sweep();
    expect(await recipient.heard(HINTS.syncNeeded)).toHaveLength(hints + 1);
    expect(await spentOn(recipient)).toEqual([keyIdOf(draft)]);
    expect(await dumpDatabase(server)).not.toContain(draft.id);
});

test('a spent key is named until the device confirms it, and an unread one never', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    // Enough for the ring to have let go of its holds.
    const [first, second, ...unread] = await inTurn(45, () => sender.send(conversationId));
    await recipient.readAndDestroy(first.id);
    await recipient.readAndDestroy(second.id);
    await server.advanceClock(2 * KEY_HOLD_MS);
    await server.sweep();
    expect(await spentOn(recipient)).toEqual([first, second].map(keyIdOf).sort());
    await recipient.uploadKeys({ erasedKeyIds: [keyIdOf(first), keyIdOf(unread[0])] });
    await sender.uploadKeys({ erasedKeyIds: [keyIdOf(second)] });
    expect(await spentOn(recipient)).toEqual([keyIdOf(second)]);
    expect((await recipient.read(unread[0].id)).ok).toBe(true);
});

test('a key id is accepted once, even after it is spent and confirmed', async () => {
    const { sender, recipient, conversationId } = await newPair(server, { keys: 0 });
    const [key, spareKey, firstSpare] = [newKey(), newKey(), recipient.registration.spareKey];
    expect((await recipient.uploadKeys({ oneTimeKeys: [key, key] })).keysLeft).toBe(1);
    await recipient.readAndDestroy((await sender.send(conversationId)).id);
    expect((await recipient.uploadKeys({ oneTimeKeys: [key] })).keysLeft).toBe(0);
    await recipient.uploadKeys({ oneTimeKeys: newKeys(1), spareKey, erasedKeyIds: [key.id] });
    await recipient.uploadKeys({ oneTimeKeys: [key, firstSpare, spareKey], spareKey: firstSpare });
    expect(await recipient.sync()).toMatchObject({ keysLeft: 1, spareKeyId: spareKey.id });
});

test('one sender takes at most 50 between refills, and then only that sender gets the spare', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const other = await signUp(server);
    const isSpare = async (client, id) => (await take(client, id)).devices[0].key.spare;
    const spares = await times(MAX_KEYS_PER_SENDER + 5, () => isSpare(sender, conversationId));
    expect(spares.filter(Boolean)).toHaveLength(5);
    expect(await isSpare(other, await other.startDirect(recipient))).toBe(false);

    await recipient.uploadKeys({ erasedKeyIds: [randomUUID()] });
    expect(await isSpare(sender, conversationId)).toBe(true);
    await recipient.uploadKeys({ oneTimeKeys: newKeys(1) });
    expect(await isSpare(sender, conversationId)).toBe(false);
});

test.each([
    ['has fallen to 70', KEY_STOCK, KEY_STOCK - KEY_REFILL_AT],
    ['has emptied', 3, 3],
])('a device is told once when its stock %s', async (_when, keys, takes) => {
    const { sender, recipient, conversationId } = await newPair(server, { keys });
    const { length: before } = await recipient.heard(HINTS.syncNeeded);
    await times(takes - 1, () => take(sender, conversationId));
    expect(await recipient.heard(HINTS.syncNeeded)).toHaveLength(before);
    await times(3, () => take(sender, conversationId));
    expect(await recipient.heard(HINTS.syncNeeded)).toHaveLength(before + 1);
});

test('a spare is spent once it is replaced and no envelope or hold names it', async () => {
    const { sender, recipient, conversationId } = await newPair(server, { keys: 0 });
    const { id: spareId } = recipient.registration.spareKey;
    await recipient.readAndDestroy((await sender.send(conversationId)).id);
    expect(await spentOn(recipient)).toEqual([]);

    const draft = await sender.draft(conversationId);
    await recipient.uploadKeys({ spareKey: newKey() });
    expect(await spentOn(recipient)).toEqual([]);
    await must(sender.call(CALLS.send, draft));
    await must(recipient.read(draft.id));
    expect(await spentOn(recipient)).toEqual([]);
    await must(recipient.call(CALLS.destroy, { messageId: draft.id }));
    expect(await spentOn(recipient)).toEqual([spareId]);
    await recipient.uploadKeys({ erasedKeyIds: [spareId] });
    expect(await spentOn(recipient)).toEqual([]);
});

describe('stale_keys', () => {
    test.each([
        ['no envelopes', () => []],
        ['one missing', ([first]) => [first]],
        ['one twice', ([first]) => [first, first]],
        ['one too many', (all) => [...all, { ...all[0], deviceId: randomUUID() }]],
        [
            'keys swapped',
            ([first, second]) => [
                { ...first, keyId: second.keyId },
                { ...second, keyId: first.keyId },
            ],
        ],
    ])('%s', async (_name, spoil) => {
        const { sender, recipient, conversationId } = await newPair(server);
        await signUp(server, { email: recipient.email });
        const draft = await sender.draft(conversationId);
        expect(
            await sender.call(CALLS.send, { ...draft, envelopes: spoil(draft.envelopes) }),
        ).toEqual(refusal('stale_keys'));
        expect((await sender.call(CALLS.send, draft)).ok).toBe(true);
    });

    test("another message's keys", async () => {
        const { sender, conversationId } = await newPair(server);
        const { message, ...sent } = await sender.send(conversationId);
        expect(await sender.call(CALLS.send, { ...sent, id: randomUUID() })).toEqual(
            refusal('stale_keys'),
        );
    });

    test.each(['sender', 'recipient'])(
        "a new device of the %s's, after which the held key still serves",
        async (who) => {
            const pair = await newPair(server);
            const { sender, recipient, conversationId } = pair;
            const draft = await sender.draft(conversationId);
            const added = await signUp(server, { email: pair[who].email });
            expect(await sender.call(CALLS.send, draft)).toEqual(refusal('stale_keys'));
            const { envelopes } = await sender.send(conversationId, { id: draft.id });
            expect(envelopes).toMatchObject([
                { deviceId: recipient.deviceId, keyId: keyIdOf(draft) },
                { deviceId: added.deviceId },
            ]);
        },
    );
});

test('a key held for someone who is then left out is spent when the message goes', async () => {
    const [sender, kept, dropped] = await times(3, () => signUp(server));
    const conversationId = await sender.startGroup([kept, dropped]);
    const draft = await sender.draft(conversationId);
    await sender.send(conversationId, { id: draft.id, recipientIds: [kept.userId] });
    expect(await spentOn(dropped)).toEqual([draft.envelopes[1].keyId]);
    expect(idsOf((await dropped.sync()).messages)).toEqual([]);
});

test('a stock cannot grow without end', async () => {
    const device = await signUp(server);
    await times(9, () => device.uploadKeys({ oneTimeKeys: newKeys(KEY_STOCK) }));
    expect(await device.http('POST', '/devices/keys', { oneTimeKeys: newKeys(1) })).toMatchObject(
        refusal('too_large'),
    );
});
