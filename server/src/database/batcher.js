// Bounds one command's size and how long it keeps the event loop.
const MAX_BATCH = 500;

/**
 * The cost of the database is per call, so requests that arrive together share one. There is no
 * timer: a batch is whatever arrived in this turn of the event loop, or while the last one ran.
 *
 * `run` gets entries of `{request, resolve, reject}`, and settles each or returns it for another go.
 */
export class Batcher {
    #waiting = [];
    #running = false;
    #run;

    constructor(run) {
        this.#run = run;
    }

    add(request) {
        return new Promise((resolve, reject) => {
            this.#waiting.push({ request, resolve, reject });
            this.#schedule();
        });
    }

    #schedule() {
        if (!this.#running && this.#waiting.length) {
            this.#running = true;
            setImmediate(() => this.#runNext());
        }
    }

    async #runNext() {
        const batch = this.#waiting.splice(0, MAX_BATCH);
        try {
            this.#waiting.unshift(...((await this.#run(batch)) ?? []));
        } catch (error) {
            batch.forEach(({ reject }) => reject(error));
        }
        this.#running = false;
        this.#schedule();
    }
}

/**
 * Runs jobs in waves. Jobs that start together reach each of their database calls together, where
 * jobs that trickled in would each make their own.
 */
export const inWaves = () => {
    const waves = new Batcher(async (entries) => {
        await Promise.all(
            entries.map(({ request: job, resolve, reject }) => job().then(resolve, reject)),
        );
    });
    return (job) => waves.add(job);
};
