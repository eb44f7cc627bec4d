import { DAY_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import fc from 'fast-check';

import * as life from './message-life.js';

// `s1` sends; `s2` and `s3` hold the sender's copies. A device's first letter is its owner.
const DEVICES = ['s2', 's3', 'a1', 'a2', 'b1', 'c1'];
const callerOn = (deviceId) => ({ userId: deviceId[0], deviceId });

const ACTIONS = {
    claim: (message, device, now, claimId) => life.claim(message, callerOn(device), claimId, now),
    destroy: (message, device, now) => life.destroy(message, callerOn(device), now),
    screenshot: (message, device, now) => life.noteScreenshot(message, callerOn(device), now),
    retract: (message, _device, now) =>
        life.retract(message, { userId: 's', isPremium: true }, now),
    removeDevice: (message, device, now) =>
        life.withdraw(message, ({ deviceId }) => deviceId === device, now),
    removePerson: (message, device, now) =>
        life.withdraw(message, ({ userId }) => userId === device[0], now),
    sweep: (message, _device, now) => life.asOf(message, now),
};

const step = fc.record({
    action: fc.constantFrom('claim', 'claim', 'destroy', ...Object.keys(ACTIONS)),
    device: fc.constantFrom(...DEVICES),
    claimId: fc.constantFrom('first', 'second'),
    days: fc.constantFrom(0, 0, 0, 1, 9),
});

const attempt = (work) => {
    try {
        return work();
    } catch (error) {
        if (error instanceof Refusal) {
            return null;
        }
        throw error;
    }
};

const expectSound = (before, after, opens) => {
    const readers = Object.keys(opens).filter((userId) => userId !== 's');
    const live = after.slots.filter(life.isLive);
    const awaited = new Set(
        live
            .filter(({ state, userId }) => state === 'sealed' && userId !== 's')
            .map(({ userId }) => userId),
    );

    expect(life.readCount(after)).toBe(readers.length);
    expect(after.status === 'delivered').toBe(awaited.size > 0);
    expect(after.slots.filter(({ ciphertext }) => ciphertext)).toEqual(live);
    expect(Boolean(after.body)).toBe(live.some(({ userId }) => userId !== 's'));
    expect(Boolean(after.body)).toBe(live.length > 0);
    expect(Boolean(after.releaseDue)).toBe(!after.body);
    if (before.status !== 'delivered') {
        expect([after.status, after.endedAt]).toEqual([before.status, before.endedAt]);
    }
    if (after.status === 'retracted') {
        expect(readers).toEqual([]);
    } else if (after.status !== 'expired') {
        expect(after.recipients).toHaveLength(readers.length + awaited.size);
    }
};

test('whatever happens to a message, it opens once a person, and its counts and content follow', () => {
    const envelopes = DEVICES.map((device) => ({
        ...callerOn(device),
        keyId: device,
        nonce: 'n',
        ciphertext: 'c',
    }));
    fc.assert(
        fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
            let now = new Date(0);
            let message = life.newMessage(
                { senderId: 's', body: 'b', attachmentId: 'x' },
                ['a', 'b', 'c'],
                envelopes,
                now,
            );
            const opens = {};
            for (const { action, device, claimId, days } of steps) {
                now = new Date(now.getTime() + days * DAY_MS);
                const untouched = JSON.stringify(message);
                const next = attempt(() => ACTIONS[action](message, device, now, claimId));
                expect(JSON.stringify(message)).toBe(untouched);
                if (!next) {
                    continue;
                }
                if (action === 'claim') {
                    expect((opens[device[0]] ??= `${device} ${claimId}`)).toBe(
                        `${device} ${claimId}`,
                    );
                    expect(now.getTime()).toBeLessThan(30 * DAY_MS);
                }
                expect(ACTIONS[action](next, device, now, claimId)).toBe(next);
                expectSound(message, next, opens);
                message = next;
            }
        }),
        { seed: 1, numRuns: 300 },
    );
});
