import { HOUR_MS, MAX_DEVICES } from '@mayfly/protocol/limits';

import { expect, test } from './people.js';
import { Person } from './person.js';

test('the sign-in form explains each mistake, and keeps what was typed', async ({ people }) => {
    const person = await people.arrive();
    const [address, code] = [person.field('E-mail address'), person.field('6-digit code')];
    await expect(person.text('with code 000000')).toBeVisible();

    await address.fill('not an address');
    await address.press('Enter');
    await expect(person.page.getByRole('alert')).toContainText('like name@example.com');

    // The offline banner has an icon, so its font must have come while there was a network.
    await expect
        .poll(() => person.page.evaluate(() => [...document.fonts].map(({ status }) => status)))
        .toContain('loaded');
    await person.context.setOffline(true);
    await address.fill(person.email.toUpperCase());
    await person.button('Continue').click();
    await expect(person.text('Offline.')).toBeVisible();
    await person.context.setOffline(false);
    await expect(person.text('Offline.')).toHaveCount(0);
    await person.button('Continue').click();
    await expect(person.text(person.email)).toBeVisible();

    await code.fill('123456');
    await expect(person.page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
    await expect(code).toHaveValue('123456');

    await code.fill(' 000 000 ');
    await expect(person.field('Your name')).toBeVisible();
});

test('a name of 40 emoji or Arabic letters is accepted, and 41 refused with the reason', async ({
    people,
}) => {
    const person = await people.arrive();
    const name = person.field('Your name');
    const tryName = async (character, submit) => {
        await name.fill(character.repeat(41));
        await submit();
        await expect(person.text('A name can be at most 40 characters.')).toBeVisible();
        await expect(person.text('41 / 40')).toBeVisible();
        await name.fill(character.repeat(40));
        await submit();
        await expect(name).toHaveCount(0);
        await person.goTo('Settings');
        await expect(person.row('Change your name')).toContainText(character.repeat(40));
    };
    await person.requestCode();
    await person.field('6-digit code').fill('000000');

    await tryName('👩‍👩‍👧‍👦', () => person.button('Start messaging').click());
    await person.row('Change your name').click();
    await tryName('بَ', () => person.confirm('Save'));
});

test('signing out warns of unread and unsent messages, and can be done offline', async ({
    people,
}) => {
    const [person, other] = await Promise.all([people.signIn(), people.headless()]);
    await person.startConversation(other);
    await other.send(await other.until(({ conversations }) => Object.keys(conversations)[0]), 'hi');
    await expect(person.sealed).toHaveCount(1);
    await person.context.setOffline(true);
    await person.write('never sent');
    await person.field('Message').fill('a draft');

    await person.goTo('Settings');
    await person.button('Sign out').click();
    await expect(person.dialog).toContainText('1 unread message can never be opened');
    await expect(person.dialog).toContainText('1 unsent message will be lost');
    await person.confirm('Sign out');
    await expect(person.dialog).toContainText("Can't reach the server");
    await person.confirm('Erase anyway');

    await person.context.setOffline(false);
    await person.signIn();
    await person.openConversation('Sender');
    await expect(person.field('Message')).toHaveValue('');
    await expect(person.sealed.or(person.outgoing)).toHaveCount(0);
});

test('at the limit of devices, removing one finishes signing in', async ({ people, server }) => {
    const { email } = await people.headless();
    for (let count = 1; count < MAX_DEVICES; count += 1) {
        await people.headless({ email });
    }
    // Those sign-ins used the hour's allowance of codes. The clock goes back for the next test.
    await server.advanceClock(HOUR_MS);
    const person = await people.arrive({ email });
    await person.requestCode();
    await person.field('6-digit code').fill('000000');
    await expect(person.text('Too many devices')).toBeVisible();
    await server.advanceClock(-HOUR_MS);

    await expect(person.row('Remove iPhone')).toHaveCount(MAX_DEVICES);
    await person.row('Remove iPhone').first().click();
    await person.confirm('Remove');
    await person.untilConnected();
});

test('one tab is active at a time, and another can take over', async ({ people, server }) => {
    const first = await people.signIn();
    const second = new Person(await first.context.newPage());
    await second.page.goto(server.url);
    await expect(second.text('Mayfly is open in another tab')).toBeVisible();

    await second.button('Use here').click();
    await second.untilConnected();
    await expect(first.text('Mayfly is open in another tab')).toBeVisible();
});
