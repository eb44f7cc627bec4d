/** Whether a field can take the focus without a keyboard rising over the screen. */
export const hasRealKeyboard = () => false;

/** On a phone the return key starts a new line, and the Send button sends. */
export const isSendKey = () => false;

/** A phone gives an app no say in being closed. */
export const askBeforeClosing = () => () => {};
