import { HOUR_MS } from '@mayfly/protocol/limits';
import { MAX_THREAD_BYTES } from '@mayfly/protocol/support';
import fc from 'fast-check';

import { termsSought, withTermsOf } from './search-terms.js';
import * as rules from './ticket-rules.js';
import { ownerView } from './ticket-views.js';

const RUNS = { seed: 4, numRuns: 300 };
const answerMs = { priority: 4 * HOUR_MS, standard: 48 * HOUR_MS };
const at = (hours) => ({ now: new Date(hours * HOUR_MS), answerMs });
const owner = { _id: 'owner', email: 'sender@example.com', displayName: 'Sender' };
const filed = rules.file({ id: 'ticket', subject: 'Help', body: 'Hi' }, owner, false, at(0));

const STEPS = {
    reply: (ticket, { id, flag }, now) => rules.replyAsUser(ticket, { id, body: id }, flag, now),
    answer: (ticket, { id, flag }, now) =>
        rules.replyAsStaff(ticket, { id, body: id, close: flag }, 'staff', now),
    raise: (ticket, _, now) => rules.raise(ticket, now),
    close: (ticket, _, now) => rules.closeAsUser(ticket, now),
    closeAsStaff: (ticket, _, now) => rules.closeAsStaff(ticket, {}, 'staff', now),
    note: (ticket, { id }, now) => rules.addNote(ticket, { id, body: id }, 'staff', now),
    move: (ticket, { flag }, now) => {
        const move = { assigneeId: flag ? 'staff' : null, fromId: ticket.assigneeId };
        return rules.assign(ticket, move, 'staff', now);
    },
};
const histories = fc
    .array(fc.record({ kind: fc.constantFrom(...Object.keys(STEPS)), flag: fc.boolean() }), {
        maxLength: 30,
        size: 'max',
    })
    .map((steps) => steps.map((step, index) => ({ ...step, id: `id${index}`, hours: 3 * index })));
const apply = (ticket, step) => STEPS[step.kind](ticket, step, at(step.hours));

test('any step is safe to repeat, and no open ticket loses its priority or its place', () => {
    fc.assert(
        fc.property(histories, (steps) => {
            steps.reduce((before, step) => {
                const after = apply(before, step);
                expect(apply(after, { ...step, hours: step.hours + 1 })).toBe(after);
                if (before.status === 'open' && after.status === 'open') {
                    expect(after.rank).toBeLessThanOrEqual(before.rank);
                    expect(after.priority >= before.priority).toBe(true);
                }
                expect(after.rank === +after.dueAt).toBe(after.status === 'open');
                return after;
            }, filed);
        }),
        RUNS,
    );
});

test('the owner sees the same ticket with or without the notes and hand-overs', () => {
    fc.assert(
        fc.property(histories, (steps) => {
            const visible = steps.filter(({ kind }) => !['note', 'move'].includes(kind));
            expect(ownerView(steps.reduce(apply, filed))).toEqual(
                ownerView(visible.reduce(apply, filed)),
            );
        }),
        RUNS,
    );
});

test('a thread is limited by size as well as by count', () => {
    const add = (ticket, body) => rules.replyAsUser(ticket, { id: body[0], body }, false, at(1));
    const full = add(filed, 'a'.repeat(MAX_THREAD_BYTES));
    expect(() => add(full, 'b')).toThrow('no room');
});

test('any text is found by itself, whatever is around it', () => {
    const text = fc.string({ unit: 'grapheme' });
    fc.assert(
        fc.property(text, text, (sought, around) => {
            const terms = withTermsOf(`${around}\n${sought} ${around}`);
            expect(terms).toEqual(expect.arrayContaining(termsSought(sought)));
        }),
        RUNS,
    );
});
