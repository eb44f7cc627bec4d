// The server holds no state, so a crash between two writes is the same as every later write failing.
// mongod's fail point stages that at each write of an operation in turn.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { OCTET_STREAM } from '@mayfly/protocol/attachments';
import { CALLS } from '@mayfly/protocol/events';
import { DAY_MS, MINUTE_MS } from '@mayfly/protocol/limits';

import { startMongod } from '../../../launcher/mongod.js';
import { storedAttachments } from '../../../testing/attachments.js';
import { startServer } from '../../../testing/server.js';
import { storedContent } from '../../../testing/wire-storage.js';
import { NO_CONTENT, refusal, synced } from '../../../testing/wire-suite.js';
import {
    connect,
    must,
    newKeys,
    newPair,
    newRegistration,
    randomBase64,
    signIn,
    signUp,
    signUpMany,
} from '../../../testing/wire.js';

const args = ['--setParameter', 'enableTestCommands=1'];
const WRITES = ['bulkWrite', 'insert', 'update', 'delete'];
const LARGE_BODY = 20_000;

let dataDir, mongod, server;

beforeAll(async () => {
    dataDir = await mkdtemp(join(tmpdir(), 'mayfly-crashes-'));
    mongod = await startMongod({ dataDir, args });
    server = await startServer({ env: { MONGODB_URL: mongod.url, LOG_LEVEL: 'debug' } });
});

afterAll(async () => {
    await server?.stop();
    await mongod.stop();
    await rm(dataDir, { recursive: true, force: true });
});

const failWrites = (mode, data) =>
    server.db.admin().command({
        configureFailPoint: 'failCommand',
        mode,
        data: { failCommands: WRITES, ...data },
    });

