// Safari's largest canvas, and the largest texture that every phone can draw.
const MAX_SIDE = 4096;

export const JPEG_QUALITY = 0.9;

/** The size to send a picture at. */
export const sizeToSend = ({ width, height }) => {
    const scale = Math.min(1, MAX_SIDE / Math.max(width, height));
    const scaled = (side) => Math.max(1, Math.round(side * scale));
    return { width: scaled(width), height: scaled(height) };
};
