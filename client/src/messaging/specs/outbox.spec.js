import { setTimeout as sleep } from 'node:timers/promises';

import { CALLS } from '@mayfly/protocol/events';
import { DAY_MS, HOUR_MS, KEY_REFILL_AT, MAX_KEYS_PER_SENDER } from '@mayfly/protocol/limits';

import { setUpWorld } from '../../../../testing/world.js';
import { setPlan, storedContent } from '../../../../testing/wire-storage.js';
import { selectConversation } from '../views/conversation.js';

const world = setUpWorld();
const statuses = (client, chat) => client.timeline(chat).map(({ status }) => status);

const readInOrder = async (client, chat) => {
    await client.settle();
    const texts = [];
    for (const { id } of client.timeline(chat)) {
        texts.push((await client.read(id)).text);
    }
    return texts;
};

const shiftClock = (ms) => {
    const { now } = Date;
    return jest.spyOn(Date, 'now').mockImplementation(() => now() + ms);
};

afterEach(() => jest.restoreAllMocks());

test('ten queued offline, across a restart, go out in order and before the next', async () => {
    const { sender, recipient, chat } = await world.pair();
    await sender.untilCached(chat);
    sender.line.setOffline(true);
    const texts = Array.from({ length: 11 }, (_, index) => `Number ${index}`);
    await Promise.all(
        texts.slice(0, 10).map((text) => sender.messenger.outbox.sendText(chat, text)),
    );
    await sender.start();
    expect(statuses(sender, chat)).toEqual(Array(10).fill('waiting'));

    sender.line.setOffline(false);
    await sender.send(chat, texts[10]);

    expect(statuses(sender, chat)).toEqual(Array(11).fill('delivered'));
    expect(await readInOrder(recipient, chat)).toEqual(texts);
});

test('the bubble is there before anything is sealed or saved', async () => {
    const { sender, chat } = await world.pair();
    const sending = sender.send(chat, 'Now');
    expect(statuses(sender, chat)).toEqual(['sending']);
    await sending;
});

test("a device's clock 48 hours off changes neither order nor expiry", async () => {
    const { sender, recipient, chat } = await world.pair();
    sender.line.setOffline(true);
    for (const hours of [48, -48, 0]) {
        const shifted = shiftClock(hours * HOUR_MS);
        await sender.messenger.outbox.sendText(chat, `${hours}`);
        shifted.mockRestore();
    }
    shiftClock(-48 * HOUR_MS);
    sender.line.setOffline(false);
    await sender.until(({ outbox }) => outbox.length === 0);

    await world.server.advanceClock(29 * DAY_MS);
    await world.server.sweep();
    expect(await readInOrder(recipient, chat)).toEqual(['48', '-48', '0']);
});

test('what has waited over 7 days goes out only when the sender says so', async () => {
    const { sender, recipient, chat } = await world.pair();
    sender.line.setOffline(true);
    const lastWeek = shiftClock(-7 * DAY_MS - 1000);
    const old = await sender.messenger.outbox.sendText(chat, 'Old');
    lastWeek.mockRestore();
    sender.line.setOffline(false);
    await sender.send(chat, 'New');
    expect(statuses(sender, chat)).toEqual(['delivered', 'stale']);

    // Once asked, the question stands, even if the clock was wrong.
    shiftClock(-7 * DAY_MS);
    await sender.restart();
    expect(statuses(sender, chat)).toEqual(['delivered', 'stale']);
    jest.restoreAllMocks();

    await sender.messenger.outbox.retry(old);
    await sender.receive(old);
    expect(await readInOrder(recipient, chat)).toEqual(['New', 'Old']);
});

test('a refused message says why, keeps over a restart, and can be retried or discarded', async () => {
    const { sender, recipient, chat } = await world.pair();
    await recipient.messenger.contacts.setBlocked(sender.id, true);
    const kept = await sender.messenger.outbox.sendText(chat, 'Kept');
    const dropped = await sender.messenger.outbox.sendText(chat, 'Dropped');
    await sender.until(({ outbox }) => outbox.every(({ state }) => state === 'failed'));
    await sender.restart();
    expect(sender.timeline(chat)[0]).toMatchObject({
        status: 'failed',
        failure: { code: 'forbidden' },
    });
    await expect(recipient.send(chat, 'Hello')).rejects.toMatchObject({ code: 'blocked' });

    await recipient.messenger.contacts.setBlocked(sender.id, false);
    await sender.messenger.outbox.discard(dropped);
    await sender.messenger.outbox.retry(kept);
    await sender.receive(kept);

    expect(await readInOrder(recipient, chat)).toEqual(['Kept']);
    expect(JSON.stringify(sender.storage())).not.toContain(dropped);
});

