import { DAY_MS, READER_IDLE_MS } from '@mayfly/protocol/limits';
import nacl from 'tweetnacl';

import { setUpWorld } from '../../../../testing/world.js';
import { dumpDatabase, storedContent } from '../../../../testing/wire-storage.js';

const MARKER = 'heron-marker-5781';
const world = setUpWorld();
const bytesOf = (base64) => Uint8Array.from(Buffer.from(base64, 'base64'));

const delivered = async (options) => {
    const people = await world.pair(options);
    const id = await people.sender.send(people.chat, MARKER);
    await people.recipient.receive(id);
    return { ...people, id };
};

/** Tries every 32-byte value in `storages` as every secret that could lead to the text. */
const recoverText = ({ body, envelopes: [envelope] }, publicKeys, storages) => {
    const found = new Set(JSON.stringify(storages).match(/[A-Za-z0-9+/]{43}=/g));
    const secrets = [...found].map(bytesOf);
    const [nonce, ciphertext] = [bytesOf(envelope.nonce), bytesOf(envelope.ciphertext)];
    const unbox = (box, peers) =>
        secrets
            .flatMap((secret) => [
                nacl.secretbox.open(box, nonce, secret),
                ...peers.map((peer) => nacl.box.open(box, nonce, peer, secret)),
            ])
            .find(Boolean);

    const inner = unbox(ciphertext.slice(33), [
        ciphertext.slice(1, 33),
        bytesOf(publicKeys.oneTime),
    ]);
    const payload = inner && unbox(inner, [bytesOf(publicKeys.sender)]);
    const padded = [...secrets, ...(payload ? [payload.slice(0, 32)] : [])]
        .map((key) => nacl.secretbox.open(bytesOf(body).slice(1), new Uint8Array(24), key))
        .find(Boolean);
    return padded ? JSON.parse(Buffer.from(padded).toString()).text : null;
};

test('a message is read once, and then is gone from the device and the server', async () => {
    const { sender, recipient, chat, id } = await delivered();
    expect(sender.timeline(chat)).toMatchObject([{ kind: 'outgoing', status: 'delivered' }]);
    expect(recipient.timeline(chat)).toMatchObject([
        { kind: 'incoming', type: 'text', senderName: 'Sender' },
    ]);

    expect(await recipient.read(id)).toEqual({ type: 'text', text: MARKER });

    expect(recipient.timeline(chat)).toEqual([]);
    await expect(recipient.read(id)).rejects.toMatchObject({ code: 'gone' });
    await sender.receive(id, ({ status }) => status === 'read');
    await recipient.settle();
    expect(await storedContent(world.server, id)).toEqual({ body: null, envelopes: [] });
});

test('an old copy of the database opens with the keys from before the read, and not from after', async () => {
    const { sender, recipient, id } = await delivered();
    const stored = await storedContent(world.server, id);
    const before = recipient.storage();
    const publicKeys = {
        sender: sender.message(id).senderPublicKey,
        oneTime: JSON.parse(before.secrets[`key:${stored.envelopes[0].keyId}`]).value.publicKey,
    };
    expect(recoverText(stored, publicKeys, [before])).toBe(MARKER);

    await recipient.read(id);

    expect(recoverText(stored, publicKeys, [recipient.storage(), sender.storage()])).toBeNull();
});

test('no notification, log line or stored record on either side holds the text', async () => {
    const logged = ['debug', 'info', 'warn', 'error'].map((level) => jest.spyOn(console, level));
    const { sender, recipient, chat } = await world.pair();
    sender.line.setOffline(true);
    const id = await sender.messenger.outbox.sendText(chat, MARKER);
    const seen = [sender.storage(), sender.state()];
    sender.line.setOffline(false);
    await recipient.receive(id);
    seen.push(await dumpDatabase(world.server), recipient.storage());
    const reader = await recipient.openReader(id);
    seen.push(recipient.storage(), recipient.state());
    reader.release();

    expect(recipient.ports.push.notifications).toEqual([{ kind: 'message', id: chat }]);
    seen.push(
        reader.store.getState(),
        world.server.output(),
        logged.map((spy) => spy.mock.calls),
    );
    const everything = JSON.stringify(seen);
    const decoded = everything
        .match(/[A-Za-z0-9+/]{24,}/g)
        .map((run) => Buffer.from(run, 'base64'));
    expect(`${everything}${decoded.join('')}`).not.toContain(MARKER);
    logged.forEach((spy) => spy.mockRestore());
});

