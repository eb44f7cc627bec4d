/** A page talks only to the server that sent it. */
export const serverAddress = {
    canChange: false,
    load: async () => window.location.origin,
};
