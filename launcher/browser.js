import { Failure } from './failure.js';
import { findOnPath, isExecutable } from './programs.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const USUAL_PLACES = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

// Chromium takes one such list, so this repeats what matters of Playwright's.
const UNWANTED_FEATURES = [
    // Each new window would load two hidden pages for its address bar, at over a second of CPU.
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    // Each new profile would start a second renderer, in case it is needed.
    'SpareRendererForSitePerProcess',
    // These reach for the network.
    'AimEnabled',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    // These upset navigation or closing under Playwright.
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'PaintHolding',
].join(',');

/** The Chromium named by CHROMIUM_PATH, else one that is installed, else undefined. */
export function findChromium() {
    const chosen = process.env.CHROMIUM_PATH;
    if (chosen && !isExecutable(chosen)) {
        throw new Failure(`CHROMIUM_PATH is ${chosen}, which is not a program.`);
    }
    return chosen || NAMES.map(findOnPath).find(Boolean) || USUAL_PLACES.find(isExecutable);
}

/** Options for Playwright's `launch`. Without a path, Playwright uses its own download. */
export const chromiumLaunchOptions = () => ({
    executablePath: findChromium(),
    args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--no-first-run',
        `--disable-features=${UNWANTED_FEATURES}`,
        // Loopback is all that a test may reach.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--use-fake-device-for-media-stream',
    ],
});
