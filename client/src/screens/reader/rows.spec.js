import fc from 'fast-check';

import { isRightToLeft, toRows } from './rows.js';

const linesOf = (...texts) => texts.map((text) => ({ text, width: 100 }));

test.each([
    ['Hello', false],
    ['שלום world', true],
    ['12:30 — مرحبا', true],
    ['🙂 سلام', true],
    ['Mayfly تطبيق', false],
    ['\u200fMayfly تطبيق', true],
    ['𞤀𞤣𞤤𞤢𞤥', true],
    ['你好', false],
    ['4721 🙂', false],
])('the direction of %j comes from its first strong character', (paragraph, rtl) => {
    expect(isRightToLeft(paragraph)).toBe(rtl);
});

test("a line takes its paragraph's direction, whatever word it begins with", () => {
    const rows = toRows(linesOf('افتح تطبيق ', 'Mayfly الآن\n', 'Then say ', 'مرحبا'), 44);

    expect(rows.map(({ rtl }) => rtl)).toEqual([true, true, false, false]);
});

test('any run of blank lines is one gap, and indentation stays', () => {
    const rows = toRows(linesOf('one\n', '\n', '  \n', '\n', '    two  three\n', 'four'), 44);

    expect(rows.map(({ text, top }) => [text, top])).toEqual([
        ['one', 0],
        ['    two  three', 66],
        ['four', 110],
    ]);
});

test('rows lose no word, know their place in the text and never overlap', () => {
    const line = fc
        .array(fc.constantFrom('word', 'كلمة', '👩‍👩‍👧', ' '), { maxLength: 4 })
        .chain((parts) => fc.constantFrom(' ', '\n').map((end) => parts.join('') + end));
    fc.assert(
        fc.property(fc.array(line), (texts) => {
            const whole = texts.join('');
            const rows = toRows(linesOf(...texts), 44);

            expect(rows.flatMap(({ text }) => text.match(/\S+/g))).toEqual(
                whole.match(/\S+/g) ?? [],
            );
            rows.forEach(({ text, start, top }, index) => {
                expect(whole.startsWith(text, start)).toBe(true);
                expect(top).toBeGreaterThanOrEqual(index ? rows[index - 1].top + 44 : 0);
            });
        }),
        { seed: 1 },
    );
});
