import { CALLS, HINTS } from '@mayfly/protocol/events';
import { DAY_MS, MESSAGE_LIFETIME_MS } from '@mayfly/protocol/limits';

import { setPlan, storedContent } from '../../../testing/wire-storage.js';
import { NO_CONTENT, refusal, synced, useServer } from '../../../testing/wire-suite.js';
import { must, newPair, signUp, signUpMany } from '../../../testing/wire.js';

const server = useServer();
const retract = (client, messageId) => client.call(CALLS.retract, { messageId });

const premiumPair = async (plan) => {
    const pair = await newPair(server);
    await setPlan(server, pair.sender.userId, plan);
    return pair;
};

test('a retract ends the message for everyone, online or not, and can be repeated', async () => {
    const [sender, online, offline] = await signUpMany(server, 3);
    await setPlan(server, sender.userId);
    const { id, envelopes } = await sender.send(await sender.startGroup([online, offline]));
    const { cursor } = await offline.sync();
    offline.socket.close();

    const reply = await retract(sender, id);
    expect(reply.message).toMatchObject({ id, status: 'retracted', readCount: 0 });
    expect(await retract(sender, id)).toEqual(reply);
    expect(await online.heard(HINTS.messageRetracted)).toMatchObject([{ messageId: id }]);
    expect(await online.read(id)).toEqual(refusal('gone'));
    expect(await offline.sync(cursor)).toMatchObject({
        messages: [],
        goneMessageIds: [id],
        spentKeyIds: [envelopes[1].keyId],
    });
    expect(await storedContent(server, id)).toEqual(NO_CONTENT);
});

test('one read in a group is enough to stop a retract, even if the reader has left', async () => {
    const [sender, reader, other] = await signUpMany(server, 3);
    await setPlan(server, sender.userId);
    const conversationId = await sender.startGroup([reader, other]);
    const { id } = await sender.send(conversationId);
    await must(reader.read(id));
    await must(reader.http('DELETE', `/conversations/${conversationId}/members/${reader.userId}`));
    expect(await retract(sender, id)).toEqual(refusal('already_read'));
    expect((await other.read(id)).ok).toBe(true);
});

test("opening the sender's own copy does not stop a retract", async () => {
    const { sender, conversationId } = await premiumPair();
    const desktop = await signUp(server, { email: sender.email });
    const { id } = await sender.send(conversationId);
    await must(desktop.read(id));
    expect((await retract(sender, id)).ok).toBe(true);
    expect(await desktop.heard(HINTS.messageRetracted)).toHaveLength(1);
    expect(await storedContent(server, id)).toEqual(NO_CONTENT);
});

test('it needs premium at the moment of the call', async () => {
    const { sender, recipient, conversationId } = await premiumPair({
        expiresAt: new Date(server.now().getTime() + DAY_MS),
    });
    const [first, second] = [await sender.send(conversationId), await sender.send(conversationId)];
    await must(retract(sender, first.id));
    await server.advanceClock(DAY_MS);
    expect(await retract(sender, second.id)).toEqual(refusal('premium_required'));
    expect((await retract(sender, first.id)).ok).toBe(true);
    expect(await synced(recipient, second.id)).toMatchObject({ envelope: 'sealed' });
});

test('only the sender can retract, and not after expiry', async () => {
    const { sender, recipient, conversationId } = await premiumPair();
    await setPlan(server, recipient.userId);
    const { id } = await sender.send(conversationId);
    expect(await retract(recipient, id)).toEqual(refusal('not_found'));
    await server.advanceClock(MESSAGE_LIFETIME_MS);
    expect(await retract(sender, id)).toEqual(refusal('gone'));
});
