export const createLinksApi = (_request) => ({});
