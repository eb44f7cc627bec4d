const own = (id) => `/support/tickets/${encodeURIComponent(id)}`;
const atDesk = (id) => `/support/queue/${encodeURIComponent(id)}`;

export const createSupportApi = (request) => ({
    fileTicket: (data) => request('POST', '/support/tickets', { data }),
    listTickets: (params) => request('GET', '/support/tickets', { params }),
    getTicket: (id) => request('GET', own(id)),
    replyToTicket: (id, data) => request('POST', `${own(id)}/replies`, { data }),
    markTicketRead: (id, data) => request('POST', `${own(id)}/read`, { data }),
    closeTicket: (id) => request('POST', `${own(id)}/close`),

    getDeskSummary: () => request('GET', '/support/summary'),
    listQueue: (params) => request('GET', '/support/queue', { params }),
    getDeskTicket: (id) => request('GET', atDesk(id)),
    answerTicket: (id, data) => request('POST', `${atDesk(id)}/replies`, { data }),
    addTicketNote: (id, data) => request('POST', `${atDesk(id)}/notes`, { data }),
    assignTicket: (id, data) => request('POST', `${atDesk(id)}/assignee`, { data }),
    closeDeskTicket: (id, data) => request('POST', `${atDesk(id)}/close`, { data }),
});
