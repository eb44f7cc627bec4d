import { THEMES } from '../parts/themes.js';

const GREEN = '#4ADE80';

/** Reader is black and green whatever the account's theme. */
export const READER_THEME = {
    ...THEMES.night,
    colors: {
        ...THEMES.night.colors,
        background: '#000000',
        row: '#14171A',
        surfaceVariant: '#26292E',
        outlineVariant: '#26292E',
        onSurface: '#F4F6F5',
        onSurfaceVariant: '#A4ABB3',
        primary: GREEN,
        onPrimary: '#03210F',
        primaryContainer: '#0C2316',
        lastSeconds: '#FFC24B',
        unseenLine: '#69717C',
        seenLine: '#30353C',
    },
};

/** The sizes that a message's text steps through, on top of the system's font size. */
export const TEXT_SIZES = [19, 24, 31].map((fontSize) => ({
    color: READER_THEME.colors.onSurface,
    fontSize,
    lineHeight: Math.round(fontSize * 1.5),
}));
