import * as Notifications from 'expo-notifications';

import { log } from '../logger';
import { NOTICES } from './notices';

const CHANNEL = 'messages';

const register = async () => {
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Messages',
        importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
};

// The identifier makes a burst of messages replace one notification, not pile up.
const notify = async ({ kind, id }) => {
    await Notifications.scheduleNotificationAsync({
        identifier: `${kind}:${id}`,
        content: { ...NOTICES[kind], data: { kind, id } },
        trigger: { channelId: CHANNEL },
    });
};

const onMessage = (callback) => {
    const deliver = (response) => {
        Notifications.clearLastNotificationResponse();
        const { kind, id } = response.notification.request.content.data ?? {};
        if (kind in NOTICES) {
            callback({ kind, id });
        }
    };
    // The tap that started the app came before anything listened.
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) {
        deliver(launchTap);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    return () => subscription.remove();
};

const warn = (error) => log.warn('Notifications are not available', error);

/** PushService, by local notifications alone: it asks for no push token and knows no vendor. */
export const push = {
    register: () => register().catch(warn),
    notify: (notice) => notify(notice).catch(warn),
    onMessage,
};
