// Renders the app's icons from mark.json: `node client/assets/draw.mjs`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../../launcher/browser.js';

const BLUE = '#2848C0';
const WHITE = '#FFFFFF';

// `share` is how much of the side the mark takes. Android may crop all but the middle 61%.
const PICTURES = [
    { file: 'icon.png', side: 1024, share: 0.72, ink: WHITE, ground: BLUE },
    { file: 'adaptive-icon.png', side: 1024, share: 0.5, ink: BLUE },
    { file: 'splash.png', side: 512, share: 0.66, ink: BLUE },
    { file: 'favicon.png', side: 64, share: 0.88, ink: WHITE, ground: BLUE, radius: 22 },
];

const beside = (file) => fileURLToPath(new URL(file, import.meta.url));
const mark = JSON.parse(readFileSync(beside('mark.json'), 'utf8'));

const toSvg = ({ share, ink, ground = 'none', radius = 0 }) => `
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
        <rect width="100" height="100" rx="${radius}" fill="${ground}" />
        <g transform="translate(50 50) scale(${share}) translate(-52 -48)" fill="${ink}">
            ${mark.fills.map(({ d, opacity }) => `<path d="${d}" opacity="${opacity}" />`).join('')}
            <path d="${mark.strokes}" fill="none" stroke="${ink}" stroke-width="${mark.strokeWidth}"
                stroke-linecap="round" stroke-linejoin="round" />
        </g>
    </svg>`;

const browser = await chromium.launch(chromiumLaunchOptions());
for (const picture of PICTURES) {
    const page = await browser.newPage({ viewport: { width: picture.side, height: picture.side } });
    await page.setContent(toSvg(picture));
    await page.screenshot({ path: beside(picture.file), omitBackground: true });
}
await browser.close();
