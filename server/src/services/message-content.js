import { randomUUID } from 'node:crypto';

import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { Clock } from './clock.js';
import { SETTLE_MS } from './rules/timing.js';
import { Sweeper } from './sweeper.js';

// In base64 characters. A body up to this size goes in the same write as its last envelope.
const MAX_INLINE_BODY = 16 * 1024;

const NO_ATTACHMENTS = {
    bind: () => Promise.reject(new Refusal('attachment_missing')),
    release: () => {},
};

/** The parts of a message that are stored outside its document: a large body, an attachment. */
@Injectable()
@Dependencies(Database, Clock, Sweeper)
export class MessageContent {
    attachments = NO_ATTACHMENTS;

    constructor(database, clock, sweeper) {
        this.bodies = database.bodies;
        this.messages = database.messages;
        this.clock = clock;
        sweeper.add('unsent bodies', () => this.#sweepUnsentBodies());
        sweeper.add('ended content', () =>
            this.messages.inBatches({ releaseDue: true }, {}, (messages) =>
                Promise.all(messages.map((message) => this.release(message))),
            ),
        );
    }

    /** The fields that keep `body` in a new message. */
    storeBody(messageId, body, alongside) {
        if (body.length <= MAX_INLINE_BODY) {
            return { body };
        }
        const bodyId = randomUUID();
        alongside(
            this.bodies.upsert(bodyId, {
                $set: { messageId, body, dueAt: this.clock.after(SETTLE_MS) },
            }),
        );
        return { bodyId };
    }

    async bodyOf(message) {
        const { body } = (message.bodyId ? await this.bodies.get(message.bodyId) : message) ?? {};
        if (!body) {
            throw new Refusal('gone');
        }
        return body;
    }

    /** `releaseDue` is cleared last, so the sweep repeats whatever a crash cuts short. */
    async release({ _id: messageId, bodyId, attachmentId }) {
        await Promise.all([
            bodyId && this.bodies.collection.deleteOne({ _id: bodyId }),
            attachmentId && this.attachments.release({ attachmentId, messageId }),
        ]);
        await this.messages.change(messageId, (message) =>
            message?.releaseDue
                ? { ...message, releaseDue: undefined, bodyId: undefined }
                : message,
        );
    }

    /** A body is written just before its message, which may then lose a race or meet a crash. */
    #sweepUnsentBodies() {
        const options = { projection: { messageId: 1 } };
        return this.bodies.inBatches(
            { dueAt: { $lte: this.clock.now() } },
            options,
            async (bodies) => {
                const messages = await this.messages.getMany(
                    bodies.map(({ messageId }) => messageId),
                );
                await Promise.all(
                    bodies.map(({ _id }, index) =>
                        messages[index]?.bodyId === _id
                            ? this.bodies.collection.updateOne({ _id }, { $unset: { dueAt: true } })
                            : this.bodies.collection.deleteOne({ _id }),
                    ),
                );
            },
        );
    }
}
