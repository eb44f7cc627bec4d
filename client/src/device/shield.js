import * as ScreenCapture from 'expo-screen-capture';
import { AppState } from 'react-native';

import { log } from '../logger';

// Long enough for the screen that follows Reader to be drawn.
const REDRAW_MS = 250;

let raisedSoFar = 0;

// An app in the background draws nothing, so the switcher still holds Reader's last frame.
const afterRedraw = (then) => {
    const isInFront = () => AppState.currentState === 'active';
    if (isInFront()) {
        setTimeout(() => (isInFront() ? then() : afterRedraw(then)), REDRAW_MS);
        return;
    }
    const waiting = AppState.addEventListener('change', () => {
        waiting.remove();
        afterRedraw(then);
    });
};

/** Blanks this app in screenshots, recordings and Android's app switcher. */
export const shield = {
    isAvailable: ScreenCapture.isAvailableAsync,

    // The library lowers the shield with its last key, and returns at once for a key that it has
    // seen. With a key each, a Reader that closes late cannot uncover the next one.
    raise: async () => {
        raisedSoFar += 1;
        const key = `reader-${raisedSoFar}`;
        await ScreenCapture.preventScreenCaptureAsync(key);
        const allow = () =>
            ScreenCapture.allowScreenCaptureAsync(key).catch((error) =>
                log.warn('The shield stayed up', error),
            );
        return { lower: () => afterRedraw(allow) };
    },

    onScreenshot: (callback) => {
        const subscription = ScreenCapture.addScreenshotListener(() => callback());
        return () => subscription.remove();
    },
};
