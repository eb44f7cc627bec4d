import { DAY_MS } from '@mayfly/protocol/limits';

import { createLocalBilling } from './localBilling.js';
import { selectIsPremium } from './views/people.js';

// A timer of over 24 days fires at once.
const LONGEST_WAIT_MS = DAY_MS;

/** Buys Premium through `Billing`, and ends it on time, with or without a network. */
export const createPremium = (life, { connection, directory, store, sync, onEnter }) => {
    const billing = createLocalBilling(connection.api);
    let timer;

    const watchExpiry = () => {
        clearTimeout(timer);
        const { user } = life.get();
        if (!selectIsPremium({ user }) || !user.expiresAt) {
            return;
        }
        const leftMs = Date.parse(user.expiresAt) - life.now();
        if (leftMs > 0) {
            timer = setTimeout(watchExpiry, Math.min(leftMs, LONGEST_WAIT_MS));
        } else {
            life.set({ user: { ...user, plan: 'free', themeId: 'default' } });
            sync.soon();
        }
    };

    onEnter(() => {
        life.onEnd(
            store.subscribe(({ user, clockOffsetMs }, before) => {
                if (user !== before.user || clockOffsetMs !== before.clockOffsetMs) {
                    watchExpiry();
                }
            }),
        );
        life.onEnd(() => clearTimeout(timer));
        watchExpiry();
    });

    const subscribe = (call) =>
        connection.inTurn(async () => {
            const { plan, trialUsed, expiresAt } = await call();
            await directory.putUser({ ...life.get().user, plan, trialUsed, expiresAt });
            // The theme, nicknames and attachment count follow the plan.
            sync.soon();
            return { plan, trialUsed, expiresAt };
        });

    return {
        getPlans: billing.getPlans,
        purchase: (planId) => subscribe(() => billing.purchase(planId)),
        startTrial: () => subscribe(billing.startTrial),
        restore: () => subscribe(billing.restore),
    };
};
