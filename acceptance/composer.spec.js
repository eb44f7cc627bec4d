import { DAY_MS, MAX_TEXT_CHARS } from '@mayfly/protocol/limits';

import { expect, test } from './people.js';

/** A browser in conversation with a phone. */
const chat = async (people, options) => {
    const [sender, recipient] = await Promise.all([
        people.signIn(options),
        people.headless({ name: 'Recipient' }),
    ]);
    await sender.startConversation(recipient);
    const readNext = async () => {
        const id = await recipient.until(({ messages }) =>
            Object.values(messages).flatMap(Object.keys).at(0),
        );
        return (await recipient.read(id)).text;
    };
    return { sender, recipient, readNext, input: sender.field('Message') };
};

test('the composer asks that nothing be learnt or checked, and Enter sends', async ({ people }) => {
    const { sender, readNext, input } = await chat(people);
    await expect(input).toHaveAttribute('spellcheck', 'false');
    await expect(input).toHaveAttribute('autocorrect', 'off');
    await expect(input).toHaveAttribute('autocomplete', 'off');

    await input.fill('  \n ');
    await input.press('Enter');
    await expect(sender.button('Send')).toBeDisabled();

    await input.fill('one');
    await input.press('Shift+Enter');
    await input.pressSequentially('two');
    await input.press('Enter');
    await expect(input).toHaveValue('');
    await expect(input).toBeFocused();
    expect(await readNext()).toBe('one\ntwo');
    await expect(sender.outgoing).toHaveCount(1);
});

test('a text past the limit is kept and refused, and one at the limit arrives whole', async ({
    people,
}) => {
    const { sender, readNext, input } = await chat(people);
    const longest = '🦋'.repeat(MAX_TEXT_CHARS);
    await input.fill(`${longest}!`);
    await expect(sender.text('A message can be at most 4,000 characters.')).toBeVisible();
    await expect(sender.text('4,001 / 4,000')).toBeVisible();
    await input.press('Enter');
    await input.press('Backspace');
    await expect(sender.outgoing).toHaveCount(0);

    await sender.button('Send').click();
    expect(await readNext()).toBe(longest);
});

test("a draft outlives the browser's Back button, which shows no address", async ({
    people,
    server,
}) => {
    const { sender, input } = await chat(people);
    await input.fill('half a thought');
    await sender.openInfo();
    await expect(sender.text('Key fingerprints')).toBeVisible();
    expect(sender.page.url()).toBe(`${server.url}/`);

    await sender.page.goBack();
    await expect(input).toBeVisible();
    await sender.page.goBack();
    await expect(sender.inboxRow('Recipient')).toContainText('Draft');
    await sender.inboxRow('Recipient').click();
    await expect(input).toHaveValue('half a thought');
});

test('the sender sees the weakest protection, and who has no device', async ({ people }) => {
    const { sender, recipient } = await chat(people);
    await expect(sender.text('Screenshots are blocked')).toBeVisible();

    const { email } = recipient;
    const browser = await people.headless({ email, platform: 'desktop', supportsShield: false });
    await expect(sender.text('screenshots cannot be blocked')).toBeVisible();

    await browser.messenger.account.signOut();
    await recipient.messenger.account.signOut();
    await expect(sender.text("This person hasn't finished signing up.")).toBeVisible();
    await expect(sender.field('Message')).toHaveCount(0);
});

test('a message that has waited over 7 days goes only if its sender says so', async ({
    people,
}) => {
    const { sender, readNext } = await chat(people);
    await sender.context.setOffline(true);
    await sender.write('still true?');
    await expect(sender.outgoing).toContainText('Waiting for network');

    await sender.page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
    await sender.context.setOffline(false);
    await expect(sender.outgoing).toContainText('It has waited over 7 days');
    await sender.button('Send anyway').click();
    expect(await readNext()).toBe('still true?');
});
