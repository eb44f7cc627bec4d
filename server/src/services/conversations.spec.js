import { randomUUID } from 'node:crypto';

import { CALLS, HINTS } from '@mayfly/protocol/events';
import { MAX_GROUP_MEMBERS, MESSAGE_LIFETIME_MS } from '@mayfly/protocol/limits';

import { storedContent } from '../../../testing/wire-storage.js';
import { NO_CONTENT, refusal, synced, useServer } from '../../../testing/wire-suite.js';
import { inTurn, must, newPair, signIn, signUp, signUpMany } from '../../../testing/wire.js';

const server = useServer();

const newGroup = async () => {
    const [creator, first, second] = await Promise.all(
        ['Creator', 'First', 'Second'].map((name) => signUp(server, { name })),
    );
    const id = await creator.startGroup([first, second]);
    const add = async ({ email, userId }, by = creator) => {
        await must(by.http('POST', '/contacts', { email }));
        return by.http('POST', `/conversations/${id}/members`, { userId });
    };
    const remove = ({ userId }, by = creator) =>
        by.http('DELETE', `/conversations/${id}/members/${userId}`);
    const rename = (name, by = creator) => by.http('PATCH', `/conversations/${id}`, { name });
    return { id, creator, first, second, add, remove, rename };
};
const conversationOf = async (client) => (await client.sync()).conversations[0];
const kindsOf = ({ events }) => events.map(({ kind }) => kind);

describe('making one', () => {
    test('a direct conversation makes each the contact of the other, and cannot be changed', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const { contacts, conversations } = await recipient.sync();
        expect(contacts).toMatchObject([
            { id: sender.userId, email: sender.email, blocked: false },
        ]);
        expect(conversations).toMatchObject([
            { id: conversationId, kind: 'direct', name: null, events: [] },
        ]);
        expect(conversations[0].members[0].devices).toEqual([
            {
                id: sender.deviceId,
                publicKey: sender.registration.publicKey,
                platform: 'ios',
                supportsShield: true,
            },
        ]);
        const path = `/conversations/${conversationId}`;
        expect(await sender.http('PATCH', path, { name: 'Ours' })).toMatchObject(
            refusal('forbidden'),
        );
        expect(await sender.http('DELETE', `${path}/members/${sender.userId}`)).toMatchObject(
            refusal('forbidden'),
        );
    });

    test("a group's id makes the call safe to repeat, for its members only", async () => {
        const { id, creator, first, second } = await newGroup();
        const body = { kind: 'group', id, name: 'Again', memberIds: [first.userId, second.userId] };
        expect((await creator.http('POST', '/conversations', body)).conversation).toEqual(
            await conversationOf(creator),
        );
        const stranger = await signUp(server);
        await must(stranger.http('POST', '/contacts', { email: first.email }));
        expect(
            await stranger.http('POST', '/conversations', { ...body, memberIds: [first.userId] }),
        ).toMatchObject(refusal('conflict'));
    });

    test('members must be contacts, other than the caller, and at most 49', async () => {
        const { first, second } = await newGroup();
        const create = (memberIds) =>
            first.http('POST', '/conversations', { kind: 'group', name: 'New', memberIds });
        expect(await create([second.userId])).toMatchObject(refusal('not_found'));
        expect(await create([first.userId])).toMatchObject(
            refusal('invalid', { field: 'memberIds' }),
        );
        expect(
            await create(Array.from({ length: MAX_GROUP_MEMBERS }, () => randomUUID())),
        ).toMatchObject(refusal('group_full'));
    });
});

