import { CALLS } from '@mayfly/protocol/events';

import { isPassing } from './failures.js';
import { createWorker } from './worker.js';

/** What this device owes the server about messages it has opened: saved, sent, then deleted. */
export const createReceipts = (life, { connection }) => {
    const send = async ([id, { event, messageId }]) => {
        await connection.call(event, { messageId }).catch((error) => {
            if (isPassing(error)) {
                throw error;
            }
        });
        await life.records.write({ [`receipt:${id}`]: null, [`claim:${messageId}`]: null });
    };

    const flush = createWorker(life, 'Sending receipts', async () => {
        for (const receipt of life.records.list('receipt')) {
            if (connection.isUp()) {
                await send(receipt);
            }
        }
    });
    connection.onUp(flush);

    const queue = (event) => async (messageId) => {
        await life.records.write({ [`receipt:${messageId} ${event}`]: { event, messageId } });
        flush();
    };

    return {
        destroy: queue(CALLS.destroy),
        screenshot: queue(CALLS.screenshot),
        messageIds: () => life.records.list('receipt').map(([, { messageId }]) => messageId),
    };
};
