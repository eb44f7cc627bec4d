import { HOUR_MS, MINUTE_MS } from '@mayfly/protocol/limits';

const perHour = (name, limit) => ({ name, limit, windowMs: HOUR_MS });
const perMinute = (name, limit) => ({ name, limit, windowMs: MINUTE_MS, lease: limit / 20 });

// For one e-mail address. Each code also allows only a few guesses.
export const CODES = perHour('codes', 10);

// For one IP address, which a whole office or mobile network may share.
export const CODES_BY_ADDRESS = perHour('codes by address', 100);
export const GUESSES_BY_ADDRESS = perHour('guesses by address', 300);

// For one account.
export const LOOK_UPS = perHour('look-ups', 200);
export const SENDS = perMinute('sends', 600);
// Twice the sends, because a send that meets `stale_keys` takes keys again.
export const KEY_TAKES = perMinute('key takes', 1200);
export const KEY_UPLOADS = perMinute('key uploads', 600);
// Changes that other people's devices are told about.
export const SHARED_CHANGES = perMinute('shared changes', 600);
