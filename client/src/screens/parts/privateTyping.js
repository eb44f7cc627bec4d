/** Props that keep a field's text from a keyboard's dictionary, a spell checker or a form filler. */
export const PRIVATE_TYPING = {
    autoCorrect: false,
    spellCheck: false,
    autoComplete: 'off',
    textContentType: 'none',
    importantForAutofill: 'no',
    // Grammarly's extension, which sends text to its maker, keeps out of fields marked so.
    dataSet: { gramm: 'false' },
};
