/** A page can neither block a screenshot nor learn of one, so it always reads in masked mode. */
export const shield = {
    raise: () => Promise.reject(new Error('A browser cannot block screen capture.')),
    onScreenshot: () => () => {},
};
