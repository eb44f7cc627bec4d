import { READER_IDLE_MS, SECOND_MS } from '@mayfly/protocol/limits';

import { appActivity } from '../../client/src/device/appActivity.web.js';
import { guardPage } from '../../client/src/device/dom/guardPage.js';
import { showMaskedText } from './maskedText.js';
import { byId } from './page.js';

const TICK_MS = 250;

/**
 * Shows `text` masked until it is closed, goes untouched or goes to the background. Then it wipes
 * it and calls `onClosed`. Returns its `close`.
 */
export const showReader = (text, onClosed) => {
    let idleUntil;

    const touch = () => {
        idleUntil = Date.now() + READER_IDLE_MS;
    };
    // By the clock, not by counting ticks, which a sleeping device does not get.
    const tick = () => {
        const seconds = Math.ceil((idleUntil - Date.now()) / SECOND_MS);
        byId('seconds').textContent = seconds;
        if (seconds <= 0) {
            close();
        }
    };

    byId('reader').hidden = false;
    const masked = showMaskedText(text, touch);
    const unguard = guardPage(touch);
    const ticking = setInterval(tick, TICK_MS);
    const stopWatching = appActivity.subscribe((activity) =>
        activity === 'background' ? close() : masked.mask(),
    );

    const close = () => {
        byId('close').removeEventListener('click', close);
        clearInterval(ticking);
        stopWatching();
        masked.remove();
        unguard();
        byId('reader').hidden = true;
        onClosed();
    };

    byId('close').addEventListener('click', close);
    byId('next').focus();
    touch();
    tick();
    return close;
};
