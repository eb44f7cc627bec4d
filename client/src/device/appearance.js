import { Appearance } from 'react-native';

/** Has what the system draws, such as the keyboard and pickers, follow the app's theme. */
export const matchSystemParts = ({ dark }) => {
    Appearance.setColorScheme(dark ? 'dark' : 'light');
};
