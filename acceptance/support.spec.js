import { STAFF, WITH_STAFF } from '../testing/wire-support.js';
import { expect, test } from './people.js';
import * as supporting from './supporting.js';

const { answer, fileTicket, openSetting, openSupport, startTrial, ticketRows } = supporting;

test.use({ serverEnv: WITH_STAFF.env });
test.beforeEach(({ server }) => server.db.collection('tickets').deleteMany({}));

const DESKTOP = { width: 1280, height: 800 };

const atDesk = async (people, options) => {
    const staff = await people.signIn({ name: 'Staff', email: STAFF[0], ...options });
    await openSetting(staff, 'Support desk');
    return staff;
};

test('a premium ticket is answered first, and its owner sees the answer live, replies and closes it', async ({
    people,
}) => {
    const [free, premium, staff] = await Promise.all([
        people.signIn({ name: 'Free user' }),
        people.signIn({ name: 'Premium user' }),
        atDesk(people, { viewport: DESKTOP }),
    ]);
    await expect(staff.text('Nobody is waiting')).toBeVisible();
    await fileTicket(free, 'A free question', 'How do groups work?');
    await startTrial(premium);
    await fileTicket(premium, 'A premium question', 'My new phone shows nothing.');
    await expect(premium.text('Priority', { exact: true })).toBeVisible();

    await expect(ticketRows(staff)).toHaveText([
        /A premium question.*Priority.*Due in 4 hours/,
        /A free question.*Due in 48 hours/,
    ]);
    await ticketRows(staff).first().click();
    await staff.page.getByRole('tab', { name: 'Private note' }).click();
    await staff.field('Note for staff only').fill('A note for the team');
    await staff.button('Add note').click();
    await expect(staff.text(/^Private note · Staff/)).toBeVisible();
    await staff.page.getByRole('tab', { name: 'Reply', exact: true }).click();
    await answer(staff, 'A new device gets only new messages.');
    await expect(ticketRows(staff)).toHaveText([/A free question/]);

    await expect(premium.text('A new device gets only new messages.')).toBeVisible();
    await expect(staff.text('Seen', { exact: true })).toBeVisible();
    await expect(premium.page.getByText('A note for the team')).toHaveCount(0);
    await premium.field('Your reply').fill('That explains it.');
    await premium.button('Send reply').click();
    await expect(ticketRows(staff).first()).toContainText(/That explains it.*With you/);
    await premium.button('Close ticket').click();
    await expect(premium.text(/You closed this ticket/)).toBeVisible();
    await expect(staff.text(/Premium user closed it/)).toBeVisible();

    await free.goTo('Settings');
    await expect(free.row('Support desk')).toHaveCount(0);
    await ticketRows(staff).filter({ hasText: 'A free question' }).click();
    await expect(staff.text(new RegExp(free.email))).toBeVisible();
    await answer(staff, 'Tap the plus.');
    await expect(free.page.getByRole('tab', { name: 'Settings, 1 new' })).toBeVisible();
    await openSupport(free);
    await expect(ticketRows(free)).toHaveText([/A free question.*New reply/]);

    await staff.button('Figures').click();
    await expect(staff.text('1 of 1 in time')).toHaveCount(2);
});

test('a draft outlasts a reload, and a ticket written offline is filed once', async ({
    people,
    server,
}) => {
    const user = await people.signIn();
    await supporting.writeTicket(user, 'No signal', '');
    await expect(user.text(/not end-to-end encrypted/)).toBeVisible();
    await user.button('Send ticket').click();
    await expect(user.text('A message cannot be empty.')).toBeVisible();
    await user.field('What happened?').fill('Written in a tunnel.');
    await user.page.getByRole('checkbox', { name: /Attach app version/ }).click();
    await user.back();
    await expect(user.button('Continue your draft')).toBeVisible();

    await user.page.reload();
    await user.untilConnected();
    await openSupport(user);
    await user.button('Continue your draft').click();
    await expect(user.field('What happened?')).toHaveValue('Written in a tunnel.');
    await user.context.setOffline(true);
    await user.button('Send ticket').click();
    await expect(user.text('Waiting for network').first()).toBeVisible();
    await user.context.setOffline(false);
    await expect(user.text(/Answer due/)).toBeVisible();
    expect(await server.db.collection('tickets').find().toArray()).toMatchObject([
        { subject: 'No signal', diagnostics: { platform: 'desktop' } },
    ]);
});

test('markup, formulas and right-to-left text in tickets and nicknames show as text', async ({
    people,
}) => {
    const subject = '=HYPERLINK("x") <b>bold</b> {{7*7}}';
    const body = '<img src=x onerror="throw 1"><script>throw 2</script> **not bold** $x^2$';
    const rightToLeft = 'مرحبا، هل يمكنك المساعدة؟ <i>שלום</i>';
    const nickname = '<b>=1+1</b> مرحبا';
    const [user, staff] = await Promise.all([people.signIn(), atDesk(people, { email: STAFF[1] })]);
    await fileTicket(user, subject, body);

    await staff.field('Search tickets').fill('<b>bold</b> .*');
    await expect(staff.page.getByRole('tab', { name: 'All', selected: true })).toBeVisible();
    await ticketRows(staff).click();
    await answer(staff, rightToLeft);
    for (const person of [user, staff]) {
        for (const words of [subject, body, rightToLeft]) {
            await expect(person.text(words, { exact: true }).last()).toBeVisible();
        }
        await expect(person.text(rightToLeft, { exact: true })).toHaveCSS('direction', 'rtl');
    }

    await startTrial(user);
    await user.startConversation(staff);
    await user.openInfo();
    await user.row(/^Nickname/).click();
    await user.field('Nickname').fill(nickname);
    await user.confirm('Save');
    await expect(user.dialog).toHaveCount(0);
    await user.back();
    await expect(user.text(nickname, { exact: true })).toBeVisible();
    for (const { page } of [user, staff]) {
        await expect(page.locator('#root').locator('b, i, script, img[src="x"]')).toHaveCount(0);
    }
});
