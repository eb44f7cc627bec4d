/** A browser has neither an assistant nor extensions. */
export const handoff = {
    subscribe: () => () => {},
    shareServer: () => {},
};
