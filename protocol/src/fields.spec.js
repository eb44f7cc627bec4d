import fc from 'fast-check';

import * as fields from './fields.js';
import * as requests from './requests.js';
import { cleanLine, foldForSearch } from './text.js';

const { parse, problemWith } = fields;
const SEEDED = { seed: 3, numRuns: 200 };

test.each([
    ' 000 000 ',
    '000-000',
    '000\u00a0000\n',
    '\u200e000000',
    '０００ ０００',
    '٠٠٠٠٠٠',
    '۰۰۰۰۰۰',
])('the code %j is accepted', (typed) => expect(parse(fields.code, typed)).toBe('000000'));

test('Arabic digits keep their values', () => expect(parse(fields.code, '١٢٣۷۸۹')).toBe('123789'));

test.each(['00000', '0000000', 'abcdef', '', 123456])(
    'the code %j is refused with the reason',
    (typed) => expect(problemWith(fields.code, typed)).toBe('The code has 6 digits.'),
);

test.each([
    ' Name@Example.COM ',
    'name @example.com',
    'name＠example.com',
    '\ufeffname@example.com\r\n',
])('the address %j is cleaned', (typed) =>
    expect(parse(fields.email, typed)).toBe('name@example.com'),
);

test.each([
    'name',
    'name@',
    'name@host',
    'a@example.com,b@example.com',
    'Name <a@example.com>',
    { $ne: null },
])('the address %j is refused', (typed) =>
    expect(problemWith(fields.email, typed)).toMatch(/e-mail address/),
);

test.each(['👨‍👩‍👧‍👦', 'ع', 'e\u0301', '🇵🇹'])(
    'a name of 40 × %s is accepted, and of 41 refused',
    (char) => {
        expect(problemWith(fields.displayName, char.repeat(40))).toBeNull();
        expect(problemWith(fields.displayName, char.repeat(41))).toBe(
            'A name can be at most 40 characters.',
        );
    },
);

test('one character cannot carry unlimited marks', () => {
    expect(problemWith(fields.displayName, `x${'\u0301'.repeat(2000)}`)).toMatch(/at most 40/);
});

test.each(['', ' \n', '\u200b\u200d', '\u3164'])('the name %j counts as empty', (typed) =>
    expect(problemWith(fields.displayName, typed)).toBe('A name cannot be empty.'),
);

test('a name loses what could disguise the text beside it', () => {
    expect(parse(fields.displayName, ' Ad\u202emin\n\tdesk\u0000 ')).toBe('Admin desk');
});

test('a message keeps its inner spacing, with one kind of line ending', () => {
    expect(parse(fields.messageText, ' one\r\n\r\n  two\n')).toBe('one\n\n  two');
    expect(problemWith(fields.messageText, 'x'.repeat(4000))).toBeNull();
    expect(problemWith(fields.messageText, 'x'.repeat(4001))).toBe(
        'A message can be at most 4,000 characters.',
    );
});

test('search ignores case and accents', () =>
    expect(foldForSearch(' ZOË  Núñez')).toBe('zoe nunez'));

test('cleaning twice changes nothing, so client and server agree', () =>
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (text) => {
            expect(cleanLine(cleanLine(text))).toBe(cleanLine(text));
        }),
        SEEDED,
    ));

test('a binary field takes exactly the sizes in its range', () =>
    fc.assert(
        fc.property(fc.uint8Array({ maxLength: 12 }), (bytes) => {
            const text = Buffer.from(bytes).toString('base64');
            const outcome = () => parse(fields.bytes(4, 8), text);
            if (bytes.length >= 4 && bytes.length <= 8) {
                expect(outcome()).toBe(text);
            } else {
                const code = bytes.length > 8 ? 'too_large' : 'invalid';
                expect(outcome).toThrow(expect.objectContaining({ code }));
            }
        }),
        SEEDED,
    ));

test('any value given to any request shape is accepted or refused, and never crashes it', () => {
    const shapes = Object.values(requests).filter((shape) => shape.safeParse);
    const names = [
        'id',
        'email',
        'code',
        'kind',
        'name',
        'memberIds',
        'envelopes',
        'body',
        'spareKey',
        'oneTimeKeys',
    ];
    const value = fc.oneof(
        fc.jsonValue(),
        fc.dictionary(fc.constantFrom(...names), fc.jsonValue()),
    );
    const outcomeOf = (shape, input) => {
        try {
            parse(shape, input);
            return 'accepted';
        } catch (error) {
            return error.code;
        }
    };
    fc.assert(
        fc.property(value, (input) => {
            for (const shape of shapes) {
                expect(['accepted', 'invalid', 'too_large']).toContain(outcomeOf(shape, input));
            }
        }),
        SEEDED,
    );
});
