import { z } from 'zod';

const PROBLEM = 'Enter an address like mayfly.example.com.';
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;

const withScheme = (typed) => (HAS_SCHEME.test(typed) ? typed : `https://${typed}`);

/** A server's address as people type or paste it, cleaned to its origin. */
export const serverUrlShape = ({ allowsCleartext }) =>
    z
        .string()
        .trim()
        .overwrite(withScheme)
        .pipe(z.url({ protocol: /^https?$/, error: PROBLEM }))
        .transform((address) => new URL(address))
        // With an "@", what looks like the host is not the host.
        .refine(({ username }) => !username, PROBLEM)
        .refine(
            ({ protocol }) => allowsCleartext || protocol === 'https:',
            'The address must start with https://.',
        )
        .transform(({ origin }) => origin);
