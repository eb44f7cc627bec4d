import { TRIAL_DAYS } from '@mayfly/protocol/billing';
import { DAY_MS, MINUTE_MS } from '@mayfly/protocol/limits';

import { startMailServer } from '../../../testing/mail-server.js';
import { startServer } from '../../../testing/server.js';
import { dumpDatabase, setPlan } from '../../../testing/wire-storage.js';
import { refusal, tally, useServer } from '../../../testing/wire-suite.js';
import { startTrial } from '../../../testing/wire-support.js';
import { request, signIn, times, WireClient } from '../../../testing/wire.js';

const server = useServer();
const buy = (client, planId) => client.http('POST', '/billing/purchase', { planId });
const restore = (client) => client.http('POST', '/billing/restore');
const daysLeft = ({ expiresAt }) => Math.round((new Date(expiresAt) - server.now()) / DAY_MS);

test('the trial gives Premium for its days, and ends by the clock', async () => {
    const client = await signIn(server);
    expect(await restore(client)).toMatchObject({ plan: 'free', trialUsed: false });
    const trial = await startTrial(client);
    expect(trial).toMatchObject({ plan: 'premium', trialUsed: true });
    expect(daysLeft(trial)).toBe(TRIAL_DAYS);

    const other = await signIn(server, client.email);
    expect(await restore(other)).toMatchObject(trial);
    await client.register({ keys: 0 });
    await server.advanceClock(TRIAL_DAYS * DAY_MS - MINUTE_MS);
    expect((await restore(client)).plan).toBe('premium');
    await server.advanceClock(MINUTE_MS);
    expect(await restore(client)).toMatchObject({ plan: 'free', trialUsed: true });
    expect(await client.http('POST', '/billing/trial')).toMatchObject(refusal('trial_used'));

    expect(daysLeft(await buy(client, 'monthly'))).toBe(30);
    client.socket.close();
});

test('of many parallel requests, one starts the trial', async () => {
    const client = await signIn(server);
    const replies = await times(20, () => client.http('POST', '/billing/trial'));
    expect(tally(replies)).toEqual({ ok: 1, trial_used: 19 });
    expect(daysLeft(await restore(client))).toBe(TRIAL_DAYS);
});

test('deleting the account gives no second trial, and leaves no address behind', async () => {
    const [tried, untried] = [await signIn(server), await signIn(server)];
    await startTrial(tried);
    await Promise.all([tried, untried].map((client) => client.http('DELETE', '/me')));
    expect(await dumpDatabase(server)).not.toContain(tried.email);

    const again = await signIn(server, tried.email.toUpperCase());
    expect(await restore(again)).toMatchObject({ plan: 'free', trialUsed: true });
    expect(await again.http('POST', '/billing/trial')).toMatchObject(refusal('trial_used'));
    expect((await startTrial(await signIn(server, untried.email))).plan).toBe('premium');
});

test('a purchase adds to the time that is left, and never shortens a plan without end', async () => {
    const client = await signIn(server);
    const { plans, testBilling } = await client.http('GET', '/billing/plans');
    expect([plans.map(({ id }) => id), testBilling]).toEqual([['monthly', 'yearly'], true]);
    expect(await buy(client, 'monthly')).toMatchObject({ plan: 'premium', trialUsed: false });
    expect(daysLeft(await buy(client, 'yearly'))).toBe(395);
    expect(await buy(client, 'for ever')).toMatchObject(refusal('invalid', { field: 'planId' }));

    await setPlan(server, client.userId);
    expect(await buy(client, 'monthly')).toMatchObject({ plan: 'premium', expiresAt: null });
});

test('a deployed server sells nothing, but still gives the trial', async () => {
    const mail = await startMailServer();
    const deployed = await startServer({
        env: { MODE: 'serve', PUBLIC_URL: 'https://mayfly.example.com', SMTP_URL: mail.url },
    });
    try {
        const email = 'sender@example.com';
        await request(deployed, 'POST', '/auth/email', { body: { email } });
        const body = { email, code: await mail.codeFor(email) };
        const client = new WireClient(
            deployed,
            await request(deployed, 'POST', '/auth/verify', { body }),
        );
        expect((await client.http('GET', '/billing/plans')).plans).toEqual([]);
        expect(await buy(client, 'monthly')).toMatchObject(refusal('forbidden'));
        expect((await restore(client)).plan).toBe('free');
        expect((await startTrial(client)).plan).toBe('premium');
    } finally {
        await Promise.all([deployed.stop(), mail.stop()]);
    }
});
