/** Has what the browser draws, such as scroll bars and the overscroll, follow the app's theme. */
export const matchSystemParts = ({ dark, colors }) => {
    Object.assign(document.documentElement.style, {
        colorScheme: dark ? 'dark' : 'light',
        backgroundColor: colors.background,
    });
};
