const WAYS_OUT = ['copy', 'cut', 'selectstart', 'dragstart', 'contextmenu'];
const SIGNS_OF_LIFE = ['pointerdown', 'pointermove', 'wheel', 'keydown'];
const RULES = `
    * { -webkit-user-select: none !important; user-select: none !important; }
    * { -webkit-touch-callout: none; }
    @media print { body { display: none !important; } }`;

/**
 * Keeps what the page shows from being selected, copied, saved from a menu, printed or sent to a
 * translation service, and calls `onTouch` at each sign that someone is there. Returns its undo.
 */
export const guardPage = (onTouch) => {
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    WAYS_OUT.forEach((type) =>
        window.addEventListener(type, (event) => event.preventDefault(), options),
    );
    SIGNS_OF_LIFE.forEach((type) => window.addEventListener(type, () => onTouch(), options));

    // A constructed sheet needs no leave from the page's content security policy.
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(RULES);
    document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
    const { translate } = document.body;
    document.body.translate = false;
    getSelection().removeAllRanges();

    return () => {
        listening.abort();
        document.adoptedStyleSheets = document.adoptedStyleSheets.filter((one) => one !== sheet);
        document.body.translate = translate;
    };
};
