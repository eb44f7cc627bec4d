import { z } from 'zod';

export const TRIAL_DAYS = 7;

/** What the local billing offers. The prices are for show: it never charges. */
export const PLANS = [
    { id: 'monthly', name: 'Monthly', days: 30, price: '$2.99' },
    { id: 'yearly', name: 'Yearly', days: 365, price: '$24.99' },
];

export const purchase = z.object({
    planId: z.enum(
        PLANS.map(({ id }) => id),
        'There is no such plan.',
    ),
});
