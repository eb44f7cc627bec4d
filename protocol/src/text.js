import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_BYTES_PER_CHAR } from './limits.js';

// Controls, and the marks that reorder the text around them. Joiners stay: emoji and Persian need them.
const DECEPTIVE = /[\p{Cc}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const SPACES_AND_INVISIBLES = /[\s\p{Cf}]/gu;
// Arabic and Persian keypads type their own digits; each range starts at a multiple of 16.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export const countChars = countGraphemes;

export const isBlank = (text) => !VISIBLE.test(text);

/** Why `text` cannot be used as a `label` of at most `maxChars`, or null if it can. */
export const lengthProblem = (text, label, maxChars) => {
    if (isBlank(text)) {
        return `${label} cannot be empty.`;
    }
    const maxBytes = maxChars * MAX_BYTES_PER_CHAR;
    const tooLong =
        text.length > maxBytes ||
        new TextEncoder().encode(text).length > maxBytes ||
        (text.length > maxChars && countChars(text) > maxChars);
    return tooLong ? `${label} can be at most ${maxChars.toLocaleString('en')} characters.` : null;
};

/** A name or title: one line, single spaces, nothing that could disguise the text beside it. */
export const cleanLine = (text) =>
    text.replace(/\s/g, ' ').replace(DECEPTIVE, '').replace(/ +/g, ' ').trim().normalize('NFC');

/** Free text: as typed, with one kind of line ending and no space around it. */
export const cleanParagraphs = (text) => text.replace(/\r\n?/g, '\n').trim();

export const cleanEmail = (text) =>
    text.normalize('NFKC').replace(SPACES_AND_INVISIBLES, '').toLowerCase();

export const cleanCode = (text) =>
    text
        .normalize('NFKC')
        .replace(SPACES_AND_INVISIBLES, '')
        .replace(/\p{Pd}/gu, '')
        .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

/** The form in which names are compared: without case or accents. */
export const foldForSearch = (text) =>
    cleanLine(text).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
