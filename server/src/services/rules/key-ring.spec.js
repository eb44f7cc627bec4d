import { HOUR_MS } from '@mayfly/protocol/limits';
import fc from 'fast-check';

import { newKey, newKeys } from '../../../../testing/wire.js';
import { unpackKeys } from './key-packing.js';
import * as rings from './key-ring.js';

const step = fc.record({
    action: fc.constantFrom('take', 'take', 'send', 'upload', 'settle'),
    message: fc.nat(7),
    hours: fc.constantFrom(0, 0, 1, 13),
});

test('each one-time key is in exactly one place: the stock, a hold, a message, or spent', () => {
    fc.assert(
        fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
            let now = new Date(0);
            let ring = rings.newRing(newKey(), now);
            const [uploaded, past, sent] = [[], [], new Map()];
            for (const { action, message, hours } of steps) {
                now = new Date(now.getTime() + hours * HOUR_MS);
                const taker = {
                    messageId: `message-${message}`,
                    senderId: `sender-${message % 2}`,
                };
                const hold = rings.holdFor(ring, taker, now);
                if (action === 'take') {
                    ring = rings.take(ring, taker, now);
                    expect(rings.holdFor(ring, taker, now)).toMatchObject(hold ?? taker);
                } else if (action === 'send' && hold && !sent.has(taker.messageId)) {
                    sent.set(taker.messageId, hold.keyId);
                } else if (action === 'upload') {
                    uploaded.push(...newKeys(2));
                    const next = rings.upload(
                        ring,
                        { oneTimeKeys: uploaded, erasedKeyIds: [] },
                        past,
                        now,
                    );
                    past.push(...rings.departedKeyIds(ring, next));
                    ring = next;
                } else if (action === 'settle') {
                    ring = rings.settleHolds(ring, sent, now);
                }
                const held = rings
                    .holdsOf(ring)
                    .filter(({ messageId, keyId }) => sent.get(messageId) !== keyId);
                const places = [
                    ...unpackKeys(ring.stock)
                        .slice(ring.next)
                        .map(({ id }) => id),
                    ...held.map(({ keyId }) => keyId),
                    ...sent.values(),
                    ...ring.spentKeyIds,
                ];
                expect(places.filter((id) => id !== ring.spare.id).sort()).toEqual(
                    uploaded.map(({ id }) => id).sort(),
                );
            }
        }),
        { seed: 1, numRuns: 200 },
    );
});

test('senders who take and never send cannot grow a ring without end, or cost it a held one-time key', () => {
    const now = new Date(0);
    const takerOf = (index) => ({ messageId: `message-${index}`, senderId: 'sender' });
    let ring = rings.upload(
        rings.newRing(newKey(), now),
        { oneTimeKeys: newKeys(1), erasedKeyIds: [] },
        [],
        now,
    );
    for (let index = 0; index < 1500; index += 1) {
        ring = rings.take(ring, takerOf(index), now);
    }
    expect(rings.heldCount(ring)).toBe(1000);
    expect([0, 1, 1499].map((index) => rings.holdFor(ring, takerOf(index), now)?.spare)).toEqual([
        false,
        undefined,
        true,
    ]);
});
