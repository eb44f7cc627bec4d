import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { PALETTES } from './palettes.js';

/** The smallest side of anything that can be tapped, in points. */
export const TARGET = 44;
/** The space between content and the edge of the screen, in points. */
export const GUTTER = 16;
/** On a wide window, content keeps to a column of this many points. */
export const COLUMN_WIDTH = 720;
/** Props for a list of any length: it draws the screen in view and one more each way. */
export const LONG_LIST = {
    initialNumToRender: 14,
    windowSize: 3,
    keyboardShouldPersistTaps: 'handled',
};

const plain = configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } });
const fonts = Object.fromEntries(
    Object.entries(plain).map(([variant, font]) => [
        variant,
        /^(headline|title|label)/.test(variant) ? { ...font, fontWeight: '600' } : font,
    ]),
);

const toTheme = (id, { name, dark, colors }) => {
    const base = dark ? MD3DarkTheme : MD3LightTheme;
    const raised = colors.surface;
    return {
        ...base,
        id,
        name,
        roundness: 3,
        fonts,
        colors: {
            ...base.colors,
            ...colors,
            // Paper's own components look for these names.
            onBackground: colors.onSurface,
            secondary: colors.primary,
            secondaryContainer: colors.primaryContainer,
            onSecondaryContainer: colors.onPrimaryContainer,
            surfaceVariant: colors.row,
            inverseSurface: colors.onSurface,
            inverseOnSurface: colors.background,
            inversePrimary: colors.primaryContainer,
            backdrop: 'rgba(8, 10, 16, 0.55)',
            elevation: {
                level0: 'transparent',
                level1: raised,
                level2: raised,
                level3: raised,
                level4: raised,
                level5: raised,
            },
        },
    };
};

/** A Paper theme for each theme id, with its `id` and the `name` that people see. */
export const THEMES = Object.fromEntries(
    Object.entries(PALETTES).map(([id, palette]) => [id, toTheme(id, palette)]),
);
