import mongoose from 'mongoose';

const { MongoError, MongoInvalidArgumentError } = mongoose.mongo;

/** Whether the database could not do its part, so that the same call may work later. */
export const isOutage = (error) =>
    (error instanceof MongoError && !(error instanceof MongoInvalidArgumentError)) ||
    error instanceof mongoose.Error.MongooseServerSelectionError ||
    /buffering timed out/.test(error?.message);

export const isDuplicate = (error) => error?.code === 11000;
