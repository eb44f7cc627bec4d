const HEIGHT = 128;
const WIDTH_SHARE = 0.45;
// However flat a picture is, the window never shows this much of its height.
const MAX_HEIGHT_SHARE = 0.5;
// A tall phone's screen. Fitted whole, a panorama or a scrolling screenshot would be a sliver.
const LONGEST_ASPECT = 7 / 3;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/**
 * The `frame` in `stage` that a finger moves over, and the sizes of the `window` and of the whole
 * `picture`, which covers the frame. A page's window is as wide as the frame, for whole lines.
 */
export const layOut = (stage, { aspect = stage.width / stage.height, isPage, zoom }) => {
    const frameAspect = clamp(aspect, 1 / LONGEST_ASPECT, LONGEST_ASPECT);
    const width = Math.min(stage.width, stage.height * frameAspect);
    const height = width / frameAspect;
    const pictureWidth = width * zoom * Math.max(1, aspect / frameAspect);
    return {
        frame: { left: (stage.width - width) / 2, top: (stage.height - height) / 2, width, height },
        window: {
            width: width * (isPage ? 1 : WIDTH_SHARE),
            height: Math.min(HEIGHT, height * MAX_HEIGHT_SHARE),
        },
        picture: { width: pictureWidth, height: pictureWidth / aspect },
    };
};

const axis = (at, { frame, window, picture }, side) => {
    const point = clamp(at, 0, frame[side]);
    const start = clamp(point - window[side] / 2, 0, frame[side] - window[side]);
    // The magnified picture keeps `point` where it was, like a lens.
    return { start, shift: point - (point * picture[side]) / frame[side] - start };
};

/** The window around a point of the frame, and the picture's place inside that window. */
export const peepAt = ({ x, y }, layout) => {
    const across = axis(x, layout, 'width');
    const down = axis(y, layout, 'height');
    return {
        window: { ...layout.window, left: across.start, top: down.start },
        picture: { ...layout.picture, left: across.shift, top: down.shift },
    };
};

const stops = ({ frame, window, picture }, side) => {
    const count = Math.ceil(picture[side] / window[side]) + 1;
    return picture[side] > window[side]
        ? Array.from({ length: count }, (_, index) => (frame[side] * index) / (count - 1))
        : [frame[side] / 2];
};

/** Points whose windows cover the whole picture, in reading order, for those who cannot drag. */
export const tourOf = (layout) =>
    stops(layout, 'height').flatMap((y) => stops(layout, 'width').map((x) => ({ x, y })));