describe('changing a group', () => {
    test('only its creator renames, adds and removes', async () => {
        const { first, second, add, remove, rename } = await newGroup();
        expect(await rename('Mine', first)).toMatchObject(refusal('forbidden'));
        expect(await add(await signUp(server), first)).toMatchObject(refusal('forbidden'));
        expect(await remove(second, first)).toMatchObject(refusal('forbidden'));
    });

    test('each change is one event, told live, and shown only from when the viewer joined', async () => {
        const { creator, first, second, add, remove, rename } = await newGroup();
        const late = await signUp(server);
        const { length: hints } = await first.heard(HINTS.syncNeeded);
        for (const change of [() => rename('Renamed'), () => add(late), () => remove(second)]) {
            await inTurn(2, () => must(change()));
        }
        expect(await first.heard(HINTS.syncNeeded)).toHaveLength(hints + 3);
        expect(await conversationOf(first)).toMatchObject({
            name: 'Renamed',
            events: [
                { kind: 'created' },
                { kind: 'renamed', name: 'Renamed', actorId: creator.userId },
                { kind: 'added', userId: late.userId },
                { kind: 'removed', userId: second.userId },
            ],
            formerMembers: [{ userId: second.userId, displayName: 'Second' }],
        });
        expect(kindsOf(await conversationOf(late))).toEqual(['added', 'removed']);
    });

    test('it keeps its last 100 events', async () => {
        const { first, rename } = await newGroup();
        await inTurn(102, (index) => must(rename(`Name ${index}`)));
        const { events } = await conversationOf(first);
        expect([events.length, events[0].name, events.at(-1).name]).toEqual([
            100,
            'Name 2',
            'Name 101',
        ]);
    });

    test('the longest-standing member takes over, and the last one out deletes it', async () => {
        const { id, creator, first, second, add, remove, rename } = await newGroup();
        await must(remove(first));
        await must(add(first));
        expect(await remove(creator)).toMatchObject({ ok: true, conversation: null });
        const conversation = await conversationOf(first);
        expect(conversation.members).toMatchObject([
            { userId: second.userId, role: 'creator' },
            { userId: first.userId, role: 'member' },
        ]);
        expect(kindsOf(conversation)).toEqual(['added', 'left', 'promoted']);
        expect(await rename('Back')).toMatchObject(refusal('not_found'));
        await must(remove(first, second));
        await must(remove(second, second));
        expect(await server.db.collection('conversations').findOne({ _id: id })).toBeNull();
    });
});

