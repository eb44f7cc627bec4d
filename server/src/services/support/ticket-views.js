/** All that a ticket's owner ever sees. Fields are named one by one, so a new one stays private. */
export const ownerView = (ticket) => ({
    id: ticket._id,
    userId: ticket.userId,
    subject: ticket.subject,
    body: ticket.body,
    diagnostics: ticket.diagnostics,
    priority: ticket.priority,
    status: ticket.status,
    closedBy: ticket.closedBy,
    createdAt: ticket.createdAt,
    updatedAt: ticket.updatedAt,
    dueAt: ticket.dueAt,
    unread: ticket.unread,
    version: ticket.version,
    replies: ticket.replies.map(({ id, from, body, createdAt }) => ({ id, from, body, createdAt })),
});

/** A ticket at the desk. A row of the queue is read without its notes and events. */
export const staffView = (ticket, user, now) => ({
    ...ownerView(ticket),
    revision: ticket.revision,
    overdue: ticket.status === 'open' && ticket.dueAt < now,
    user,
    assigneeId: ticket.assigneeId,
    replies: ticket.replies,
    notes: ticket.notes,
    events: ticket.events,
});
