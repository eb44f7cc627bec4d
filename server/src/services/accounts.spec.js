import { HINTS } from '@mayfly/protocol/events';
import { DAY_MS, HOUR_MS, MAX_DEVICES, MINUTE_MS } from '@mayfly/protocol/limits';

import { dumpDatabase, setPlan, storedContent } from '../../../testing/wire-storage.js';
import { NO_CONTENT, refusal, synced, tally, useServer } from '../../../testing/wire-suite.js';
import {
    connect,
    inTurn,
    must,
    newEmail,
    newKeys,
    newPair,
    newRegistration,
    signIn,
    signUp,
    signUpMany,
    times,
} from '../../../testing/wire.js';

const server = useServer();
const disconnection = ({ socket }) => new Promise((resolve) => socket.once('disconnect', resolve));
const patchContact = (client, { userId }, body) =>
    client.http('PATCH', `/contacts/${userId}`, body);

describe('profile', () => {
    test('a name is 40 characters as a person counts them', async () => {
        const client = await signIn(server);
        const rename = (displayName) => client.http('PATCH', '/me', { displayName });
        expect((await rename('👩‍👩‍👧'.repeat(40))).user.displayName).toBe('👩‍👩‍👧'.repeat(40));
        expect(await rename('م'.repeat(41))).toMatchObject({
            code: 'invalid',
            field: 'displayName',
            message: expect.stringContaining('40'),
        });
        expect((await rename('$email')).user.displayName).toBe('$email');
    });

    test('a request cannot set the plan', async () => {
        const { user } = await (
            await signIn(server)
        ).http('PATCH', '/me', { plan: 'premium', staff: true });
        expect(user).toMatchObject({ plan: 'free', staff: false });
    });

    test('theme and nicknames need premium, hide at expiry by the clock alone, and come back', async () => {
        const { sender: owner, recipient: friend } = await newPair(server);
        const decorate = () =>
            Promise.all([
                owner.http('PATCH', '/me', { themeId: 'night' }),
                patchContact(owner, friend, { nickname: 'Pal' }),
            ]);
        expect(tally(await decorate())).toEqual({ premium_required: 2 });
        await setPlan(server, owner.userId, {
            expiresAt: new Date(server.now().getTime() + DAY_MS),
        });
        expect(tally(await decorate())).toEqual({ ok: 2 });
        await server.advanceClock(HOUR_MS);
        const premium = await owner.sync();
        await server.advanceClock(DAY_MS);
        const lapsed = await owner.sync(premium.cursor);
        await setPlan(server, owner.userId);

        const decorated = {
            user: { plan: 'premium', themeId: 'night' },
            contacts: [{ nickname: 'Pal' }],
        };
        expect(premium).toMatchObject(decorated);
        expect(lapsed).toMatchObject({
            user: { plan: 'free', themeId: 'default' },
            contacts: [{ nickname: null }],
        });
        expect(await owner.sync(lapsed.cursor)).toMatchObject(decorated);
    });
});

describe('contacts', () => {
    test('are found by exact address, 200 look-ups an hour', async () => {
        const [client, friend] = [await signIn(server), await signUp(server, { name: 'Friend' })];
        const lookUp = (email) => client.http('POST', '/contacts', { email });
        expect((await lookUp(` ${friend.email.toUpperCase()}`)).contact).toEqual({
            id: friend.userId,
            displayName: 'Friend',
            email: friend.email,
            nickname: null,
            blocked: false,
        });
        expect((await friend.sync()).contacts).toEqual([]);
        expect(await lookUp(client.email)).toMatchObject(refusal('invalid'));
        const replies = await inTurn(10, () => times(20, () => lookUp(newEmail())));
        expect(tally(replies.flat())).toEqual({ not_found: 198, rate_limited: 2 });
        expect(await lookUp(friend.email)).toMatchObject(refusal('rate_limited'));
    });

    test('a blocked person cannot reach the blocker directly or add them, until unblocked', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const other = await signUp(server);
        const [shared, without] = [
            await sender.startGroup([recipient, other]),
            await sender.startGroup([other]),
        ];
        const draft = await sender.draft(conversationId);
        const attempts = () =>
            Promise.all([
                sender.call('message:send', draft),
                sender.call('keys:take', { conversationId, messageId: draft.id }),
                sender.http('POST', '/conversations', {
                    kind: 'direct',
                    memberIds: [recipient.userId],
                }),
                sender.http('POST', '/conversations', {
                    kind: 'group',
                    name: 'New',
                    memberIds: [recipient.userId],
                }),
                sender.http('POST', `/conversations/${without}/members`, {
                    userId: recipient.userId,
                }),
            ]);
        expect((await patchContact(recipient, sender, { blocked: true })).contact.blocked).toBe(
            true,
        );
        expect(tally(await attempts())).toEqual({ forbidden: 5 });
        expect((await sender.send(shared)).message.recipientCount).toBe(2);
        await must(patchContact(recipient, sender, { blocked: false }));
        expect(tally(await attempts())).toEqual({ ok: 5 });
    });

    test('someone known only from a group can be blocked, but their address stays hidden', async () => {
        const [creator, first, second, stranger] = await signUpMany(server, 4);
        await creator.startGroup([first, second]);
        expect((await patchContact(first, second, { blocked: true })).contact).toMatchObject({
            email: null,
            blocked: true,
        });
        expect(JSON.stringify(await first.sync())).not.toContain(second.email);
        expect(
            await first.http('POST', '/conversations', {
                kind: 'direct',
                memberIds: [second.userId],
            }),
        ).toMatchObject(refusal('not_found'));
        expect(await patchContact(first, stranger, { blocked: true })).toMatchObject(
            refusal('not_found'),
        );
    });
});

