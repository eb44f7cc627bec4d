import { randomUUID } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { Clock } from './clock.js';
import { SETTLE_MS } from './rules/timing.js';
import { Sweeper } from './sweeper.js';

/**
 * Work that must follow a change, without a transaction. A chore is written in the same flush as
 * its change and run at once. The sweep runs it a second time, which finishes it after a crash and
 * catches what was in flight the first time. So a chore brings things into line with whatever it
 * finds: it may run more than once, and even if its change never happened.
 */
@Injectable()
@Dependencies(Database, Clock, Sweeper)
export class Chores {
    #kinds = new Map();

    constructor(database, clock, sweeper) {
        this.chores = database.chores;
        this.clock = clock;
        sweeper.add('chores', () => this.#sweep());
    }

    /** `settleMs` is the time until the second run. */
    define(kind, handler, { settleMs = SETTLE_MS } = {}) {
        this.#kinds.set(kind, { handler, settleMs });
    }

    /** `store.change`, whose edit also gets `owe(kind, subject)`. Resolves when that is done too. */
    async change(store, id, edit) {
        let owed;
        const result = await store.change(id, (document, alongside) => {
            owed = [];
            const owe = (kind, subject) => {
                owed.push({ kind, subject });
                const dueAt = this.clock.after(this.#kinds.get(kind).settleMs);
                const $set = { kind, subject, revision: 1, dueAt };
                alongside(this.chores.upsert(randomUUID(), { $set }));
            };
            return edit(document, owe, alongside);
        });
        for (const chore of owed) {
            await this.#run(chore);
        }
        return result;
    }

    #run({ kind, subject }) {
        return this.#kinds.get(kind).handler(subject);
    }

    async #sweep() {
        let failure;
        await this.chores.inBatches({ dueAt: { $lte: this.clock.now() } }, {}, async (chores) => {
            const results = await Promise.allSettled(
                chores.map(async (chore) => {
                    await this.#run(chore);
                    await this.chores.change(chore._id, () => null);
                }),
            );
            // One that keeps failing must not hold up the rest.
            failure ??= results.find(({ reason }) => reason)?.reason;
        });
        if (failure) {
            throw failure;
        }
    }
}
