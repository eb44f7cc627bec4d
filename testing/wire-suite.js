import { startServer } from './server.js';

/**
 * One server for a whole spec file; its fields are there once `beforeAll` has run. Nothing that a
 * spec does may make the server log a failure.
 */
export const useServer = (getOptions) => {
    const server = {};
    beforeAll(async () => Object.assign(server, await startServer(getOptions?.())));
    afterAll(async () => {
        await server.stop();
        expect(server.output()).not.toContain('ERROR');
    });
    return server;
};

/** What `storedContent` gives for a message that is gone. */
export const NO_CONTENT = { body: null, envelopes: [] };

export const refusal = (code, fields) => ({
    ok: false,
    code,
    message: expect.any(String),
    ...fields,
});

export const idsOf = (items) => items.map(({ id }) => id).sort();

/** How many replies had each outcome: `{ok: 1, gone: 2}`. */
export const tally = (replies) => {
    const counts = {};
    for (const { code = 'ok' } of replies) {
        counts[code] = (counts[code] ?? 0) + 1;
    }
    return counts;
};

/** A message as a full sync shows it to `client`, or undefined. */
export const synced = async (client, id) =>
    (await client.sync()).messages.find((message) => message.id === id);
