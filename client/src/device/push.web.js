import { log } from '../logger';
import { NOTICES } from './notices';

const listeners = new Set();

// Safari on a phone has no `Notification`, and Chrome on a phone refuses to construct one.
const register = async () => {
    await window.Notification?.requestPermission();
};

const notify = async ({ kind, id }) => {
    if (window.Notification?.permission !== 'granted') {
        return;
    }
    const { title, body } = NOTICES[kind];
    const notification = new Notification(title, { body, tag: `${kind}:${id}` });
    notification.onclick = () => {
        window.focus();
        notification.close();
        listeners.forEach((listener) => listener({ kind, id }));
    };
};

const warn = (error) => log.warn('Notifications are not available', error);

/** PushService, by the browser's local notifications. */
export const push = {
    register: () => register().catch(warn),
    notify: (notice) => notify(notice).catch(warn),
    onMessage: (callback) => {
        listeners.add(callback);
        return () => listeners.delete(callback);
    },
};
