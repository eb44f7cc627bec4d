import { EventEmitter } from 'node:events';

import { AppState } from 'react-native';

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
    /** Android's 'blur' and 'focus'. */
    emit: (event) => events.emit(event),
};
