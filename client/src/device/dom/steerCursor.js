const PAGE_ROWS = 10;
const STEPS = {
    ArrowDown: 1,
    ArrowUp: -1,
    PageDown: PAGE_ROWS,
    PageUp: -PAGE_ROWS,
    End: Infinity,
    Home: -Infinity,
};

/** Steers a line cursor by touch, pointer and wheel over `surface`, and by the keyboard. Returns its undo. */
export const steerCursor = (surface, cursor) => {
    const listening = new AbortController();
    const on = (target, type, listener) =>
        target.addEventListener(type, listener, { signal: listening.signal, passive: false });
    // A second finger would make the row jump between the two.
    const onPointer = (type, listener) =>
        on(surface, type, (event) => event.isPrimary && listener(event));
    const pointOf = ({ clientX, clientY, pointerType }) => {
        const { left, top } = surface.getBoundingClientRect();
        const by = pointerType === 'mouse' ? 'pointer' : 'finger';
        return { x: clientX - left, y: clientY - top, by };
    };

    surface.style.touchAction = 'none';
    onPointer('pointerdown', (event) => {
        surface.setPointerCapture(event.pointerId);
        cursor.press(pointOf(event));
    });
    onPointer('pointermove', (event) => cursor.move(pointOf(event)));
    onPointer('pointerup', cursor.release);
    onPointer('pointercancel', cursor.mask);
    onPointer('pointerleave', cursor.leave);
    on(surface, 'wheel', (event) => {
        // With Control held, the wheel zooms the page.
        if (!event.ctrlKey) {
            event.preventDefault();
            cursor.scrollBy(event.deltaY);
        }
    });
    on(window, 'keydown', (event) => {
        if (event.key in STEPS) {
            event.preventDefault();
            cursor.step(STEPS[event.key]);
        } else if (event.key === 'Escape') {
            cursor.mask();
        }
    });
    return () => listening.abort();
};
