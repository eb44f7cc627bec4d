import { signIn, startDirect, stopEveryone } from './people.js';
import { startServer } from './server.js';

/** Gives a spec file one real server, and stops each test's clients after it. */
export const setUpWorld = (options) => {
    const world = {
        server: null,
        signIn: (person) => signIn(world.server, person),

        /** Another device of the same person. */
        addDevice: ({ email }, device) => world.signIn({ email, ...device }),

        pair: async (recipientOptions) => {
            const [sender, recipient] = await Promise.all([
                world.signIn({ name: 'Sender' }),
                world.signIn({ name: 'Recipient', ...recipientOptions }),
            ]);
            return { sender, recipient, chat: await startDirect(sender, recipient) };
        },

        /** A copy of every document in the database, by collection. */
        copyDatabase: async () => {
            const collections = await world.server.db.collections();
            const copy = async (each) => [each.collectionName, await each.find().toArray()];
            return Object.fromEntries(await Promise.all(collections.map(copy)));
        },
    };
    beforeAll(async () => {
        world.server = await startServer(options);
    });
    afterEach(stopEveryone);
    afterAll(() => world.server.stop());
    return world;
};
