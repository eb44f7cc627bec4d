import mongoose from 'mongoose';

const { MongoError, MongoInvalidArgumentError } = mongoose.mongo;

// The driver passes on the socket's own error when mongod dies just before a write to it.
const BROKEN_SOCKET = new Set(['EPIPE', 'ECONNRESET']);

/** Whether the database could not do its part, so that the same call may work later. */
export const isOutage = (error) =>
    (error instanceof MongoError && !(error instanceof MongoInvalidArgumentError)) ||
    error instanceof mongoose.Error.MongooseServerSelectionError ||
    BROKEN_SOCKET.has(error?.code) ||
    /buffering timed out/.test(error?.message);

export const isDuplicate = (error) => error?.code === 11000;
