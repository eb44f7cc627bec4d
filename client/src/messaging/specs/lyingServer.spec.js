import { randomUUID } from 'node:crypto';

import { toBase64 } from '@mayfly/protocol/bytes';
import { MAX_KEYS_PER_SENDER } from '@mayfly/protocol/limits';
import nacl from 'tweetnacl';

import { startDirect, startGroup } from '../../../../testing/people.js';
import { setUpWorld } from '../../../../testing/world.js';
import { selectConversation } from '../views/conversation.js';
import { selectMe, selectPerson } from '../views/people.js';

// The server here is the real one, with its replies rewritten on their way to one client.
const world = setUpWorld();
const newKey = () => toBase64(nacl.box.keyPair().publicKey);
const ghostOf = (userId) => ({
    id: randomUUID(),
    userId,
    publicKey: newKey(),
    key: { id: randomUUID(), publicKey: newKey(), spare: false },
});

/** Rewrites each reply to `name`, and gives the names of all calls that the client makes. */
const lie = (client, name, rewrite) => {
    const calls = [];
    client.line.intercept = async (call, proceed) => {
        calls.push(call.name);
        const reply = await proceed();
        return call.name === name ? { ...reply, ...rewrite(reply) } : reply;
    };
    return calls;
};

const outcomeOfSending = async (sender, chat) => {
    await sender.messenger.outbox.sendText(chat, 'Secret');
    const { state, failure } = await sender.until(({ outbox }) =>
        outbox.find((entry) => entry.state !== 'queued'),
    );
    return failure?.code ?? state;
};

describe('nothing is sealed when the server', () => {
    test.each([
        [
            'adds a device to a contact',
            'needsTrust',
            (devices) => [...devices, ghostOf(devices[0].userId)],
        ],
        [
            "adds a device to the sender's account",
            'needsTrust',
            (devices, me) => [...devices, ghostOf(me)],
        ],
        ["swaps a contact's key", 'needsTrust', ([device]) => [{ ...device, publicKey: newKey() }]],
        [
            'adds a stranger',
            'unexpected_recipient',
            (devices) => [...devices, ghostOf(randomUUID())],
        ],
        [
            'gives a low-order one-time key',
            'bad_key',
            ([device]) => [
                { ...device, key: { ...device.key, publicKey: toBase64(new Uint8Array(32)) } },
            ],
        ],
    ])('%s', async (_lie, outcome, rewrite) => {
        const { sender, recipient, chat } = await world.pair();
        const calls = lie(sender, 'keys:take', ({ devices }) => ({
            devices: rewrite(devices, sender.id),
        }));

        expect(await outcomeOfSending(sender, chat)).toBe(outcome);

        expect(calls).not.toContain('message:send');
        const announced = [selectMe(sender.state()), selectPerson(sender.state(), recipient.id)];
        expect(announced.flatMap(({ newDevices }) => newDevices)).toHaveLength(
            Number(outcome === 'needsTrust'),
        );
    });

    test('brings back a device that was removed', async () => {
        const { sender, recipient, chat } = await world.pair();
        const [stolen] = recipient.state().user.devices;
        const desktop = await world.addDevice(recipient);
        await desktop.messenger.account.removeDevice(stolen.id);
        await sender.settle();
        await sender.acceptNewDevices();
        lie(sender, 'keys:take', ({ devices }) => ({
            devices: [...devices, { ...ghostOf(recipient.id), ...stolen }],
        }));

        expect(await outcomeOfSending(sender, chat)).toBe('needsTrust');
    });
});

