import { MINUTE_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { SETTINGS } from '../settings.js';
import { Clock, later } from './clock.js';
import { SecretService } from './secret.service.js';
import { Sweeper } from './sweeper.js';

const waitFor = (retryAfterMs) => {
    const minutes = Math.ceil(retryAfterMs / MINUTE_MS);
    const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
    return new Refusal('rate_limited', `Too many tries. Try again in ${wait}.`, { retryAfterMs });
};

/**
 * Counts in the database, so a limit holds across processes. A rule is `{name, limit, windowMs}`.
 * A busy rule adds `lease`: a process then draws that many uses at once and spends them from
 * memory. The limit is never passed, and is reached early by at most one lease per other process.
 */
@Injectable()
@Dependencies(Database, Clock, SecretService, Sweeper, SETTINGS)
export class RateLimiter {
    #leases = new Map();

    constructor(database, clock, secret, sweeper, settings) {
        this.allowances = database.allowances;
        this.clock = clock;
        this.secret = secret;
        this.settings = settings;
        sweeper.add('rate limits', () => this.#sweep());
    }

    /** Counts one use by `subject`, or refuses with `rate_limited`. */
    async spend(rule, subject) {
        const key = `${rule.name} ${subject}`;
        for (;;) {
            const lease = this.#leases.get(key);
            const now = this.clock.now();
            if (lease?.drawing) {
                await lease.drawing;
            } else if (!lease || lease.dueAt <= now || !(lease.left || lease.isLast)) {
                this.#leases.set(key, { drawing: this.#draw(rule, key) });
            } else if (lease.left) {
                lease.left -= 1;
                return;
            } else {
                throw waitFor(lease.dueAt - now);
            }
        }
    }

    /** The same for an IP address, where the settings ask for it. */
    async spendByAddress(rule, address) {
        if (this.settings.limitByAddress) {
            await this.spend(rule, address);
        }
    }

    async #draw({ limit, windowMs, lease = 1 }, key) {
        let left;
        try {
            const { after } = await this.allowances.change(
                this.secret.hash('limit', key),
                (old) => {
                    const now = this.clock.now();
                    const window =
                        old?.dueAt > now ? old : { ...old, used: 0, dueAt: later(now, windowMs) };
                    left = Math.max(0, Math.min(lease, limit - window.used));
                    return left ? { ...window, used: window.used + left } : window;
                },
            );
            this.#leases.set(key, { left, dueAt: after.dueAt, isLast: after.used >= limit });
        } catch (error) {
            this.#leases.delete(key);
            throw error;
        }
    }

    async #sweep() {
        const now = this.clock.now();
        for (const [key, { dueAt }] of this.#leases) {
            if (dueAt <= now) {
                this.#leases.delete(key);
            }
        }
        await this.allowances.deleteDue(now);
    }
}
