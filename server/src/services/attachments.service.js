import { randomUUID } from 'node:crypto';

import { checkDuration, fileTooLarge, MAX_SEALED_BYTES } from '@mayfly/protocol/attachments';
import { DAY_MS, MINUTE_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { getModelToken } from '@nestjs/mongoose';

import { attachments } from '../database/schemas/attachment.js';
import { Store } from '../database/store.js';
import { logFailure } from '../logger.js';
import { AccountsService } from './accounts.service.js';
import { AttachmentQuota } from './attachment-quota.js';
import { BlobStore } from './blobs/blob-store.js';
import { Chores } from './chores.js';
import { Clock } from './clock.js';
import { MessagesService } from './messages.service.js';
import { RateLimiter } from './rate-limiter.js';
import { Sweeper } from './sweeper.js';

// How long an upload waits for its message.
const UNSENT_MS = DAY_MS;
const UPLOADS = { name: 'uploads', limit: 120, windowMs: MINUTE_MS };

const isUnsent = ({ state }) => state === 'uploading' || state === 'stored';

/** Opaque blobs. Each never changes, serves one message, and goes with that message's body. */
@Injectable()
@Dependencies(
    getModelToken(attachments.name),
    BlobStore,
    AttachmentQuota,
    MessagesService,
    AccountsService,
    RateLimiter,
    Chores,
    Clock,
    Sweeper,
)
export class AttachmentsService {
    constructor(model, blobs, quota, messages, accounts, limiter, chores, clock, sweeper) {
        this.rows = new Store(model);
        this.blobs = blobs;
        this.quota = quota;
        this.messages = messages;
        this.limiter = limiter;
        this.chores = chores;
        this.clock = clock;
        // A slow store can finish a dead process's upload after the first delete, so look again later.
        chores.define('upload given up', (upload) => this.#discard(upload), { settleMs: DAY_MS });
        messages.useAttachments({
            bind: (facts) => this.#bind(facts),
            release: ({ attachmentId, messageId }) =>
                this.#end(attachmentId, (row) => row.messageId === messageId),
        });
        // A sent one goes with its message, which a recipient may be opening right now.
        accounts.addDeletionStep((ownerId) =>
            this.#forEach({ ownerId }, ({ _id }) => this.#end(_id, isUnsent)),
        );
        sweeper.add('attachments', () =>
            this.#forEach({ dueAt: { $lte: clock.now() } }, (row) => this.#sweep(row)),
        );
    }

    /** Everything that can refuse does so before `bytes` is read. Safe to repeat, and then free. */
    async upload({ userId, user }, facts, bytes) {
        if (facts.size > MAX_SEALED_BYTES) {
            throw fileTooLarge();
        }
        checkDuration(facts.mime, facts.durationSec);
        await this.limiter.spend(UPLOADS, userId);
        const row = await this.#begin(userId, facts);
        if (row.state === 'uploading') {
            await this.#receive(user, row, bytes);
        }
        return { id: facts.id, attachmentsLeft: await this.quota.announce(user) };
    }

    /** `{stream, size}`, for a device whose envelope is still there. */
    async download({ deviceId }, attachmentId) {
        const row = await this.rows.get(attachmentId);
        const isHeld = async () =>
            row?.state === 'bound' &&
            this.messages.deviceHolds({ messageId: row.messageId, attachmentId, deviceId });
        const blob = (await isHeld()) && (await this.blobs.get(row.objectKey));
        if (blob) {
            return blob;
        }
        if (blob === null && (await isHeld())) {
            // Clients give a message up for good on `not_found`, and a disk may only be unmounted.
            logFailure('A download failed', new Error('The blob store lacks an attachment.'));
            throw new Refusal('unavailable');
        }
        throw new Refusal('not_found');
    }

    /** Deletes and refunds an upload that no message has. Does nothing otherwise. */
    withdraw({ userId }, id) {
        return this.#end(id, (row) => row.ownerId === userId && isUnsent(row));
    }

    /** The latest try owns the row: an earlier one may be a dead connection that nobody has noticed. */
    async #begin(ownerId, facts) {
        const { id, size: sizeBytes, mime, durationSec } = facts;
        const [objectKey, chargeId] = [`attachments/${randomUUID()}`, randomUUID()];
        const { after } = await this.chores.change(this.rows, id, (row, owe) => {
            if (row?.state === 'ending') {
                return row;
            }
            if (row && (row.ownerId !== ownerId || row.sizeBytes !== sizeBytes)) {
                throw new Refusal('conflict', 'That id belongs to another attachment.');
            }
            if (row && row.state !== 'uploading') {
                return row;
            }
            if (row) {
                owe('upload given up', { id, objectKey: row.objectKey });
            }
            const fresh = { ownerId, state: 'uploading', chargeId, sizeBytes, mime, durationSec };
            return { ...fresh, ...row, objectKey, dueAt: this.clock.after(UNSENT_MS) };
        });
        if (after.state === 'ending') {
            await this.#erase(after);
            return this.#begin(ownerId, facts);
        }
        return after;
    }

    async #receive(user, { _id: id, objectKey, chargeId, sizeBytes }, bytes) {
        const isThisTry = (row) => row?.objectKey === objectKey && row.state === 'uploading';
        try {
            await this.quota.take(user, chargeId);
            await this.blobs.put(objectKey, bytes, sizeBytes);
        } catch (error) {
            await this.#end(id, isThisTry);
            throw error;
        }
        const { before, after } = await this.rows.change(id, (row) =>
            isThisTry(row) ? { ...row, state: 'stored', dueAt: this.clock.after(UNSENT_MS) } : row,
        );
        if (after === before) {
            await this.blobs.delete(objectKey);
            if (after?.state !== 'stored' && after?.state !== 'bound') {
                throw new Refusal('unavailable', 'This upload was replaced or withdrawn.');
            }
        }
    }

    #bind({ attachmentId, messageId, senderId }) {
        return this.rows.change(attachmentId, (row) => {
            const isFree =
                row?.state === 'stored' || (row?.state === 'bound' && row.messageId === messageId);
            if (!isFree || row.ownerId !== senderId) {
                throw new Refusal('attachment_missing');
            }
            const dueAt = this.clock.after(UNSENT_MS);
            return { ...row, state: 'bound', messageId, chargeId: undefined, dueAt };
        });
    }

    /** Marks the row first, so that nothing can bind it and the sweep finishes what a crash cuts. */
    async #end(id, shouldEnd) {
        const { after } = await this.chores.change(this.rows, id, (row, owe) => {
            if (!row || row.state === 'ending' || !shouldEnd(row)) {
                return row;
            }
            if (row.state === 'uploading') {
                owe('upload given up', { id, objectKey: row.objectKey });
            }
            return { ...row, state: 'ending', dueAt: this.clock.now() };
        });
        if (after?.state === 'ending') {
            await this.#erase(after);
        }
    }

    async #erase({ _id, ownerId, objectKey, chargeId }) {
        if (chargeId) {
            await this.quota.refund(ownerId, chargeId);
        }
        await this.blobs.delete(objectKey);
        await this.rows.change(_id, (row) => (row?.objectKey === objectKey ? null : row));
    }

    /** Deletes one try's blob, unless the row names it and so will delete it in its own time. */
    async #discard({ id, objectKey }) {
        if ((await this.rows.get(id))?.objectKey !== objectKey) {
            await this.blobs.delete(objectKey);
        }
    }

    /** A send can die between binding and storing its message. */
    async #sweep({ _id: attachmentId, state, messageId }) {
        if (
            state === 'bound' &&
            (await this.messages.attachmentInUse({ messageId, attachmentId }))
        ) {
            await this.rows.change(attachmentId, (row) =>
                row?.state === 'bound' ? { ...row, dueAt: this.clock.after(UNSENT_MS) } : row,
            );
        } else {
            await this.#end(attachmentId, (row) => row.dueAt <= this.clock.now());
        }
    }

    #forEach(filter, work) {
        return this.rows.inBatches(filter, {}, (rows) => Promise.all(rows.map(work)));
    }
}
