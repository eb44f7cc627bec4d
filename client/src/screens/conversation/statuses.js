import { DAY_MS, OUTBOX_CONFIRM_AFTER_MS } from '@mayfly/protocol/limits';

const STATUSES = {
    sending: { icon: 'clock-outline', text: 'Sending' },
    waiting: { icon: 'cloud-off-outline', text: 'Waiting for network' },
    needsTrust: {
        icon: 'key-alert-outline',
        text: 'On hold',
        reason: 'It goes out when you accept the new device.',
    },
    stale: {
        icon: 'timer-sand',
        text: 'On hold',
        reason: `It has waited over ${OUTBOX_CONFIRM_AFTER_MS / DAY_MS} days. Send it anyway?`,
    },
    failed: { icon: 'alert-circle-outline', text: 'Not sent', tone: 'error' },
    delivered: { icon: 'check', text: 'Delivered' },
    read: { icon: 'check-all', text: 'Read', tone: 'green', hasEnded: true },
    retracted: { icon: 'undo-variant', text: 'Retracted', hasEnded: true },
    expired: { icon: 'timer-sand-complete', text: 'Expired', hasEnded: true },
};

/** How one of the user's own messages stands: `{icon, text, tone, reason, hasEnded}`. */
export const statusOf = ({ status, readCount, recipientCount, failure }) => {
    const known = { ...STATUSES[status], ...(failure && { reason: failure.message }) };
    if (!readCount || status === 'read') {
        return known;
    }
    const progress = `${readCount} of ${recipientCount} read`;
    return status === 'delivered'
        ? { icon: 'check-all', text: progress }
        : { ...known, text: `${known.text}, ${progress}` };
};
