import fc from 'fast-check';

import { createLineCursor } from './lineCursor.js';

const VIEWPORT = { width: 390, height: 500 };
const ROW = 44;
const LIFT = 64;

/** `words` words of ten characters, wrapped `perLine` to a line. */
const wrapped = (words, perLine = 1, height = 29) =>
    Array.from({ length: words / perLine }, () => ({
        text: 'ninechars '.repeat(perLine),
        width: 200,
        height,
    }));

const cursorOver = (lines) => {
    const onUse = jest.fn();
    const cursor = createLineCursor({ onUse });
    cursor.setViewport(VIEWPORT);
    cursor.setLines(lines);
    return { cursor, onUse, state: cursor.store.getState };
};

const over = (row, by = 'finger') => ({ x: 100, y: LIFT + (row + 0.5) * ROW, by });

beforeEach(() => {
    jest.useFakeTimers();
    global.requestAnimationFrame = (draw) => setTimeout(() => draw(Date.now()), 16);
});

afterEach(() => jest.useRealTimers());

test('a finger shows the row under it, and only while it is down', () => {
    const { cursor, state, onUse } = cursorOver(wrapped(5));

    cursor.press(over(1));
    expect(state().shown).toBe(1);
    cursor.move(over(2));
    expect(state().shown).toBe(2);
    cursor.move(over(6));
    expect(state().shown).toBeNull();
    cursor.move(over(4));
    cursor.release();

    expect(state()).toMatchObject({ shown: null, place: 4 });
    expect(onUse).toHaveBeenCalledTimes(3);
});

test('a finger that trembles on a border keeps its row', () => {
    const { cursor, state } = cursorOver(wrapped(5));

    cursor.press({ x: 100, y: LIFT + ROW - 2, by: 'finger' });
    cursor.move({ y: LIFT + ROW + 3, by: 'finger' });

    expect(state().shown).toBe(0);
});

test('a finger resting at the bottom edge passes over every row, and stops when it lifts', () => {
    const { cursor, state } = cursorOver(wrapped(40));
    cursor.press({ x: 100, y: VIEWPORT.height, by: 'finger' });
    const first = state().shown;

    jest.advanceTimersByTime(5000);
    cursor.release();
    const { offset } = state();
    jest.advanceTimersByTime(5000);
    expect(offset).toBeGreaterThan(0);
    expect(state().offset).toBe(offset);

    cursor.press({ x: 100, y: VIEWPORT.height, by: 'finger' });
    jest.advanceTimersByTime(60_000);
    expect(state().seen.size).toBe(40 - first);
    expect(jest.getTimerCount()).toBe(0);

    cursor.move({ y: 0, by: 'finger' });
    jest.advanceTimersByTime(60_000);
    expect(state().offset).toBe(0);
});

test('a drag on the rail scrolls a long text and shows nothing', () => {
    const { cursor, state } = cursorOver(wrapped(100));

    cursor.press({ x: 380, y: 100, by: 'finger' });
    cursor.move({ y: VIEWPORT.height, by: 'finger' });

    expect(state()).toMatchObject({ offset: state().maxOffset, shown: null, place: -1 });
});

test('a pointer shows the row that scrolls under it, and a stepped row outlasts its leaving', () => {
    const { cursor, state } = cursorOver(wrapped(100));

    cursor.move(over(0, 'pointer'));
    cursor.scrollBy(3 * ROW);
    expect(state().shown).toBe(3);
    cursor.step(1);
    cursor.leave();

    expect(state().shown).toBe(4);
});

test('wrapping again keeps the place in the text, and large type gets taller rows', () => {
    const { cursor, state } = cursorOver(wrapped(120, 4));
    cursor.step(21);

    cursor.setLines(wrapped(120, 2, 60));

    expect(state()).toMatchObject({ place: 40, shown: null, rowHeight: 72 });
});

test('whatever happens, the text stays in range and a stepped row is in view', () => {
    const point = fc.record({
        x: fc.integer({ min: 0, max: 390 }),
        y: fc.integer({ min: -100, max: 900 }),
        by: fc.constantFrom('finger', 'pointer'),
    });
    const call = (name, argument) => fc.tuple(fc.constant(name), argument);
    const calls = fc.oneof(
        call('press', point),
        call('move', point),
        call('release', fc.constant()),
        call('scrollBy', fc.integer({ min: -2000, max: 2000 })),
        call('step', fc.constantFrom(-Infinity, -10, -1, 1, 10, Infinity)),
        call('setLines', fc.nat(60).map(wrapped)),
        call(
            'setViewport',
            fc.record({ width: fc.constant(390), height: fc.integer({ min: 200, max: 900 }) }),
        ),
    );
    fc.assert(
        fc.property(fc.array(calls, { maxLength: 30 }), (script) => {
            const { cursor, state } = cursorOver(wrapped(30));
            for (const [name, argument] of script) {
                cursor[name](argument);
                jest.advanceTimersByTime(100);
                const { rows, shown, offset, maxOffset, viewport } = state();
                expect(offset >= 0 && offset <= maxOffset).toBe(true);
                expect(shown === null || shown in rows).toBe(true);
                if (name === 'step' && rows.length > 0) {
                    const top = LIFT + rows[shown].top - offset;
                    expect(top >= 0 && top + ROW <= viewport.height).toBe(true);
                }
            }
            cursor.mask();
        }),
        { seed: 1 },
    );
});
