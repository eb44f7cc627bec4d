// Safari ends a composition before it reports the Enter that confirmed it, with this key code.
const COMPOSING = 229;

export const hasRealKeyboard = () => !window.matchMedia('(pointer: coarse)').matches;

/** Enter sends on a real keyboard. Shift+Enter, and a touch screen's return key, start a line. */
export const isSendKey = ({ key, shiftKey, isComposing, keyCode }) =>
    key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSING && hasRealKeyboard();

/** Has the browser ask before the page closes or reloads, until the result is called. */
export const askBeforeClosing = () => {
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
};
