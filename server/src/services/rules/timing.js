import { DAY_MS, SECOND_MS } from '@mayfly/protocol/limits';

/** The longest that a change can take to appear after its timestamp: a slow write plus clock skew. */
export const SETTLE_MS = 30 * SECOND_MS;

/** How long deletions are remembered for sync. An older cursor gets a full sync. */
export const CURSOR_LIFETIME_MS = 7 * DAY_MS;

export const later = (date, ms) => new Date(date.getTime() + ms);

/** Sync pages by `changedAt`, so it must not step back when another process's clock is behind. */
export const changedAt = (document, now) => (document?.changedAt > now ? document.changedAt : now);
