import { CODE_LIFETIME_MS, DAY_MS, HOUR_MS, MAX_CODE_TRIES } from '@mayfly/protocol/limits';

import { dumpDatabase } from '../../../testing/wire-storage.js';
import { refusal, tally, useServer } from '../../../testing/wire-suite.js';
import { newEmail, request, signIn, signUp, times } from '../../../testing/wire.js';

const server = useServer();
const ask = (email) => request(server, 'POST', '/auth/email', { body: { email } });
const guess = (email, code = '000000') =>
    request(server, 'POST', '/auth/verify', { body: { email, code } });

test('asking for a code answers known and unknown addresses alike, and makes no account', async () => {
    const [{ email: known }, unknown] = [await signIn(server), newEmail()];
    expect(await ask(known)).toEqual({ ok: true, status: 200 });
    expect(await ask(unknown)).toEqual({ ok: true, status: 200 });
    expect(await dumpDatabase(server)).not.toContain(unknown);
});

test('addresses and codes ignore case and stray spaces', async () => {
    const { email, userId } = await signIn(server);
    await ask(`  ${email.toUpperCase()} `);
    expect((await guess(email, ' 000 000 ')).user).toMatchObject({
        id: userId,
        email,
        displayName: null,
        plan: 'free',
        devices: [],
    });
});

test('a code must be asked for, and works once even when tried in parallel', async () => {
    const email = newEmail();
    expect(await guess(email)).toMatchObject(refusal('wrong_code', { status: 400 }));
    await ask(email);
    expect(tally(await times(20, () => guess(email)))).toEqual({ ok: 1, wrong_code: 19 });
});

test.each([
    [MAX_CODE_TRIES - 1, true],
    [MAX_CODE_TRIES, false],
])('after %i wrong guesses in parallel the right one passes: %s', async (wrong, passes) => {
    const email = newEmail();
    await ask(email);
    expect(tally(await times(wrong, (index) => guess(email, `10000${index}`)))).toEqual({
        wrong_code: wrong,
    });
    expect((await guess(email)).ok).toBe(passes);
});

test('a code lasts ten minutes', async () => {
    const [early, late] = [newEmail(), newEmail()];
    await Promise.all([ask(early), ask(late)]);
    await server.advanceClock(CODE_LIFETIME_MS / 2);
    expect((await guess(early)).ok).toBe(true);
    await server.advanceClock(CODE_LIFETIME_MS / 2);
    expect(await guess(late)).toMatchObject(refusal('wrong_code'));
});

test('an address gets ten codes an hour', async () => {
    const email = newEmail();
    expect(tally(await times(14, () => ask(email)))).toEqual({ ok: 10, rate_limited: 4 });
    const { status, message, retryAfterMs } = await ask(email);
    expect(status).toBe(429);
    expect(message).toMatch(/Try again in \d+ minutes/);
    expect(retryAfterMs).toBeGreaterThan(HOUR_MS / 2);
    await server.advanceClock(retryAfterMs);
    expect((await ask(email)).ok).toBe(true);
});

test('a token lasts a day without a device, and as long as its device with one', async () => {
    const [bare, registered] = [await signIn(server), await signUp(server)];
    await server.advanceClock(DAY_MS);
    expect(await bare.http('GET', '/me')).toMatchObject(refusal('unauthorized', { status: 401 }));
    await server.advanceClock(400 * DAY_MS);
    await server.sweep();
    expect((await registered.http('GET', '/me')).ok).toBe(true);
});

test('tokens and codes are stored hashed', async () => {
    const { token } = await signUp(server);
    await ask(newEmail());
    const dump = await dumpDatabase(server);
    expect(dump).not.toContain(token.split('.')[1]);
    expect(dump).not.toContain('"000000"');
});
