import { THEME_IDS } from '@mayfly/protocol/requests';

import { AVATAR_COLORS, PALETTES } from './palettes.js';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const TEXT_CONTRAST = 4.5;
const CONTROL_CONTRAST = 3;

const luminance = (hex) => {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...pair) => {
    const [lighter, darker] = pair.map(luminance).sort((a, b) => b - a);
    return (lighter + 0.05) / (darker + 0.05);
};

const GROUNDS = [
    'background',
    'surface',
    'header',
    'row',
    'primaryContainer',
    'warningContainer',
    'errorContainer',
];
const INKS = ['onSurface', 'onSurfaceVariant', 'primary', 'green', 'error'];
const TEXT_PAIRS = [
    ...GROUNDS.flatMap((ground) => INKS.map((ink) => [ink, ground])),
    ['onPrimary', 'primary'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onGreen', 'green'],
    ['onError', 'error'],
    ['onErrorContainer', 'errorContainer'],
    ['onWarningContainer', 'warningContainer'],
    ['background', 'onSurface'],
    ['primaryContainer', 'onSurface'],
];

test('the measure agrees with known values', () => {
    expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
    expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

test('there is a palette for each theme that the server accepts', () => {
    expect(Object.keys(PALETTES)).toEqual(THEME_IDS);
});

test.each(THEME_IDS)('%s keeps AA contrast for text and for the edges of fields', (id) => {
    const { colors } = PALETTES[id];
    const weak = TEXT_PAIRS.filter(
        ([ink, ground]) => !(contrast(colors[ink], colors[ground]) >= TEXT_CONTRAST),
    );
    expect(weak).toEqual([]);
    expect(contrast(colors.outline, colors.background)).toBeGreaterThan(CONTROL_CONTRAST);
});

test('initials can be read on every avatar', () => {
    expect(AVATAR_COLORS.filter((color) => contrast('#FFFFFF', color) < TEXT_CONTRAST)).toEqual([]);
});
