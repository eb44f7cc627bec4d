import { cleanLine, isBlank } from '@mayfly/protocol/text';

const MAX_START = 80;
const MAX_END = 20;
const LONE_SURROGATES = /\p{Cs}/gu;

/** A name is only ever shown, as one short line that cannot disguise its ending. It is never a path. */
export const cleanFileName = (name = '') => {
    const letters = [...cleanLine(name.replace(LONE_SURROGATES, ''))];
    if (letters.length > MAX_START + MAX_END) {
        letters.splice(MAX_START, letters.length - MAX_START - MAX_END, '…');
    }
    return isBlank(letters.join('')) ? 'Document' : letters.join('');
};
