// A bare client of the wire. The server cannot tell random bytes from keys and ciphertext, so this
// one seals nothing, and can do what the real client never would.
import { randomBytes, randomUUID } from 'node:crypto';

import { CALLS } from '@mayfly/protocol/events';
import { KEY_BYTES, KEY_STOCK, NONCE_BYTES } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { io } from 'socket.io-client';
import supertest from 'supertest';

// The sizes of a sealed envelope and of a short text's body.
const ENVELOPE_BYTES = 280;
const BODY_BYTES = 297;

export const times = (count, work) =>
    Promise.all(Array.from({ length: count }, (_, index) => work(index)));

export const inTurn = async (count, work) => {
    const results = [];
    for (let index = 0; index < count; index += 1) {
        results.push(await work(index));
    }
    return results;
};

export const randomBase64 = (size) => randomBytes(size).toString('base64');
export const newKey = () => ({ id: randomUUID(), publicKey: randomBase64(KEY_BYTES) });
export const newKeys = (count) => Array.from({ length: count }, newKey);
export const newEmail = () => `person-${randomUUID()}@example.com`;

export const newRegistration = () => ({
    publicKey: randomBase64(KEY_BYTES),
    platform: 'ios',
    appVersion: '1.0.0',
    supportsShield: true,
    spareKey: newKey(),
});

/** The reply, if it is not a refusal. */
export const must = async (replying) => {
    const reply = await replying;
    if (!reply.ok) {
        throw Refusal.fromReply(reply);
    }
    return reply;
};

/** Resolves with the reply's JSON, and its HTTP status as `status`. */
export const request = async (server, method, path, { token, body } = {}) => {
    const call = supertest(server.url)[method.toLowerCase()](path);
    const response = await (token ? call.auth(token, { type: 'bearer' }) : call).send(body);
    return { ...response.body, status: response.status };
};

/** A connected socket. A failed handshake rejects with its Refusal. */
export const connect = (server, token, options) =>
    new Promise((resolve, reject) => {
        const socket = io(server.url, {
            auth: { token },
            transports: ['websocket'],
            forceNew: true,
            reconnection: false,
            ...options,
        });
        socket.once('connect', () => resolve(socket.off('connect_error')));
        socket.once('connect_error', (error) => {
            socket.close();
            reject(error.data ? Refusal.fromReply(error.data) : error);
        });
    });

/** What `message:send` takes, with an envelope for each of the `devices` from `keys:take`. */
export const sealFor = (devices, fields) => ({
    type: 'text',
    body: randomBase64(BODY_BYTES),
    envelopes: devices.map(({ id, key }) => ({
        deviceId: id,
        keyId: key.id,
        nonce: randomBase64(NONCE_BYTES),
        ciphertext: randomBase64(ENVELOPE_BYTES),
    })),
    ...fields,
});

/** One sign-in. `http` and `call` resolve with any reply; the named steps throw on a refusal. */
export class WireClient {
    hints = [];

    constructor(server, { token, userId, email, deviceId = null }) {
        Object.assign(this, { server, token, userId, email, deviceId });
    }

    http(method, path, body) {
        return request(this.server, method, path, { token: this.token, body });
    }

    call(event, payload) {
        return this.socket.emitWithAck(event, payload);
    }

    async connect({ keepHints = true } = {}) {
        this.socket?.close();
        this.socket = await connect(this.server, this.token);
        if (keepHints) {
            this.socket.onAny((event, payload) => this.hints.push({ event, ...payload }));
        }
        return this;
    }

    /** The same device, connected to another process. */
    through(server) {
        return new WireClient(server, this).connect();
    }

    /** Hints of one kind so far. A round trip first lets those already sent arrive. */
    async heard(event) {
        await this.call('no such call', {});
        return this.hints.filter((hint) => hint.event === event);
    }

    async register({ keys = KEY_STOCK, keepHints, ...fields } = {}) {
        this.registration = { ...newRegistration(), ...fields };
        this.deviceId = (await must(this.http('POST', '/devices', this.registration))).device.id;
        await this.uploadKeys({ oneTimeKeys: newKeys(keys) });
        return this.connect({ keepHints });
    }

    /** After a restore. The server must have the fixed code. */
    async unlock() {
        await must(this.http('POST', '/auth/email', { email: this.email }));
        await must(this.http('POST', '/devices/unlock', { code: '000000' }));
        return this.connect();
    }

    uploadKeys(body) {
        return must(this.http('POST', '/devices/keys', body));
    }

    /** Every page of one sync, joined, with their number as `pages`. */
    async sync(since) {
        const joined = { pages: 0 };
        let after;
        do {
            const query = new URLSearchParams({ ...(since && { since }), ...(after && { after }) });
            const { next, ...page } = await must(this.http('GET', `/sync?${query}`));
            for (const [field, value] of Object.entries(page)) {
                joined[field] = Array.isArray(value) ? [...(joined[field] ?? []), ...value] : value;
            }
            joined.pages += 1;
            after = next;
        } while (after);
        return joined;
    }

    async #converse(people, fields) {
        await Promise.all(
            people.map(({ email }) => must(this.http('POST', '/contacts', { email }))),
        );
        const body = { memberIds: people.map(({ userId }) => userId), ...fields };
        return (await must(this.http('POST', '/conversations', body))).conversation.id;
    }

    /** Resolves with the conversation's id. */
    startDirect(person) {
        return this.#converse([person], { kind: 'direct' });
    }

    startGroup(people) {
        return this.#converse(people, { kind: 'group', name: 'Group' });
    }

    /** Takes keys, and resolves with a request for `message:send`. */
    async draft(conversationId, { id = randomUUID(), recipientIds, ...fields } = {}) {
        const { devices } = await must(
            this.call(CALLS.takeKeys, { conversationId, messageId: id, recipientIds }),
        );
        return sealFor(devices, { id, conversationId, ...fields });
    }

    /** Resolves with the request that was sent, and the server's `message`. */
    async send(conversationId, fields) {
        const draft = await this.draft(conversationId, fields);
        return { ...draft, message: (await must(this.call(CALLS.send, draft))).message };
    }

    read(messageId, claimId = randomUUID()) {
        return this.call(CALLS.read, { messageId, claimId });
    }

    async readAndDestroy(messageId) {
        await must(this.read(messageId));
        await must(this.call(CALLS.destroy, { messageId }));
    }
}

/** A token with no device yet. The server must have the fixed code. */
export const signIn = async (server, email = newEmail()) => {
    await must(request(server, 'POST', '/auth/email', { body: { email } }));
    const { token, user } = await must(
        request(server, 'POST', '/auth/verify', { body: { email, code: '000000' } }),
    );
    return new WireClient(server, { token, userId: user.id, email });
};

/** A connected device with a stock of keys. The `email` of an earlier one adds a device to it. */
export const signUp = async (server, { email, name, ...device } = {}) => {
    const client = await signIn(server, email);
    if (name) {
        await must(client.http('PATCH', '/me', { displayName: name }));
    }
    return client.register(device);
};

export const signUpMany = (server, count, options) => times(count, () => signUp(server, options));

/** Two people and their direct conversation. */
export const newPair = async (server, options) => {
    const [sender, recipient] = await signUpMany(server, 2, options);
    return { sender, recipient, conversationId: await sender.startDirect(recipient) };
};
