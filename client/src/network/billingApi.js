export const createBillingApi = (_request) => ({});
