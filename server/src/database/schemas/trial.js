import { defineCollection } from './define.js';

/** Addresses that have had the free trial. The id is a keyed hash, and outlives the account. */
export const trials = defineCollection('trials', {});
