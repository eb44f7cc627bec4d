import { utf8toString } from '@exodus/bytes/utf8.js';
import { ATTACHMENT_TYPES, FORMATS } from '@mayfly/protocol/attachments';
import { fromBase64 } from '@mayfly/protocol/bytes';
import { bytes } from '@mayfly/protocol/fields';
import { HASH_BYTES, MAX_ATTACHMENT_BYTES } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { openAttachment } from '@mayfly/protocol/sealing/attachment';
import { SealingError } from '@mayfly/protocol/sealing/errors';
import { z } from 'zod';

import { failure, offline } from '../failures.js';
import { kindOf } from './fileKinds.js';
import { cleanFileName } from './fileNames.js';
import { MAX_TEXT_BYTES } from './plainText.js';
import { inPercents, stage } from './progress.js';
import { fillFile, readAll } from './sources.js';

// How much of Reader's progress is the download; the rest is opening.
const DOWNLOAD_SHARE = 0.85;

const BODY = z.object({
    format: z.string(),
    name: z.string().optional(),
    size: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
    digest: bytes(HASH_BYTES),
});

// Players go by content, and would follow the addresses in a playlist that claimed to be a movie.
const KIND_OF_FORMAT = {
    [FORMATS.jpeg]: 'jpeg',
    [FORMATS.png]: 'png',
    [FORMATS.mp4]: 'movie',
    [FORMATS.mov]: 'movie',
    [FORMATS.m4a]: 'movie',
    [FORMATS.wav]: 'wav',
    [FORMATS.pdf]: 'pdf',
};

const describe = (type, sealedContent) => {
    const { data: body } = BODY.safeParse(sealedContent);
    if (!body || (body.format === FORMATS.txt && body.size > MAX_TEXT_BYTES)) {
        throw failure('tampered');
    }
    if (!ATTACHMENT_TYPES[type].formats.includes(body.format)) {
        throw failure('newer_message');
    }
    return body;
};

const textOf = (utf8) => {
    try {
        return utf8toString(utf8);
    } catch {
        throw failure('tampered');
    }
};

/** A message's file, from the server to what Reader shows. */
export const createDownloads = (life, { connection, sync, mailbox }) => {
    const { cipher, files, transfers, media } = life.ports;

    const download = async (message, { signal, onProgress }) => {
        onProgress(0);
        try {
            const { file } = await connection.api.downloadAttachment(message.attachmentId, {
                transfers,
                signal,
                onProgress: (share) => onProgress(share * DOWNLOAD_SHARE),
            });
            return file;
        } catch (error) {
            // A phone's downloader does not hand over the server's refusal, but a sync tells.
            if (!signal.aborted && connection.isUp()) {
                await sync.now();
            }
            throw mailbox.find(message.id) ? error : new Refusal('gone');
        }
    };

    /** Null if these bytes are not the sender's. */
    const decrypt = async (source, { format, size, digest }, contentKey, watch) => {
        try {
            return await fillFile(files.scratch.create(format), (write) =>
                openAttachment(cipher, {
                    contentKey,
                    size,
                    digest: fromBase64(digest),
                    source,
                    write,
                    onProgress: stage(watch, DOWNLOAD_SHARE, 1),
                }),
            );
        } catch (error) {
            if (error instanceof SealingError) {
                return null;
            }
            throw error instanceof Refusal ? error : failure('storage');
        } finally {
            source.remove();
        }
    };

    const contentOf = async ({ type }, { format, name }, file) => {
        const facts = { type, format, name: type === 'document' ? cleanFileName(name) : null };
        if (format === FORMATS.txt) {
            return { ...facts, text: textOf(await readAll(file).finally(file.remove)) };
        }
        if ((await kindOf(file)) !== KIND_OF_FORMAT[format]) {
            throw failure('tampered');
        }
        return { ...facts, file };
    };

    /**
     * Gets all that the network must give before the claim, so that a cut download spends no read.
     * `open` then gives the checked content. Its file goes when `signal` is aborted.
     */
    return async (message, { signal, onProgress }) => {
        const watch = { signal, onProgress: inPercents(onProgress) };
        const held = [];
        const hold = (file) => {
            held.push(file);
            if (signal.aborted) {
                file?.remove();
                throw failure('stopped');
            }
            return file;
        };
        const discard = () => held.splice(0).forEach((file) => file?.remove());
        signal.addEventListener('abort', discard);

        if (!message.attachmentId) {
            return { discard, open: () => Promise.reject(failure('tampered')) };
        }
        await media.loadViewer(message.type).catch(() => Promise.reject(offline()));
        const sealed = hold(await download(message, watch));
        return {
            discard,
            open: async (sealedContent, contentKey) => {
                const body = describe(message.type, sealedContent);
                const open = async (source) => hold(await decrypt(source, body, contentKey, watch));
                // A proxy or a Wi-Fi login page can spoil a download without failing it.
                const file =
                    (await open(sealed)) ?? (await open(hold(await download(message, watch))));
                if (!file) {
                    throw failure('tampered');
                }
                return contentOf(message, body, file);
            },
        };
    };
};