describe('nothing is shown when the server', () => {
    const delivered = async () => {
        const people = await world.pair();
        const id = await people.sender.send(people.chat, 'Genuine');
        return { ...people, id, message: await people.recipient.receive(id) };
    };

    test("swaps the sender's key: the read is not even claimed, and accepting the key does not help", async () => {
        const { sender, recipient, id, message } = await delivered();
        await recipient.line.hint('message:new', {
            message: { ...message, revision: message.revision + 1, senderPublicKey: newKey() },
        });
        await expect(recipient.read(id)).rejects.toMatchObject({ code: 'untrusted_key' });
        await sender.settle();
        expect(sender.message(id).readCount).toBe(0);

        await recipient.acceptNewDevices();
        await expect(recipient.read(id)).rejects.toMatchObject({ code: 'tampered' });
    });

    test.each([
        ['a body', ({ body }) => ({ body })],
        ['a whole message', ({ body, envelope }) => ({ body, envelope })],
    ])('swaps %s for another from the same sender', async (_part, pick) => {
        const { sender, recipient, chat, id } = await delivered();
        const otherId = await sender.send(chat, 'Other');
        recipient.line.once('message:read', async (proceed, request) => ({
            ...(await proceed()),
            ...pick(await proceed({ ...request, messageId: otherId })),
        }));
        await expect(recipient.read(id)).rejects.toMatchObject({ code: 'tampered' });
    });

    test('moves a message to another conversation', async () => {
        const { sender, recipient, id, message } = await delivered();
        const conversationId = await startGroup(sender, [recipient]);
        await recipient.line.hint('message:new', {
            message: { ...message, revision: message.revision + 1, conversationId },
        });
        await expect(recipient.read(id)).rejects.toMatchObject({ code: 'tampered' });
    });

    test.each([
        ['a one-time key', 0],
        ['the spare key', MAX_KEYS_PER_SENDER],
    ])('replays a message that was read under %s', async (_key, earlier) => {
        const { sender, recipient, chat } = await world.pair();
        recipient.line.setOffline(true);
        for (let count = 0; count < earlier; count += 1) {
            await sender.send(chat, 'Earlier');
        }
        const id = await sender.send(chat, 'Once');
        recipient.line.setOffline(false);
        await recipient.settle();
        const message = recipient.message(id);
        let recorded;
        recipient.line.once('message:read', async (proceed) => (recorded = await proceed()));
        await recipient.read(id);
        await recipient.settle();

        await recipient.line.hint('message:new', { message });
        expect(recipient.message(id)).toBeUndefined();

        await recipient.restart();
        await recipient.line.hint('message:new', { message });
        recipient.line.once('message:read', () => recorded);
        await expect(recipient.read(id)).rejects.toMatchObject({ code: 'already_opened' });
    });
});

describe('when the server adds a person', () => {
    const addGhost = async (client) => {
        const ghost = ghostOf(randomUUID());
        const member = {
            userId: ghost.userId,
            displayName: 'Ghost',
            role: 'member',
            devices: [ghost],
        };
        const conversations = Object.values(client.state().conversations).map((each) => ({
            ...each,
            members: [...each.members, member],
        }));
        lie(client, 'sync', () => ({ conversations }));
        await client.messenger.refresh();
    };

    test('to a direct conversation, it is ignored', async () => {
        const { sender, chat } = await world.pair();
        const quiet = jest.spyOn(console, 'warn').mockImplementation(() => {});
        await addGhost(sender);
        quiet.mockRestore();
        expect(selectConversation(sender.state(), chat).others).toMatchObject([
            { name: 'Recipient' },
        ]);
    });

    test('to a group without saying so, a line says it anyway', async () => {
        const [creator, member] = await Promise.all([world.signIn(), world.signIn()]);
        const group = await startGroup(creator, [member]);
        await addGhost(creator);
        expect(creator.timeline(group).at(-1).text).toBe('Ghost joined');
    });
});

test('fingerprints differ when the server gives both people the same false key', async () => {
    const falseKey = newKey();
    const falsify = (person) => ({
        ...person,
        devices: person.devices.map((device) => ({ ...device, publicKey: falseKey })),
    });
    const [victim, contact] = await Promise.all([world.signIn(), world.signIn()]);
    // Both meet the false key first, so that neither has a pin to warn them.
    victim.stop();
    delete victim.ports.records.values[`pins:${victim.id}`];
    lie(victim, 'sync', ({ user }) => ({ user: falsify(user) }));
    await victim.restart();
    lie(contact, 'createConversation', ({ conversation }) => ({
        conversation: { ...conversation, members: conversation.members.map(falsify) },
    }));
    contact.line.hears = () => false;
    await startDirect(contact, victim);

    const seen = selectPerson(contact.state(), victim.id);
    expect(seen.devices).toMatchObject([{ publicKey: falseKey }]);
    expect(selectMe(victim.state()).fingerprint).not.toBe(seen.fingerprint);
});

test('a key that the server merely stops mentioning is kept', async () => {
    const { sender, recipient, chat } = await world.pair();
    const id = await sender.send(chat, 'Kept');
    lie(recipient, 'sync', () => ({ messages: [] }));
    await recipient.restart();
    expect(recipient.message(id)).toBeUndefined();

    lie(recipient, 'nothing');
    await recipient.restart();
    expect((await recipient.read(id)).text).toBe('Kept');
});
