import mongoose from 'mongoose';

/** The version of every stored record's layout. */
export const FORMAT = 1;

/** A collection with string ids, as `MongooseModule.forFeature` takes it. */
export const defineCollection = (name, fields, indexes = []) => {
    const schema = new mongoose.Schema(
        { _id: String, format: { type: Number, default: FORMAT }, revision: Number, ...fields },
        { collection: name, versionKey: false },
    );
    indexes.forEach(([keys, options]) => schema.index(keys, options));
    return { name, schema };
};