test('a message discarded before it went out stays unsent, however slow the disk', async () => {
    const { sender, recipient, chat } = await world.pair();
    sender.line.once(CALLS.takeKeys, async (proceed, { messageId }) => {
        const keys = await proceed();
        sender.ports.secrets.beforeWrite = () => sleep(200);
        sender.messenger.outbox.discard(messageId);
        return keys;
    });
    await sender.messenger.outbox.sendText(chat, 'Thought better of it');
    await sender.send(chat, 'Meant');
    expect(await readInOrder(recipient, chat)).toEqual(['Meant']);
});

test('a text that is empty or too long is refused before it is queued', async () => {
    const { sender, chat } = await world.pair();
    await expect(sender.send(chat, ' \n')).rejects.toThrow('A message cannot be empty.');
    await expect(sender.send(chat, 'x'.repeat(4001))).rejects.toThrow('at most 4,000 characters');
    expect(sender.timeline(chat)).toEqual([]);
});

test('the largest text arrives whole', async () => {
    const { sender, recipient, chat } = await world.pair();
    const text = '👩🏽‍❤️‍💋‍👨🏿'.repeat(4000);
    await sender.send(chat, text);
    expect(await readInOrder(recipient, chat)).toEqual([text]);
});

test('the sender sees the weakest protection, and cannot write to someone with no device', async () => {
    const { sender, recipient, chat } = await world.pair();
    const view = () => selectConversation(sender.state(), chat);
    expect(view().protection).toBe('shielded');

    const desktop = await world.addDevice(recipient, {
        platform: 'desktop',
        supportsShield: false,
    });
    await sender.until(() => view().protection === 'masked');

    await Promise.all([recipient, desktop].map(({ messenger }) => messenger.account.signOut()));
    await sender.until(() => view().unwritable);
    await expect(sender.send(chat, 'Hello')).rejects.toThrow(
        "This person hasn't finished signing up.",
    );
});

test('past its share of keys a sender gets the spare, whose secret goes once it is replaced and unused', async () => {
    const { sender, recipient, chat } = await world.pair();
    recipient.line.setOffline(true);
    let last;
    for (let count = 0; count <= MAX_KEYS_PER_SENDER; count += 1) {
        last = await sender.send(chat, `${count}`);
    }
    const spare = `key:${(await storedContent(world.server, last)).envelopes[0].keyId}`;
    expect(recipient.storage().secrets[spare]).toContain('spareSince');

    recipient.line.setOffline(false);
    expect(await readInOrder(recipient, chat)).toHaveLength(MAX_KEYS_PER_SENDER + 1);
    expect(recipient.state().keysLeft).toBeGreaterThan(KEY_REFILL_AT);
    expect(recipient.storage().secrets).toHaveProperty([`opened:${last}`]);

    await world.server.advanceClock(7 * DAY_MS + 1000);
    await recipient.settle();
    await recipient.settle();
    expect(Object.keys(recipient.storage().secrets)).not.toContain(spare);
    expect(Object.keys(recipient.storage().secrets)).not.toContain(`opened:${last}`);
});

test('a retract removes the bubble and the key from a recipient who was offline', async () => {
    const { sender, recipient, chat } = await world.pair();
    const id = await sender.send(chat, 'Taken back');
    await recipient.receive(id);
    const { keyId } = (await storedContent(world.server, id)).envelopes[0];
    await expect(sender.messenger.outbox.retract(id)).rejects.toMatchObject({
        code: 'premium_required',
    });

    await setPlan(world.server, sender.id, { plan: 'premium', expiresAt: null });
    recipient.line.setOffline(true);
    await sender.messenger.outbox.retract(id);
    expect(statuses(sender, chat)).toEqual(['retracted']);

    recipient.line.setOffline(false);
    await recipient.settle();
    expect(recipient.timeline(chat)).toEqual([]);
    expect(recipient.storage().secrets).not.toHaveProperty([`key:${keyId}`]);
});
