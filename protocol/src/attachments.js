import { z } from 'zod';

import { id } from './fields.js';
import {
    ATTACHMENT_WINDOW_MS,
    DAY_MS,
    FREE_ATTACHMENTS,
    MAX_ATTACHMENT_BYTES,
    MAX_VIDEO_SECONDS,
    MAX_VOICE_SECONDS,
} from './limits.js';
import { Refusal } from './refusals.js';

export const MEGABYTE = 1024 * 1024;
export const CHUNK_BYTES = 64 * 1024;
export const CHUNK_TAG_BYTES = 16;
export const VERSION_BYTES = 1;
export const OCTET_STREAM = 'application/octet-stream';

export const FORMATS = {
    jpeg: 'image/jpeg',
    png: 'image/png',
    mp4: 'video/mp4',
    mov: 'video/quicktime',
    m4a: 'audio/mp4',
    wav: 'audio/wav',
    pdf: 'application/pdf',
    txt: 'text/plain',
};

/**
 * For each message type with a file: the `formats` that every Reader can show, and the `mime` that
 * the server is told, which says no more than the type does.
 */
export const ATTACHMENT_TYPES = {
    photo: { mime: 'image/*', formats: [FORMATS.jpeg, FORMATS.png] },
    video: { mime: 'video/*', formats: [FORMATS.mp4, FORMATS.mov] },
    voice: { mime: 'audio/*', formats: [FORMATS.m4a, FORMATS.wav] },
    document: {
        mime: OCTET_STREAM,
        formats: [FORMATS.pdf, FORMATS.txt, FORMATS.jpeg, FORMATS.png],
    },
};

const bitLength = (number) => 32 - Math.clz32(number);

/**
 * Padmé: rounds up by at most 12%, to a size that many files share. The exact size would tell the
 * server which well-known file this is.
 */
export const paddedSize = (size) => {
    const exponent = bitLength(size) - 1;
    const step = size < 2 ? 1 : 2 ** (exponent - bitLength(exponent));
    return Math.ceil(size / step) * step;
};

/** An empty file still has one chunk, so that it too has an authentic end. */
export const chunkCount = (size) => Math.max(1, Math.ceil(paddedSize(size) / CHUNK_BYTES));

export const sealedSize = (size) =>
    VERSION_BYTES + paddedSize(size) + chunkCount(size) * CHUNK_TAG_BYTES;

export const MAX_SEALED_BYTES = sealedSize(MAX_ATTACHMENT_BYTES);

export const fileTooLarge = () =>
    new Refusal(
        'too_large',
        `This file is over ${MAX_ATTACHMENT_BYTES / MEGABYTE} MB. Send a smaller one.`,
    );

export const quotaUsedUp = () =>
    new Refusal(
        'premium_required',
        `A free account can send ${FREE_ATTACHMENTS} attachments in ${ATTACHMENT_WINDOW_MS / DAY_MS} days.`,
    );

const LONGEST = {
    video: { seconds: MAX_VIDEO_SECONDS, label: 'This video' },
    audio: { seconds: MAX_VOICE_SECONDS, label: 'This recording' },
};

/** Rounds, because a camera told to stop at the limit runs a few frames past it. */
export const checkDuration = (mime, durationSec) => {
    const kind = mime.split('/')[0];
    if (Object.hasOwn(LONGEST, kind) && Math.round(durationSec) > LONGEST[kind].seconds) {
        const { label, seconds } = LONGEST[kind];
        throw new Refusal(
            'too_large',
            `${label} is longer than ${seconds / 60} minutes. Trim it, or send it in parts.`,
        );
    }
};

const number = (pattern, problem) => z.string(problem).regex(pattern, problem).transform(Number);

/** The query of `POST /attachments`. */
export const uploadAttachment = z.object({
    id,
    mime: z
        .string('Expected a media type.')
        .toLowerCase()
        .regex(/^[a-z]{1,20}\/[\w.+*-]{1,100}$/, 'Expected a media type.'),
    size: number(/^[1-9]\d{0,14}$/, 'Expected the number of bytes sent.'),
    durationSec: number(/^\d{1,9}(\.\d+)?$/, 'Expected a number of seconds.').optional(),
});
