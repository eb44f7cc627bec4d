const LETTER = /[\p{L}\p{N}]/u;
// Two Arabic letters would join and read as a word.
const JOINING = /[\u0600-\u06ff]/;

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
