// One device's keys, as pure functions. A key is in stock, then held for a message, then named by
// that message's slot. A hold is dropped lazily, so that a send does not have to write the ring.
import { KEY_HOLD_MS, KEY_STOCK, MAX_KEYS_PER_SENDER } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';

import { later, SETTLE_MS } from './timing.js';

// Ceilings far above real use, which keep a ring small whatever its device or its senders do.
const MAX_STOCK = 10 * KEY_STOCK;
const MAX_HOLDS = 1000;
const MAX_SPENT_KEYS = 10_000;
const MAX_RETIRED_SPARES = 100;

// A string is several times cheaper to decode than an object, and each take reads the whole stock.
const pack = ({ id, publicKey }) => `${id} ${publicKey}`;
const unpack = (packed) => {
    const [id, publicKey] = packed.split(' ');
    return { id, publicKey };
};
const idsOf = (stock) => stock.map((packed) => unpack(packed).id);

export const newRing = (spareKey, now) => ({
    stock: [],
    next: 0,
    takers: {},
    spare: { ...spareKey, addedAt: now },
    retiredSpares: [],
    holds: [],
    spentKeyIds: [],
    uploads: 0,
});

export const keysLeft = (ring) => ring.stock.length - ring.next;

export const holdFor = (ring, { messageId, senderId }, now) =>
    ring?.holds.find(
        (hold) =>
            hold.messageId === messageId && hold.senderId === senderId && hold.heldUntil > now,
    );

const givesOneTimeKey = (ring, senderId) =>
    keysLeft(ring) > 0 &&
    (ring.takers[senderId] ?? 0) < MAX_KEYS_PER_SENDER &&
    ring.holds.length < MAX_HOLDS;

/** False only for a device that has not uploaded keys since its database was restored. */
export const canServe = (ring, senderId) =>
    Boolean(ring && (ring.spare || givesOneTimeKey(ring, senderId)));

/** A sender whose hold is dropped meets `stale_keys` and takes again. */
const withRoomForHold = (holds) => {
    const oldestSpare = holds.length < MAX_HOLDS ? -1 : holds.findIndex(({ spare }) => spare);
    return oldestSpare < 0 ? holds : holds.toSpliced(oldestSpare, 1);
};

export const take = (ring, { messageId, senderId }, now) => {
    if (!canServe(ring, senderId) || holdFor(ring, { messageId, senderId }, now)) {
        return ring;
    }
    const spare = !givesOneTimeKey(ring, senderId);
    const { id, publicKey } = spare ? ring.spare : unpack(ring.stock[ring.next]);
    const hold = {
        messageId,
        senderId,
        keyId: id,
        publicKey,
        spare,
        heldUntil: later(now, KEY_HOLD_MS),
    };
    const holds = [...withRoomForHold(ring.holds), hold];
    if (spare) {
        return { ...ring, holds };
    }
    const takers = { ...ring.takers, [senderId]: (ring.takers[senderId] ?? 0) + 1 };
    return { ...ring, holds, takers, next: ring.next + 1 };
};

export const addSpentKeys = (ring, keyIds) =>
    keyIds.length
        ? {
              ...ring,
              spentKeyIds: [...new Set([...ring.spentKeyIds, ...keyIds])].slice(-MAX_SPENT_KEYS),
          }
        : ring;

const withoutHolds = (ring, isOver, isUsed) => {
    const over = ring.holds.filter(isOver);
    if (!over.length) {
        return ring;
    }
    const wasted = over.filter((hold) => !hold.spare && !isUsed(hold)).map(({ keyId }) => keyId);
    return addSpentKeys({ ...ring, holds: ring.holds.filter((hold) => !isOver(hold)) }, wasted);
};

/**
 * Drops the holds that are over, and counts their keys as spent unless a slot has taken them on.
 * `sent` maps the id of each stored message that the holds name to the key that it used here, and
 * was read after `checkedAt`. A lapsed hold is left a moment for a send that is still landing.
 */
export const settleHolds = (ring, sent, checkedAt) =>
    withoutHolds(
        ring,
        ({ messageId, heldUntil }) =>
            sent.has(messageId) || later(heldUntil, SETTLE_MS) <= checkedAt,
        ({ messageId, keyId }) => sent.get(messageId) === keyId,
    );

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
        holds: ring.holds.filter(({ keyId }) => !erased.has(keyId)),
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
    const added = oneTimeKeys.filter(isNew).map(pack);
    if (keysLeft(ring) + added.length > MAX_STOCK) {
        throw new Refusal('too_large', `A device can stock at most ${MAX_STOCK} keys.`);
    }
    if (added.length) {
        Object.assign(next, {
            stock: [...ring.stock.slice(ring.next), ...added],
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
        idsOf(ring.stock.slice(ring.next)),
    ),
    stock: [],
    next: 0,
    spare: null,
    retiredSpares: retireSpare(ring, now),
    uploads: ring.uploads + 1,
    restoredAt: now,
});
