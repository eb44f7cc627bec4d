import fc from 'fast-check';

import { changedFields } from './changed-fields.js';

const apply = (document, { $set, $unset }) => {
    const result = JSON.parse(JSON.stringify(document));
    for (const [path, value] of Object.entries($set)) {
        const [field, index] = path.split('.');
        Object.assign(index ? result[field] : result, { [index ?? field]: value });
    }
    Object.keys($unset).forEach((field) => delete result[field]);
    return result;
};

test('the update turns any document into any other', () => {
    const value = fc.oneof(
        fc.nat(2),
        fc.constant(null),
        fc.constant(undefined),
        fc.array(fc.nat(2), { maxLength: 4 }),
    );
    const document = fc.dictionary(fc.constantFrom('a', 'b', 'c'), value);
    fc.assert(
        fc.property(document, document, (before, after) => {
            expect(apply(before, changedFields(before, after))).toEqual({ ...after });
        }),
        { seed: 1, numRuns: 500 },
    );
});

test('it leaves out what is the same object', () => {
    const before = { body: 'large', slots: [{ state: 'sealed' }, { state: 'sealed' }] };
    const after = { ...before, slots: before.slots.with(1, { state: 'claimed' }) };
    expect(changedFields(before, after)).toEqual({
        $set: { 'slots.1': { state: 'claimed' } },
        $unset: {},
    });
});
