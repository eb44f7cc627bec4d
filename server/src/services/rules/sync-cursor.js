// Cursors are opaque to clients, and not secret: each only narrows what its caller may see anyway.
import { Refusal } from '@mayfly/protocol/refusals';
import { z } from 'zod';

const time = z
    .number()
    .int()
    .min(0)
    .max(8e15)
    .transform((ms) => new Date(ms));

const SHAPES = {
    since: z.object({ startedAt: time, isPremium: z.boolean() }),
    after: z.object({
        startedAt: time,
        isPremium: z.boolean(),
        full: z.boolean(),
        section: z.number().int().min(0),
        position: z.object({ at: time, id: z.string() }).nullable(),
    }),
};

function timesAsNumbers(key, value) {
    return this[key] instanceof Date ? this[key].getTime() : value;
}

export const writeCursor = (fields) =>
    Buffer.from(JSON.stringify(fields, timesAsNumbers)).toString('base64url');

/** `field` is `since` or `after`. Null if the request has none. */
export const readCursor = (query, field) => {
    try {
        return query[field]
            ? SHAPES[field].parse(JSON.parse(Buffer.from(query[field], 'base64url')))
            : null;
    } catch {
        throw new Refusal('invalid', 'That is not a cursor from this server.', { field });
    }
};
