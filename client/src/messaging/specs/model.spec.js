import { DAY_MS } from '@mayfly/protocol/limits';
import fc from 'fast-check';

import { createGroupModel } from '../../../../testing/groupModel.js';
import { startGroup } from '../../../../testing/people.js';
import { setPlan, storedContent } from '../../../../testing/wire-storage.js';
import { setUpWorld } from '../../../../testing/world.js';
import { selectConversation } from '../views/conversation.js';

const SEEDS = process.env.MODEL_SEEDS?.split(',').map(Number) ?? [2];
const STEPS = 90;
const PEOPLE = 4;
const WEIGHTS = { send: 6, read: 9, retract: 1, join: 2, leave: 1, signIn: 3, signOut: 2, wait: 2 };
const WAIT_MS = 16 * DAY_MS;

const world = setUpWorld();

const step = fc.record({
    action: fc.oneof(
        ...Object.entries(WEIGHTS).map(([name, weight]) => ({
            arbitrary: fc.constant(name),
            weight,
        })),
    ),
    who: fc.noBias(fc.nat(1000)),
    which: fc.noBias(fc.nat(1000)),
});

const pick = (items, choice) => items[choice % items.length];
const deviceIds = (devices) => devices.map(({ deviceId }) => deviceId).sort();

const setUp = async () => {
    const clients = await Promise.all(Array.from({ length: PEOPLE }, () => world.signIn()));
    const people = clients.map((client) => {
        client.person = { id: client.id, email: client.email, devices: [client] };
        return client.person;
    });
    for (const { id } of people) {
        await setPlan(world.server, id, { plan: 'premium', expiresAt: null });
    }
    const [creator, ...others] = clients;
    const group = await startGroup(creator, others.slice(0, 1));
    const model = createGroupModel(people.slice(0, 2));
    return { people, group, model, devices: () => people.flatMap(({ devices }) => devices) };
};

// Each does one thing to the real system and to the model, or gives false if it cannot be done now.
const ACTIONS = {
    send: async ({ model, group, devices }, { who }) => {
        const device = pick(devices().filter(model.canSend), who);
        if (!device) {
            return false;
        }
        const text = `Message ${model.messages.length}`;
        const id = await device.send(group, text);
        const { envelopes } = await storedContent(world.server, id);
        model.send(device, { id, text, envelopes });
    },

    read: async ({ model, devices }, { who, which }) => {
        const [device, message] = [pick(devices(), who), pick(model.messages.slice(-4), which)];
        if (!device || !message) {
            return false;
        }
        const outcome = await device.read(message.id).catch((error) => error);
        expect(outcome).toMatchObject(
            model.read(device, message) ? { text: message.text } : { code: 'gone' },
        );
    },

    retract: async ({ model }, { who, which }) => {
        const live = model.messages.filter(
            ({ status, senderLeft }) => status === 'delivered' && !senderLeft,
        );
        const message = pick(live, which);
        const device = message && pick(message.sender.devices, who);
        if (!device) {
            return false;
        }
        const refusal = await device.messenger.outbox.retract(message.id).catch(({ code }) => code);
        expect(refusal).toBe(model.retract(message) ? undefined : 'already_read');
    },

    join: async ({ model, group, people }, { who }) => {
        const person = pick(
            people.filter((each) => !model.members.includes(each)),
            who,
        );
        const [device] = model.creator().devices;
        if (!person || !device) {
            return false;
        }
        await device.messenger.contacts.addByEmail(person.email);
        await device.messenger.conversations.addMember(group, person.id);
        model.join(person);
    },

    leave: async ({ model, group }, { who }) => {
        const person = pick(model.members, who);
        if (model.members.length < 3 || person.devices.length === 0) {
            return false;
        }
        await person.devices[0].messenger.conversations.leave(group);
        model.leave(person);
    },

    signIn: async ({ people }, { who }) => {
        const person = pick(
            people.filter(({ devices }) => devices.length < 2),
            who,
        );
        if (!person) {
            return false;
        }
        person.devices.push(Object.assign(await world.addDevice(person), { person }));
    },

    signOut: async ({ model, devices }, { who }) => {
        const device = pick(devices(), who);
        if (!device) {
            return false;
        }
        await device.messenger.account.signOut();
        model.signOut(device);
        expect(device.storage()).toEqual({ records: {}, secrets: {} });
    },

    wait: async ({ model }) => {
        await world.server.advanceClock(WAIT_MS);
        await world.server.sweep();
        model.wait(WAIT_MS);
    },
};

const checkServer = async (message) => {
    const { body, envelopes } = await storedContent(world.server, message.id);
    expect(deviceIds(envelopes)).toEqual(deviceIds(message.holders));
    expect(body !== null).toBe(message.status === 'delivered');
};

const checkDevice = (device, { model, group }) => {
    const conversation = selectConversation(device.state(), group);
    expect(conversation !== null).toBe(model.members.includes(device.person));
    expect(Boolean(conversation?.isCreator)).toBe(model.creator() === device.person);
    const { secrets } = device.storage();

    for (const message of model.messages) {
        const seen = device.message(message.id);
        const holds = message.holders.includes(device);
        expect(seen?.envelope ?? 'none').toBe(holds ? 'sealed' : 'none');

        const envelope = message.envelopes.find(({ deviceId }) => deviceId === device.deviceId);
        expect(`key:${envelope?.keyId}` in secrets).toBe(holds);

        if (
            message.sender === device.person &&
            !message.senderLeft &&
            message.ageMs < 2 * WAIT_MS
        ) {
            expect(seen).toMatchObject({
                status: message.status,
                readCount: message.readers.length,
            });
            if (message.status === 'delivered' || message.status === 'read') {
                expect(seen.recipientCount).toBe(model.recipientCount(message));
            }
        }
    }
};

test.each(SEEDS)(
    'the promises hold after each step of random history %i',
    async (seed) => {
        const setting = await setUp();
        for (const each of fc.sample(step, { seed, numRuns: STEPS })) {
            if ((await ACTIONS[each.action](setting, each)) === false) {
                continue;
            }
            const devices = setting.devices();
            await Promise.all(devices.map((device) => device.untilNothingIsOwed()));
            await Promise.all(
                devices.map((device) => device.settle().then(device.acceptNewDevices)),
            );
            await Promise.all(setting.model.messages.map(checkServer));
            devices.forEach((device) => checkDevice(device, setting));
        }
        const endings = new Set(setting.model.messages.map(({ status }) => status));
        expect(endings.size).toBeGreaterThan(1);
    },
    180_000,
);
