import { backUp } from '../testing/backups.js';
import { expect, test } from './people.js';

test('after a restore a code unlocks the device, which keeps its keys and its outbox', async ({
    people,
    server,
}) => {
    const [person, friend] = await Promise.all([people.signIn(), people.headless()]);
    await person.startConversation(friend);
    const restore = await backUp(server);
    await server.kill();
    await person.write('Written during the outage');
    await restore();

    await friend.until(({ phase }) => phase === 'locked');
    await friend.messenger.account.requestCode(friend.email);
    await friend.messenger.account.unlock('000000');
    await friend.settle();

    await person.page.reload();
    await person.button('E-mail me a code').click();
    await person.field('6-digit code').fill('123456');
    await expect(person.text('That code is wrong')).toBeVisible();
    await person.field('6-digit code').fill('000000');
    await person.untilConnected();
    await person.openConversation('Sender');
    await expect(person.outgoing).toContainText('Delivered');

    // It would not open from a device with other keys.
    const id = await friend.until(
        ({ messages }) => Object.values(messages).flatMap(Object.keys)[0],
    );
    expect(await friend.read(id)).toMatchObject({ text: 'Written during the outage' });
});
