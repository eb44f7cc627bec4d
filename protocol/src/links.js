import { fromBase64Url, toBase64Url } from './bytes.js';
import { KEY_BYTES, MINUTE_MS } from './limits.js';
import { Refusal } from './refusals.js';

export const LINK_PROOF_BYTES = 32;
/** How long the one opener of a link may ask again, in case the reply was lost. */
export const LINK_CLAIM_MS = 10 * MINUTE_MS;

const KEY_CHARS = Math.ceil((KEY_BYTES * 4) / 3);
// Far more than a link and the sentence around it.
const MAX_PASTED_CHARS = 8192;

// Mail wraps long lines, and some apps add invisible places to break them.
const GAPS = /[\s\p{Cf}]/gu;
// Only ASCII matters here, and `decodeURIComponent` would throw on a stray percent sign.
const ESCAPED = /%(?:25)*([0-7][0-9a-f])/gi;
const LINK = /\/l\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:[^#]*#+([\w-]*))?/i;
const ORIGIN = /https?:\/\/[^/?#]+$/i;

const INTACT = 'Nothing was opened.';
const PROBLEMS = {
    not_a_link: `That is not a whole sealed link. ${INTACT} Copy all of it and try again.`,
    key_missing: `This link has lost its key, the part after the # sign. ${INTACT} Use the whole link.`,
    key_cut: `The end of this link is cut off. ${INTACT} Use the whole link.`,
};

const problem = (code) => new Refusal(code, PROBLEMS[code]);

export const formatLink = (origin, { id, key }) => `${origin}/l/${id}#${toBase64Url(key)}`;

/**
 * Finds a link in what someone pasted or tapped, as `{origin, id, key}`. `origin` is null where the
 * text names no web address. Throws a Refusal that names what is wrong.
 */
export const parseLink = (pasted) => {
    const text = pasted
        .slice(0, MAX_PASTED_CHARS)
        .replace(ESCAPED, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
        .replace(GAPS, '');
    const found = LINK.exec(text);
    if (!found) {
        throw problem('not_a_link');
    }
    const [, id, keyText] = found;
    if (!keyText) {
        throw problem('key_missing');
    }
    if (keyText.length < KEY_CHARS) {
        throw problem('key_cut');
    }
    return {
        origin: ORIGIN.exec(text.slice(0, found.index))?.[0].toLowerCase() ?? null,
        id: id.toLowerCase(),
        key: fromBase64Url(keyText.slice(0, KEY_CHARS)),
    };
};
