export const createBillingApi = (request) => ({
    getPlans: () => request('GET', '/billing/plans'),
    startTrial: () => request('POST', '/billing/trial'),
    purchase: (data) => request('POST', '/billing/purchase', { data }),
    restorePurchases: () => request('POST', '/billing/restore'),
});
