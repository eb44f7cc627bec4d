import { defineCollection } from './define.js';

/** One record: whether this database was made to try Mayfly or to serve it. */
export const installation = defineCollection('installation', { purpose: String });
