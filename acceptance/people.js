import { test as base, expect } from '@playwright/test';

import { signIn, stopEveryone } from '../testing/people.js';
import { startServer } from '../testing/server.js';
import { newAddress, Person } from './person.js';

export { expect };

/** Collects what must never happen in any page of `context`. */
const watch = async (context, faults) => {
    context.on('weberror', (failure) => faults.push(failure.error().stack));
    await context.exposeFunction('reportViolation', (what) => faults.push(`CSP: ${what}`));
    await context.addInitScript(() =>
        document.addEventListener('securitypolicyviolation', (event) =>
            window.reportViolation(
                `${event.violatedDirective} ${event.blockedURI} at ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
            ),
        ),
    );
};

/** Makes people on `server`. `end` closes them all, and resolves to the faults that their pages had. */
export const gather = (browser, server, defaults = {}) => {
    const contexts = [];
    const faults = [];

    /** A new browser profile at Welcome. Other options go to Playwright's `newContext`. */
    const arrive = async ({ name, email, url = server.url, ...options } = {}) => {
        const context = await browser.newContext({ ...defaults, ...options });
        contexts.push(context);
        await watch(context, faults);
        const person = new Person(await context.newPage(), { name, email });
        await person.page.goto(url);
        return person;
    };

    const people = {
        arrive,

        /** Someone in the Inbox. With another's `email`, it is that person's next device. */
        signIn: async (options) => {
            const person = await arrive(options);
            await person.signIn();
            return person;
        },

        /** Two people, each in their conversation with the other. */
        pair: async (senderOptions, recipientOptions) => {
            const [sender, recipient] = await Promise.all([
                people.signIn({ name: 'Sender', ...senderOptions }),
                people.signIn({ name: 'Recipient', ...recipientOptions }),
            ]);
            await sender.startConversation(recipient);
            await recipient.openConversation(sender.name);
            return { sender, recipient };
        },

        /** The real client with no screens, for someone whose screen the test does not look at. */
        headless: (options) => signIn(server, { email: newAddress(), ...options }),

        end: async () => {
            stopEveryone();
            await Promise.all(contexts.map((context) => context.close()));
            return faults;
        },
    };
    return people;
};

/** Playwright's `test`, with a real `server` and `people`. Any page error or CSP violation fails it. */
export const test = base.extend({
    serverEnv: [{}, { scope: 'worker', option: true }],

    server: [
        async ({ serverEnv }, use) => {
            const server = await startServer({ env: serverEnv });
            await use(server);
            await server.stop();
        },
        { scope: 'worker' },
    ],

    people: async ({ browser, server }, use) => {
        const people = gather(browser, server);
        await use(people);
        expect(await people.end()).toEqual([]);
    },
});
