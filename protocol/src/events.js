/** Socket.IO events that a client emits. Each is acknowledged with a reply. */
export const CALLS = {
    takeKeys: 'keys:take',
    send: 'message:send',
    read: 'message:read',
    destroy: 'message:destroy',
    retract: 'message:retract',
    screenshot: 'screenshot',
};

/** Events that the server emits. They are hints: `GET /sync` is the truth. */
export const HINTS = {
    messageNew: 'message:new',
    messageStatus: 'message:status',
    messageRetracted: 'message:retracted',
    messageGone: 'message:gone',
    screenshotNotice: 'screenshot:notice',
    syncNeeded: 'sync:needed',
    ticketChanged: 'ticket:changed',
};

// An envelope stores the type as its position here, so only append.
export const MESSAGE_TYPES = ['text', 'photo', 'video', 'document', 'voice'];
export const PLATFORMS = ['ios', 'android', 'desktop'];
