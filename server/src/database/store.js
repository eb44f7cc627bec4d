import { Batcher } from './batcher.js';
import { conditionalUpdate } from './conditional-update.js';
import { watchForRestart } from './durability.js';
import { giveUpAfter, isDuplicate, OUTAGE_WAIT_MS } from './outage.js';
import { FORMAT } from './schemas/define.js';

const UNJOURNALED = { w: 1, journal: false };
// A write that has not landed by then is given up, which bounds how late a change can appear.
const WRITE_TIMEOUT_MS = 10_000;
const ANSWER_TIMEOUT_MS = OUTAGE_WAIT_MS + WRITE_TIMEOUT_MS;
const WALK_BATCH = 200;
// Only this driver wrote the strings, and checking them again walks every byte of ciphertext.
const TRUSTED_TEXT = { enableUtf8Validation: false };

const didApply = (results, index) =>
    Boolean(
        results?.insertResults.has(index) ||
        results?.updateResults.get(index)?.modifiedCount ||
        results?.deleteResults.get(index)?.deletedCount,
    );

/** An insert that lost to another process stops a bulk write, and leaves the rest to go again. */
const onlyLostAnInsert = ({ writeErrors, writeConcernErrors, cause }) =>
    writeErrors?.size > 0 &&
    !writeConcernErrors.length &&
    !cause &&
    [...writeErrors.values()].every(isDuplicate);

/**
 * One collection of documents that are read by id and changed by compare-and-swap on `revision`.
 * Every race in the server is decided by the one conditional write in `#swap`.
 */
export class Store {
    #whole = this.viewOf();
    #changes = new Batcher((entries) => this.#changeAll(entries));
    #client;
    #writeConcern;

    constructor(model, { journaled = true } = {}) {
        // The driver's own collection: Mongoose's casting costs more than the queries do.
        this.collection = model.db.db.collection(model.collection.name);
        this.#client = model.db.getClient();
        this.#writeConcern = journaled ? this.#client.writeConcern : UNJOURNALED;
    }

    /** The document, or null. Callers may share the object, so it must not be changed in place. */
    get(id) {
        return this.#whole.get(id);
    }

    getMany(ids) {
        return this.#whole.getMany(ids);
    }

