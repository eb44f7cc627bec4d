import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { MEGABYTE } from '@mayfly/protocol/attachments';
import { isBlank } from '@mayfly/protocol/text';

import { problem } from './problems.js';
import { readAll } from './sources.js';

export const MAX_TEXT_BYTES = 4 * MEGABYTE;
const SAMPLE_BYTES = 4096;

const decode = (bytes) => {
    try {
        return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw problem('text_encoding');
    }
};

/** What is sent for any text: UTF-8 with no BOM, and one kind of line ending. */
export const encodeText = (text) => {
    if (isBlank(text)) {
        throw problem('no_text');
    }
    const bytes = new TextEncoder().encode(text.replace(/\r\n?/g, '\n').trimEnd());
    if (bytes.length > MAX_TEXT_BYTES) {
        throw problem('document_too_long');
    }
    return bytes;
};

export const readText = async (source) => {
    const sample = await source.read(0, Math.min(source.size, SAMPLE_BYTES));
    if (!getBOMEncoding(sample) && sample.includes(0)) {
        throw problem('unsupported_document');
    }
    // UTF-16 can be twice the size of what is sent.
    if (source.size > 2 * MAX_TEXT_BYTES) {
        throw problem('document_too_long');
    }
    const text = decode(await readAll(source));
    // UTF-32's BOM starts like UTF-16's.
    if (text.includes('\0')) {
        throw problem('text_encoding');
    }
    return text;
};
