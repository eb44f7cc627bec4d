import { DAY_MS, MINUTE_MS, SECOND_MS } from '@mayfly/protocol/limits';

import { idsOf, refusal, useServer } from '../../../testing/wire-suite.js';
import { inTurn, must, newPair, signUp, signUpMany, times } from '../../../testing/wire.js';

const server = useServer();
const lagging = useServer(() => ({ env: { MONGODB_URL: server.mongodbUrl } }));
const NOTHING = {
    contacts: [],
    conversations: [],
    messages: [],
    goneContactIds: [],
    goneConversationIds: [],
    goneMessageIds: [],
};

/** A cursor from which all that has happened so far is old news. */
const quietCursor = async (client) => {
    await server.advanceClock(MINUTE_MS);
    return (await client.sync()).cursor;
};

test('after the first, a sync lists only what has changed', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const [first] = await inTurn(2, () => sender.send(conversationId));
    const cursors = [await quietCursor(sender), await quietCursor(recipient)];
    expect(await sender.sync(cursors[0])).toMatchObject({ full: false, ...NOTHING });
    expect(await recipient.sync(cursors[1])).toMatchObject({ full: false, ...NOTHING });

    await recipient.readAndDestroy(first.id);
    const third = await sender.send(conversationId);
    expect(await sender.sync(cursors[0])).toMatchObject({
        ...NOTHING,
        messages: [{ id: first.id, status: 'read' }, { id: third.id }],
    });
    expect(await recipient.sync(cursors[1])).toMatchObject({
        ...NOTHING,
        messages: [{ id: third.id }],
        goneMessageIds: [first.id],
    });
});

test("a conversation changes when a member's name or devices do", async () => {
    const { sender, recipient } = await newPair(server);
    let cursor = await quietCursor(sender);
    await must(recipient.http('PATCH', '/me', { displayName: 'New' }));
    expect(await sender.sync(cursor)).toMatchObject({
        contacts: [{ displayName: 'New' }],
        conversations: [{ members: [{}, { displayName: 'New' }] }],
    });
    cursor = await quietCursor(sender);
    const desktop = await signUp(server, { email: recipient.email });
    expect(await sender.sync(cursor)).toMatchObject({
        contacts: [],
        conversations: [{ members: [{}, { devices: [{}, { id: desktop.deviceId }] }] }],
    });
});

test('a change made by a process whose clock is behind is not missed', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const cursor = await quietCursor(recipient);
    await lagging.advanceClock(server.now() - lagging.now() - 15 * SECOND_MS);
    const { id } = await (await sender.through(lagging)).send(conversationId);
    expect(idsOf((await recipient.sync(cursor)).messages)).toEqual([id]);
});

test('a cursor that is too old gets a full sync, and one that is no cursor a refusal', async () => {
    const { sender, conversationId } = await newPair(server);
    const cursor = await quietCursor(sender);
    await server.advanceClock(8 * DAY_MS);
    expect(await sender.sync(cursor)).toMatchObject({
        full: true,
        conversations: [{ id: conversationId }],
    });
    expect(await sender.http('GET', '/sync?since=yesterday')).toMatchObject(
        refusal('invalid', { field: 'since' }),
    );
    expect(await sender.http('GET', `/sync?after=${cursor}`)).toMatchObject(
        refusal('invalid', { field: 'after' }),
    );
});

describe('a large account', () => {
    let owner, senders, conversationIds, sent;

    beforeAll(async () => {
        [owner, ...senders] = await signUpMany(server, 4);
        conversationIds = await inTurn(120, (index) => senders[index % 3].startGroup([owner]));
        sent = (
            await inTurn(10, () =>
                times(120, (index) => senders[index % 3].send(conversationIds[index])),
            )
        ).flat();
    });

    test('is paged, with every item once', async () => {
        const { pages, conversations, messages } = await owner.sync();
        expect(pages).toBe(4);
        expect(idsOf(conversations)).toEqual(conversationIds.toSorted());
        expect(idsOf(messages)).toEqual(idsOf(sent));
    });

    test('changes between pages lose nothing, and a conversation still comes before its messages', async () => {
        const seen = { conversations: new Set(), messages: new Set() };
        const late = [];
        let page = {};
        do {
            page = await must(owner.http('GET', page.next ? `/sync?after=${page.next}` : '/sync'));
            page.conversations.forEach(({ id }) => seen.conversations.add(id));
            page.messages.forEach(({ id }) => seen.messages.add(id));
            expect(
                page.messages.filter(
                    ({ conversationId }) => !seen.conversations.has(conversationId),
                ),
            ).toEqual([]);
            if (page.next) {
                await must(senders[0].http('PATCH', '/me', { displayName: `Name ${late.length}` }));
                await must(owner.read(sent.at(-1 - late.length).id));
                late.push(await senders[0].send(await senders[0].startGroup([owner])));
            }
        } while (page.next);
        expect([...seen.messages]).toEqual(
            expect.arrayContaining(idsOf([...sent, ...late.slice(0, -1)])),
        );
        expect(idsOf((await owner.sync(page.cursor)).messages)).toContain(late.at(-1).id);
    });
});
