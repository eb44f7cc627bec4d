import { isBlank } from '@mayfly/protocol/text';

const FIRST_STRONG = /[\p{L}\u200e\u200f]/u;
// Hebrew to Arabic Extended, their presentation forms, and the right-to-left supplementary blocks.
const RIGHT_TO_LEFT =
    /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** The room that any number of blank lines leave, as a share of a row. */
const PARAGRAPH_GAP = 0.5;

export const isRightToLeft = (paragraph) => RIGHT_TO_LEFT.test(FIRST_STRONG.exec(paragraph)?.[0]);

export const alignmentOf = (rtl) =>
    rtl
        ? { textAlign: 'right', writingDirection: 'rtl' }
        : { textAlign: 'left', writingDirection: 'ltr' };

const paragraphsOf = (lines) => {
    const paragraphs = [[]];
    for (const line of lines) {
        paragraphs.at(-1).push(line);
        if (line.text.endsWith('\n')) {
            paragraphs.push([]);
        }
    }
    return paragraphs;
};

/**
 * Turns wrapped `lines`, each `{text, width}` with its line break if it has one, into the rows to
 * mask. A row takes its paragraph's direction: an Arabic line may well begin with a Latin word.
 * `start` is the row's place in the whole text, which outlasts a change of wrapping.
 */
export const toRows = (lines, rowHeight) => {
    const rows = [];
    let start = 0;
    let top = 0;
    let gap = 0;
    for (const paragraph of paragraphsOf(lines)) {
        const rtl = isRightToLeft(paragraph.map(({ text }) => text).join(''));
        for (const { text, width } of paragraph) {
            if (isBlank(text)) {
                gap = rows.length > 0 ? rowHeight * PARAGRAPH_GAP : 0;
            } else {
                rows.push({ text: text.trimEnd(), width, rtl, start, top: top + gap });
                top += gap + rowHeight;
                gap = 0;
            }
            start += text.length;
        }
    }
    return rows;
};
