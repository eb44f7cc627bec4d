import { formatDate } from '../parts/time.js';

/** The user's plan in a few words. */
export const subscriptionOf = ({ plan, expiresAt }) => {
    if (plan === 'premium') {
        return expiresAt ? `Premium until ${formatDate(expiresAt)}` : 'Premium, with no end date';
    }
    return expiresAt ? `Free. Premium ended on ${formatDate(expiresAt)}` : 'Free';
};
