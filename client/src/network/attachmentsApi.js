export const createAttachmentsApi = (_request) => ({});
