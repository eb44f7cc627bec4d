import { defineCollection } from './define.js';

export const secrets = defineCollection('secrets', { value: String });

/** One window of one rate limit. */
export const allowances = defineCollection('allowances', { used: Number, dueAt: Date }, [
    [{ dueAt: 1 }],
]);
