import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { Clock } from './clock.js';
import { CURSOR_LIFETIME_MS, SETTLE_MS } from './rules/timing.js';
import { Sweeper } from './sweeper.js';

/** Remembers deletions for as long as a sync cursor can ask about them. */
@Injectable()
@Dependencies(Database, Clock, Sweeper)
export class Removals {
    constructor(database, clock, sweeper) {
        this.removals = database.removals;
        this.clock = clock;
        sweeper.add('removals', () =>
            this.removals.collection.deleteMany({
                at: { $lt: clock.after(-CURSOR_LIFETIME_MS - 2 * SETTLE_MS) },
            }),
        );
    }

    /** A write for `alongside`. If the deletion is then lost, sync sees that the item is still there. */
    note(userId, kind, itemId) {
        return this.removals.upsert(`${userId}:${kind}:${itemId}`, {
            $set: { userId, kind, itemId },
            $max: { at: this.clock.now() },
        });
    }

    forget(userId) {
        return this.removals.collection.deleteMany({ userId });
    }
}
