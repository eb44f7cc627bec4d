import fc from 'fast-check';

import { frameIn, peepAt, tourOf, windowSize } from './peephole.js';

const SEEDED = { seed: 5, numRuns: 300 };
const side = fc.integer({ min: 200, max: 1200 });
const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const views = fc
    .tuple(side, side, side, side, fc.boolean(), fc.constantFrom(1, 2, 3))
    .map(([width, height, across, down, isPage, zoom]) => {
        const frame = frameIn({ width, height }, across / down);
        return { frame, size: windowSize(frame, isPage), zoom };
    });

/** The part of the picture that shows, as shares of its sides. */
const shownAt = (point, { frame, size, zoom }) => {
    const { window, picture } = peepAt(point, frame, size, zoom);
    return {
        x: [-picture.left / picture.width, (window.width - picture.left) / picture.width],
        y: [-picture.top / picture.height, (window.height - picture.top) / picture.height],
    };
};
const holds = ([from, to], at) => from - 1e-9 <= at && at <= to + 1e-9;

test('the window shows what is under the finger, and never more than half', () =>
    fc.assert(
        fc.property(views, share, share, (view, x, y) => {
            const shown = shownAt({ x: x * view.frame.width, y: y * view.frame.height }, view);
            return holds(shown.x, x) && holds(shown.y, y) && shown.y[1] - shown.y[0] <= 0.5 + 1e-9;
        }),
        SEEDED,
    ));

test('stepping through the parts misses nothing', () =>
    fc.assert(
        fc.property(views, share, share, (view, x, y) =>
            tourOf(view.frame, view.size, view.zoom)
                .map((point) => shownAt(point, view))
                .some((shown) => holds(shown.x, x) && holds(shown.y, y)),
        ),
        SEEDED,
    ));
