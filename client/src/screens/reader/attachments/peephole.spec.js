import fc from 'fast-check';

import { layOut, peepAt, tourOf } from './peephole.js';

const SEEDED = { seed: 5, numRuns: 300 };
const side = fc.integer({ min: 200, max: 1200 });
const pixels = fc.integer({ min: 100, max: 4096 });
const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const views = fc
    .tuple(side, side, pixels, pixels, fc.boolean(), fc.constantFrom(1, 2, 3))
    .map(([width, height, across, down, isPage, zoom]) =>
        layOut({ width, height }, { aspect: across / down, isPage, zoom }),
    );

/** The part of the picture that shows, as shares of its sides. */
const shownAt = (point, view) => {
    const { window, picture } = peepAt(point, view);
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
            tourOf(view)
                .map((point) => shownAt(point, view))
                .some((shown) => holds(shown.x, x) && holds(shown.y, y)),
        ),
        SEEDED,
    ));

test('a picture of any shape keeps that shape, and is never a sliver on a phone', () =>
    fc.assert(
        fc.property(pixels, pixels, (across, down) => {
            const aspect = across / down;
            const { picture } = layOut({ width: 375, height: 590 }, { aspect, zoom: 1 });
            expect(picture.width / picture.height).toBeCloseTo(aspect);
            expect(Math.min(picture.width, picture.height)).toBeGreaterThan(160);
        }),
        SEEDED,
    ));
