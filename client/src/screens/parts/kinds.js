/** How each type of message is shown. */
export const MESSAGE_KINDS = {
    text: { icon: 'email-lock', name: 'Message', invitation: 'Tap to read once' },
    photo: { icon: 'image', name: 'Photo', invitation: 'Tap to view once' },
    video: { icon: 'video', name: 'Video', invitation: 'Tap to watch once' },
    document: { icon: 'file-document', name: 'Document', invitation: 'Tap to open once' },
    voice: { icon: 'microphone', name: 'Voice message', invitation: 'Tap to listen once' },
};

const DEVICE_KINDS = {
    ios: { icon: 'apple', name: 'iPhone or iPad' },
    android: { icon: 'android', name: 'Android' },
    desktop: { icon: 'monitor', name: 'Web browser' },
};

/** A device that is known only as the sender of a message has no platform. */
export const deviceKind = ({ platform }) =>
    DEVICE_KINDS[platform] ?? { icon: 'devices', name: 'Unknown device' };
