const LETTER = /[\p{L}\p{N}]/u;
// Two Arabic letters would join and read as a word.
const JOINING = /[\u0600-\u06ff]/;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The first letters of a name's first and last words. Empty for a name without letters. */
export const initialsOf = (name) => {
    const letters = name.split(' ').flatMap((word) => word.match(LETTER) ?? []);
    const [first = ''] = letters;
    const last = letters.length > 1 && !JOINING.test(first) ? letters.at(-1) : '';
    return (first + last).toUpperCase();
};

export const formatCount = (count) => count.toLocaleString('en');

/** "1 device", "2 devices". */
export const counted = (count, one, many = `${one}s`) =>
    `${formatCount(count)} ${count === 1 ? one : many}`;

/** "A", "A and B", "A, B and C". */
export const listed = (names) =>
    names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');

/** Keeps a right-to-left name from reordering the sentence around it. */
export const isolated = (name) => (RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name);
