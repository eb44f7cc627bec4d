import { expect, test } from './people.js';

const GROUP = 'Door codes';

const signInAll = (people, names) => Promise.all(names.map((name) => people.signIn({ name })));

test('check 9: after one member reads, the other still can, and the sender sees "1 of 2 read"', async ({
    people,
}) => {
    const [sender, first, second] = await signInAll(people, ['Sender', 'First', 'Second']);
    await sender.startGroup(GROUP, [first, second]);
    await sender.send('4417');

    await first.openConversation(GROUP);
    expect(await first.read()).toBe('4417');
    await expect(sender.outgoing).toContainText('1 of 2 read');
    await sender.outgoing.click();
    await expect(sender.dialog.getByTestId('Read by')).toContainText('First');
    await expect(sender.dialog.getByTestId('Not read yet')).toContainText('Second');
    await sender.page.keyboard.press('Escape');

    await second.openConversation(GROUP);
    expect(await second.read()).toBe('4417');
    await expect(sender.outgoing.getByText('Read', { exact: true })).toBeVisible();
});

test('the creator renames, adds and removes, and members see each change live', async ({
    people,
}) => {
    const [[creator, member], newcomer] = await Promise.all([
        signInAll(people, ['Creator', 'Member']),
        people.headless({ name: 'Newcomer' }),
    ]);
    await creator.startGroup(GROUP, [member]);
    await creator.send('before the newcomer');
    await member.openConversation(GROUP);
    await member.openInfo();
    await expect(member.button('Leave group')).toBeVisible();
    await expect(member.row(/Rename|Add a member|Remove/)).toHaveCount(0);
    await member.back();

    await creator.openInfo();
    await creator.button('Rename').click();
    await creator.field('Group name').fill('Alarm codes');
    await creator.confirm('Save');
    await expect(member.text('Creator renamed the group to “Alarm codes”')).toBeVisible();
    await expect(member.button('Alarm codes, group info')).toBeVisible();

    await creator.button('Add a member').click();
    await creator.pick(newcomer);
    await expect(member.text('Creator added Newcomer')).toBeVisible();
    await expect(creator.text('3 members')).toBeVisible();

    await expect(member.sealed).toHaveCount(1);
    await creator.button('Remove Member').click();
    await creator.confirm('Remove');
    await expect(member.text('You are no longer in this conversation.')).toBeVisible();
    await member.button('Go to Inbox').click();
    await expect(member.text('No messages.')).toBeVisible();

    await creator.back();
    await expect(creator.text('You removed Member')).toBeVisible();
    await expect(creator.outgoing).toContainText('Expired');
});

test('when the creator leaves the next member takes over, and can leave too', async ({
    people,
}) => {
    const [[creator, heir], last] = await Promise.all([
        signInAll(people, ['Creator', 'Heir']),
        people.headless({ name: 'Last' }),
    ]);
    const leave = async (person) => {
        await person.button('Leave group').click();
        await person.confirm('Leave');
        await expect(person.text('No messages.')).toBeVisible();
    };
    await creator.startGroup(GROUP, [heir]);
    await creator.openInfo();
    await creator.button('Add a member').click();
    await creator.pick(last);
    await heir.openConversation(GROUP);

    await leave(creator);
    await expect(heir.text('Creator left')).toBeVisible();
    await expect(heir.text('You now run the group')).toBeVisible();
    await heir.openInfo();
    await expect(heir.button('Remove Last')).toBeVisible();

    await leave(heir);
    await last.until(({ conversations }) => Object.values(conversations)[0].members.length === 1);
});

test('a member who leaves stops counting, and one with no device is named', async ({ people }) => {
    const [[sender, leaver], reader, absent] = await Promise.all([
        signInAll(people, ['Sender', 'Leaver']),
        people.headless({ name: 'Reader' }),
        people.headless({ name: 'Absent' }),
    ]);
    await absent.messenger.account.signOut();
    await sender.startGroup(GROUP, [leaver, reader, absent]);
    await sender.send('for two of three');
    await expect(sender.outgoing).toContainText('Not sent to Absent');

    await reader.read(
        await reader.until(({ messages }) => Object.values(messages).flatMap(Object.keys)[0]),
    );
    await expect(sender.outgoing).toContainText('1 of 2 read');

    await leaver.openConversation(GROUP);
    await leaver.openInfo();
    await leaver.button('Leave group').click();
    await leaver.confirm('Leave');
    await expect(sender.text('Leaver left')).toBeVisible();
    await expect(sender.outgoing.getByText('Read', { exact: true })).toBeVisible();
});
