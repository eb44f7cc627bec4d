import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { CALLS } from '@mayfly/protocol/events';
import { REFUSALS } from '@mayfly/protocol/refusals';
import fc from 'fast-check';

import paths from '../../../testing/paths.cjs';
import { startServer } from '../../../testing/server.js';
import { fileTicket, STAFF, WITH_STAFF } from '../../../testing/wire-support.js';
import { newKey, newKeys, newRegistration, randomBase64, signUp } from '../../../testing/wire.js';

const SEEDED = { seed: 7, numRuns: 30, endOnFailure: true };
const CONTROLLERS = paths.fromRoot('server/src/controllers');

// Read from the controllers, so that a new route is fuzzed without anyone remembering to list it.
const ROUTES = readdirSync(CONTROLLERS)
    .filter((name) => name.endsWith('.controller.js'))
    .flatMap((name) =>
        readFileSync(`${CONTROLLERS}/${name}`, 'utf8').split('@Controller(').slice(1),
    )
    .flatMap((source) =>
        [...source.matchAll(/@(Get|Post|Patch|Delete)\((?:'(.*?)')?\)/g)].map(([, verb, path]) => [
            verb.toUpperCase(),
            `/${[/^'(.*?)'/.exec(source)?.[1], path].filter(Boolean).join('/')}`,
        ]),
    )
    // It takes no input, and would end the caller.
    .filter(([method, path]) => `${method} ${path}` !== 'DELETE /me');

const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom({ $ne: null }, '__proto__', '\u0000', '.*(', -1, 1e308, 'x'.repeat(5000), ''),
);

let server;
let caller;
let ids;
let request;

beforeAll(async () => {
    server = await startServer(WITH_STAFF);
    caller = await signUp(server, { email: STAFF[0] });
    const other = await signUp(server);
    const group = await caller.startGroup([other]);
    const conversationId = group.id ?? group;
    const { id: messageId } = await other.send(conversationId);
    const ticket = await fileTicket(caller);
    ids = [conversationId, messageId, ticket.id, other.userId, randomUUID()];
    // One request that most shapes accept, so that a spoiled field gets past the first check.
    const good = {
        ...newRegistration(),
        ...{ id: randomUUID(), claimId: randomUUID(), conversationId, messageId },
        ...{ email: other.email, code: '000000', displayName: 'Name', name: 'Name' },
        ...{ kind: 'group', memberIds: [other.userId], userId: other.userId, blocked: false },
        ...{ oneTimeKeys: newKeys(1), spareKey: newKey(), type: 'text', envelopes: [] },
        ...{ subject: 'Subject', body: randomBase64(30), planId: 'monthly' },
        ...{ ciphertext: randomBase64(273), proof: randomBase64(32) },
    };
    const optional = [
        'since',
        'after',
        'search',
        'status',
        'size',
        'mime',
        'assigneeId',
        'nickname',
    ];
    const spoiled = fc.dictionary(fc.constantFrom(...Object.keys(good), ...optional), junk, {
        maxKeys: 2,
    });
    request = fc.oneof(
        { arbitrary: junk, weight: 1 },
        { arbitrary: spoiled.map((fields) => ({ ...good, ...fields })), weight: 4 },
    );
});

afterAll(() => server.stop());

const expectClearReply = (reply) => {
    if (reply.ok !== true) {
        expect(reply).toMatchObject({ ok: false, message: expect.any(String) });
        expect(REFUSALS[reply.code].status).toBeLessThan(500);
    }
};

test('the routes were found', () => expect(ROUTES.length).toBeGreaterThan(30));

test.each(ROUTES)('%s %s accepts or clearly refuses anything', (method, template) => {
    const part = fc.oneof(
        fc.constantFrom(...ids),
        fc.string().map((text) => `x${encodeURIComponent(text)}`),
    );
    return fc.assert(
        fc.asyncProperty(fc.infiniteStream(part), request, async (parts, value) => {
            const path = template.replace(/:\w+/g, () => parts.next().value);
            const inQuery = method === 'GET' || template === '/attachments';
            const query = inQuery
                ? `?${new URLSearchParams(
                      Object.entries(Object(value))
                          .slice(0, 40)
                          .map(([name, each]) => [
                              name,
                              JSON.stringify(each).replace(/^"|"$/g, ''),
                          ]),
                  )}`
                : '';
            const response = await fetch(`${server.url}${path}${query}`, {
                method,
                headers: {
                    authorization: `Bearer ${caller.token}`,
                    'content-type': 'application/json',
                },
                body: method === 'GET' ? undefined : JSON.stringify(value),
            });
            expectClearReply(await response.json());
        }),
        SEEDED,
    );
});

test.each(Object.values(CALLS))('%s accepts or clearly refuses anything', (event) =>
    fc.assert(
        fc.asyncProperty(request, async (value) =>
            expectClearReply(await caller.call(event, value)),
        ),
        SEEDED,
    ),
);

test('and the server has logged no error', () => expect(server.output()).not.toContain('ERROR'));
