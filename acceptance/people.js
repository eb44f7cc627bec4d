import { test as base, expect } from '@playwright/test';

import { signIn, stopEveryone } from '../testing/people.js';
import { startServer } from '../testing/server.js';
import { newAddress, Person } from './person.js';
import { Profiles } from './profiles.js';

export { expect };

const peopleIn = (profiles, server, { borrows } = {}) => {
    const visit = async (opening, url, identity) => {
        const person = new Person(await opening, identity);
        await person.page.goto(url);
        return person;
    };

    const people = {
        /** A new browser profile at Welcome. Other options go to Playwright's `newContext`. */
        arrive: ({ name, email, url = server.url, ...options } = {}) =>
            visit(profiles.open(options), url, { name, email }),

        /** Someone in the Inbox. With another's `email`, it is that person's next device. */
        signIn: async ({ name, email, ...options } = {}) => {
            const isOrdinary = Object.keys(options).length === 0;
            const opening = borrows && isOrdinary ? profiles.borrow() : profiles.open(options);
            const person = await visit(opening, server.url, { name, email });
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

        end: () => {
            stopEveryone();
            return profiles.release();
        },
    };
    return people;
};

/** Makes people on `server`. `end` closes them all, and resolves to the faults that their pages had. */
export const gather = (browser, server, defaults) =>
    peopleIn(new Profiles(browser, server.url, defaults), server);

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

    profiles: [
        ({ browser, server }, use) => use(new Profiles(browser, server.url)),
        { scope: 'worker' },
    ],

    people: async ({ profiles, server }, use) => {
        const people = peopleIn(profiles, server, { borrows: true });
        await use(people);
        expect(await people.end()).toEqual([]);
    },
});
