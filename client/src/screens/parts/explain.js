import { Refusal } from '@mayfly/protocol/refusals';

/** The sentence to show for a failure, or null without one. Only a Refusal's own is safe to show. */
export const explain = (error) => {
    if (!error) {
        return null;
    }
    return error instanceof Refusal ? error.message : 'Something went wrong. Try again.';
};
