import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';

import { matchSystemParts } from '../../device/appearance';
import { SnackbarHost } from './Snackbar.jsx';
import { THEMES } from './themes.js';

// An icon is a private-use letter, which a screen reader would spell out before each label.
const SETTINGS = {
    icon: ({ name, color, size }) => (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            color={color}
            size={size}
            style={{ width: size, height: size, lineHeight: size }}
        />
    ),
};

/** Gives everything inside it a theme and a snackbar. */
export const Look = ({ themeId, children }) => {
    const theme = THEMES[themeId] ?? THEMES.default;
    useEffect(() => matchSystemParts(theme), [theme]);
    return (
        <PaperProvider theme={theme} settings={SETTINGS}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            {/* The first icon fetches the font, and the offline banner's would be too late. */}
            <MaterialDesignIcons aria-hidden name="lock" style={{ display: 'none' }} />
            <SnackbarHost>{children}</SnackbarHost>
        </PaperProvider>
    );
};
