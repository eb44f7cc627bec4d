import * as ScreenCapture from 'expo-screen-capture';

let raisedSoFar = 0;

/** Blanks this app in screenshots, recordings and Android's app switcher. */
export const shield = {
    isAvailable: ScreenCapture.isAvailableAsync,

    // The library lowers the shield with its last key, and returns at once for a key that it has
    // seen. With a key each, a Reader that closes late cannot uncover the next one.
    raise: async () => {
        raisedSoFar += 1;
        const key = `reader-${raisedSoFar}`;
        await ScreenCapture.preventScreenCaptureAsync(key);
        return { lower: () => ScreenCapture.allowScreenCaptureAsync(key) };
    },

    onScreenshot: (callback) => {
        const subscription = ScreenCapture.addScreenshotListener(() => callback());
        return () => subscription.remove();
    },
};
