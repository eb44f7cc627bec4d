import { backUp } from '../../../testing/backups.js';
import { storedContent } from '../../../testing/wire-storage.js';
import { NO_CONTENT, refusal, useServer } from '../../../testing/wire-suite.js';
import { must, newKey, newKeys, newPair, signIn, signUp } from '../../../testing/wire.js';

const server = useServer();

test('after a restore no old message opens, no old key is handed out, and devices start afresh', async () => {
    const { sender, recipient, conversationId } = await newPair(server, { keys: 0 });
    const oneTimeKeys = newKeys(3);
    await recipient.uploadKeys({ oneTimeKeys });
    const { id } = await sender.send(conversationId);
    await sender.draft(conversationId);
    const restore = await backUp(server);
    await recipient.readAndDestroy(id);
    const { cursor } = await recipient.sync();

    await restore();
    await Promise.all([sender.unlock(), recipient.unlock()]);

    expect(await recipient.read(id)).toEqual(refusal('gone'));
    expect(await storedContent(server, id)).toEqual(NO_CONTENT);
    await expect(sender.draft(conversationId)).rejects.toMatchObject({ code: 'no_devices' });
    const sync = await recipient.sync(cursor);
    expect(sync).toMatchObject({ full: true, messages: [], keysLeft: 0, spareKeyId: null });
    const oldKeys = [...oneTimeKeys, recipient.registration.spareKey];
    expect(sync.spentKeyIds.sort()).toEqual(oldKeys.map((key) => key.id).sort());

    const spareKey = newKey();
    await recipient.uploadKeys({ oneTimeKeys, spareKey });
    expect((await sender.send(conversationId)).envelopes).toMatchObject([{ keyId: spareKey.id }]);
});

test('a device that was removed after the backup can do nothing, and is sealed nothing', async () => {
    const { sender, recipient, conversationId } = await newPair(server);
    const stolen = await signUp(server, { email: recipient.email });
    const restore = await backUp(server);
    await must(recipient.http('DELETE', `/devices/${stolen.deviceId}`));

    await restore();
    await Promise.all([sender.unlock(), recipient.unlock()]);
    await recipient.uploadKeys({ spareKey: newKey() });

    await expect(stolen.connect()).rejects.toMatchObject({ code: 'device_locked' });
    for (const call of [
        ['GET', '/sync'],
        ['POST', '/devices', stolen.registration],
        ['POST', '/devices/keys', { spareKey: newKey() }],
        ['DELETE', `/devices/${recipient.deviceId}`],
        ['DELETE', '/me'],
    ]) {
        expect(await stolen.http(...call)).toEqual(refusal('device_locked', { status: 403 }));
    }
    // Its owner has just used this code.
    const guess = await stolen.http('POST', '/devices/unlock', { code: '000000' });
    expect(guess).toMatchObject(refusal('wrong_code'));
    const { envelopes } = await sender.send(conversationId);
    expect(envelopes).toMatchObject([{ deviceId: recipient.deviceId }]);
    const { user } = await recipient.sync();
    expect(user.devices.filter(({ locked }) => locked)).toMatchObject([{ id: stolen.deviceId }]);
});

test('a code or an unfinished sign-in from the backup no longer works', async () => {
    const unfinished = await signIn(server);
    const { email } = unfinished;
    await must(unfinished.http('POST', '/auth/email', { email }));

    const restore = await backUp(server);
    await restore();

    expect(await unfinished.http('GET', '/me')).toMatchObject(refusal('unauthorized'));
    const reuse = await unfinished.http('POST', '/auth/verify', { email, code: '000000' });
    expect(reuse).toMatchObject(refusal('wrong_code'));
});

test('an unlock whose reply was lost can be repeated', async () => {
    const device = await signUp(server);
    const restore = await backUp(server);
    await restore();
    await device.unlock();
    const repeat = await device.http('POST', '/devices/unlock', { code: '000000' });
    expect(repeat).toMatchObject({ ok: true });
});
