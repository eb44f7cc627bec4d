const HEIGHT = 128;
const WIDTH_SHARE = 0.45;
// However flat a picture is, the window never shows this much of its height.
const MAX_HEIGHT_SHARE = 0.5;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** Where a picture of this `aspect` lies when it is fitted into `stage`. */
export const frameIn = (stage, aspect = stage.width / stage.height) => {
    const width = Math.min(stage.width, stage.height * aspect);
    const height = width / aspect;
    return { left: (stage.width - width) / 2, top: (stage.height - height) / 2, width, height };
};

/** A page's window is as wide as the page, so that whole lines can be read. */
export const windowSize = (frame, isPage) => ({
    width: frame.width * (isPage ? 1 : WIDTH_SHARE),
    height: Math.min(HEIGHT, frame.height * MAX_HEIGHT_SHARE),
});

const axis = (at, length, windowLength, zoom) => {
    const point = clamp(at, 0, length);
    const start = clamp(point - windowLength / 2, 0, length - windowLength);
    // The magnified picture keeps `point` where it was, like a lens.
    return { start, shift: point - point * zoom - start };
};

/** The window around a point of the frame, and the picture's place inside that window. */
export const peepAt = ({ x, y }, frame, size, zoom) => {
    const across = axis(x, frame.width, size.width, zoom);
    const down = axis(y, frame.height, size.height, zoom);
    return {
        window: { ...size, left: across.start, top: down.start },
        picture: {
            left: across.shift,
            top: down.shift,
            width: frame.width * zoom,
            height: frame.height * zoom,
        },
    };
};

const stops = (length, windowLength, zoom) => {
    const count = Math.ceil((length * zoom) / windowLength) + 1;
    return length * zoom > windowLength
        ? Array.from({ length: count }, (_, index) => (length * index) / (count - 1))
        : [length / 2];
};

/** Points whose windows cover the whole picture, in reading order, for those who cannot drag. */
export const tourOf = (frame, size, zoom) =>
    stops(frame.height, size.height, zoom).flatMap((y) =>
        stops(frame.width, size.width, zoom).map((x) => ({ x, y })),
    );
