import { checkDuration, fileTooLarge, FORMATS } from '@mayfly/protocol/attachments';
import { MAX_ATTACHMENT_BYTES } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';

import { offline } from '../failures.js';
import { kindOf } from './fileKinds.js';
import { cleanFileName } from './fileNames.js';
import { stripMovie } from './movie/movie.js';
import { encodeText, readText } from './plainText.js';
import { problem } from './problems.js';
import { sourceOf } from './sources.js';
import { readWord } from './word.js';

const EXCERPT_CHARS = 800;
// What each kind of picture is drawn again as. Those that are often transparent stay so.
const REDRAWN_AS = {
    jpeg: FORMATS.jpeg,
    heic: FORMATS.jpeg,
    avif: FORMATS.jpeg,
    tiff: FORMATS.jpeg,
    bmp: FORMATS.jpeg,
    png: FORMATS.png,
    gif: FORMATS.png,
    webp: FORMATS.png,
};
const NOT_DOCUMENTS = {
    movie: 'send_as_video',
    wav: 'send_as_video',
    oldOffice: 'old_office',
    rtf: 'unsupported_document',
};

/** Only the pixels are kept, turned upright, so no tag of any kind survives. */
const photo = async ({ file, kind }, { media }) => {
    const format = REDRAWN_AS[kind];
    if (!format) {
        throw problem(kind === 'movie' ? 'send_as_video' : 'not_a_photo');
    }
    const redrawn = await media.redraw(file, format).catch(() => {
        throw problem('photo_unreadable', { label: kind.toUpperCase() });
    });
    file.remove();
    return { format, file: redrawn, source: redrawn };
};

const video = async ({ file, kind }) => {
    if (kind !== 'movie') {
        throw problem('not_a_movie');
    }
    const { isQuickTime, ...movie } = await stripMovie(file, { hasPicture: true });
    return { ...movie, format: isQuickTime ? FORMATS.mov : FORMATS.mp4 };
};

const voice = async ({ file, kind, durationSec }) => {
    if (kind === 'wav') {
        return { format: FORMATS.wav, source: file, durationSec };
    }
    const movie = await stripMovie(file, { hasPicture: false });
    return { format: FORMATS.m4a, source: movie.source, durationSec: movie.durationSec };
};

const document = async (picked, ports) => {
    const { file, kind } = picked;
    if (kind in REDRAWN_AS) {
        return photo(picked, ports);
    }
    if (kind in NOT_DOCUMENTS) {
        throw problem(NOT_DOCUMENTS[kind]);
    }
    if (kind === 'pdf') {
        await ports.media.loadViewer('document').catch(() => Promise.reject(offline()));
        return { format: FORMATS.pdf, source: file };
    }
    const isWord = kind === 'zip';
    const text = await (isWord ? readWord(file, ports.cipher.pause) : readText(file));
    const excerpt = text.trimStart().slice(0, EXCERPT_CHARS);
    return { format: FORMATS.txt, source: sourceOf(encodeText(text)), excerpt, isWord };
};

const PREPARERS = { photo, video, voice, document };

/**
 * Turns a picked or recorded `{file, name?, durationSec?}` into a draft: the `source` to seal, in a
 * `format` that every Reader shows. The draft owns the file until `discard()`; a refusal removes it.
 */
export const prepareDraft = async (ports, type, picked) => {
    let { file } = picked;
    try {
        if (file.size === 0) {
            throw problem('empty_file');
        }
        if (file.size > MAX_ATTACHMENT_BYTES) {
            throw fileTooLarge();
        }
        const prepared = await PREPARERS[type]({ ...picked, kind: await kindOf(file) }, ports);
        file = prepared.file ?? file;
        checkDuration(prepared.format, prepared.durationSec);
        const name = type === 'document' ? cleanFileName(picked.name) : undefined;
        return { ...prepared, type, name, file, discard: file.remove };
    } catch (error) {
        file.remove();
        throw error instanceof Refusal ? error : problem('unreadable_file');
    }
};
