import { dumpDatabase, storedContent } from '../testing/wire-storage.js';
import { expect, test } from './people.js';

const latestMessageId = async (server) =>
    (await server.db.collection('messages').findOne({}, { sort: { createdAt: -1 } }))._id;

test('check 1: a new account sees the empty Inbox and the "+" button', async ({ people }) => {
    const person = await people.signIn();
    await expect(person.text('No messages. Start a confidential conversation.')).toBeVisible();
    await expect(person.button('New conversation')).toBeVisible();
});

test('check 2: a message that is read vanishes, says "read", and leaves no envelope', async ({
    people,
    server,
}) => {
    const { sender, recipient } = await people.pair();
    await recipient.back();
    await sender.send('The key is in the shed');
    await expect(sender.outgoing).toContainText('Delivered');
    const id = await latestMessageId(server);
    expect((await storedContent(server, id)).envelopes).toHaveLength(1);

    await expect(recipient.inboxRow('Sender')).toContainText('1 sealed message');
    await expect(recipient.page).toHaveTitle('(1) Mayfly');
    await recipient.inboxRow('Sender').click();
    await expect(recipient.sealed).toContainText('Sender');
    expect(await recipient.page.content()).not.toContain('in the shed');
    expect(await recipient.read()).toBe('The key is in the shed');

    await expect(recipient.text('Nothing to read')).toBeVisible();
    await expect(recipient.sealed).toHaveCount(0);
    await expect(sender.outgoing.getByText('Read', { exact: true })).toBeVisible();
    await expect.poll(() => storedContent(server, id)).toEqual({ body: null, envelopes: [] });

    await recipient.page.reload();
    await recipient.untilConnected();
    await expect(recipient.inboxRow('Sender')).toContainText('Nothing to read');
});

test('check 3: the server holds no plaintext, in any spelling', async ({ people, server }) => {
    const secret = 'pomegranate-lighthouse-4417';
    const [sender, recipient] = await Promise.all([people.signIn(), people.headless()]);
    await sender.startConversation(recipient);
    await sender.send(secret);

    const id = await latestMessageId(server);
    const { body, envelopes } = await storedContent(server, id);
    expect(envelopes).toHaveLength(1);
    const decoded = [body, envelopes[0].ciphertext].map((each) => atob(each));
    const held = [await dumpDatabase(server), server.output(), ...decoded].join('\n');
    for (let start = 0; start + 8 <= secret.length; start += 1) {
        expect(held).not.toContain(secret.slice(start, start + 8));
    }

    await recipient.receive(id);
    expect(await recipient.read(id)).toMatchObject({ text: secret });
});

test('check 10: offline, messages wait for the network, then go in order', async ({ people }) => {
    const { sender, recipient } = await people.pair();
    await sender.context.setOffline(true);
    await expect(sender.text('Offline. Mayfly will reconnect by itself.')).toBeVisible();
    for (const text of ['first', 'thrown away', 'second']) {
        await sender.write(text);
    }
    await expect(sender.outgoing).toContainText(Array(3).fill('Waiting for network'));
    await sender.outgoing.nth(1).click();
    await sender.row('Discard').click();

    await sender.context.setOffline(false);
    await expect(sender.outgoing).toHaveText([/Delivered/, /Delivered/]);
    await expect(sender.text('Offline.')).toHaveCount(0);
    await expect(recipient.sealed).toHaveCount(2);
    expect([await recipient.read(), await recipient.read()]).toEqual(['first', 'second']);
});
