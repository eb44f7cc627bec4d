import { HOUR_MS, MAX_DEVICES } from '@mayfly/protocol/limits';

import { createClient, poll } from '../../../../testing/people.js';
import { setUpWorld } from '../../../../testing/world.js';
import { dumpDatabase, setPlan, storedContent } from '../../../../testing/wire-storage.js';
import { offline } from '../failures.js';
import { selectMe, selectPerson } from '../views/people.js';

const world = setUpWorld();
const NOTHING = { records: {}, secrets: {} };

const withTwoDevices = async () => {
    const people = await world.pair();
    const desktop = await world.addDevice(people.recipient, { platform: 'desktop' });
    await people.sender.settle();
    await people.sender.acceptNewDevices();
    return { ...people, desktop };
};

test('opened on two devices at once, exactly one shows it', async () => {
    const { sender, recipient, desktop, chat } = await withTwoDevices();
    for (let round = 0; round < 10; round += 1) {
        const id = await sender.send(chat, 'Once');
        await Promise.all([recipient.receive(id), desktop.receive(id)]);
        const outcomes = await Promise.allSettled([recipient.read(id), desktop.read(id)]);
        expect(outcomes.map(({ value, reason }) => value?.text ?? reason.code).sort()).toEqual([
            'Once',
            'gone',
        ]);
    }
});

test('reading on one device removes the bubble and the key on another that was offline', async () => {
    const { sender, recipient, desktop, chat } = await withTwoDevices();
    const id = await sender.send(chat, 'Once');
    await Promise.all([recipient.receive(id), desktop.receive(id)]);
    const { envelopes } = await storedContent(world.server, id);
    const key = `key:${envelopes.find(({ deviceId }) => deviceId === desktop.deviceId).keyId}`;
    desktop.line.setOffline(true);

    await recipient.read(id);
    expect(desktop.storage().secrets).toHaveProperty([key]);
    desktop.line.setOffline(false);
    await desktop.settle();

    expect(desktop.timeline(chat)).toEqual([]);
    expect(desktop.storage().secrets).not.toHaveProperty([key]);
    expect(sender.message(id)).toMatchObject({ readCount: 1, recipientCount: 1 });
});

test.each(['read', 'retract'])(
    'a %s makes the other devices erase their keys at once, without a call',
    async (ending) => {
        const { sender, recipient, desktop, chat } = await withTwoDevices();
        const sendersDesktop = await world.addDevice(sender, { platform: 'desktop' });
        const others = [desktop, sendersDesktop];
        await setPlan(world.server, sender.id);
        await Promise.all([sender, ...others].map((device) => device.settle()));
        await sender.acceptNewDevices();
        const id = await sender.send(chat, 'Once');
        await Promise.all([recipient, ...others].map((device) => device.receive(id)));
        const { envelopes } = await storedContent(world.server, id);
        const holdsKey = (device) =>
            envelopes.some(({ keyId }) => device.storage().secrets[`key:${keyId}`]);
        expect(others.map(holdsKey)).toEqual([true, true]);
        for (const { line } of others) {
            line.intercept = () => Promise.reject(offline());
        }

        await (ending === 'read' ? recipient.read(id) : sender.messenger.outbox.retract(id));

        await poll(() => !others.some(holdsKey));
        expect(desktop.message(id)).toBeUndefined();
        expect(
            await sendersDesktop.receive(id, ({ status }) => status !== 'delivered'),
        ).toMatchObject({ envelope: 'none' });
    },
);

test("the sender's other device opens its copy once, and that is not a read", async () => {
    const { sender: other, recipient: phone, desktop, chat } = await withTwoDevices();
    const id = await desktop.send(chat, 'Mine');
    await phone.receive(id);
    await expect(phone.read(id)).rejects.toMatchObject({ code: 'untrusted_key' });
    await phone.acceptNewDevices();

    expect((await phone.read(id)).text).toBe('Mine');
    await phone.settle();
    expect(phone.timeline(chat).at(-1)).toMatchObject({
        status: 'delivered',
        readCount: 0,
        canOpen: false,
    });
    await other.receive(id);
    expect((await other.read(id)).text).toBe('Mine');
});

test('a new device is announced, gets nothing sent earlier, and holds messages until one tap', async () => {
    const { sender, recipient, chat } = await world.pair();
    await sender.send(chat, 'Before');
    const desktop = await world.addDevice(recipient);
    await recipient.until((state) => selectMe(state).newDevices.length === 1);
    expect(desktop.timeline(chat)).toEqual([]);

    const held = [];
    for (const text of ['First', 'Second']) {
        held.push(await sender.messenger.outbox.sendText(chat, text));
    }
    await sender.until(({ outbox }) => outbox[0].state === 'needsTrust');
    await sender.restart();
    await sender.until(({ outbox }) => outbox[0].state === 'needsTrust');
    expect(sender.timeline(chat).map(({ text, status }) => text ?? status)).toEqual([
        'delivered',
        'Recipient signed in on a new device',
        'needsTrust',
        'sending',
    ]);

    await sender.acceptNewDevices();
    await desktop.receive(held[1]);
    expect(desktop.timeline(chat).map(({ id }) => id)).toEqual(held);
});

