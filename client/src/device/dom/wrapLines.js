const PARAGRAPH_STYLE = 'white-space: pre-wrap; overflow-wrap: anywhere; hyphens: none';

const rangeOver = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
};

/** Where each of a paragraph's lines starts, as offsets into its text. */
const lineStarts = (paragraph, lineHeight) => {
    const node = paragraph.firstChild;
    const { top, height } = paragraph.getBoundingClientRect();
    const starts = [0];
    if (height < 1.5 * lineHeight) {
        return starts;
    }
    let current = 0;
    for (const { index, segment } of new Intl.Segmenter().segment(node.data)) {
        // Beside a wrap, browsers add an empty box on the neighbouring line.
        const boxes = [...rangeOver(node, index, index + segment.length).getClientRects()];
        const box = boxes.findLast(({ width }) => width > 0);
        const line = box ? Math.floor((box.top + box.height / 2 - top) / lineHeight) : current;
        if (line > current) {
            starts.push(index);
            current = line;
        }
    }
    return starts;
};

const linesOf = (paragraph, height) => {
    const node = paragraph.firstChild;
    return lineStarts(paragraph, height).map((start, index, starts) => {
        const text = node.data.slice(start, starts[index + 1]);
        const ink = rangeOver(node, start, start + text.trimEnd().length);
        return { text, width: ink.getBoundingClientRect().width, height };
    });
};

/**
 * Lets the browser wrap `text` to the width of `host`, in the font and fixed line height of `host`,
 * and gives the lines as `{text, width, height}`. The text is laid out in a closed shadow root and
 * removed before this returns, so it is never painted and nothing that watches the page sees it.
 */
export const wrapLines = (text, host) => {
    const lineHeight = parseFloat(getComputedStyle(host).lineHeight);
    const ruler = document.createElement('div');
    const shadow = ruler.attachShadow({ mode: 'closed' });
    const paragraphs = text.split(/(?<=\n)/).map((words) => {
        const paragraph = document.createElement('div');
        paragraph.style.cssText = PARAGRAPH_STYLE;
        paragraph.dir = 'auto';
        paragraph.append(words);
        return shadow.appendChild(paragraph);
    });
    host.append(ruler);
    try {
        return paragraphs.flatMap((paragraph) => linesOf(paragraph, lineHeight));
    } finally {
        shadow.replaceChildren();
        ruler.remove();
    }
};