    /** A `get` and `getMany` of only these fields, where decoding the rest would be waste. */
    viewOf(projection) {
        const reads = new Batcher((entries) => this.#readAll(entries, projection));
        const getMany = async (ids) => (ids.length ? reads.add(ids) : []);
        return { getMany, get: async (id) => (await getMany([id]))[0] };
    }

    /**
     * Applies `edit(document | null, alongside)`, which returns the next document, null to delete
     * it, or the same one. It may throw, and it runs again if another process wrote first, so it
     * must be pure. Writes given to `alongside` go just before, in the same journal flush; they
     * must be harmless if the change itself is then lost.
     *
     * Resolves with `{before, after}`. No outcome, not even a refusal or "nothing to do", is
     * reported until the state that it rests on is durable.
     */
    change(id, edit) {
        return this.#changes.add({ id, edit });
    }

    /** For a document that a unique index other than the id's may refuse, which `change` cannot take. */
    async insert(_id, fields) {
        const document = { _id, format: FORMAT, revision: 1, ...fields };
        await this.collection.insertOne(document);
        return document;
    }

    /** A write for `alongside`: sets fields of a document, and creates it if need be. */
    upsert(_id, update) {
        const $setOnInsert = { format: FORMAT, ...update.$setOnInsert };
        return this.#write('updateOne', {
            filter: { _id },
            update: { ...update, $setOnInsert },
            upsert: true,
        });
    }

    /** A write for `alongside`. It must raise `revision` if the documents are ever changed by swap. */
    updateMany(filter, update) {
        return this.#write('updateMany', { filter, update });
    }

    deleteDue(now) {
        return this.collection.deleteMany({ dueAt: { $lte: now } });
    }

    /** Calls `work` with the matching documents, a batch at a time, so that memory stays flat. */
    async inBatches(filter, options, work) {
        let batch = [];
        for await (const document of this.collection.find(filter, options)) {
            if (batch.push(document) === WALK_BATCH) {
                await work(batch);
                batch = [];
            }
        }
        if (batch.length) {
            await work(batch);
        }
    }

    #write(name, fields) {
        return { namespace: this.collection.namespace, name, ...fields };
    }

    async #find(ids, projection) {
        const unique = [...new Set(ids)];
        const cursor = this.collection.find(
            { _id: { $in: unique } },
            { projection, batchSize: unique.length + 1, ...TRUSTED_TEXT },
        );
        const found = await giveUpAfter(ANSWER_TIMEOUT_MS, cursor.toArray());
        return new Map(found.map((document) => [document._id, document]));
    }

    async #readAll(entries, projection) {
        const found = await this.#find(
            entries.flatMap(({ request }) => request),
            projection,
        );
        for (const { request, resolve } of entries) {
            resolve(request.map((id) => found.get(id) ?? null));
        }
    }

    async #changeAll(entries) {
        const hasRestarted = watchForRestart(this.#client);
        const found = await this.#find(entries.map(({ request }) => request.id));
        const writes = [];
        const plans = new Map();
        for (const entry of entries) {
            const { id } = entry.request;
            if (!plans.has(id)) {
                const stored = found.get(id) ?? null;
                plans.set(id, { stored, latest: stored, entries: [], reports: [] });
            }
            this.#applyEdit(plans.get(id), entry, writes);
        }
        for (const [id, plan] of plans) {
            if (plan.latest !== plan.stored) {
                plan.writeIndex = writes.push(this.#swap(id, plan.stored, plan.latest)) - 1;
            }
        }
        const results = await this.#commit(writes);
        const beaten = [];
        for (const { writeIndex, entries, reports } of plans.values()) {
            if (writeIndex === undefined ? !hasRestarted() : didApply(results, writeIndex)) {
                reports.forEach((report) => report());
            } else {
                beaten.push(...entries);
            }
        }
        return beaten;
    }

    /** Edits of one document in one batch see each other, and end in one write. */
    #applyEdit(plan, entry, writes) {
        const { id, edit } = entry.request;
        const before = plan.latest;
        const alongside = [];
        plan.entries.push(entry);
        try {
            const edited = edit(before, (write) => alongside.push(write));
            const revision = ((before ?? plan.stored)?.revision ?? 0) + 1;
            const after = edited && edited !== before ? { ...edited, _id: id, revision } : edited;
            plan.latest = after;
            writes.push(...alongside);
            plan.reports.push(() => entry.resolve({ before, after }));
        } catch (error) {
            plan.reports.push(() => entry.reject(error));
        }
    }

    #swap(_id, stored, latest) {
        if (!stored) {
            return this.#write('insertOne', { document: { format: FORMAT, ...latest } });
        }
        return latest
            ? this.#write('updateOne', {
                  filter: { _id },
                  update: conditionalUpdate(stored, latest),
              })
            : this.#write('deleteOne', { filter: { _id, revision: stored.revision } });
    }

    async #commit(writes) {
        // What was read may not be in the journal yet. A write that matches nothing still waits for it.
        const flush = this.#write('deleteOne', { filter: { _id: '' } });
        const writing = this.#client.bulkWrite(writes.length ? writes : [flush], {
            writeConcern: this.#writeConcern,
            verboseResults: true,
            ignoreUndefined: true,
            maxTimeMS: WRITE_TIMEOUT_MS,
        });
        try {
            return await giveUpAfter(ANSWER_TIMEOUT_MS, writing);
        } catch (error) {
            if (onlyLostAnInsert(error)) {
                return error.partialResult;
            }
            throw error;
        }
    }
}
