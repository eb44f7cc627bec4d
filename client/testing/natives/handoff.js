import { EventEmitter } from 'node:events';

import { Linking } from 'react-native';

const events = new EventEmitter();
let waiting = null;

const listen = (event, listener) => {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
};

/** What client/native does, as its source reads. */
const mockNative = {
    addListener: listen,
    take: () => {
        const item = waiting;
        waiting = null;
        return item;
    },
    shareServer: (url) => {
        system.sharedServer = url;
    },
};

jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    const requireOptionalNativeModule = (name) =>
        name === 'Handoff' ? mockNative : expo.requireOptionalNativeModule(name);
    return Object.create(expo, {
        requireOptionalNativeModule: { value: requireOptionalNativeModule },
    });
});

Linking.getInitialURL = async () => null;
Linking.addEventListener = listen;

const offer = (item) => {
    waiting = item;
    events.emit('onOffer');
};

/** The assistant, the share sheet and other apps. */
export const system = {
    sharedServer: null,
    dictate: (recipient, text) => offer({ kind: 'dictation', recipient, text }),
    share: (text) => offer({ kind: 'share', text }),
    openUrl: (url) => events.emit('url', { url }),
};
