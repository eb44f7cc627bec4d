import { MEGABYTE } from '@mayfly/protocol/attachments';
import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'htmlparser2';

import { problem } from './problems.js';
import { readAll } from './sources.js';

// Both the archive and its text's XML are held whole.
const MAX_WORD_BYTES = 25 * MEGABYTE;
const XML_CHARS_PER_TURN = 100_000;
// In reading order.
const PARTS = [
    /^word\/header\d*\.xml$/,
    /^word\/document\d?\.xml$/,
    /^word\/(foot|end)notes\.xml$/,
    /^word\/footer\d*\.xml$/,
];
const [, MAIN_PART] = PARTS;

// Tracked deletions and hidden text are not on the page; a fallback and tab stops repeat or mislead.
const UNSEEN = new Set([
    'w:del',
    'w:moveFrom',
    'w:pPrChange',
    'w:rPrChange',
    'w:tabs',
    'mc:Fallback',
]);
const TEXT = new Set(['w:t', 'm:t']);
const MARKS = {
    'w:tab': '\t',
    'w:br': '\n',
    'w:cr': '\n',
    'w:noBreakHyphen': '-',
    'w:numPr': '• ',
};
const OFF = new Set(['0', 'false', 'off']);

const textOfPart = async (xml, pause) => {
    const pieces = [];
    const open = [];
    let unseenDepth = 0;
    let isHiddenRun = false;
    const add = (piece) => unseenDepth === 0 && !isHiddenRun && pieces.push(piece);
    const endWith = (separator, replaced) => {
        if (pieces.at(-1) === replaced) {
            pieces.pop();
        }
        add(separator);
    };
    const parser = new Parser(
        {
            onopentag: (name, attributes) => {
                if (name === 'w:vanish' && open.at(-2) === 'w:r') {
                    isHiddenRun = !OFF.has(attributes['w:val']);
                }
                open.push(name);
                unseenDepth += Number(UNSEEN.has(name));
                if (Object.hasOwn(MARKS, name)) {
                    add(MARKS[name]);
                }
            },
            ontext: (text) => TEXT.has(open.at(-1)) && add(text),
            onclosetag: (name) => {
                open.pop();
                unseenDepth -= Number(UNSEEN.has(name));
                if (name === 'w:r') {
                    isHiddenRun = false;
                } else if (name === 'w:p') {
                    add('\n');
                } else if (name === 'w:tc') {
                    endWith(' | ', '\n');
                } else if (name === 'w:tr') {
                    endWith('\n', ' | ');
                }
            },
        },
        { xmlMode: true },
    );
    for (let start = 0; start < xml.length; start += XML_CHARS_PER_TURN) {
        parser.write(xml.slice(start, start + XML_CHARS_PER_TURN));
        await pause();
    }
    parser.end();
    return pieces.join('').trim();
};

const unzipParts = (bytes) => {
    let total = 0;
    const filter = ({ name, originalSize }) => {
        const isWanted = PARTS.some((part) => part.test(name));
        total += isWanted ? originalSize : 0;
        return isWanted && total <= MAX_WORD_BYTES;
    };
    try {
        return { parts: unzipSync(bytes, { filter }), total };
    } catch {
        throw problem('word_damaged');
    }
};

/** The words of a .docx. Its author, comments and history stay behind with its pictures. */
export const readWord = async (source, pause) => {
    if (source.size > MAX_WORD_BYTES) {
        throw problem('document_too_long');
    }
    const { parts, total } = unzipParts(await readAll(source));
    if (total > MAX_WORD_BYTES) {
        throw problem('document_too_long');
    }
    const names = Object.keys(parts);
    if (!names.some((name) => MAIN_PART.test(name))) {
        throw problem('unsupported_document');
    }
    const texts = new Set();
    for (const name of PARTS.flatMap((part) => names.filter((each) => part.test(each)))) {
        texts.add(await textOfPart(strFromU8(parts[name]), pause));
    }
    return [...texts].filter(Boolean).join('\n\n');
};
