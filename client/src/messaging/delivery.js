import { fromBase64, toBase64 } from '@mayfly/protocol/bytes';
import { CALLS } from '@mayfly/protocol/events';
import { Refusal } from '@mayfly/protocol/refusals';
import { sealEnvelopes } from '@mayfly/protocol/sealing/envelope';
import { SealingError } from '@mayfly/protocol/sealing/errors';

import { failure } from './failures.js';

// Past this many in a row, the outbox's backoff takes over.
const IMMEDIATE_RESEALS = 3;

/**
 * Gives `deliver(entry, isWanted)`, one try at getting an outbox entry accepted. It resolves to the
 * server's message, or to null if `isWanted()` turned false before it went out.
 */
export const createDelivery = (life, { connection, keyring, trust }) => {
    const takeKeys = async ({ id, conversationId, recipientIds }) => {
        const { devices } = await connection.call(CALLS.takeKeys, {
            conversationId,
            messageId: id,
            recipientIds,
        });
        const chosen = new Set([...recipientIds, life.get().user.id]);
        if (!devices.every(({ userId }) => chosen.has(userId))) {
            throw failure('unexpected_recipient');
        }
        if (!(await trust.checkRecipients(devices))) {
            throw failure('untrusted_key');
        }
        return devices;
    };

    const seal = async ({ id, conversationId, type, body }, devices) => {
        const { user, deviceId } = life.get();
        const contentKey = fromBase64(life.secrets.get(`contentKey:${id}`));
        try {
            const sealed = await sealEnvelopes(life.ports.cipher, {
                identity: keyring.identity(),
                facts: {
                    messageId: id,
                    conversationId,
                    senderId: user.id,
                    senderDeviceId: deviceId,
                    type,
                },
                body: fromBase64(body),
                contentKey,
                devices: devices.map((device) => ({
                    deviceId: device.id,
                    publicKey: fromBase64(device.publicKey),
                    oneTimePublicKey: fromBase64(device.key.publicKey),
                })),
            });
            return sealed.map(({ nonce, ciphertext }, index) => ({
                deviceId: devices[index].id,
                keyId: devices[index].key.id,
                nonce: toBase64(nonce),
                ciphertext: toBase64(ciphertext),
            }));
        } catch (error) {
            throw error instanceof SealingError ? failure('bad_key') : error;
        } finally {
            contentKey.fill(0);
        }
    };

    const sendOnce = async (entry, isWanted) => {
        const devices = await takeKeys(entry);
        const envelopes = isWanted() && (await seal(entry, devices));
        if (!isWanted()) {
            return null;
        }
        const { id, conversationId, type, body, attachment } = entry;
        const request = { id, conversationId, type, body, attachmentId: attachment?.id, envelopes };
        return (await connection.call(CALLS.send, request)).message;
    };

    return async (entry, isWanted) => {
        for (let reseals = 0; reseals <= IMMEDIATE_RESEALS; reseals += 1) {
            try {
                return await sendOnce(entry, isWanted);
            } catch (error) {
                if (error.code !== 'stale_keys') {
                    throw error;
                }
            }
        }
        throw new Refusal('unavailable');
    };
};
