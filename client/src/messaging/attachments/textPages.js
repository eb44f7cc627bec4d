// Reader measures every line of a page to mask it, so a page stays small.
const PAGE_CHARS = 6000;
const PAGE_LINES = 200;

const isLowSurrogate = (text, at) => (text.charCodeAt(at) & 0xfc00) === 0xdc00;

const endOfPage = (text, start) => {
    const page = text.slice(start, start + PAGE_CHARS);
    const lines = page.split('\n', PAGE_LINES + 1);
    if (lines.length > PAGE_LINES) {
        return start + lines.slice(0, -1).join('\n').length + 1;
    }
    const end = start + page.length;
    if (end === text.length) {
        return end;
    }
    const afterBreak = ['\n', ' ']
        .map((gap) => page.lastIndexOf(gap) + 1)
        .find((at) => at > PAGE_CHARS / 2);
    return afterBreak ? start + afterBreak : end - Number(isLowSurrogate(text, end));
};

/** Pages that join to `text`, each ending at a line or a word where it can. */
export const pagesOf = (text) => {
    const pages = [];
    let start = 0;
    do {
        pages.push(text.slice(start, endOfPage(text, start)));
        start += pages.at(-1).length;
    } while (start < text.length);
    return pages;
};
