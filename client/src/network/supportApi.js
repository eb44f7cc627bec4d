export const createSupportApi = (_request) => ({});
