import { foldForSearch } from '@mayfly/protocol/text';

const wordsOf = (name) =>
    foldForSearch(name ?? '')
        .replace(/['’]/g, '')
        .match(/[\p{L}\p{N}]+/gu) ?? [];

// An assistant cannot hear whether a name is written as one word or two.
const answersTo = (spoken, words) =>
    spoken.every((word) => words.includes(word)) || spoken.join('') === words.join('');

/**
 * The contacts whom a spoken name could mean, by whole words of a name or nickname. An exact match
 * does not beat a partial one: "Ann" may well mean Ann Lee, so the user is asked.
 */
export const matchSpokenName = (contacts, spokenName) => {
    const spoken = wordsOf(spokenName);
    return spoken.length === 0
        ? []
        : contacts.filter(({ name, displayName }) =>
              [name, displayName].some((one) => answersTo(spoken, wordsOf(one))),
          );
};
