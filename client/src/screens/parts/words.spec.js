import { initialsOf } from './words.js';

test.each([
    ['Front desk', 'FD'],
    ['payroll', 'P'],
    ['The very last Émigré', 'TÉ'],
    ['🦋 (night) shift', 'NS'],
    ['𠮷田', '𠮷'],
    ['مكتب الاستقبال', 'م'],
    ['🦋🦋', ''],
])('the initials of %s are "%s"', (name, initials) => {
    expect(initialsOf(name)).toBe(initials);
});
