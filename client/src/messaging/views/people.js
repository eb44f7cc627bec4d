import { cleanEmail, foldForSearch } from '@mayfly/protocol/text';
import { createSelector } from 'reselect';

import { byField } from '../collections.js';
import * as pins from '../pins.js';

const NO_PINS = [];
const UNKNOWN_NAME = 'Former member';
const UNNAMED = 'New person';

export const selectIsPremium = ({ user }) => user?.plan === 'premium';

export const selectPins = ({ trust }, userId) => trust[userId] ?? NO_PINS;

/** Gives `nameOf(userId)`: the nickname where one is in force, else the display name. */
export const selectNameOf = createSelector(
    [({ people }) => people, ({ contacts }) => contacts, ({ user }) => user, selectIsPremium],
    (people, contacts, user, isPremium) => (userId) => {
        const contact = contacts[userId];
        const person = userId === user?.id ? user : (people[userId] ?? contact);
        if (!person) {
            return UNKNOWN_NAME;
        }
        return (isPremium && contact?.nickname) || person.displayName || contact?.email || UNNAMED;
    },
);

const selectAllContacts = createSelector(
    [({ contacts }) => contacts, selectNameOf],
    (contacts, nameOf) =>
        Object.values(contacts)
            .map((contact) => ({ ...contact, name: nameOf(contact.id) }))
            .map((contact) => ({ ...contact, sortKey: foldForSearch(contact.name) }))
            .sort(byField('sortKey')),
);

/** Those whom the user can write to or add to a group, by name. */
export const selectContacts = createSelector([selectAllContacts], (contacts) =>
    contacts.filter(({ email, blocked }) => email && !blocked),
);

export const selectBlocked = createSelector([selectAllContacts], (contacts) =>
    contacts.filter(({ blocked }) => blocked),
);

/** Matches any part of a name or nickname, ignoring case and accents, or a whole address. */
export const searchContacts = (contacts, query) => {
    const [words, address] = [foldForSearch(query), cleanEmail(query)];
    return contacts.filter(
        ({ sortKey, displayName, email }) =>
            email === address ||
            sortKey.includes(words) ||
            foldForSearch(displayName ?? '').includes(words),
    );
};

/** Pass `newDevices` to `trust.accept`, and `fingerprint` to `trust.markVerified`. */
export const selectPerson = createSelector(
    [
        (_, userId) => userId,
        selectPins,
        selectNameOf,
        ({ people }, userId) => people[userId],
        ({ contacts }, userId) => contacts[userId],
        ({ user }) => user,
    ],
    (id, list, nameOf, person, contact, user) => ({
        id,
        isMe: id === user?.id,
        name: nameOf(id),
        displayName: (id === user?.id ? user : (person ?? contact))?.displayName ?? null,
        nickname: contact?.nickname ?? null,
        email: (id === user?.id ? user : contact)?.email ?? null,
        blocked: Boolean(contact?.blocked),
        devices: pins.currentDevices(list),
        newDevices: pins.unaccepted(list),
        fingerprint: pins.fingerprint(id, list),
        verification: pins.verification(list),
    }),
);

export const selectMe = (state) => selectPerson(state, state.user?.id);
