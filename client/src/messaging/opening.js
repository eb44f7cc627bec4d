import { fromBase64 } from '@mayfly/protocol/bytes';
import { CALLS } from '@mayfly/protocol/events';
import { Refusal } from '@mayfly/protocol/refusals';
import { openBody } from '@mayfly/protocol/sealing/body';
import { openEnvelope } from '@mayfly/protocol/sealing/envelope';
import { v4 as newId } from 'uuid';

import { log } from '../logger.js';
import { createDownloads } from './attachments/downloads.js';
import { failure, offline } from './failures.js';
import { deletions } from './savedValues.js';

// After these the message can never be shown on this device.
const FINAL = new Set(['gone', 'not_found', 'tampered', 'already_opened']);

/** The one reading of a message: claim it, open it, and make sure that it cannot open again. */
export const createOpening = (life, { connection, sync, mailbox, keyring, trust, receipts }) => {
    const { records, ports } = life;
    const download = createDownloads(life, { connection, sync, mailbox });

    sync.onDone(() => {
        const orphans = records
            .list('claim')
            .map(([id]) => id)
            .filter((id) => !mailbox.find(id));
        records
            .write(deletions('claim', orphans))
            .catch((error) => log.debug('Old claims remain', error));
    });

    /** The id is saved first, so that after a lost reply or a crash the same claim is made again. */
    const claim = async (messageId) => {
        if (!records.get(`claim:${messageId}`)) {
            await records.write({ [`claim:${messageId}`]: newId() });
        }
        return connection.call(CALLS.read, {
            messageId,
            claimId: records.get(`claim:${messageId}`),
        });
    };

    const unseal = async (message, reply) => {
        const oneTimePair = keyring.pairFor(message.id, reply.envelope.keyId);
        if (!oneTimePair) {
            throw failure('already_opened');
        }
        try {
            const { id, conversationId, senderId, senderDeviceId, type } = message;
            const { deviceId } = life.get();
            const body = fromBase64(reply.body);
            const contentKey = await openEnvelope(ports.cipher, {
                identity: keyring.identity(),
                oneTimePair,
                senderPublicKey: fromBase64(message.senderPublicKey),
                facts: { messageId: id, conversationId, senderId, senderDeviceId, deviceId, type },
                body,
                envelope: {
                    nonce: fromBase64(reply.envelope.nonce),
                    ciphertext: fromBase64(reply.envelope.ciphertext),
                },
            });
            return { contentKey, sealedContent: openBody(ports.cipher, body, contentKey) };
        } catch (error) {
            throw failure(error.code === 'unknown_version' ? 'newer_message' : 'tampered');
        } finally {
            oneTimePair.secretKey.fill(0);
        }
    };

    const contentOf = ({ type }, { text }) => {
        if (typeof text !== 'string') {
            throw failure('tampered');
        }
        return { type, text };
    };

    /** Never throws: once the key is erased, the content must be shown whatever else fails. */
    const finish = async (messageId) => {
        mailbox.end([messageId]);
        try {
            await receipts.destroy(messageId);
        } catch (error) {
            log.debug('The destroy was not queued', error);
            connection.call(CALLS.destroy, { messageId }).catch(sync.soon);
        }
    };

    const openOnce = async (message, attachment, signal) => {
        const reply = await claim(message.id);
        const { contentKey, sealedContent } = await unseal(message, reply);
        try {
            const content = attachment
                ? await attachment.open(sealedContent, contentKey)
                : contentOf(message, sealedContent);
            // Whoever left before this point keeps their claim, and can come back to the message.
            if (signal.aborted) {
                return null;
            }
            await keyring.useUp(message.id, reply.envelope.keyId);
            await finish(message.id);
            return content;
        } finally {
            contentKey.fill(0);
        }
    };

    return {
        /** The message, if there is nothing to stop it from being opened now. Claims nothing. */
        check: async (messageId) => {
            const message = mailbox.find(messageId);
            if (!message || message.envelope === 'none') {
                throw new Refusal('gone');
            }
            await trust.checkSender(message);
            if (!connection.isUp()) {
                connection.retryNow();
                throw offline();
            }
            return message;
        },

        /** The content, or null if `signal` was aborted in time to keep the message. */
        open: async (message, { signal, onProgress }) => {
            let attachment = null;
            try {
                if (message.type !== 'text' && !signal.aborted) {
                    attachment = await download(message, { signal, onProgress });
                }
                return signal.aborted ? null : await openOnce(message, attachment, signal);
            } catch (error) {
                attachment?.discard();
                if (FINAL.has(error.code)) {
                    await finish(message.id);
                    sync.soon();
                }
                throw error.code === 'not_found' ? new Refusal('gone') : error;
            }
        },
    };
};
