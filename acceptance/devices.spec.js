import { dumpDatabase } from '../testing/wire-storage.js';
import { expect, test } from './people.js';

test('opened on two devices at once, a message shows on exactly one', async ({ people }) => {
    const [sender, first] = await Promise.all([people.headless(), people.signIn({ name: 'Both' })]);
    const devices = [first, await people.signIn({ email: first.email })];
    const { id } = await sender.messenger.contacts.addByEmail(first.email);
    await sender.send(await sender.messenger.conversations.startDirect(id), 'only once');

    // A first Reader waits at its explanation, which lets both claim in the same instant.
    for (const device of devices) {
        await device.openConversation('Sender');
        await device.sealed.click();
        await expect(device.button('Open message')).toBeVisible();
    }
    await Promise.all(
        devices.map((device) => device.button('Open message').dispatchEvent('click')),
    );

    const outcomes = await Promise.all(
        devices.map(async (device) => {
            const shown = device.page.getByTestId('masked-text');
            await expect(shown.or(device.text('no longer available'))).toBeVisible();
            return (await shown.isVisible()) ? device.nextLine() : 'refused';
        }),
    );
    expect(outcomes.sort()).toEqual(['only once', 'refused']);
});

test("a contact's new device is announced, and a message waits for one tap", async ({ people }) => {
    const { sender, recipient } = await people.pair();
    await Promise.all([sender.openInfo(), recipient.openInfo()]);
    const digits = (person, whose) => person.page.getByTestId(`${whose}-digits`);
    const verified = await digits(recipient, 'my').textContent();
    expect(verified).toMatch(/^(\d{5}\s?){8}$/);
    await expect(digits(sender, 'their')).toHaveText(verified);
    await sender.button('Mark as verified').click();
    await expect(sender.text('Verified', { exact: true })).toBeVisible();
    await sender.back();

    const phone = await people.headless({ email: recipient.email, platform: 'android' });
    await expect(sender.page.getByRole('alert')).toContainText(
        'Recipient signed in on a new device (Android). The fingerprint that you verified has changed.',
    );
    await sender.write('to both');
    await expect(sender.outgoing).toContainText('On hold');
    await phone.settle();
    expect(Object.values(phone.state().messages).flatMap(Object.keys)).toEqual([]);

    await sender.button('Accept').click();
    await expect(sender.outgoing).toContainText('Delivered');
    await sender.openInfo();
    await expect(sender.text('Changed since you verified')).toBeVisible();
    await expect(digits(sender, 'their')).not.toHaveText(verified);
});

test("a new device on one's own account is announced, gets a copy, and can be removed", async ({
    people,
}) => {
    const [first, recipient] = await Promise.all([
        people.signIn(),
        people.headless({ name: 'Recipient' }),
    ]);
    const second = await people.signIn({ email: first.email });
    await expect(first.text('A new device (Web browser) signed in to your account')).toBeVisible();
    await first.button('That was me').click();

    await first.startConversation(recipient);
    await first.send('and a copy');
    await second.openConversation('Recipient');
    await second.outgoing.click();
    await second.row('Open your copy').click();
    await second.proceedInReader();
    expect(await second.nextLine()).toBe('and a copy');
    await second.closeReader();
    await expect(second.outgoing).toContainText('Delivered');
    await expect(second.outgoing).not.toContainText('Your copy');

    await first.goTo('Settings');
    await first.row('Devices').click();
    await first.row('Remove Web browser').click();
    await first.confirm('Remove');
    await expect(first.text('No other devices')).toBeVisible();
    await expect(second.text('This device was removed from your account')).toBeVisible();
});

test('a blocked person is refused with the reason, and can retry once unblocked', async ({
    people,
}) => {
    const { sender, recipient } = await people.pair();
    await recipient.openInfo();
    await recipient.button('Block').click();
    await recipient.confirm('Block');
    await recipient.back();
    await expect(recipient.text('Unblock this person to write to them.')).toBeVisible();

    await sender.write('unwanted');
    await expect(sender.outgoing).toContainText('Not sent');
    await sender.button('Discard').click();
    await expect(sender.outgoing).toHaveCount(0);
    await sender.write('sorry');
    await expect(sender.outgoing).toContainText('Not sent');

    await sender.goTo('Inbox');
    await expect(sender.inboxRow('Recipient')).toContainText('Not sent');
    await sender.button('New conversation').click();
    await sender.button('New group').click();
    await sender.pick(recipient);
    await sender.button('Next').click();
    await sender.field('Group name').fill('A way round');
    await sender.confirm('Create');
    await expect(sender.dialog.getByRole('alert')).toBeVisible();
    await sender.confirm('Cancel');

    await recipient.goTo('Settings');
    await recipient.row('Blocked people').click();
    await recipient.button('Unblock Sender').click();
    await expect(recipient.text('Nobody is blocked')).toBeVisible();
    await sender.openConversation('Recipient');
    await sender.button('Retry').click();
    await recipient.openConversation('Sender');
    expect(await recipient.read()).toBe('sorry');
});

test('deleting an account removes it, and its unread messages, everywhere', async ({
    people,
    server,
}) => {
    const { sender, recipient } = await people.pair();
    await sender.send('never to be read');
    await expect(recipient.sealed).toHaveCount(1);
    expect(await dumpDatabase(server)).toContain(sender.email);

    await sender.goTo('Settings');
    await sender.button('Delete account').click();
    await sender.confirm('Delete for good');
    await expect(sender.text('Your account has been deleted.')).toBeVisible();
    expect(await dumpDatabase(server)).not.toContain(sender.email);

    await recipient.button('Go to Inbox').click();
    await recipient.button('New conversation').click();
    await recipient.field('Name or e-mail address').fill(sender.email);
    await recipient.row('Find').click();
    await expect(recipient.text('Nobody uses Mayfly with that address.')).toBeVisible();
});
