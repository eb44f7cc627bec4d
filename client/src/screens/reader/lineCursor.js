import { createStore } from 'zustand/vanilla';

import { toRows } from './rows.js';

// In points.
const MIN_ROW_HEIGHT = 44;
const ROW_PADDING = 12;
const FINGERTIP = 20;
// A finger that trembles on the border of two rows keeps the one that it has.
const STEADY = 6;
/** A drag that starts this near the right edge of a long text scrolls it. */
export const RAIL_WIDTH = 36;

// In rows a second: reading pace at the edge, and much faster for each row beyond it.
const edgeSpeed = (depth) => 0.5 + 1.5 * depth * depth;
const LONGEST_FRAME_MS = 100;

const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

/**
 * Decides which one row of a masked text shows, and how far the text has scrolled. It knows nothing
 * of views: points are relative to the viewport, and `by` is 'finger' or 'pointer'. `onUse` is called
 * whenever another row shows.
 */
export const createLineCursor = ({ onUse = () => {} } = {}) => {
    const store = createStore(() => ({
        rows: [],
        rowHeight: MIN_ROW_HEIGHT,
        /** How far above a finger its row is drawn, and so the room above the first row. */
        lift: 0,
        viewport: { width: 0, height: 0 },
        offset: 0,
        maxOffset: 0,
        /** The row that shows, or null. */
        shown: null,
        /** 'finger', 'pointer' or 'step' */
        by: null,
        /** The row that showed last, or -1. */
        place: -1,
        /** The `start` of each row that has shown. */
        seen: new Set(),
    }));
    const { getState: get, setState: set } = store;
    let contact = null;
    let frame = null;

    const show = (shown, by) => {
        const { rows, seen, shown: before } = get();
        if (shown === null) {
            set({ shown, by: null });
        } else if (shown !== before || by !== get().by) {
            set({ shown, by, place: shown, seen: new Set(seen).add(rows[shown].start) });
            onUse();
        }
    };

    const scrollTo = (offset) => set({ offset: clamp(offset, 0, get().maxOffset) });

    // The row before and the row after stay in view too.
    const bringIntoView = (index) => {
        const { rows, rowHeight, lift, viewport, offset } = get();
        const { top } = rows[index];
        scrollTo(Math.min(top, Math.max(offset, lift + top + 2 * rowHeight - viewport.height)));
    };

    const rowAt = (y) => {
        const { rows, rowHeight, lift, offset, shown } = get();
        const top = y + offset - lift;
        const reaches = (row) =>
            row && top >= row.top - STEADY && top < row.top + rowHeight + STEADY;
        if (contact.by === 'finger' && reaches(rows[shown])) {
            return shown;
        }
        const index = rows.findLastIndex((row) => row.top <= top);
        const isPastTheEnd = index === rows.length - 1 && top >= rows[index]?.top + rowHeight;
        return index < 0 || isPastTheEnd ? null : index;
    };

    /** How far a finger is into the edge that scrolls, in rows: negative at the top. */
    const edgeDepth = () => {
        const { rowHeight, lift, viewport, offset, maxOffset } = get();
        const bottomEdge = viewport.height - rowHeight;
        if (contact?.by !== 'finger' || contact.isOnRail) {
            return 0;
        }
        if (contact.y > bottomEdge && offset < maxOffset) {
            return (contact.y - bottomEdge) / rowHeight;
        }
        return contact.y < lift && offset > 0 ? (contact.y - lift) / rowHeight : 0;
    };

    const follow = () => {
        const { rowHeight, lift, viewport, maxOffset } = get();
        if (contact.isOnRail) {
            const share = (contact.y - rowHeight) / (viewport.height - 2 * rowHeight);
            scrollTo(share * maxOffset);
            show(null);
        } else {
            const y = edgeDepth() ? clamp(contact.y, lift, viewport.height - rowHeight) : contact.y;
            show(rowAt(y), contact.by);
        }
    };

    const scrollAtEdge = (before) => {
        frame = requestAnimationFrame((now) => {
            frame = null;
            const depth = edgeDepth();
            if (depth !== 0) {
                const seconds = Math.min(now - (before ?? now), LONGEST_FRAME_MS) / 1000;
                const { offset, rowHeight } = get();
                scrollTo(offset + Math.sign(depth) * edgeSpeed(depth) * seconds * rowHeight);
                follow();
                scrollAtEdge(now);
            }
        });
    };

    const move = ({ y, by }) => {
        contact = { ...contact, y, by };
        follow();
        if (frame === null && edgeDepth() !== 0) {
            scrollAtEdge();
        }
    };

    const mask = () => {
        contact = null;
        show(null);
    };

    const fit = (change) => {
        const { rows, rowHeight, lift, viewport } = { ...get(), ...change };
        const bottom = lift + (rows.at(-1)?.top ?? 0) + rowHeight;
        // A spare row below lets the last one rise out of the edge that scrolls.
        const maxOffset = bottom > viewport.height ? bottom + rowHeight - viewport.height : 0;
        set({ ...change, maxOffset, offset: Math.min(get().offset, maxOffset) });
        if (get().place >= 0) {
            bringIntoView(get().place);
        }
    };

    return {
        store,
        move,
        mask,

        setViewport: (viewport) => fit({ viewport }),

        /** `lines` are `{text, width, height}`. The reader keeps their place in the text. */
        setLines: (lines) => {
            const tallest = Math.max(0, ...lines.map(({ height }) => height));
            const rowHeight = Math.max(MIN_ROW_HEIGHT, Math.ceil(tallest) + ROW_PADDING);
            const rows = toRows(lines, rowHeight);
            const start = get().rows[get().place]?.start ?? -1;
            const place = rows.findLastIndex((row) => row.start <= start);
            mask();
            fit({ rows, rowHeight, lift: rowHeight + FINGERTIP, place });
        },

        press: ({ x, y, by }) => {
            const { viewport, maxOffset } = get();
            contact = { isOnRail: maxOffset > 0 && x > viewport.width - RAIL_WIDTH };
            move({ y, by });
        },

        /** A finger has lifted, or a button under a pointer that is still there. */
        release: () => {
            if (contact?.by === 'pointer') {
                contact.isOnRail = false;
            } else {
                mask();
            }
        },

        /** A pointer has gone elsewhere, perhaps to the buttons that step. */
        leave: () => {
            if (contact) {
                mask();
            }
        },

        scrollBy: (distance) => {
            scrollTo(get().offset + distance);
            if (contact) {
                follow();
            }
        },

        /** Shows the row `count` after the last one shown, until something else happens. */
        step: (count) => {
            const { rows, place } = get();
            if (rows.length > 0) {
                const index = clamp(place + count, 0, rows.length - 1);
                contact = null;
                show(index, 'step');
                bringIntoView(index);
            }
        },
    };
};
