import { EventEmitter } from 'node:events';

import { AppState, Platform } from 'react-native';

const events = new EventEmitter().setMaxListeners(0);

AppState.currentState = 'active';
AppState.addEventListener = (event, listener) => {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
};

export const appState = {
    /** 'active', 'background', or on iOS 'inactive'. */
    change: (state) => {
        AppState.currentState = state;
        events.emit('change', state);
    },
    /** The notification shade comes down, and goes up again. */
    interrupt: () => (Platform.OS === 'ios' ? appState.change('inactive') : events.emit('blur')),
    resume: () => (Platform.OS === 'ios' ? appState.change('active') : events.emit('focus')),
};
