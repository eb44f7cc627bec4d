import { randomUUID } from 'node:crypto';

import { KEY_HOLD_MS, KEY_REFILL_AT, MAX_ERASED_KEYS_PER_CALL } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { liveSlots, slotsOfDevice, withSlot } from '../database/slot-queries.js';
import { logFailure } from '../logger.js';
import { Clock } from './clock.js';
import { Notifier } from './notifier.js';
import { RateLimiter } from './rate-limiter.js';
import * as rings from './rules/key-ring.js';
import { KEY_UPLOADS } from './rules/rate-limits.js';
import { later, SETTLE_MS } from './rules/timing.js';
import { callingDevice } from './sessions.service.js';
import { Sweeper } from './sweeper.js';

// A ring's holds are settled each time it has gathered this many more.
const SETTLE_EVERY_HOLDS = 40;

/** Each device's ring of keys: uploads, holds, and which keys the device must erase. */
@Injectable()
@Dependencies(Database, Clock, Notifier, RateLimiter, Sweeper)
export class KeysService {
    constructor(database, clock, notifier, limiter, sweeper) {
        this.rings = database.keyRings;
        this.pastKeys = database.pastKeys;
        this.messages = database.messages;
        this.clock = clock;
        this.notifier = notifier;
        this.limiter = limiter;
        sweeper.add('holds', () =>
            this.rings.inBatches({ dueAt: { $lte: clock.now() } }, {}, (due) =>
                Promise.all(due.map((ring) => this.#dropSettledHolds(ring))),
            ),
        );
    }

    /** A write for `alongside`. */
    createRing(deviceId, spareKey) {
        const ring = { ...rings.newRing(spareKey, this.clock.now()), revision: 1 };
        return this.rings.upsert(deviceId, { $setOnInsert: ring });
    }

    async deleteRing(deviceId) {
        await this.rings.change(deviceId, () => null);
        await this.pastKeys.collection.deleteMany({ deviceId });
    }

    /** Resolves with how many one-time keys the device now has. */
    async upload(caller, request) {
        const { id: deviceId } = callingDevice(caller.user, caller);
        await this.limiter.spend(KEY_UPLOADS, caller.userId);
        for (;;) {
            // The ring first: an id that leaves it after this read changes `uploads`, and we go again.
            const seen = await this.rings.get(deviceId);
            const pastKeyIds = await this.#pastKeyIds(deviceId, request);
            const { before, after } = await this.rings.change(deviceId, (ring, alongside) => {
                if (!ring) {
                    throw new Refusal('not_found', 'This device has been removed.');
                }
                if (ring.uploads !== seen?.uploads) {
                    return ring;
                }
                const next = rings.upload(ring, request, pastKeyIds, this.clock.now());
                this.#rememberDeparted(ring, next, alongside);
                this.#confirmErased(deviceId, request.erasedKeyIds, alongside);
                return next;
            });
            if (after !== before) {
                return rings.keysLeft(after);
            }
        }
    }

    /** The device's key for one message, or undefined if it has none. `extra` joins the write. */
    async hold(deviceId, taker, extra) {
        let now;
        const { before, after } = await this.rings.change(deviceId, (ring, alongside) => {
            now = this.clock.now();
            if (extra) {
                alongside(extra);
            }
            return rings.take(ring, taker, now);
        });
        if (after !== before) {
            if (after.next !== before.next && [KEY_REFILL_AT, 0].includes(rings.keysLeft(after))) {
                this.notifier.syncDevices([deviceId]);
            }
            if (rings.heldCount(after) % SETTLE_EVERY_HOLDS === 0) {
                this.#dropSettledHolds(after).catch((error) =>
                    logFailure('Settling holds failed', error),
                );
            }
        }
        return rings.holdFor(after, taker, now);
    }

    /** What sync tells a device about its keys. */
    async status(ring) {
        const settled = (await this.#settler(ring))(ring);
        const [inSlots, spares] = await Promise.all([
            this.#spentInSlots(ring._id),
            this.#spentSpares(settled),
        ]);
        const spentKeyIds = [...new Set([...spares, ...settled.spentKeyIds, ...inSlots])];
        return {
            keysLeft: rings.keysLeft(ring),
            spareKeyId: ring.spare?.id ?? null,
            spentKeyIds: spentKeyIds.slice(0, MAX_ERASED_KEYS_PER_CALL),
        };
    }

    /** Takes over a spent key from a message whose row is about to go. */
    adoptSpentKey({ deviceId, keyId }) {
        return this.rings.change(deviceId, (ring) => ring && rings.addSpentKeys(ring, [keyId]));
    }

    empty(deviceId) {
        return this.rings.change(deviceId, (ring, alongside) => {
            const next = ring && rings.empty(ring, this.clock.now());
            if (next) {
                this.#rememberDeparted(ring, next, alongside);
            }
            return next;
        });
    }

    async #pastKeyIds(deviceId, { oneTimeKeys, spareKey }) {
        const ids = [...oneTimeKeys, ...(spareKey ? [spareKey] : [])].map(({ id }) => id);
        return ids.length
            ? this.pastKeys.collection.distinct('keyIds', { deviceId, keyIds: { $in: ids } })
            : [];
    }

    #rememberDeparted(before, after, alongside) {
        const keyIds = rings.departedKeyIds(before, after);
        if (keyIds.length) {
            alongside(
                this.pastKeys.upsert(randomUUID(), { $set: { deviceId: before._id, keyIds } }),
            );
        }
    }

