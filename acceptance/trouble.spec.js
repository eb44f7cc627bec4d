import { expect, test } from './people.js';

const arriveAfter = async (people, server, script) => {
    const person = await people.arrive({ url: 'about:blank' });
    await person.page.addInitScript(script);
    await person.page.goto(server.url);
    return person;
};

test('at an address without HTTPS the app says so, and offers no sign-in', async ({
    people,
    server,
}) => {
    const person = await arriveAfter(people, server, () =>
        Object.defineProperty(window, 'isSecureContext', { value: false }),
    );
    await expect(person.text('This address is not secure')).toBeVisible();
    await expect(person.field('E-mail address')).toHaveCount(0);
});

test('storage that will not open is named, and the app starts once it does', async ({
    people,
    server,
}) => {
    const person = await arriveAfter(people, server, () => {
        indexedDB.open = () => {
            throw new DOMException('Denied', 'SecurityError');
        };
    });
    await expect(person.text("This device's storage could not be opened.")).toBeVisible();
    await person.page.evaluate(() => delete indexedDB.open);
    await person.button('Try again').click();
    await person.signIn();
});

test('a screen that throws can be started again, and its sealed message still opens', async ({
    people,
}) => {
    const [sender, person] = await Promise.all([people.headless(), people.signIn()]);
    const { id } = await sender.messenger.contacts.addByEmail(person.email);
    const conversationId = await sender.messenger.conversations.startDirect(id);
    await person.page.evaluate(() => {
        const { prototype } = Intl.DateTimeFormat;
        const sound = Object.getOwnPropertyDescriptor(prototype, 'format');
        Object.defineProperty(prototype, 'format', { get: () => null });
        window.mend = () => Object.defineProperty(prototype, 'format', sound);
    });
    await sender.send(conversationId, 'Still here');
    await expect(person.text('Something went wrong')).toBeVisible();

    await person.page.evaluate(() => window.mend());
    await person.button('Start again').click();
    await person.openConversation('Sender');
    expect(await person.read()).toBe('Still here');
});
