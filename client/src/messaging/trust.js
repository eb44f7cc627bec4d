import { failure } from './failures.js';
import * as pins from './pins.js';

const NO_PINS = [];

/** Pins each person's device keys at first contact, and holds any later key until it is shown. */
export const createTrust = (life) => {
    const acceptListeners = [];
    const unsaved = new Set();
    const pinsOf = (userId) => life.get().trust[userId] ?? NO_PINS;
    const timeNow = () => new Date(life.now()).toISOString();

    /** Applies each `[userId, change]` at once, and resolves when all pins are durable. */
    const changeAll = async (changes) => {
        const changed = {};
        for (const [userId, change] of changes) {
            const before = changed[userId] ?? pinsOf(userId);
            const after = change(before);
            if (after !== before) {
                changed[userId] = after;
                unsaved.add(userId);
            }
        }
        if (Object.keys(changed).length > 0) {
            life.set(({ trust }) => ({ trust: { ...trust, ...changed } }));
        }
        const saving = [...unsaved].map((userId) => [userId, pinsOf(userId)]);
        await life.records.write(
            Object.fromEntries(saving.map(([id, list]) => [`pins:${id}`, list])),
        );
        saving.forEach(([userId, list]) => list === pinsOf(userId) && unsaved.delete(userId));
    };

    const decide = async (userId, change) => {
        await changeAll([[userId, change]]);
        acceptListeners.forEach((listener) => listener());
    };

    const see = (userId, devices, listed) => [
        userId,
        (list) => pins.withSeen(list, devices, { listed, at: timeNow() }),
    ];

    const senderOf = (message) => ({
        id: message.senderDeviceId,
        publicKey: message.senderPublicKey,
    });

    const seeSenders = (messages) =>
        changeAll(messages.map((message) => see(message.senderId, [senderOf(message)], false)));

    return {
        load: () => life.set({ trust: Object.fromEntries(life.records.list('pins')) }),
        onAccept: (listener) => acceptListeners.push(listener),
        seeSenders,

        /** `people` are `{userId, devices}`, each with all of their current devices. */
        seeDirectory: (people) =>
            changeAll(
                people.map(({ userId, devices }) => [
                    userId,
                    (list) => pins.withDirectory(list, devices, timeNow()),
                ]),
            ),

        /** Whether the user has been shown each of these devices, which are about to be sealed to. */
        checkRecipients: async (devices) => {
            const userIds = [...new Set(devices.map(({ userId }) => userId))];
            await changeAll(
                userIds.map((id) =>
                    see(
                        id,
                        devices.filter(({ userId }) => userId === id),
                        true,
                    ),
                ),
            );
            return devices.every((device) => pins.isAccepted(pinsOf(device.userId), device));
        },

        checkSender: async (message) => {
            await seeSenders([message]);
            if (!pins.isAccepted(pinsOf(message.senderId), senderOf(message))) {
                throw failure('untrusted_key', { userId: message.senderId });
            }
        },

        /** Accepts just the devices that the screen showed, so one that came a moment later still waits. */
        accept: (userId, shownDevices) =>
            decide(userId, (list) => pins.withAccepted(list, shownDevices)),

        markVerified: async (userId, shownFingerprint) => {
            if (shownFingerprint !== pins.fingerprint(userId, pinsOf(userId))) {
                throw failure('keys_changed');
            }
            await decide(userId, (list) => pins.withVerified(list, true));
        },

        clearVerified: (userId) => decide(userId, (list) => pins.withVerified(list, false)),
    };
};
