// MP4 and MOV files are nested boxes: a size, four letters, and a body (ISO/IEC 14496-12).
// Whatever does not fit where it claims to be throws a RangeError.

export const HEADER_BYTES = 8;
export const LONG_HEADER_BYTES = 16;
const FREE = [0x66, 0x72, 0x65, 0x65];

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
export const lettersAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));
export const uint64At = (view, at) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** The box that starts `bytes`, or null if none does. `room` is what is left of its parent. */
export const headerOf = (bytes, room) => {
    if (bytes.length < HEADER_BYTES) {
        return null;
    }
    const view = viewOf(bytes);
    const short = view.getUint32(0);
    const headerSize = short === 1 ? LONG_HEADER_BYTES : HEADER_BYTES;
    if (bytes.length < headerSize) {
        return null;
    }
    const size = short === 1 ? uint64At(view, HEADER_BYTES) : short || room;
    return size < headerSize || size > room
        ? null
        : { type: lettersAt(bytes, 4), size, headerSize };
};

/** The boxes in `bytes`. Each one's `whole` and `body` are views, so writing to them edits `bytes`. */
export const boxesIn = (bytes) => {
    const boxes = [];
    for (let at = 0; bytes.length - at >= HEADER_BYTES; at += boxes.at(-1).size) {
        const header = headerOf(bytes.subarray(at), bytes.length - at);
        if (!header) {
            throw new RangeError('A box overruns its parent.');
        }
        const whole = bytes.subarray(at, at + header.size);
        boxes.push({ ...header, whole, body: whole.subarray(header.headerSize) });
    }
    return boxes;
};

export const childrenOf = (box, type) => boxesIn(box.body).filter((child) => child.type === type);

/** The first box down this path of types. */
export const boxAt = (box, ...path) =>
    path.reduce((parent, type) => {
        const [child] = childrenOf(parent, type);
        if (!child) {
            throw new RangeError('A required box is missing.');
        }
        return child;
    }, box);

/** Makes it zeroed free space of the same size, so that no offset in the file moves. */
export const blank = ({ whole, body }) => {
    whole.set(FREE, 4);
    body.fill(0);
};

/** Reads the field that follows a header box's two times, which are longer in version 1. */
export const afterTimes = ({ body }) => {
    const view = viewOf(body);
    return body[0] === 1
        ? { value: view.getUint32(20), length: () => uint64At(view, 24) }
        : { value: view.getUint32(12), length: () => view.getUint32(16) };
};