describe('devices', () => {
    test('registering again gives the same device and updates it, but never its key', async () => {
        const { sender, recipient } = await newPair(server);
        await server.advanceClock(MINUTE_MS);
        const { cursor } = await sender.sync();
        const again = await recipient.http('POST', '/devices', {
            ...recipient.registration,
            appVersion: '2.0.0',
            supportsShield: false,
        });
        expect(again.device).toMatchObject({
            id: recipient.deviceId,
            appVersion: '2.0.0',
            supportsShield: false,
        });
        expect((await sender.sync(cursor)).conversations[0].members[1].devices).toMatchObject([
            { supportsShield: false },
        ]);
        expect(await recipient.http('POST', '/devices', newRegistration())).toMatchObject(
            refusal('conflict'),
        );
        expect((await recipient.sync()).keysLeft).toBe(100);
    });

    test('an eleventh can remove one of the ten to make room', async () => {
        const email = newEmail();
        const [oldest] = await inTurn(MAX_DEVICES, () => signUp(server, { email, keys: 0 }));
        await server.advanceClock(HOUR_MS);
        const eleventh = await signIn(server, email);
        await expect(eleventh.register()).rejects.toMatchObject({ code: 'too_many_devices' });
        await must(eleventh.http('DELETE', `/devices/${oldest.deviceId}`));
        await eleventh.register();
        expect((await eleventh.sync()).user.devices).toHaveLength(MAX_DEVICES);
    });

    test('a removed device is cut off and loses its keys and envelopes; its owner still counts', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const lost = await signUp(server, { email: recipient.email });
        const { id, envelopes } = await sender.send(conversationId);
        await lost.uploadKeys({ oneTimeKeys: newKeys(1) });
        const { length: hints } = await sender.heard(HINTS.syncNeeded);
        await Promise.all([
            disconnection(lost),
            must(recipient.http('DELETE', `/devices/${lost.deviceId}`)),
        ]);

        expect(await lost.http('GET', '/sync')).toMatchObject(refusal('unauthorized'));
        await expect(connect(server, lost.token)).rejects.toMatchObject({ code: 'unauthorized' });
        expect((await storedContent(server, id)).envelopes).toEqual([envelopes[0]]);
        expect(await server.db.collection('keyRings').countDocuments({ _id: lost.deviceId })).toBe(
            0,
        );
        expect(
            await server.db.collection('pastKeys').countDocuments({ deviceId: lost.deviceId }),
        ).toBe(0);
        expect(await sender.heard(HINTS.syncNeeded)).toHaveLength(hints + 1);
        expect(await synced(sender, id)).toMatchObject({ status: 'delivered', recipientCount: 1 });
    });

    test('a message outlives the device that sent it', async () => {
        const { sender, recipient, conversationId } = await newPair(server);
        const { id } = await sender.send(conversationId);
        await must(sender.http('DELETE', `/devices/${sender.deviceId}`));
        expect(await synced(recipient, id)).toMatchObject({
            senderPublicKey: sender.registration.publicKey,
        });
        expect((await recipient.read(id)).ok).toBe(true);
    });

    test('a sync moves lastSeen', async () => {
        const device = await signUp(server);
        await server.advanceClock(DAY_MS);
        const { serverTime } = await device.sync();
        expect((await device.http('GET', '/me')).user.devices[0].lastSeen >= serverTime).toBe(true);
    });
});

test('deleting an account removes it, ends its messages, and in time leaves no trace', async () => {
    const { sender: leaver, recipient: friend, conversationId } = await newPair(server);
    const other = await signUp(server);
    await must(leaver.http('PATCH', '/me', { displayName: 'A name to forget' }));
    const groupId = await leaver.startGroup([friend, other]);
    const sent = [
        await leaver.send(conversationId),
        await leaver.send(groupId),
        await friend.send(conversationId),
    ];
    await must(patchContact(friend, leaver, { blocked: true }));
    const { cursor } = await friend.sync();
    await Promise.all([disconnection(leaver), must(leaver.http('DELETE', '/me'))]);

    expect(await leaver.http('GET', '/me')).toMatchObject(refusal('unauthorized'));
    expect(await Promise.all(sent.map(({ id }) => storedContent(server, id)))).toEqual([
        NO_CONTENT,
        NO_CONTENT,
        NO_CONTENT,
    ]);
    const changes = await friend.sync(cursor);
    expect(changes).toMatchObject({
        contacts: [],
        messages: [],
        goneContactIds: [leaver.userId],
        goneConversationIds: [conversationId],
        conversations: [
            {
                id: groupId,
                creatorId: friend.userId,
                formerMembers: [{ userId: leaver.userId, displayName: null }],
            },
        ],
    });
    expect(changes.goneMessageIds.sort()).toEqual([sent[0].id, sent[1].id].sort());
    expect(await dumpDatabase(server)).not.toMatch(new RegExp(`${leaver.email}|A name to forget`));

    // The group's history is the last place that knows the id.
    await must(friend.http('DELETE', `/conversations/${groupId}/members/${other.userId}`));
    await must(friend.http('DELETE', `/conversations/${groupId}/members/${friend.userId}`));
    await inTurn(3, async () => {
        await server.advanceClock(31 * DAY_MS);
        await server.sweep();
    });
    // A refill resets each device's count of who has taken its keys.
    await Promise.all([friend, other].map((each) => each.uploadKeys({ oneTimeKeys: newKeys(1) })));
    expect(await dumpDatabase(server)).not.toMatch(
        new RegExp(`${leaver.userId}|${leaver.deviceId}`),
    );
    expect((await signIn(server, leaver.email)).userId).not.toBe(leaver.userId);
});
