import { TRIAL_DAYS } from '@mayfly/protocol/billing';
import { DAY_MS, SECOND_MS } from '@mayfly/protocol/limits';

import { PALETTES } from '../client/src/screens/parts/palettes.js';
import { expect, test } from './people.js';
import { openSetting, startTrial } from './supporting.js';

// These tests move the server's clock, so they share it with no other file.
test.use({ serverEnv: { LOG_LEVEL: 'warn' } });

const LONG_PRESS = { delay: 800 };

const premiumPair = async (people) => {
    const { sender, recipient } = await people.pair();
    await startTrial(sender);
    await sender.openConversation(recipient.name);
    return { sender, recipient };
};

const expectNoRetract = async (sender) => {
    await sender.outgoing.first().click(LONG_PRESS);
    await expect(sender.dialog).toBeVisible();
    await expect(sender.button('Retract')).toHaveCount(0);
    await sender.confirm('Close');
};

test('check 5: a premium sender retracts an unread message', async ({ people }) => {
    const { sender, recipient } = await premiumPair(people);
    await sender.send('Sent too soon');
    await expect(recipient.sealed).toHaveCount(1);
    await sender.outgoing.first().click(LONG_PRESS);
    await sender.button('Retract').click();
    await expect(recipient.sealed).toHaveCount(0);
    await expect(sender.outgoing.first()).toContainText(/retracted/i);
});

test('check 6: a message that has been read offers no Retract', async ({ people }) => {
    const { sender, recipient } = await premiumPair(people);
    await sender.send('Too late');
    expect(await recipient.read()).toBe('Too late');
    await expect(sender.outgoing.first()).toContainText(/\bread\b/i, { useInnerText: true });
    await expectNoRetract(sender);
});

test('check 11: once the trial is used, the paywall shows no trial button', async ({
    people,
    server,
}) => {
    const user = await people.signIn();
    await startTrial(user);
    await expect(user.button('Start free trial')).toHaveCount(0);

    await server.advanceClock(TRIAL_DAYS * DAY_MS);
    await user.page.reload();
    await user.untilConnected();
    await openSetting(user, /^Subscription/);
    await expect(user.text(/Premium ended on/)).toBeVisible();
    await expect(user.row(/^Monthly.*no charge/)).toBeVisible();
    await expect(user.button('Start free trial')).toHaveCount(0);
    await user.button('Restore purchases').click();
    await expect(user.text('This account has no purchase to restore.')).toBeVisible();
});

test('expiry takes the theme, nicknames and Retract from a running app, and renewing brings them back', async ({
    people,
    server,
}) => {
    const [sender, recipient] = await Promise.all([
        people.signIn(),
        people.headless({ name: 'Recipient' }),
    ]);
    await startTrial(sender);
    await openSetting(sender, /^Theme/);
    await sender.page.getByRole('radio', { name: 'Night' }).click();
    await sender.startConversation(recipient);
    await sender.send('Still unread');
    await sender.openInfo();
    await sender.row(/^Nickname/).click();
    await sender.field('Nickname').fill('Nicky');
    await sender.confirm('Save');
    await expect(sender.dialog).toHaveCount(0);
    await sender.back();

    const expectLook = async (name, themeId) => {
        const ink = Buffer.from(PALETTES[themeId].colors.onSurface.slice(1), 'hex').join(', ');
        await expect(sender.text(name, { exact: true })).toHaveCSS('color', `rgb(${ink})`);
    };
    await expectLook('Nicky', 'night');

    // The app learns the server's time from a sync, and then has to notice the end by itself.
    const { expiresAt } = await server.db.collection('users').findOne({ email: sender.email });
    await server.advanceClock(expiresAt - server.now() - 3 * SECOND_MS);
    await recipient.messenger.account.updateProfile({ displayName: 'Renamed' });
    await expectLook('Renamed', 'default');
    await expectNoRetract(sender);
    await openSetting(sender, /^Theme/);
    await expect(sender.page.getByRole('radio')).toHaveText([/Default/]);

    await sender.row('More themes with Premium').click();
    await sender.row(/^Monthly/).click();
    await sender.openConversation('Nicky');
    await expectLook('Nicky', 'night');
    await sender.outgoing.first().click(LONG_PRESS);
    await expect(sender.button('Retract')).toBeVisible();
});
