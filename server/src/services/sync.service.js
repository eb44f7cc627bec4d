import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { watchForRestart } from '../database/durability.js';
import { AccountsService } from './accounts.service.js';
import { Clock } from './clock.js';
import { DevicesService } from './devices.service.js';
import { KeysService } from './keys.service.js';
import { readCursor, writeCursor } from './rules/sync-cursor.js';
import { CURSOR_LIFETIME_MS, later, SETTLE_MS } from './rules/timing.js';
import { SyncSections } from './sync-sections.js';

// In the units of a section's `cost`: 1,000 contacts, 100 conversations or 500 messages.
const PAGE_SIZE = 1000;
// With more envelopes than this gone since the cursor, a full sync is the shorter answer.
const MAX_ENDED_MESSAGES = 10_000;
const NO_KEYS = { keysLeft: 0, spareKeyId: null, spentKeyIds: [] };

const emptyPage = () => ({
    contacts: [],
    conversations: [],
    messages: [],
    screenshots: [],
    goneContactIds: [],
    goneConversationIds: [],
    goneMessageIds: [],
});

/** Two ranges rather than one with a filter, so that items with the same time are not read again. */
const rangeOf = ({ filter, order, from }, position) => {
    if (position) {
        const sameTime = { ...filter, [order]: position.at, _id: { $gt: position.id } };
        return { $or: [sameTime, { ...filter, [order]: { $gt: position.at } }] };
    }
    return from ? { ...filter, [order]: { $gte: from } } : filter;
};

/** A change can appear a little after its timestamp, so each sync overlaps the one before. */
const changedSince = (since) => later(since.startedAt, -SETTLE_MS);

@Injectable()
@Dependencies(Database, AccountsService, Clock, DevicesService, KeysService, SyncSections)
export class SyncService {
    #fields = new Map([['attachmentsLeft', () => null]]);

    constructor(database, accounts, clock, devices, keys, sections) {
        this.database = database;
        this.accounts = accounts;
        this.clock = clock;
        this.devices = devices;
        this.keys = keys;
        this.sections = sections;
    }

    /** Adds `await valueFor(user)` to the first page. */
    addField(name, valueFor) {
        this.#fields.set(name, valueFor);
    }

    /** A device erases keys on the word of a page, so a crash must not be able to take it back. */
    async page(caller, query) {
        const hasRestarted = watchForRestart(this.database.connection.getClient());
        const page = await this.#read(caller, query);
        await this.devices.noteSeen(caller);
        return hasRestarted() ? this.page(caller, query) : page;
    }

    async #read(caller, query) {
        const since = readCursor(query, 'since');
        const after = readCursor(query, 'after');
        const page = emptyPage();
        const progress = after ?? (await this.#begin(page, caller, since));
        const isIncremental = since && !progress.full;
        const sections = this.sections.list(caller, {
            changedSince: isIncremental ? changedSince(since) : null,
            planChanged: since?.isPremium !== progress.isPremium,
            startedAt: progress.startedAt,
        });
        const stop = await this.#fill(page, sections, progress);
        const { startedAt, isPremium } = progress;
        return stop
            ? { ...page, next: writeCursor({ ...progress, ...stop }) }
            : { ...page, cursor: writeCursor({ startedAt, isPremium }) };
    }

    /** Adds what only the first page has, and decides whether the sync is a full one. */
    async #begin(page, caller, since) {
        const { user, deviceId } = caller;
        const startedAt = this.clock.now();
        const ring = deviceId && (await this.database.keyRings.get(deviceId));
        const canAnswer =
            since?.startedAt > later(startedAt, -CURSOR_LIFETIME_MS) &&
            since.startedAt < later(startedAt, SETTLE_MS) &&
            !(ring?.restoredAt >= since.startedAt);
        const [keys, endedIds, ...values] = await Promise.all([
            ring ? this.keys.status(ring) : NO_KEYS,
            canAnswer && ring
                ? this.sections.endedSince(caller, changedSince(since), MAX_ENDED_MESSAGES)
                : [],
            ...[...this.#fields].map(async ([name, valueFor]) => ({
                [name]: await valueFor(user),
            })),
        ]);
        const full = !canAnswer || endedIds.length === MAX_ENDED_MESSAGES;
        Object.assign(page, keys, ...values, {
            full,
            user: this.accounts.view(user),
            serverTime: startedAt,
            goneMessageIds: full ? [] : endedIds,
        });
        return {
            startedAt,
            isPremium: page.user.plan === 'premium',
            full,
            section: 0,
            position: null,
        };
    }

    /** Resolves with where the next page starts, or null after the last. */
    async #fill(page, sections, start) {
        let room = PAGE_SIZE;
        for (let section = start.section; section < sections.length; section += 1) {
            const { store, order, cost, projection, add } = sections[section];
            const position = section === start.section ? start.position : null;
            const limit = Math.ceil(room / cost);
            const found = await store.collection
                .find(rangeOf(sections[section], position), {
                    sort: { [order]: 1, _id: 1 },
                    limit,
                    batchSize: limit,
                    projection,
                })
                .toArray();
            if (found.length) {
                await add(page, found);
            }
            if (found.length === limit) {
                return { section, position: { at: found.at(-1)[order], id: found.at(-1)._id } };
            }
            room -= found.length * cost;
        }
        return null;
    }
}
