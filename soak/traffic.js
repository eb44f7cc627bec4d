import { setTimeout as sleep } from 'node:timers/promises';

import { isPassing, offline } from '../client/src/messaging/failures.js';
import { queueFile } from '../testing/attachments.js';

const IDLE_MS = 20;
const RETRY_MS = 100;
const RETRACT_SHARE = 0.05;
const ATTACHMENT_SHARE = 0.02;
const LARGE_SHARE = 0.002;
const LARGE_FILLER = '🦋'.repeat(3900);
// Each of these is the chance of a mishap for one call, or for one hint.
const LOST_REQUEST = 0.001;
const LOST_REPLY = 0.001;
const LOST_HINT = 0.0005;

/** The people's side of a soak: they send, read and retract, over connections that keep failing. */
export const startTraffic = ({ chats, devices }, ledger, dice) => {
    const counts = { sent: 0, opened: 0, retracted: 0, cuts: 0, lostReplies: 0, restarts: 0 };
    const surprises = [];
    const awaited = new Map(devices.map((device) => [device, new Set()]));
    const retracting = new Set();
    let calm = false;
    let stopped = false;

    const cut = (device, kind) => {
        counts[kind] += 1;
        device.line.cut();
    };

    for (const device of devices) {
        device.line.intercept = async ({ name }, proceed) => {
            if (!calm && dice.chance(LOST_REQUEST)) {
                // The call is on the wire as the connection goes, so it may or may not arrive.
                proceed().catch(() => {});
                cut(device, 'cuts');
                throw offline();
            }
            const reply = await proceed().catch((error) => {
                if (error.code === 'internal' || error.code === 'unauthorized') {
                    surprises.push(`${name} was refused as ${error.code}`);
                }
                throw error;
            });
            if (!calm && dice.chance(LOST_REPLY)) {
                cut(device, 'lostReplies');
                throw offline();
            }
            return reply;
        };
        device.line.hears = () => {
            const isLost = !calm && dice.chance(LOST_HINT);
            if (isLost) {
                cut(device, 'cuts');
            }
            return !isLost;
        };
    }

    const tryToRead = async (device, entry) => {
        try {
            const content = await device.read(entry.id);
            if (content) {
                counts.opened += 1;
                ledger.opened(entry.id, device.id, content.text);
            }
        } catch (error) {
            if (error.code !== 'gone') {
                if (!isPassing(error)) {
                    surprises.push(`A read failed with ${error.code ?? error.message}`);
                }
                await sleep(RETRY_MS);
            }
        }
    };

    /** Taps every bubble that the device shows, even one that the ledger says is spent. */
    const keepReading = async (device) => {
        const entries = awaited.get(device);
        while (!stopped) {
            for (const entry of entries) {
                if (device.message(entry.id)) {
                    await tryToRead(device, entry);
                } else if (entry.retracted || entry.openedBy.has(device.id)) {
                    entries.delete(entry);
                }
            }
            await sleep(IDLE_MS);
        }
    };

    /** Asks until there is an answer, as a person would after a lost reply. */
    const retract = async (device, id) => {
        while (!stopped) {
            try {
                await device.receive(id);
                await device.messenger.outbox.retract(id);
                counts.retracted += 1;
                return ledger.retracted(id);
            } catch (error) {
                if (error.code === 'already_read') {
                    return;
                }
                await sleep(RETRY_MS);
            }
        }
    };

    const readers = devices.map(keepReading);

    return {
        counts,
        surprises,

        send: async () => {
            const { id: chatId, members } = dice.pick(chats);
            const sender = dice.pick(members);
            const device = dice.pick(sender.devices);
            const recipients = members.filter((member) => member !== sender);
            if (!device.state().conversations[chatId]) {
                return sleep(0);
            }
            const text = `Message ${counts.sent}${dice.chance(LARGE_SHARE) ? LARGE_FILLER : ''}`;
            const id = dice.chance(ATTACHMENT_SHARE)
                ? await queueFile(device, chatId, text, { name: 'note.txt' })
                : await device.messenger.outbox.sendText(chatId, text);
            counts.sent += 1;
            const entry = ledger.sent(
                id,
                text,
                recipients.map((person) => person.id),
            );
            recipients
                .flatMap((person) => person.devices)
                .forEach((each) => awaited.get(each).add(entry));
            if (dice.chance(RETRACT_SHARE)) {
                const attempt = retract(device, id).finally(() => retracting.delete(attempt));
                retracting.add(attempt);
            }
        },

        restartSomeone: async () => {
            counts.restarts += 1;
            await dice.pick(devices).start();
        },

        /** No more mishaps from here on. */
        calmDown: () => {
            calm = true;
        },

        stop: async () => {
            stopped = true;
            await Promise.all([...readers, ...retracting]);
        },
    };
};
