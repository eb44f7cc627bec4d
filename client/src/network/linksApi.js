export const createLinksApi = (request) => ({
    createLink: (data) => request('POST', '/links', { data }),
    checkLink: (id, data) => request('POST', `/links/${id}/check`, { data }),
    openLink: (id, data) => request('POST', `/links/${id}/open`, { data }),
    destroyLink: (id, data) => request('POST', `/links/${id}/destroy`, { data }),
});