describe("a group's messages", () => {
    test('each member reads once; the body goes with the last envelope; only the sender learns who', async () => {
        const { id: conversationId, creator, first, second } = await newGroup();
        const { id, body, envelopes } = await creator.send(conversationId);
        await first.readAndDestroy(id);
        expect(await synced(creator, id)).toMatchObject({
            status: 'delivered',
            readCount: 1,
            recipientCount: 2,
            recipients: [
                { userId: first.userId, readAt: expect.any(String) },
                { userId: second.userId, readAt: null },
            ],
        });
        expect(await synced(second, id)).not.toHaveProperty('recipients');
        expect(await storedContent(server, id)).toEqual({ body, envelopes: [envelopes[1]] });
        await second.readAndDestroy(id);
        expect(await synced(creator, id)).toMatchObject({ status: 'read', readCount: 2 });
        expect(await storedContent(server, id)).toEqual(NO_CONTENT);
    });

    describe.each([
        ['leaves', ({ remove, second }) => remove(second, second)],
        ['is removed', ({ remove, second }) => remove(second)],
        [
            'loses their last device',
            ({ second }) => second.http('DELETE', `/devices/${second.deviceId}`),
        ],
        ['deletes their account', ({ second }) => second.http('DELETE', '/me')],
    ])('someone who %s', (_how, depart) => {
        test('stops counting on what they had not read, and still counts on what they had', async () => {
            const group = await newGroup();
            const { creator, first, second } = group;
            const [unread, readByOther, readByThem] = await inTurn(3, () => creator.send(group.id));
            const onlyTheirs = await creator.send(group.id, { recipientIds: [second.userId] });
            await first.readAndDestroy(readByOther.id);
            await must(second.read(readByThem.id));
            await must(depart(group));

            expect(await synced(creator, unread.id)).toMatchObject({
                status: 'delivered',
                readCount: 0,
                recipientCount: 1,
            });
            expect(await synced(creator, readByOther.id)).toMatchObject({
                status: 'read',
                readCount: 1,
                recipientCount: 1,
            });
            expect(await synced(creator, readByThem.id)).toMatchObject({
                status: 'delivered',
                readCount: 1,
                recipientCount: 2,
            });
            expect(await synced(creator, onlyTheirs.id)).toMatchObject({
                status: 'expired',
                recipientCount: 0,
            });
            expect(await storedContent(server, readByOther.id)).toEqual(NO_CONTENT);
            expect(await storedContent(server, onlyTheirs.id)).toEqual(NO_CONTENT);
            expect((await storedContent(server, readByThem.id)).envelopes).toEqual([
                readByThem.envelopes[0],
            ]);
        });
    });

    test('a removed member cannot read, send or see it, and gets nothing back by rejoining', async () => {
        const { id: conversationId, creator, second, add, remove } = await newGroup();
        const { id, envelopes } = await creator.send(conversationId);
        const [theirs, unsent] = [
            await second.send(conversationId),
            await second.draft(conversationId),
        ];
        const { cursor } = await second.sync();
        await must(remove(second));

        expect(await second.heard(HINTS.messageGone)).toMatchObject([{ messageId: id }]);
        expect(await second.call(CALLS.send, unsent)).toEqual(refusal('not_found'));
        expect(await second.sync(cursor)).toMatchObject({
            conversations: [],
            messages: [],
            goneConversationIds: [conversationId],
            goneMessageIds: [id],
            spentKeyIds: [envelopes[1].keyId],
        });
        expect((await creator.read(theirs.id)).ok).toBe(true);

        await must(add(second));
        expect(await second.read(id)).toEqual(refusal('gone'));
        expect(await second.sync(cursor)).toMatchObject({
            conversations: [{ id: conversationId }],
            messages: [],
            goneConversationIds: [],
        });
    });

    test('a member with no device is skipped, and the sender is told', async () => {
        const [[sender, reader], unfinished] = [await signUpMany(server, 2), await signIn(server)];
        const conversationId = await sender.startGroup([reader, unfinished]);
        const { message } = await sender.send(conversationId);
        expect(message).toMatchObject({ recipientCount: 1, skippedIds: [unfinished.userId] });
        await expect(
            sender.draft(conversationId, { recipientIds: [unfinished.userId] }),
        ).rejects.toMatchObject({ code: 'no_devices' });
    });

    test('a queued message goes out without whoever was removed or added meanwhile', async () => {
        const { id: conversationId, creator, first, second, add, remove } = await newGroup();
        const recipientIds = [first.userId, second.userId];
        const [fixed, open] = [
            await creator.draft(conversationId, { recipientIds }),
            await creator.draft(conversationId),
        ];
        const late = await signUp(server);
        await must(add(late));
        expect(await creator.call(CALLS.send, open)).toEqual(refusal('stale_keys'));
        await must(remove(second));
        expect(await creator.call(CALLS.send, fixed)).toEqual(refusal('stale_keys'));

        const { id, message } = await creator.send(conversationId, { id: fixed.id, recipientIds });
        expect(message).toMatchObject({ recipients: [{ userId: first.userId }], skippedIds: [] });
        expect(await late.read(id)).toEqual(refusal('not_found'));
    });

    test('a message that some have read still expires', async () => {
        const { id: conversationId, creator, first } = await newGroup();
        const { id } = await creator.send(conversationId);
        await first.readAndDestroy(id);
        await server.advanceClock(MESSAGE_LIFETIME_MS);
        await server.sweep();
        expect(await synced(creator, id)).toMatchObject({
            status: 'expired',
            readCount: 1,
            recipientCount: 2,
        });
    });
});
