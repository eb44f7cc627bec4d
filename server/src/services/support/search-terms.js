import { MIN_PREFIX_CHARS } from '@mayfly/protocol/support';
import { foldForSearch } from '@mayfly/protocol/text';

// Words are told apart by this many letters.
const MAX_TERM_CHARS = 16;
// Each term is an index entry. This is some 3,000 different words of one ticket.
const MAX_TERMS = 10_000;
const MAX_SEARCH_WORDS = 8;
// These scripts put no spaces between words, so each letter counts as one.
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/gu;
const WORD = /[\p{L}\p{N}]+/gu;

const wordsIn = (text) => {
    const words = foldForSearch(text).replace(UNSPACED, ' $& ').match(WORD) ?? [];
    return [...new Set(words)].map((word) => [...word].slice(0, MAX_TERM_CHARS));
};

/**
 * `terms` with each word of `text` and its beginnings. A search is then a look-up of equal strings,
 * which an index answers in page order, and in which no character has a meaning of its own.
 */
export const withTermsOf = (text, terms = []) => {
    const all = new Set(terms);
    for (const letters of wordsIn(text)) {
        const shortest = Math.min(MIN_PREFIX_CHARS, letters.length);
        for (let length = shortest; length <= letters.length && all.size < MAX_TERMS; length++) {
            all.add(letters.slice(0, length).join(''));
        }
    }
    return all.size === terms.length ? terms : [...all];
};

/** The terms that a ticket must have to match. The longest, and so likely the rarest, is first. */
export const termsSought = (search) =>
    wordsIn(search)
        .sort((a, b) => b.length - a.length)
        .slice(0, MAX_SEARCH_WORDS)
        .map((letters) => letters.join(''));
