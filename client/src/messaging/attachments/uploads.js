import { ATTACHMENT_TYPES } from '@mayfly/protocol/attachments';
import { toBase64 } from '@mayfly/protocol/bytes';
import { sealAttachment } from '@mayfly/protocol/sealing/attachment';
import { v4 as newId } from 'uuid';

import { log } from '../../logger.js';
import { failure } from '../failures.js';
import { problem } from './problems.js';
import { inPercents, stage } from './progress.js';
import { fillFile } from './sources.js';

// How much of an entry's progress is sealing; the rest is the upload.
const SEALING_SHARE = 0.2;

/** An outbox entry's file, from sealing to the server. Work stops as soon as the entry goes. */
export const createUploads = (life, { store, connection, entries }) => {
    const { cipher, files, transfers } = life.ports;
    const underWay = new Map();
    life.onEnd(() => underWay.forEach((work) => work.abort()));

    const whileWanted = async (id, work) => {
        const wanted = new AbortController();
        const check = () => (entries.find(id) && !life.hasEnded()) || wanted.abort();
        const unsubscribe = store.subscribe(check);
        underWay.set(id, wanted);
        check();
        try {
            const onProgress = inPercents((progress) => entries.update(id, { progress }));
            return await work({ signal: wanted.signal, onProgress });
        } finally {
            unsubscribe();
            underWay.delete(id);
            entries.update(id, { progress: null });
        }
    };

    const sealToQueue = (id, source, contentKey) =>
        whileWanted(id, async (watch) => {
            const read = (...range) =>
                source.read(...range).catch(() => Promise.reject(problem('unreadable_file')));
            let digest;
            await fillFile(files.queue.create(id), async (write) => {
                digest = await sealAttachment(cipher, {
                    contentKey,
                    source: { size: source.size, read },
                    write,
                    onProgress: stage(watch, 0, SEALING_SHARE),
                });
            });
            return digest;
        });

    const upload = ({ id, type, attachment }) =>
        whileWanted(id, async ({ signal, onProgress }) => {
            const file = await files.queue.get(id);
            if (!file) {
                throw problem('attachment_lost');
            }
            const { attachmentsLeft } = await connection.api.uploadAttachment(
                {
                    id: attachment.id,
                    mime: ATTACHMENT_TYPES[type].mime,
                    size: file.size,
                    durationSec: attachment.durationSec,
                },
                {
                    transfers,
                    file,
                    signal,
                    onProgress: (share) => onProgress(SEALING_SHARE + share * (1 - SEALING_SHARE)),
                },
            );
            life.set({ attachmentsLeft });
        });

    const markUploaded = ({ id, attachment }, uploaded) =>
        entries.save(id, { attachment: { ...attachment, uploaded } });

    const uploadAndDeliver = async (entry, deliver) => {
        const current = () => entries.find(entry.id);
        if (entry.attachment && !current()?.attachment.uploaded) {
            await upload(entry).catch((error) => current() && Promise.reject(error));
            await markUploaded(entry, true);
        }
        return current() ? deliver() : null;
    };

    return {
        /** Seals a draft into the queue, and gives what `enqueue` needs. */
        seal: async ({ source, format, name, durationSec }, contentKey, id) => {
            const digest = await sealToQueue(id, source, contentKey).catch((error) => {
                throw error.name === 'Refusal' ? error : failure('storage');
            });
            return {
                content: { format, name, size: source.size, digest: toBase64(digest) },
                attachment: { id: newId(), durationSec: durationSec && Math.round(durationSec) },
            };
        },

        /** Runs `deliver` once the server has the entry's file, if it has one. */
        before: async (entry, deliver) => {
            try {
                return await uploadAndDeliver(entry, deliver);
            } catch (error) {
                // The server sweeps a file whose message is a day late.
                if (error.code !== 'attachment_missing') {
                    throw error;
                }
                await markUploaded(entry, false);
                return uploadAndDeliver(entry, deliver);
            }
        },

        /** Gives back the quota of a discarded entry now. The server's sweep does it otherwise. */
        withdraw: (entry) =>
            entry?.attachment &&
            connection.api
                .deleteAttachment(entry.attachment.id)
                .catch((error) => log.debug('An unsent upload is left for the sweep', error)),
    };
};
