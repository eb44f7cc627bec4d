import { KEY_HOLD_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { inWaves } from '../database/batcher.js';
import { Database } from '../database/database.js';
import { Clock } from './clock.js';
import { KeysService } from './keys.service.js';
import { MessageContent } from './message-content.js';
import { MessageHints } from './message-hints.js';
import { MessagesService } from './messages.service.js';
import { RateLimiter } from './rate-limiter.js';
import { Rosters } from './rosters.js';
import { canServe, holdFor } from './rules/key-ring.js';
import { isLive, newMessage, slotOf } from './rules/message-life.js';
import { KEY_TAKES, SENDS } from './rules/rate-limits.js';
import { deviceView, messageView } from './rules/views.js';
import { Sweeper } from './sweeper.js';

/** The people that a message is for, and their devices with the sender's others. */
const addresseesIn = ({ conversation, users, sender }, senderId, recipientIds) => {
    const userIds = conversation.members
        .map(({ userId }) => userId)
        .filter(
            (userId) => userId !== senderId && (!recipientIds || recipientIds.includes(userId)),
        );
    const targets = [...userIds, senderId].flatMap((userId) =>
        (users.get(userId)?.devices ?? [])
            .filter((device) => device !== sender)
            .map((device) => ({ userId, device })),
    );
    return { userIds, targets };
};

// Only a restore leaves a device without so much as a spare key.
const STILL_LOCKED = 'They have not unlocked Mayfly since the server was restored from a backup.';

const requireRecipient = (targets, senderId, message) => {
    if (targets.every(({ userId }) => userId === senderId)) {
        throw new Refusal('no_devices', message);
    }
};

/** The two calls that make a message: taking keys, and sending what was sealed to them. */
@Injectable()
@Dependencies(
    Database,
    Clock,
    KeysService,
    MessageContent,
    MessageHints,
    MessagesService,
    RateLimiter,
    Rosters,
    Sweeper,
)
export class SendingService {
    #takes = inWaves();
    #sends = inWaves();

    constructor(database, clock, keys, content, hints, messages, limiter, rosters, sweeper) {
        this.database = database;
        this.clock = clock;
        this.keys = keys;
        this.content = content;
        this.hints = hints;
        this.messages = messages;
        this.limiter = limiter;
        this.rosters = rosters;
        sweeper.add('audiences', () => database.audiences.deleteDue(clock.now()));
    }

    async takeKeys(caller, request) {
        await this.limiter.spend(KEY_TAKES, caller.userId);
        return this.#takes(() => this.#holdKeys(caller, request));
    }

    async send(caller, request) {
        await this.limiter.spend(SENDS, caller.userId);
        const { before, after } = await this.#sends(() => this.#store(caller, request));
        const message = await this.#recheck(after);
        if (before) {
            this.hints.repeated(message, isLive);
        } else {
            this.hints.sent(message);
        }
        return { message: messageView(message, caller.userId, slotOf(message, caller.deviceId)) };
    }

    async #holdKeys(caller, { conversationId, messageId, recipientIds = null }) {
        const senderId = caller.userId;
        const roster = await this.rosters.loadToSend(conversationId, caller);
        const { targets } = addresseesIn(roster, senderId, recipientIds);
        requireRecipient(targets, senderId);
        // The send does not say whom it is for, so a group's choice of people is kept until then.
        const audience =
            roster.conversation.kind === 'group' &&
            this.database.audiences.upsert(`${senderId}:${messageId}`, {
                $set: { recipientIds, dueAt: this.clock.after(KEY_HOLD_MS) },
            });
        const holds = await Promise.all(
            targets.map(({ device }, index) =>
                this.keys.hold(device.id, { messageId, senderId }, index === 0 && audience),
            ),
        );
        const devices = targets.flatMap(({ userId, device }, index) => {
            const { keyId, publicKey, spare } = holds[index] ?? {};
            return keyId
                ? { ...deviceView(device), userId, key: { id: keyId, publicKey, spare } }
                : [];
        });
        requireRecipient(devices, senderId, STILL_LOCKED);
        return { devices };
    }

    async #store(caller, request) {
        // A resend gets its message even if it could not be sent now, so a refusal waits its turn.
        const create = await this.#prepare(caller, request).catch((error) => () => {
            throw error;
        });
        return this.database.messages.change(request.id, (stored, alongside) => {
            if (stored && stored.senderId !== caller.userId) {
                throw new Refusal('conflict', 'That id is taken.');
            }
            return stored ?? create(alongside);
        });
    }

    /**
     * A member or device that was removed while this message was being stored did not find it to
     * clear. Each removal changes the conversation before it looks, so one of the two sees the other.
     */
    async #recheck(message) {
        const conversation = await this.rosters.conversation(message.conversationId);
        return conversation?.revision === message.conversationRevision
            ? message
            : this.messages.reconcile(message);
    }

    /** Checks the request, and resolves with the function that makes its document. */
    async #prepare(caller, { id: messageId, conversationId, type, body, attachmentId, envelopes }) {
        const senderId = caller.userId;
        const roster = await this.rosters.loadToSend(conversationId, caller);
        const audience =
            roster.conversation.kind === 'group'
                ? await this.database.audiences.get(`${senderId}:${messageId}`)
                : null;
        const { userIds, targets } = addresseesIn(roster, senderId, audience?.recipientIds);
        const slots = await this.#matchEnvelopes(targets, envelopes, { messageId, senderId });
        if (attachmentId) {
            await this.content.attachments.bind({ attachmentId, messageId, senderId });
        }
        const reached = new Set(slots.map(({ userId }) => userId));
        return (alongside) =>
            newMessage(
                {
                    conversationId,
                    conversationRevision: roster.conversation.revision,
                    senderId,
                    senderDeviceId: roster.sender.id,
                    senderPublicKey: roster.sender.publicKey,
                    type,
                    attachmentId,
                    skippedIds: userIds.filter((userId) => !reached.has(userId)),
                    ...this.content.storeBody(messageId, body, alongside),
                },
                userIds.filter((userId) => reached.has(userId)),
                slots,
                this.clock.now(),
            );
    }

    /** There must be exactly one envelope for each device, sealed to the key that is held for it. */
    async #matchEnvelopes(targets, envelopes, taker) {
        const rings = await this.database.keyRings.getMany(targets.map(({ device }) => device.id));
        const now = this.clock.now();
        const expected = targets
            .map((target, index) => ({ ...target, hold: holdFor(rings[index], taker, now) }))
            .filter(({ hold }, index) => hold || canServe(rings[index], taker.senderId));
        requireRecipient(expected, taker.senderId);
        const byDevice = new Map(envelopes.map((envelope) => [envelope.deviceId, envelope]));
        const matches = ({ device, hold }) => hold && byDevice.get(device.id)?.keyId === hold.keyId;
        if (envelopes.length !== expected.length || !expected.every(matches)) {
            throw new Refusal('stale_keys');
        }
        return expected.map(({ userId, device, hold }) => ({
            ...byDevice.get(device.id),
            userId,
            spare: hold.spare,
        }));
    }
}
