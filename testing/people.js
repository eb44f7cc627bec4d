import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { KEY_REFILL_AT } from '@mayfly/protocol/limits';

import { createMessenger } from '../client/src/messaging/messenger.js';
import { unaccepted } from '../client/src/messaging/pins.js';
import { selectTimeline } from '../client/src/messaging/views/timeline.js';
import { createHeadlessPorts } from './headlessPorts.js';
import { createLine } from './line.js';

// Only a failing test waits this long.
const PATIENCE_MS = 45_000;
const POLL_MS = 5;
const running = new Set();

/** Resolves to the first truthy `predicate(state)` of a zustand store. */
export const until = (store, predicate, patienceMs = PATIENCE_MS) =>
    new Promise((resolve, reject) => {
        const gaveUp = new Error(`Gave up waiting for ${predicate}`);
        const timer = setTimeout(() => finish(reject, gaveUp), patienceMs);
        const finish = (settle, value) => {
            clearTimeout(timer);
            unsubscribe();
            settle(value);
        };
        const check = (state) => {
            const value = predicate(state);
            if (value) {
                finish(resolve, value);
            }
        };
        const unsubscribe = store.subscribe(check);
        check(store.getState());
    });

/** For what no store announces. It looks only after work that is under way has had a turn. */
export const poll = async (isDone) => {
    const gaveUp = new Error(`Gave up waiting for ${isDone}`);
    const deadline = performance.now() + PATIENCE_MS;
    do {
        await sleep(POLL_MS);
        if (performance.now() > deadline) {
            throw gaveUp;
        }
    } while (!isDone());
};

const findMessage = ({ messages }, id) => Object.values(messages).find((each) => each[id])?.[id];

/** One device running the real client rules against `server`, not yet signed in. */
export const createClient = (server, { ports: extraPorts, ...options } = {}) => {
    const line = createLine(server.url);
    const ports = { ...createHeadlessPorts(options), network: line.network, ...extraPorts };
    const messenger = createMessenger(ports);
    const state = messenger.store.getState;

    const client = {
        messenger,
        ports,
        line,
        state,
        until: (predicate) => until(messenger.store, predicate),
        timeline: (conversationId) => selectTimeline(state(), conversationId),
        message: (id) => findMessage(state(), id),

        /** Waits for the message to be here and, if `predicate` is given, to satisfy it. */
        receive: (id, predicate = () => true) =>
            client.until(
                () => client.message(id) && predicate(client.message(id)) && client.message(id),
            ),

        /** Sends a text and resolves to its id once the server has it. */
        send: async (conversationId, text) => {
            const id = await messenger.outbox.sendText(conversationId, text);
            await client.until(({ outbox }) => !outbox.some((entry) => entry.id === id));
            return id;
        },

        /** Taps the bubble, and resolves to the Reader once it has opened, failed or closed. */
        openReader: async (messageId) => {
            const reader = messenger.reading.begin({ messageId });
            reader.proceed();
            await until(reader.store, ({ phase }) => !['explaining', 'preparing'].includes(phase));
            return reader;
        },

        /** Opens and closes Reader. Resolves to the content, or throws what Reader would show. */
        read: async (messageId) => {
            const reader = await client.openReader(messageId);
            const { content, error } = reader.store.getState();
            reader.release();
            if (error) {
                throw error;
            }
            return content;
        },

        untilNothingIsOwed: () =>
            poll(
                () =>
                    !Object.keys(ports.records.values).some((name) =>
                        /^(receipt:|keyUpload)/.test(name),
                    ),
            ),

        untilCached: (conversationId) =>
            poll(() => ports.records.values[`conversation:${conversationId}`]),

        /** Resolves once this device is online, has synced, and owes the server nothing. */
        settle: async () => {
            await client.until(({ connection }) => connection === 'online');
            await client.untilNothingIsOwed();
            await messenger.refresh();
            await client.until(({ keysLeft }) => keysLeft > KEY_REFILL_AT);
            await client.untilNothingIsOwed();
        },

        /** Taps "accept" on every new device that this one has been told of. */
        acceptNewDevices: async () => {
            for (const userId of Object.keys(state().trust)) {
                await messenger.trust.accept(userId, unaccepted(state().trust[userId]));
            }
        },

        /** A copy of all that the device has stored. */
        storage: () => ({
            records: { ...ports.records.values },
            secrets: { ...ports.secrets.values },
        }),

        /** As if the app were killed: nothing under way gets to finish. */
        stop: () => {
            messenger.stop();
            running.delete(client);
        },

        start: async () => {
            running.add(client);
            await messenger.start();
        },

        restart: async () => {
            await client.start();
            await client.until(({ synced }) => synced);
        },
    };
    return client;
};

/** Signs a new device in. It belongs to a new person unless `email` is given. */
export const signIn = async (server, { name = 'Sender', email, ...options } = {}) => {
    const client = createClient(server, options);
    client.email = email ?? `${randomUUID()}@example.com`;
    await client.start();
    const { account } = client.messenger;
    await account.requestCode(client.email);
    await account.signIn(client.email, '000000');
    if (client.state().phase === 'needsProfile') {
        await account.updateProfile({ displayName: name });
    }
    await client.until(({ synced, keysLeft }) => synced && keysLeft > KEY_REFILL_AT);
    client.id = client.state().user.id;
    client.deviceId = client.state().deviceId;
    return client;
};

const untilAllHave = async (clients, id) => {
    await Promise.all(
        clients.map((client) => client.until(({ conversations }) => conversations[id])),
    );
    return id;
};

/** Resolves to the id of the two people's direct conversation, once both have it. */
export const startDirect = async (from, to) => {
    await from.messenger.contacts.addByEmail(to.email);
    return untilAllHave([from, to], await from.messenger.conversations.startDirect(to.id));
};

export const startGroup = async (creator, others, name = 'Group') => {
    for (const { email } of others) {
        await creator.messenger.contacts.addByEmail(email);
    }
    const id = await creator.messenger.conversations.createGroup(
        name,
        others.map((each) => each.id),
    );
    return untilAllHave([creator, ...others], id);
};

export const stopEveryone = () => [...running].forEach((client) => client.stop());
