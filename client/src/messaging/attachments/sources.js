// A source is `{size, read(offset, length)}`. A file is a source with a `uri` and `remove()`.

export const sourceOf = (bytes) => ({
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
});

export const readAll = (source) => source.read(0, source.size);

/** Gives `fill` the writer's `write`. Resolves to the whole file, or leaves none. */
export const fillFile = async (writer, fill) => {
    try {
        await fill(writer.write);
        return await writer.finish();
    } catch (error) {
        writer.abort();
        throw error;
    }
};
