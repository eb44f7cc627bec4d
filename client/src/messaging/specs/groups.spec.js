import { MAX_GROUP_MEMBERS } from '@mayfly/protocol/limits';

import { startGroup } from '../../../../testing/people.js';
import { setUpWorld } from '../../../../testing/world.js';
import { storedContent } from '../../../../testing/wire-storage.js';
import { selectConversation } from '../views/conversation.js';

const world = setUpWorld();

const groupOfThree = async () => {
    const people = await Promise.all(
        ['Creator', 'Second', 'Third'].map((name) => world.signIn({ name })),
    );
    const [creator, second, third] = people;
    return { creator, second, third, group: await startGroup(creator, [second, third]) };
};

const itemOf = (client, group, id) => client.timeline(group).find((item) => item.id === id);
const linesOf = (client, group) => client.timeline(group).flatMap(({ text }) => text ?? []);

test('each member reads once, and the sender sees who has', async () => {
    const { creator, second, third, group } = await groupOfThree();
    const id = await creator.send(group, 'To both');
    await Promise.all([second.receive(id), third.receive(id)]);

    await second.read(id);
    await creator.receive(id, ({ readCount }) => readCount === 1);
    const { status, recipientCount, recipients } = itemOf(creator, group, id);
    expect([status, recipientCount]).toEqual(['delivered', 2]);
    expect(recipients.filter(({ readAt }) => readAt).map(({ name }) => name)).toEqual(['Second']);

    expect((await third.read(id)).text).toBe('To both');
    await creator.receive(id, (message) => message.status === 'read');
});

test('a queued message goes to the people of when it was written, less any who were removed', async () => {
    const { creator, second, third, group } = await groupOfThree();
    const late = await world.signIn({ name: 'Late' });
    second.line.setOffline(true);
    const id = await second.messenger.outbox.sendText(group, 'Queued');
    await creator.messenger.conversations.removeMember(group, third.id);
    await creator.messenger.contacts.addByEmail(late.email);
    await creator.messenger.conversations.addMember(group, late.id);

    second.line.setOffline(false);
    await second.receive(id);

    const { envelopes } = await storedContent(world.server, id);
    expect(envelopes.map(({ deviceId }) => deviceId)).toEqual([creator.deviceId]);
    await third.until(({ conversations }) => !conversations[group]);
});

test('a send that meets stale keys is sealed again by itself', async () => {
    const { creator, second, third, group } = await groupOfThree();
    let refusal;
    creator.line.once('message:send', async (proceed) => {
        await third.messenger.account.signOut();
        return proceed().catch((error) => {
            refusal = error.code;
            throw error;
        });
    });
    const id = await creator.send(group, 'Resealed');

    expect(refusal).toBe('stale_keys');
    expect(itemOf(creator, group, id)).toMatchObject({
        recipientCount: 1,
        skipped: [{ name: 'Third' }],
    });
    await second.receive(id);
    expect((await second.read(id)).text).toBe('Resealed');
});

test('changes appear as lines, and the longest-standing member takes over', async () => {
    const { creator, second, third, group } = await groupOfThree();
    const { conversations } = creator.messenger;
    await conversations.rename(group, ' Plans ');
    await conversations.removeMember(group, third.id);
    await conversations.addMember(group, third.id);
    await conversations.leave(group);

    expect(creator.state().conversations).toEqual({});
    await second.until((state) => selectConversation(state, group).isCreator);
    expect(linesOf(second, group)).toEqual([
        'Creator created the group',
        'Creator renamed the group to “Plans”',
        'Creator removed Third',
        'Creator added Third',
        'Creator left',
        'You now run the group',
    ]);
});

test('a group whose reply was lost is made once', async () => {
    const { sender, recipient } = await world.pair();
    const create = () => sender.messenger.conversations.createGroup('Once', [recipient.id]);
    sender.line.dropReply('createConversation');
    await expect(create()).rejects.toMatchObject({ code: 'offline' });
    await create();
    await sender.settle();
    expect(Object.values(sender.state().conversations).filter(({ name }) => name)).toHaveLength(1);
});

test('50 people on 100 devices each read once, and no envelope, body or spent secret is left', async () => {
    const phones = await Promise.all(
        Array.from({ length: MAX_GROUP_MEMBERS }, () => world.signIn()),
    );
    const desktops = await Promise.all(phones.map((phone) => world.addDevice(phone)));
    const everyone = [...phones, ...desktops];
    const [sender, ...others] = phones;
    const group = await startGroup(sender, others);
    await sender.acceptNewDevices();

    const id = await sender.send(group, 'To all');
    const { envelopes } = await storedContent(world.server, id);
    expect(envelopes).toHaveLength(99);
    await Promise.all(everyone.map((client) => client.receive(id)));
    const readers = others.map((phone, index) => (index % 2 ? phone : desktops[index + 1]));
    const contents = await Promise.all(readers.slice(1).map((reader) => reader.read(id)));
    await sender.receive(id, ({ readCount }) => readCount === 48);
    expect(sender.message(id)).toMatchObject({ status: 'delivered', recipientCount: 49 });
    contents.push(await readers[0].read(id));

    expect(contents.map(({ text }) => text)).toEqual(Array(49).fill('To all'));
    await Promise.all(readers.map((reader) => reader.settle()));
    await Promise.all(everyone.map((client) => client.settle()));
    expect(sender.message(id)).toMatchObject({ status: 'read', readCount: 49 });
    expect(await storedContent(world.server, id)).toEqual({ body: null, envelopes: [] });
    const secrets = new Set(everyone.flatMap((client) => Object.keys(client.storage().secrets)));
    expect(envelopes.filter(({ keyId }) => secrets.has(`key:${keyId}`))).toEqual([]);
    expect(everyone.filter((client) => client.message(id)?.envelope === 'sealed')).toEqual([]);
}, 180_000);
