import { steerCursor } from '../../client/src/device/dom/steerCursor.js';
import { wrapLines } from '../../client/src/device/dom/wrapLines.js';
import { counted } from '../../client/src/screens/parts/words.js';
import { createLineCursor } from '../../client/src/screens/reader/lineCursor.js';
import { byId } from './page.js';

const px = (size) => `${size}px`;

const barFor = ({ top, width, rtl }) => {
    const bar = document.createElement('div');
    bar.dir = rtl ? 'rtl' : 'ltr';
    Object.assign(bar.style, { top: px(top), width: px(width) });
    return bar;
};

const draw = ({ rows, rowHeight, lift, offset, shown, by, place, seen }, before) => {
    const [sheet, bars, lens] = ['sheet', 'rows', 'lens'].map(byId);
    if (rows !== before.rows) {
        bars.replaceChildren(...rows.map(barFor));
        rows.forEach(({ start }, index) =>
            bars.children[index].classList.toggle('seen', seen.has(start)),
        );
        sheet.style.setProperty('--row-height', px(rowHeight));
        sheet.style.setProperty('--lift', px(lift));
    }
    sheet.style.translate = `0 ${px(-offset)}`;
    if (shown !== before.shown || by !== before.by) {
        const row = rows[shown];
        bars.children[before.shown]?.classList.remove('shown');
        lens.textContent = row?.text ?? '';
        if (row) {
            bars.children[shown].classList.add('shown', 'seen');
            lens.dir = row.rtl ? 'rtl' : 'ltr';
            // Under a finger, the line rises clear of it.
            lens.style.top = px(row.top + (by === 'finger' ? 0 : lift));
        }
    }
    byId('place').textContent =
        place < 0 ? counted(rows.length, 'line') : `Line ${place + 1} of ${rows.length}`;
};

/**
 * Draws `text` as bars, with the app's own line cursor. At most one line of it is ever in the
 * document. `mask` hides that line, and `remove` leaves nothing.
 */
export const showMaskedText = (text, onUse) => {
    const viewport = byId('viewport');
    const cursor = createLineCursor({ onUse });
    const stopDrawing = cursor.store.subscribe(draw);
    const stopSteering = steerCursor(viewport, cursor);
    const sizes = new ResizeObserver(([{ contentRect }]) => {
        cursor.setViewport({ width: contentRect.width, height: contentRect.height });
        cursor.setLines(wrapLines(text, byId('meter')));
    });
    sizes.observe(viewport);

    const listening = new AbortController();
    const { signal } = listening;
    byId('previous').addEventListener('click', () => cursor.step(-1), { signal });
    byId('next').addEventListener('click', () => cursor.step(1), { signal });

    return {
        mask: cursor.mask,
        remove: () => {
            listening.abort();
            sizes.disconnect();
            stopSteering();
            cursor.setLines([]);
            stopDrawing();
        },
    };
};
