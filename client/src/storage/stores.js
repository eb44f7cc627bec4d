import { openRecords } from './records';
import { openSecrets } from './secrets';

/**
 * Both stores have `readAll()`, `write({name: string | null})` and `clear()`. Calls take effect in
 * the order they were made, and a write is durable once it resolves.
 */
export const openStores = async () => ({ records: openRecords(), secrets: await openSecrets() });
