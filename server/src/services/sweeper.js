import { MINUTE_MS } from '@mayfly/protocol/limits';
import { Injectable } from '@nestjs/common';

import { giveUpAfter } from '../database/outage.js';
import { logFailure } from '../logger.js';

const SWEEP_EVERY_MS = MINUTE_MS;
// One that takes longer may be stuck, so the next no longer waits for it.
const LONGEST_SWEEP_MS = 10 * MINUTE_MS;

/** Runs what time, or a crash, leaves to do. Every process sweeps, so tasks must bear overlap. */
@Injectable()
export class Sweeper {
    #tasks = new Map();
    #sweeping = null;
    #timer;

    add(name, task) {
        this.#tasks.set(name, task);
    }

    /** Runs every task, even after one fails, and returns the names of those that did. */
    async sweep() {
        const failed = [];
        for (const [name, task] of this.#tasks) {
            try {
                await task();
            } catch (error) {
                failed.push(name);
                logFailure(`Sweeping ${name} failed`, error);
            }
        }
        return failed;
    }

    onApplicationBootstrap() {
        this.#timer = setInterval(() => {
            this.#sweeping ??= giveUpAfter(LONGEST_SWEEP_MS, this.sweep())
                .catch((error) => logFailure('A sweep did not finish', error))
                .finally(() => {
                    this.#sweeping = null;
                });
        }, SWEEP_EVERY_MS).unref();
    }

    async onModuleDestroy() {
        clearInterval(this.#timer);
        await this.#sweeping;
    }
}