describe.each([
    ['before it', { errorCode: 8 }],
    ['after it, before its answer', { writeConcernError: { code: 64, errmsg: 'Staged' } }],
])('a crash at each write, %s', (_when, failure) => {
    /** `stage` resolves with `act`, to be cut short, and `check`, for after the next sweep. */
    const atEachWrite = async (stage) => {
        for (let skip = 0; ; skip += 1) {
            const { act, check } = await stage();
            const { count: before } = await failWrites({ skip }, failure);
            const reply = await act();
            const { count: after } = await failWrites('off');
            expect([undefined, 'unavailable']).toContain(reply.code);
            await server.advanceClock(MINUTE_MS);
            await server.sweep();
            await check(reply);
            if (after === before) {
                expect(skip).toBeGreaterThan(0);
                return;
            }
        }
    };

    test('a take that is repeated has cost one key', () =>
        atEachWrite(async () => {
            const { sender, recipient, conversationId } = await newPair(server, { keys: 5 });
            const messageId = randomUUID();
            return {
                act: () => sender.call(CALLS.takeKeys, { conversationId, messageId }),
                check: async () => {
                    await sender.send(conversationId, { id: messageId });
                    expect(await recipient.sync()).toMatchObject({ keysLeft: 4, spentKeyIds: [] });
                },
            };
        }));

    test('a send is stored whole or not at all, and once when repeated', () =>
        atEachWrite(async () => {
            const { sender, recipient, conversationId } = await newPair(server, { keys: 5 });
            const draft = await sender.draft(conversationId, { body: randomBase64(LARGE_BODY) });
            const whole = { body: draft.body, envelopes: draft.envelopes };
            return {
                act: () => sender.call(CALLS.send, draft),
                check: async ({ ok }) => {
                    expect(ok ? [whole] : [whole, NO_CONTENT]).toContainEqual(
                        await storedContent(server, draft.id),
                    );
                    await must(sender.call(CALLS.send, draft));
                    expect((await recipient.sync()).messages).toHaveLength(1);
                    expect((await recipient.read(draft.id)).body).toBe(draft.body);
                },
            };
        }));

    test('a read can be repeated with its claim, and a destroy strands no body', () =>
        atEachWrite(async () => {
            const { sender, recipient, conversationId } = await newPair(server, { keys: 5 });
            const { id: messageId, body } = await sender.send(conversationId, {
                body: randomBase64(LARGE_BODY),
            });
            const claimId = randomUUID();
            let read;
            return {
                act: async () => {
                    read = await recipient.read(messageId, claimId);
                    return read.ok ? recipient.call(CALLS.destroy, { messageId }) : read;
                },
                check: async () => {
                    if (!read.ok || (await synced(recipient, messageId))) {
                        expect((await recipient.read(messageId, claimId)).body).toBe(body);
                    } else {
                        expect(await storedContent(server, messageId)).toEqual(NO_CONTENT);
                    }
                },
            };
        }));

    test('an upload that is repeated adds its keys once', () =>
        atEachWrite(async () => {
            const { sender, recipient, conversationId } = await newPair(server, { keys: 5 });
            await sender.send(conversationId);
            const body = { oneTimeKeys: newKeys(3) };
            return {
                act: () => recipient.http('POST', '/devices/keys', body),
                check: async () => expect((await recipient.uploadKeys(body)).keysLeft).toBe(7),
            };
        }));

    test('an attachment that is tried again strands no blob', () =>
        atEachWrite(async () => {
            const { token } = await signUp(server, { keys: 0 });
            const _id = randomUUID();
            const upload = () =>
                fetch(`${server.url}/attachments?id=${_id}&mime=image/*&size=4`, {
                    method: 'POST',
                    headers: { Authorization: `Bearer ${token}`, 'Content-Type': OCTET_STREAM },
                    body: 'blob',
                }).then((response) => response.json());
            await must(upload());
            // As if the first try had died between storing its blob and recording that.
            await server.db
                .collection('attachments')
                .updateOne({ _id }, { $set: { state: 'uploading' } });
            return {
                act: upload,
                check: async () => {
                    await server.advanceClock(DAY_MS);
                    await server.sweep();
                    expect(await storedAttachments(server)).toEqual({ rows: [], blobs: [] });
                },
            };
        }));

    test('a registration is announced if it happened, and leaves one ring when repeated', () =>
        atEachWrite(async () => {
            const { sender, recipient } = await newPair(server, { keys: 0 });
            const [desktop, registration] = [
                await signIn(server, recipient.email),
                newRegistration(),
            ];
            await server.advanceClock(MINUTE_MS);
            const { cursor } = await sender.sync();
            return {
                act: () => desktop.http('POST', '/devices', registration),
                check: async () => {
                    await must(desktop.http('POST', '/devices', registration));
                    expect(
                        (await sender.sync(cursor)).conversations[0].members[1].devices,
                    ).toHaveLength(2);
                    expect(
                        await server.db
                            .collection('keyRings')
                            .countDocuments({ 'spare.id': registration.spareKey.id }),
                    ).toBe(1);
                },
            };
        }));

    test.each([
        ['member', (groupId, { userId }) => `/conversations/${groupId}/members/${userId}`],
        ['device', (_groupId, { deviceId }) => `/devices/${deviceId}`],
        ['account', () => '/me'],
    ])('removing a %s is undone or finished, with no retry', (kind, pathFor) =>
        atEachWrite(async () => {
            const [sender, leaver] = await signUpMany(server, 2, { keys: 1 });
            const groupId = await sender.startGroup([leaver]);
            const { id } = await sender.send(groupId, { body: randomBase64(LARGE_BODY) });
            return {
                act: () => leaver.http('DELETE', pathFor(groupId, leaver)),
                check: async ({ ok }) => {
                    const theirs = await leaver.http('GET', '/sync');
                    if (!ok && theirs.conversations?.length) {
                        expect((await leaver.read(id)).ok).toBe(true);
                        return;
                    }
                    const { conversations, contacts, messages } = await sender.sync();
                    expect(messages).toMatchObject([{ status: 'expired' }]);
                    expect(conversations[0].members.flatMap(({ devices }) => devices)).toHaveLength(
                        1,
                    );
                    expect(contacts).toHaveLength(kind === 'account' ? 0 : 1);
                    expect(await storedContent(server, id)).toEqual(NO_CONTENT);
                    expect(
                        await server.db
                            .collection('keyRings')
                            .countDocuments({ _id: leaver.deviceId }),
                    ).toBe(kind === 'member' ? 1 : 0);
                },
            };
        }),
    );
});

test('with mongod killed, calls are unavailable and never unauthorized, and nothing acknowledged is lost', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const desktop = await signUp(server, { email: recipient.email });
    const [opened, unread] = [await sender.send(conversationId), await sender.send(conversationId)];
    await must(recipient.read(opened.id));
    process.kill(mongod.pid, 'SIGKILL');
    await mongod.exited;

    const replies = await Promise.all([
        sender.http('GET', '/me'),
        recipient.read(unread.id),
        connect(server, sender.token).catch((error) => error.toReply()),
    ]);
    expect(replies).toMatchObject(replies.map(() => refusal('unavailable')));

    mongod = await startMongod({ dataDir, args });
    expect(await desktop.read(opened.id)).toEqual(refusal('gone'));
    expect((await desktop.read(unread.id)).body).toBe(unread.body);

    // By now the log, at its most talkative, has seen every kind of failure.
    const { email, token, registration } = recipient;
    const secrets = [
        email,
        token.split('.')[1],
        registration.publicKey,
        unread.body,
        unread.envelopes[0].ciphertext,
    ];
    expect(server.output()).toContain('ERROR');
    expect(secrets.filter((secret) => server.output().includes(secret))).toEqual([]);
    expect(server.output()).not.toMatch(
        /@example\.com|[0-9a-f]{8}-[0-9a-f]{4}-|[A-Za-z0-9+/]{43}=/,
    );
});