test('records restored from before the read do not open it again', async () => {
    const { recipient, id } = await delivered();
    const dropped = recipient.line.dropReply('message:read');
    await expect(recipient.read(id)).rejects.toMatchObject({ code: 'offline' });
    await dropped;
    await recipient.settle();
    // The worst case: the backup holds the claim, and the server never heard the destroy.
    const backup = recipient.storage().records;
    recipient.line.once('message:destroy', () => new Promise(() => {}));
    await recipient.read(id);
    recipient.stop();

    recipient.ports.records.values = backup;
    recipient.line.intercept = (_call, proceed) => proceed();
    await recipient.restart();

    await expect(recipient.read(id)).rejects.toMatchObject({ code: 'already_opened' });
    expect(recipient.message(id)).toBeUndefined();
});

test('the first Reader explains itself, and claims nothing until the person goes on', async () => {
    const { sender, recipient, chat, id } = await delivered();
    const first = recipient.messenger.reading.begin({ messageId: id });
    await recipient.settle();
    expect(first.store.getState().phase).toBe('explaining');
    first.release();
    expect(recipient.message(id).envelope).toBe('sealed');

    await recipient.read(id);
    const next = await sender.send(chat, 'Again');
    await recipient.receive(next);
    const second = recipient.messenger.reading.begin({ messageId: next });
    expect(second.store.getState().phase).toBe('preparing');
});

test('Reader does not open offline, and the message keeps', async () => {
    const { recipient, id } = await delivered();
    recipient.line.setOffline(true);
    await expect(recipient.read(id)).rejects.toMatchObject({ code: 'offline' });
    recipient.line.setOffline(false);
    await recipient.settle();
    expect((await recipient.read(id)).text).toBe(MARKER);
});

test('leaving Reader before the content comes keeps the message for this device', async () => {
    const { recipient, id } = await delivered();
    const left = recipient.line.once('message:read', (proceed) => {
        recipient.ports.appActivity.emit('background');
        return proceed();
    });
    expect(await recipient.read(id)).toBeNull();
    await left;
    expect((await recipient.read(id)).text).toBe(MARKER);
});

test('an interruption hides the content, and the background wipes it', async () => {
    const { recipient, id } = await delivered();
    const { store } = await recipient.openReader(id);
    recipient.ports.appActivity.emit('inactive');
    expect(store.getState()).toMatchObject({ phase: 'open', hidden: true });
    recipient.ports.appActivity.emit('active');
    expect(store.getState()).toMatchObject({ hidden: false, content: { text: MARKER } });
    recipient.ports.appActivity.emit('background');
    expect(store.getState()).toMatchObject({ phase: 'closed', content: null });
});

test('thirty seconds without a touch wipe it; a touch restarts the count and playing holds it', async () => {
    const { recipient, id } = await delivered();
    const reader = await recipient.openReader(id);
    await recipient.settle();
    const phaseAfter = (ms) => {
        jest.advanceTimersByTime(ms);
        return reader.store.getState().phase;
    };
    jest.useFakeTimers();
    try {
        reader.touch();
        expect(phaseAfter(READER_IDLE_MS - 1)).toBe('open');
        reader.touch();
        expect(phaseAfter(READER_IDLE_MS - 1)).toBe('open');
        reader.setPlaying(true);
        expect(phaseAfter(10 * READER_IDLE_MS)).toBe('open');
        reader.setPlaying(false);
        expect(phaseAfter(READER_IDLE_MS)).toBe('closed');
        expect(reader.store.getState().content).toBeNull();
    } finally {
        jest.useRealTimers();
    }
});

test('a screenshot taken offline reaches a sender who was offline too', async () => {
    const { sender, recipient, chat, id } = await delivered();
    sender.line.setOffline(true);
    const reader = await recipient.openReader(id);
    recipient.line.setOffline(true);
    recipient.ports.shield.takeScreenshot();
    reader.release();
    recipient.line.setOffline(false);
    await recipient.settle();

    sender.line.setOffline(false);
    await sender.settle();
    expect(sender.timeline(chat)[0].screenshots).toMatchObject([{ name: 'Recipient' }]);
});

test('an unread message expires after 30 days, and its key is erased', async () => {
    const { sender, recipient, chat, id } = await delivered();
    const { keyId } = (await storedContent(world.server, id)).envelopes[0];
    recipient.line.setOffline(true);
    await world.server.advanceClock(30 * DAY_MS + 1000);
    await world.server.sweep();
    recipient.line.setOffline(false);
    await recipient.settle();

    expect(recipient.timeline(chat)).toEqual([]);
    expect(recipient.storage().secrets).not.toHaveProperty([`key:${keyId}`]);
    await sender.receive(id, ({ status }) => status === 'expired');
});
