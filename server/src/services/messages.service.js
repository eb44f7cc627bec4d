import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { liveSlots } from '../database/slot-queries.js';
import { logFailure } from '../logger.js';
import { AccountsService } from './accounts.service.js';
import { Clock } from './clock.js';
import { KeysService } from './keys.service.js';
import { MessageContent } from './message-content.js';
import { MessageHints } from './message-hints.js';
import { Removals } from './removals.js';
import { Rosters } from './rosters.js';
import * as life from './rules/message-life.js';
import { messageView } from './rules/views.js';
import { callingDevice } from './sessions.service.js';
import { Sweeper } from './sweeper.js';

const IDS_ONLY = { projection: { _id: 1 } };

/** A stored message's life: read, destroyed, retracted, withdrawn, expired and purged. */
@Injectable()
@Dependencies(
    Database,
    AccountsService,
    Clock,
    KeysService,
    MessageContent,
    MessageHints,
    Removals,
    Rosters,
    Sweeper,
)
export class MessagesService {
    constructor(database, accounts, clock, keys, content, hints, removals, rosters, sweeper) {
        this.messages = database.messages;
        this.accounts = accounts;
        this.clock = clock;
        this.keys = keys;
        this.content = content;
        this.hints = hints;
        this.removals = removals;
        this.rosters = rosters;
        sweeper.add('messages', () => this.#sweep());
    }

    /** Claim first, serve second: the envelope leaves only once the read is in the journal. */
    async read(caller, { messageId, claimId }) {
        const { before, after } = await this.#change(messageId, (message, now) =>
            life.claim(message, caller, claimId, now),
        );
        if (after === before) {
            this.hints.status(after);
            this.hints.repeated(
                after,
                (slot) => slot.userId === caller.userId && !life.isLive(slot),
            );
        }
        const { deviceId, keyId, nonce, ciphertext } = life.slotOf(after, caller.deviceId);
        return {
            body: await this.content.bodyOf(after),
            envelope: { deviceId, keyId, nonce, ciphertext },
        };
    }

    async destroy(caller, { messageId }) {
        await this.#change(
            messageId,
            (message, now) => life.destroy(message, caller, now),
            caller.deviceId,
        );
    }

    async noteScreenshot(caller, { messageId }) {
        await this.#change(messageId, (message, now) => life.noteScreenshot(message, caller, now));
    }

    async retract(caller, { messageId }) {
        const [user] = await this.accounts.getMany([caller.userId]);
        callingDevice(user, caller);
        const sender = { userId: caller.userId, isPremium: this.accounts.isPremium(user) };
        const { before, after } = await this.#change(messageId, (message, now) =>
            life.retract(message, sender, now),
        );
        if (after === before) {
            this.hints.repeated(after, ({ state }) => state === 'spent');
        }
        return { message: messageView(after, caller.userId) };
    }

    /** `bind` ties an upload to the message about to be stored; `release` deletes it with the body. */
    useAttachments(attachments) {
        this.content.attachments = attachments;
    }

    async attachmentInUse({ messageId, attachmentId }) {
        const message = await this.messages.get(messageId);
        return message?.attachmentId === attachmentId && life.hasContent(message);
    }

    async deviceHolds({ messageId, attachmentId, deviceId }) {
        const message = await this.messages.get(messageId);
        const slot =
            message?.attachmentId === attachmentId &&
            life.slotOf(life.asOf(message, this.clock.now()), deviceId);
        return Boolean(slot) && life.isLive(slot);
    }

    /** Ends what removed members and devices are no longer owed. Resolves with the message. */
    async reconcile(message) {
        const roster = await this.rosters.load(message.conversationId, message.senderId);
        if (life.reconcile(message, roster, this.clock.now()) === message) {
            return message;
        }
        const { after } = await this.#change(
            message._id,
            (stored, now) => stored && life.reconcile(stored, roster, now),
        );
        return after ?? message;
    }

    reconcileHeldBy(deviceIds, filter) {
        return this.#reconcileAll({ ...liveSlots(deviceIds), ...filter });
    }

    reconcileSentBy(senderId) {
        return this.#reconcileAll({ senderId, 'slots.endedAt': { $type: 'null' } });
    }

    /** Resolves with how many messages still had an envelope. */
    async expireAll() {
        let count = 0;
        const filter = { dueAt: { $gt: new Date(0) }, 'slots.endedAt': { $type: 'null' } };
        await this.messages.inBatches(filter, IDS_ONLY, async (messages) => {
            count += messages.length;
            await Promise.all(
                messages.map(({ _id }) =>
                    this.#change(_id, (message, now) => message && life.expire(message, now)),
                ),
            );
        });
        return count;
    }

    #reconcileAll(filter) {
        return this.messages.inBatches(filter, {}, (messages) =>
            Promise.all(messages.map((message) => this.reconcile(message))),
        );
    }

    async #change(id, edit, actingDeviceId) {
        const change = await this.messages.change(id, (message) => edit(message, this.clock.now()));
        const { before, after } = change;
        if (after !== before) {
            this.hints.changed(before, after, actingDeviceId);
        }
        if (after?.releaseDue) {
            // The change itself stands, and the sweep tries again.
            await this.content
                .release(after)
                .catch((error) => logFailure('Deleting content failed', error));
        }
        return change;
    }

    #sweep() {
        return this.messages.inBatches(
            { dueAt: { $lte: this.clock.now() } },
            IDS_ONLY,
            (messages) => Promise.all(messages.map(({ _id }) => this.#expireOrPurge(_id))),
        );
    }

    async #expireOrPurge(id) {
        const { after } = await this.#change(
            id,
            (message, now) => message && life.asOf(message, now),
        );
        if (!after || after.dueAt > this.clock.now()) {
            return;
        }
        // A device that has been away all this time must still be told to erase its key.
        const unconfirmed = after.slots.filter(({ state }) => state === 'spent');
        await Promise.all(unconfirmed.map((slot) => this.keys.adoptSpentKey(slot)));
        await this.messages.change(id, (message, alongside) => {
            if (!message || message.releaseDue) {
                return message;
            }
            alongside(this.removals.note(message.senderId, 'message', id));
            return null;
        });
    }
}