test('both people see one fingerprint, and a new device undoes "verified"', async () => {
    const { sender, recipient } = await world.pair();
    const seen = () => selectPerson(sender.state(), recipient.id);
    const { fingerprint } = seen();
    expect(selectMe(recipient.state()).fingerprint).toBe(fingerprint);
    await sender.messenger.trust.markVerified(recipient.id, fingerprint);
    expect(seen().verification).toBe('verified');

    const desktop = await world.addDevice(recipient);
    await sender.until(() => seen().verification === 'changed');
    expect(seen().fingerprint).toBe(selectMe(desktop.state()).fingerprint);
    await expect(
        sender.messenger.trust.markVerified(recipient.id, fingerprint),
    ).rejects.toMatchObject({
        code: 'keys_changed',
    });
});

test('a removed device wipes itself at its next contact', async () => {
    const { recipient, desktop } = await withTwoDevices();
    desktop.line.setOffline(true);
    await recipient.messenger.account.removeDevice(desktop.deviceId);
    expect(recipient.state().user.devices).toHaveLength(1);

    desktop.line.setOffline(false);
    await desktop.until(({ phase }) => phase === 'signedOut');
    expect(desktop.state()).toMatchObject({
        signedOutReason: 'removed',
        user: null,
        conversations: {},
    });
    expect(desktop.storage()).toEqual(NOTHING);
});

test('signing out wipes the device, and signing in again makes a new one', async () => {
    const client = await world.signIn();
    await client.messenger.account.signOut();
    await client.until(({ phase }) => phase === 'signedOut');
    expect(client.state().signedOutReason).toBeNull();
    expect(client.storage()).toEqual(NOTHING);

    await client.messenger.account.requestCode(` ${client.email.toUpperCase()}`);
    await client.messenger.account.signIn(client.email, ' 000 000 ');
    expect(client.state()).toMatchObject({ phase: 'ready', user: { id: client.id } });
    expect(client.state().deviceId).not.toBe(client.deviceId);
});

test('deleting an account ends its messages, wipes its devices and leaves no trace of it', async () => {
    const { sender, recipient, desktop, chat } = await withTwoDevices();
    await recipient.acceptNewDevices();
    const ids = [await sender.send(chat, 'To them'), await desktop.send(chat, 'From them')];

    await recipient.messenger.account.deleteAccount();

    await desktop.until(({ phase }) => phase === 'signedOut');
    await recipient.until(({ phase }) => phase === 'signedOut');
    expect([recipient.storage(), desktop.storage()]).toEqual([NOTHING, NOTHING]);
    expect(recipient.state().signedOutReason).toBe('deleted');
    await sender.until(
        ({ conversations, contacts }) => !conversations[chat] && !contacts[recipient.id],
    );
    for (const id of ids) {
        expect(await storedContent(world.server, id)).toEqual({ body: null, envelopes: [] });
    }
    expect(await dumpDatabase(world.server)).not.toContain(recipient.email);
});

test('a sign-in whose reply is lost is finished by the next try, with one device', async () => {
    const client = createClient(world.server);
    await client.start();
    const { account } = client.messenger;
    const email = await account.requestCode('lost-reply@example.com');
    await expect(account.signIn(email, '111111')).rejects.toMatchObject({ code: 'wrong_code' });
    client.line.dropReply('registerDevice');
    await expect(account.signIn(email, '000000')).rejects.toMatchObject({ code: 'offline' });

    await account.signIn(email, '000000');
    expect(client.state().phase).toBe('needsProfile');
    expect(client.state().user.devices).toHaveLength(1);
});

test('an eleventh device signs in once another is removed', async () => {
    const first = await world.signIn();
    for (let count = 1; count < MAX_DEVICES; count += 1) {
        await world.addDevice(first);
    }
    await world.server.advanceClock(HOUR_MS);
    const client = createClient(world.server);
    await client.start();
    await client.messenger.account.requestCode(first.email);
    await client.messenger.account.signIn(first.email, '000000');
    expect(client.state().phase).toBe('deviceLimit');

    await client.messenger.account.removeDevice(first.deviceId);
    expect(client.state().phase).toBe('ready');
});

test('records from a newer version stop the app and are left as they are', async () => {
    const client = await world.signIn();
    client.stop();
    client.ports.records.values.account = JSON.stringify({ version: 2, value: {} });
    const before = client.storage();
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    await client.start();
    quiet.mockRestore();
    expect(client.state()).toMatchObject({ phase: 'failed', startError: { code: 'newer_data' } });
    expect(client.storage()).toEqual(before);
});
