import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { useServer } from '../../../testing/wire-suite.js';
import { times } from '../../../testing/wire.js';
import { conditionalUpdate } from './conditional-update.js';

const server = useServer();
const documents = () => server.db.collection('documents');

const insert = async (fields) => {
    const document = { ...fields, _id: randomUUID(), revision: 1 };
    await documents().insertOne(document);
    return document;
};

const swap = async (before, fields) => {
    const after = { ...fields, _id: before._id, revision: 2 };
    const update = conditionalUpdate(before, after);
    const { modifiedCount } = await documents().updateOne({ _id: before._id }, update);
    return { after, won: modifiedCount === 1 };
};

const stored = ({ _id }) => documents().findOne({ _id });

test('it turns any document into any other, and runs no value as an expression', () => {
    const item = fc.constantFrom(0, 1, null, '$revision', '$$REMOVE', { name: '$$ROOT' });
    const value = fc.oneof(item, fc.constant(undefined), fc.array(item, { maxLength: 3 }));
    const list = fc.array(item, { minLength: 4, maxLength: 4 });
    const fields = fc.record({ a: value, b: value, list }, { requiredKeys: ['list'] });
    return fc.assert(
        fc.asyncProperty(fields, fields, async (old, next) => {
            const { after } = await swap(await insert(old), next);
            expect(await stored(after)).toEqual(after);
        }),
        { seed: 1, numRuns: 300, examples: [[{ list: [0, 1] }, { list: [0, 1] }]] },
    );
});

test('of writers who read the same revision, exactly one changes anything', async () => {
    const before = await insert({});
    const tries = await times(50, (writer) => swap(before, { writer }));
    expect(tries.filter(({ won }) => won)).toEqual([{ won: true, after: await stored(before) }]);
});

test('it does not send what is the same object', () => {
    const before = { revision: 1, body: 'kept', slots: [{ is: 'kept' }, {}, { is: 'kept' }] };
    const after = { ...before, revision: 2, slots: before.slots.with(1, { is: 'claimed' }) };
    const sent = JSON.stringify(conditionalUpdate(before, after));
    expect(sent).toContain('claimed');
    expect(sent).not.toContain('kept');
});
