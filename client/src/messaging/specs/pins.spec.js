import fc from 'fast-check';

import * as pins from '../pins.js';

const at = '2030-01-01T00:00:00.000Z';
const DEVICES = ['a', 'b', 'c'].flatMap((id) =>
    ['one', 'two'].map((publicKey) => ({ id, publicKey })),
);
const step = fc.record({
    kind: fc.constantFrom('directory', 'take', 'message', 'accept'),
    devices: fc.subarray(DEVICES),
});

const apply = (list, { kind, devices }) => {
    if (kind === 'directory') {
        return pins.withDirectory(list, devices, at);
    }
    return kind === 'accept'
        ? pins.withAccepted(list, devices)
        : pins.withSeen(list, devices, { listed: kind === 'take', at });
};

const forAnyHistory = (check) =>
    fc.assert(
        fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
            steps.reduce((before, each) => {
                const after = apply(before, each);
                check(before, each, after);
                return after;
            }, []);
        }),
        { seed: 4, numRuns: 500 },
    );

test('after first contact, only the user makes a key accepted', () =>
    forAnyHistory((before, { kind, devices }, after) => {
        const gained = DEVICES.filter(
            (each) => pins.isAccepted(after, each) && !pins.isAccepted(before, each),
        );
        const allowed = before.length === 0 || kind === 'accept' ? devices : [];
        expect(allowed).toEqual(expect.arrayContaining(gained));
    }));

test('the fingerprint covers every key that could be sealed to', () =>
    forAnyHistory((_before, { kind, devices }, after) => {
        const covered = pins.currentDevices(after).map(({ id, publicKey }) => ({ id, publicKey }));
        expect(covered).toEqual(
            expect.arrayContaining(kind === 'take' || kind === 'directory' ? devices : []),
        );
    }));

test('hearing the same thing twice changes nothing', () =>
    forAnyHistory((_before, each, after) => expect(apply(after, each)).toBe(after)));

test('a device first met as a sender is not asked about again when it is listed', () => {
    const [known, , met] = DEVICES;
    const history = [
        { kind: 'directory', devices: [known] },
        { kind: 'message', devices: [met] },
        { kind: 'accept', devices: [met] },
        { kind: 'directory', devices: [known, met] },
    ];
    expect(pins.unaccepted(history.reduce(apply, []))).toEqual([]);
});
