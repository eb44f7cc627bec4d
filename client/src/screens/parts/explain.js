import { asRefusal } from '../../messaging/failures.js';

/** The sentence to show for a failure, or null without one. */
export const explain = (error) => (error ? asRefusal(error).message : null);
