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
    };
    beforeAll(async () => {
        world.server = await startServer(options);
    });
    afterEach(stopEveryone);
    afterAll(() => world.server.stop());
    return world;
};