    #confirmErased(deviceId, keyIds, alongside) {
        if (keyIds.length) {
            alongside(
                this.messages.updateMany(
                    withSlot({ deviceId, state: 'spent', keyId: { $in: keyIds } }),
                    {
                        $set: { 'slots.$.state': 'cleared' },
                        $inc: { revision: 1 },
                    },
                ),
            );
        }
    }

    /** Looks up the messages that the ring's holds name, and gives the edit that settles them. */
    async #settler(seen) {
        const [deviceId, holds] = [seen._id, rings.holdsOf(seen)];
        const checkedAt = this.clock.now();
        const filter = { _id: { $in: holds.map(({ messageId }) => messageId) } };
        const messages = holds.length
            ? await this.messages.collection.find(filter, slotsOfDevice(deviceId)).toArray()
            : [];
        const sent = new Map(messages.map(({ _id, slots }) => [_id, slots?.[0].keyId]));
        return (ring) => rings.settleHolds(ring, sent, checkedAt);
    }

    async #dropSettledHolds(seen) {
        const settle = await this.#settler(seen);
        const { before, after } = await this.rings.change(
            seen._id,
            (ring) => ring && rings.reschedule(settle(ring)),
        );
        if (after?.spentKeyIds !== before?.spentKeyIds) {
            this.notifier.syncDevices([seen._id]);
        }
    }

    async #spentInSlots(deviceId) {
        const messages = await this.messages.collection
            .find(withSlot({ deviceId, state: 'spent' }), {
                ...slotsOfDevice(deviceId),
                limit: MAX_ERASED_KEYS_PER_CALL,
            })
            .toArray();
        return messages.map(({ slots }) => slots[0].keyId);
    }

    /** Holds before envelopes, which is the way that a key moves, so that none is missed between. */
    async #spentSpares(ring) {
        const { _id: deviceId, retiredSpares } = ring;
        const holds = rings.holdsOf(ring);
        const unheld = retiredSpares.filter(({ id }) => !holds.some(({ keyId }) => keyId === id));
        const inUse = await Promise.all(
            unheld.map(({ id, addedAt, retiredAt }) =>
                this.messages.collection.findOne(
                    {
                        ...liveSlots([deviceId], { keyId: id }),
                        createdAt: {
                            $gte: later(addedAt, -SETTLE_MS),
                            $lte: later(retiredAt, KEY_HOLD_MS + SETTLE_MS),
                        },
                    },
                    { projection: { _id: 1 } },
                ),
            ),
        );
        return unheld.filter((_spare, index) => !inUse[index]).map(({ id }) => id);
    }
}
