import { formatClock, formatDay, formatRecent } from './time.js';

const NOW = new Date(2027, 2, 10, 0, 5).getTime();
const inWords = (date, options) => date.toLocaleDateString(undefined, options);

test('days are counted by the calendar, not in spans of 24 hours', () => {
    const [justNow, lastNight] = [new Date(2027, 2, 10, 0, 1), new Date(2027, 2, 9, 23, 59)];
    expect(formatDay(justNow, NOW)).toBe('Today');
    expect(formatRecent(justNow, NOW)).toBe(formatClock(justNow));
    expect(formatRecent(lastNight, NOW)).toBe('Yesterday');
});

test.each([
    ['six days ago has a weekday', new Date(2027, 2, 4), { weekday: 'long' }],
    ['a week ago has a date', new Date(2027, 2, 3), { day: 'numeric', month: 'short' }],
    ['a slow clock gives a date', new Date(2027, 2, 12), { day: 'numeric', month: 'short' }],
    [
        'last year has its year',
        new Date(2026, 11, 31),
        { day: 'numeric', month: 'short', year: 'numeric' },
    ],
])('%s', (_, date, options) => {
    expect(formatDay(date, NOW)).toBe(inWords(date, options));
});
