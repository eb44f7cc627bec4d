// One device's keys, as pure functions. A key is in stock, then held for a message, then named by
// that message's slot. A hold is dropped lazily, so that a send does not have to write the ring.
import { KEY_HOLD_MS, KEY_STOCK, MAX_KEYS_PER_SENDER } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';

import {
    holdCount,
    keyAt,
    keyCount,
    keysFrom,
    lastHoldOf,
    NONE,
    packHolds,
    packKeys,
    unpackHolds,
    unpackKeys,
} from './key-packing.js';
import { later, SETTLE_MS } from './timing.js';

// Ceilings far above real use, which keep a ring small whatever its device or its senders do.
const MAX_STOCK = 10 * KEY_STOCK;
const MAX_HOLDS = 1000;
const MAX_SPENT_KEYS = 10_000;
const MAX_RETIRED_SPARES = 100;

const idsOf = (stock) => unpackKeys(stock).map(({ id }) => id);

export const newRing = (spareKey, now) => ({
    stock: NONE,
    next: 0,
    takers: {},
    spare: { ...spareKey, addedAt: now },
    retiredSpares: [],
    holds: NONE,
    spentKeyIds: [],
    uploads: 0,
});

export const keysLeft = (ring) => keyCount(ring.stock) - ring.next;

// A send that was checked in a hold's last instant may still be landing.
const lapseOf = ({ heldUntil }) => later(heldUntil, SETTLE_MS);

export const holdsOf = (ring) => unpackHolds(ring.holds);

export const heldCount = (ring) => holdCount(ring.holds);

export const holdFor = (ring, taker, now) => {
    const hold = ring ? lastHoldOf(ring.holds, taker) : undefined;
    return hold?.heldUntil > now ? hold : undefined;
};

const givesOneTimeKey = (ring, senderId) =>
    keysLeft(ring) > 0 &&
    (ring.takers[senderId] ?? 0) < MAX_KEYS_PER_SENDER &&
    heldCount(ring) < MAX_HOLDS;

/** False only for a device that has not uploaded keys since its database was restored. */
export const canServe = (ring, senderId) =>
    Boolean(ring && (ring.spare || givesOneTimeKey(ring, senderId)));

/** A sender whose hold is dropped meets `stale_keys` and takes again. */
const withRoomForHold = (ring) => {
    const holds = heldCount(ring) < MAX_HOLDS ? [] : holdsOf(ring);
    const oldestSpare = holds.findIndex(({ spare }) => spare);
    return oldestSpare < 0 ? ring.holds : packHolds(holds.toSpliced(oldestSpare, 1));
};

export const take = (ring, { messageId, senderId }, now) => {
    if (!canServe(ring, senderId) || holdFor(ring, { messageId, senderId }, now)) {
        return ring;
    }
    const spare = !givesOneTimeKey(ring, senderId);
    const { id, publicKey } = spare ? ring.spare : keyAt(ring.stock, ring.next);
    const hold = {
        messageId,
        senderId,
        keyId: id,
        publicKey,
        spare,
        heldUntil: later(now, KEY_HOLD_MS),
    };
    const holds = Buffer.concat([withRoomForHold(ring), packHolds([hold])]);
    const dueAt = ring.dueAt ?? lapseOf(hold);
    if (spare) {
        return { ...ring, holds, dueAt };
    }
    const takers = { ...ring.takers, [senderId]: (ring.takers[senderId] ?? 0) + 1 };
    return { ...ring, holds, dueAt, takers, next: ring.next + 1 };
};

export const addSpentKeys = (ring, keyIds) =>
    keyIds.length
        ? {
              ...ring,
              spentKeyIds: [...new Set([...ring.spentKeyIds, ...keyIds])].slice(-MAX_SPENT_KEYS),
          }
        : ring;

const withoutHolds = (ring, isOver, isUsed) => {
    const holds = holdsOf(ring);
    const over = holds.filter(isOver);
    if (!over.length) {
        return ring;
    }
    const wasted = over.filter((hold) => !hold.spare && !isUsed(hold)).map(({ keyId }) => keyId);
    return addSpentKeys(
        { ...ring, holds: packHolds(holds.filter((hold) => !isOver(hold))) },
        wasted,
    );
};

/**
 * Drops the holds that are over, and counts their keys as spent unless a slot has taken them on.
 * `sent` maps the id of each stored message that the holds name to the key that it used here, and
 * was read after `checkedAt`.
 */
export const settleHolds = (ring, sent, checkedAt) =>
    withoutHolds(
        ring,
        (hold) => sent.has(hold.messageId) || lapseOf(hold) <= checkedAt,
        ({ messageId, keyId }) => sent.get(messageId) === keyId,
    );

/** Sets when the sweep should next settle the holds. */
export const reschedule = (ring) => ({
    ...ring,
    dueAt: heldCount(ring) ? lapseOf(holdsOf(ring)[0]) : undefined,
});

const retireSpare = ({ spare, retiredSpares }, now) =>
    spare
        ? [...retiredSpares, { id: spare.id, addedAt: spare.addedAt, retiredAt: now }].slice(
              -MAX_RETIRED_SPARES,
          )
        : retiredSpares;

const forget = (ring, erasedKeyIds) => {
    const erased = new Set(erasedKeyIds);
    return {
        ...ring,
        holds: packHolds(holdsOf(ring).filter(({ keyId }) => !erased.has(keyId))),
        retiredSpares: ring.retiredSpares.filter(({ id }) => !erased.has(id)),
        spentKeyIds: ring.spentKeyIds.filter((id) => !erased.has(id)),
    };
};

const currentKeyIds = (ring) => [...idsOf(ring.stock), ...(ring.spare ? [ring.spare.id] : [])];

/** The ids that `before` would have recognised and `after` would not. */
export const departedKeyIds = (before, after) => {
    const kept = new Set(currentKeyIds(after));
    return currentKeyIds(before).filter((id) => !kept.has(id));
};

/** `pastKeyIds` are those of the upload that have been in this ring and left it. */
export const upload = (ring, { oneTimeKeys, spareKey, erasedKeyIds }, pastKeyIds, now) => {
    const seen = new Set([...pastKeyIds, ...currentKeyIds(ring)]);
    const isNew = ({ id }) => !seen.has(id) && seen.add(id);
    const next = { ...forget(ring, erasedKeyIds), uploads: ring.uploads + 1 };
    const added = oneTimeKeys.filter(isNew);
    if (keysLeft(ring) + added.length > MAX_STOCK) {
        throw new Refusal('too_large', `A device can stock at most ${MAX_STOCK} keys.`);
    }
    if (added.length) {
        Object.assign(next, {
            stock: Buffer.concat([keysFrom(ring.stock, ring.next), packKeys(added)]),
            next: 0,
            takers: {},
        });
    }
    if (spareKey && isNew(spareKey)) {
        Object.assign(next, {
            spare: { ...spareKey, addedAt: now },
            retiredSpares: retireSpare(next, now),
        });
    }
    return next;
};

/** After a restore, any key in the ring may have been used and erased since the backup. */
export const empty = (ring, now) => ({
    ...addSpentKeys(
        withoutHolds(
            ring,
            () => true,
            () => false,
        ),
        idsOf(keysFrom(ring.stock, ring.next)),
    ),
    stock: NONE,
    next: 0,
    spare: null,
    retiredSpares: retireSpare(ring, now),
    uploads: ring.uploads + 1,
    restoredAt: now,
});
