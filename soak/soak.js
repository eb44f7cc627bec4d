import { setTimeout as sleep } from 'node:timers/promises';

import { gatherCrowd } from './crowd.js';
import { createDice } from './dice.js';
import { createLedger } from './ledger.js';
import { findLeftovers } from './leftovers.js';
import { startTraffic } from './traffic.js';

const IN_FLIGHT_PER_DEVICE = 4;
const RESTART_SHARE = 0.005;
const WAIT_MS = 5;
// With no message settled for this long, the rest count as lost.
const STALL_MS = 90_000;
// Clients sync by themselves every few minutes, for hints that were lost. Nobody waits that long here.
const NUDGE_AFTER_MS = 10_000;

/**
 * Sends `messages` through real clients while `faults`, async functions that each break something
 * and mend it, run one after another, spread over the run. Resolves to `{counts, faults,
 * leftovers, surprises}`; the run is sound if the last three are all zero or empty.
 */
export const soak = async ({ servers, countBlobs, faults, messages, people, seed, onProgress }) => {
    const dice = createDice(seed);
    const ledger = createLedger();
    const crowd = await gatherCrowd(servers, people);
    const traffic = startTraffic(crowd, ledger, dice);
    const { counts } = traffic;
    let stalled = false;

    const settled = () => counts.sent - ledger.unsettled.size;
    const waitFor = async (isReady) => {
        let [seen, since, nudgedAt] = [settled(), Date.now(), Date.now()];
        while (!isReady() && !stalled) {
            await sleep(WAIT_MS);
            if (settled() !== seen) {
                [seen, since] = [settled(), Date.now()];
            }
            if (Date.now() - Math.max(since, nudgedAt) > NUDGE_AFTER_MS) {
                nudgedAt = Date.now();
                crowd.devices.forEach(({ ports }) => ports.appActivity.emit('active'));
            }
            stalled ||= Date.now() - since > STALL_MS;
        }
    };

    let faultsDone = 0;
    const dueAt = (index) => (messages * (index + 1)) / (faults.length + 1);
    const breakThings = async () => {
        for (const [index, fault] of faults.entries()) {
            await waitFor(() => counts.sent >= dueAt(index));
            await fault();
            faultsDone += 1;
            onProgress?.({ ...counts, faults: faultsDone });
        }
    };

    const sendAll = async () => {
        const hasRoom = () => ledger.unsettled.size < IN_FLIGHT_PER_DEVICE * crowd.devices.length;
        while ((counts.sent < messages || faultsDone < faults.length) && !stalled) {
            await waitFor(hasRoom);
            await traffic.send();
            if (dice.chance(RESTART_SHARE)) {
                await traffic.restartSomeone();
            }
        }
    };

    try {
        await Promise.all([sendAll(), breakThings()]);
        traffic.calmDown();
        await waitFor(() => ledger.unsettled.size === 0);
        await traffic.stop();
        const found = ledger.faults();
        const rows = await servers[0].db.collection('messages').countDocuments();
        found.doubled += Math.max(0, rows - ledger.entries.size);
        const leftovers = await findLeftovers({ servers, devices: crowd.devices, countBlobs });
        return { counts, faults: found, leftovers, surprises: [...new Set(traffic.surprises)] };
    } finally {
        stalled = true;
        await traffic.stop();
        crowd.devices.forEach((device) => device.stop());
    }
};

export const isSound = ({ faults, leftovers, surprises }) =>
    [...Object.values(faults), ...Object.values(leftovers), surprises.length].every(
        (count) => !count,
    );
