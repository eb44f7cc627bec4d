import { SECOND_MS } from '@mayfly/protocol/limits';
import mongoose from 'mongoose';
import { firstValueFrom, from, timeout, TimeoutError } from 'rxjs';

const { MongoError, MongoInvalidArgumentError } = mongoose.mongo;

/** How long a call waits for a database that is down before it is refused as `unavailable`. */
export const OUTAGE_WAIT_MS = 5 * SECOND_MS;

// The driver passes on the socket's own error when mongod dies just before a write to it.
const BROKEN_SOCKET = new Set(['EPIPE', 'ECONNRESET']);

/** Whether the database could not do its part, so that the same call may work later. */
export const isOutage = (error) =>
    (error instanceof MongoError && !(error instanceof MongoInvalidArgumentError)) ||
    error instanceof mongoose.Error.MongooseServerSelectionError ||
    error instanceof TimeoutError ||
    BROKEN_SOCKET.has(error?.code) ||
    /buffering timed out/.test(error?.message);

/**
 * For database work that other work queues behind. The driver ignores its `timeoutMS`, and never
 * settles a command that it wrote to a socket which had just closed.
 */
export const giveUpAfter = (ms, working) => firstValueFrom(from(working).pipe(timeout(ms)));

export const isDuplicate = (error) => error?.code === 11000;
