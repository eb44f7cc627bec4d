import { AppState, Platform } from 'react-native';

const asActivity = (state) => (state === 'active' || state === 'background' ? state : 'inactive');

/** Reports 'active', 'inactive' (a passing interruption) or 'background' each time that changes. */
export const appActivity = {
    subscribe: (callback) => {
        const subscriptions = [
            AppState.addEventListener('change', (state) => callback(asActivity(state))),
        ];
        // Android stays 'active' under the notification shade and system dialogs, and only blurs.
        if (Platform.OS === 'android') {
            const whileActive = (activity) => () => {
                if (AppState.currentState === 'active') {
                    callback(activity);
                }
            };
            subscriptions.push(
                AppState.addEventListener('blur', whileActive('inactive')),
                AppState.addEventListener('focus', whileActive('active')),
            );
        }
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};
