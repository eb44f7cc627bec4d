import { matchSpokenName } from './spokenNames.js';

const CONTACTS = [
    { name: 'Zoë', displayName: 'Zoë' },
    { name: 'Zoë Work', displayName: 'Zoë Work' },
    { name: 'Landlord', displayName: 'Café Owner' },
    { name: 'Front-Desk', displayName: 'Front-Desk' },
    { name: 'Doctor’s 🩺', displayName: null },
    { name: 'Мама', displayName: 'Мама' },
];

test.each([
    ['zoe', ['Zoë', 'Zoë Work']],
    [' ZOE  work.', ['Zoë Work']],
    ['landlord', ['Landlord']],
    ['cafe', ['Landlord']],
    ['front desk', ['Front-Desk']],
    ['land lord', ['Landlord']],
    ["doctor's", ['Doctor’s 🩺']],
    ['мама', ['Мама']],
    ['zo', []],
    ['zoe owner', []],
    ['', []],
    ['?', []],
])('"%s" could mean %j', (spoken, names) => {
    expect(matchSpokenName(CONTACTS, spoken).map(({ name }) => name)).toEqual(names);
});
