import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mayfly/protocol/limits';

import { formatMoment } from '../../parts/time.js';
import { counted } from '../../parts/words.js';

/** "12 minutes", "4 hours", "5 days". */
export const formatSpan = (ms) => {
    if (ms < HOUR_MS) {
        return counted(Math.max(1, Math.round(ms / MINUTE_MS)), 'minute');
    }
    return ms < 3 * DAY_MS
        ? counted(Math.round(ms / HOUR_MS), 'hour')
        : counted(Math.round(ms / DAY_MS), 'day');
};

export const NOT_ENCRYPTED =
    'Tickets are not end-to-end encrypted: support staff and the server can read them.';

const CLOSED = { icon: 'check-circle-outline', text: 'Closed' };
const ANSWERED = { icon: 'message-reply-text-outline', text: 'Answered', tone: 'green' };

/** Where something that is still on this device stands, as a Status. */
export const unsentStatus = ({ problem, refused }, connection) => {
    if (refused) {
        return { icon: 'alert-circle-outline', text: `Not sent. ${problem}`, tone: 'error' };
    }
    const text = connection === 'online' ? 'Sending' : 'Waiting for network';
    return { icon: 'clock-outline', text: problem ? `Will be sent later. ${problem}` : text };
};

/** Where a ticket stands for its owner, as a Status. */
export const ownerStatus = ({ status, unread, dueAt, entry, replies }, now, connection) => {
    const unsent = entry ?? replies.at(-1)?.entry;
    if (unsent) {
        return unsentStatus(unsent, connection);
    }
    if (unread) {
        return { icon: 'message-badge', text: 'New reply', tone: 'primary' };
    }
    if (status !== 'open') {
        return status === 'closed' ? CLOSED : ANSWERED;
    }
    const text =
        Date.parse(dueAt) < now
            ? 'Open · Our answer is late, sorry'
            : `Open · Answer due ${formatMoment(dueAt, now)}`;
    return { icon: 'clock-outline', text };
};

/** Where a ticket stands at the desk, as a Status. */
export const deskStatus = ({ status, dueAt }, now) => {
    if (status !== 'open') {
        return status === 'closed' ? CLOSED : ANSWERED;
    }
    const leftMs = Date.parse(dueAt) - now;
    return leftMs < 0
        ? { icon: 'alarm', text: `Overdue by ${formatSpan(-leftMs)}`, tone: 'error' }
        : { icon: 'clock-outline', text: `Due in ${formatSpan(leftMs)}` };
};

export const describeDevice = ({ appVersion, platform }) => `Mayfly ${appVersion} on ${platform}`;
