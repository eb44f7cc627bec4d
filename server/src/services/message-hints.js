import { HINTS } from '@mayfly/protocol/events';
import { Dependencies, Injectable } from '@nestjs/common';

import { Notifier } from './notifier.js';
import { changedForSender, isLive } from './rules/message-life.js';
import { messageView, screenshotView } from './rules/views.js';

const deviceIdsOf = (slots) => slots.map(({ deviceId }) => deviceId);

/** Works out from a change to a message who must be told what. */
@Injectable()
@Dependencies(Notifier)
export class MessageHints {
    #statuses = new Map();

    constructor(notifier) {
        this.notifier = notifier;
    }

    sent(message) {
        const live = message.slots.filter(isLive);
        const own = live.filter(({ userId }) => userId === message.senderId);
        const others = live.filter(({ userId }) => userId !== message.senderId);
        for (const slots of [own, others].filter(({ length }) => length)) {
            const view = messageView(message, slots[0].userId, slots[0]);
            this.notifier.toDevices(deviceIdsOf(slots), HINTS.messageNew, { message: view });
        }
    }

    /** A repeated call may follow one that took effect and died before it could tell anyone. */
    repeated(message, concerns) {
        this.notifier.syncDevices(deviceIdsOf(message.slots.filter(concerns)));
    }

    /** `actingDeviceId` knows what became of its own envelope. */
    changed(before, after, actingDeviceId) {
        const lost = after.slots.filter(
            (slot, index) =>
                !isLive(slot) && isLive(before.slots[index]) && slot.deviceId !== actingDeviceId,
        );
        lost.forEach((slot) => this.#lost(after, slot));
        if (changedForSender(before, after)) {
            this.status(after);
        }
        for (const screenshot of after.screenshots.slice(before.screenshots.length)) {
            this.notifier.toUsers(
                [after.senderId],
                HINTS.screenshotNotice,
                screenshotView(after, screenshot),
            );
        }
    }

    /** Of the changes to a message that land together, as a group's reads do, only the last is told. */
    status(message) {
        const { _id: id, revision } = message;
        const waiting = this.#statuses.get(id);
        if (!waiting) {
            process.nextTick(() => {
                this.#tellSender(this.#statuses.get(id));
                this.#statuses.delete(id);
            });
        }
        this.#statuses.set(id, waiting?.revision > revision ? waiting : message);
    }

    #tellSender(message) {
        const { senderId } = message;
        const copies = message.slots.filter((slot) => slot.userId === senderId && isLive(slot));
        for (const slot of copies) {
            this.notifier.toDevices([slot.deviceId], HINTS.messageStatus, {
                message: messageView(message, senderId, slot),
            });
        }
        this.notifier.toOtherDevices(senderId, deviceIdsOf(copies), HINTS.messageStatus, {
            message: messageView(message, senderId),
        });
    }

    /** Names the key to erase, which spares each of a person's other devices a sync for every read. */
    #lost({ _id: messageId, status }, { deviceId, keyId, spare }) {
        const event = status === 'retracted' ? HINTS.messageRetracted : HINTS.messageGone;
        this.notifier.toDevices([deviceId], event, {
            messageId,
            spentKeyIds: spare ? [] : [keyId],
        });
    }
}
