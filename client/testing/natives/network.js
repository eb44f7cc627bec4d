import { DeviceEventEmitter, NativeModules } from 'react-native';

// The real NetInfo runs on top of this.
const ON_WIFI = { type: 'wifi', isConnected: true, details: {} };
const NO_NETWORK = { type: 'none', isConnected: false, details: null };

let current = ON_WIFI;

Object.assign(NativeModules.RNCNetInfo, {
    configure: () => {},
    getCurrentState: async () => current,
    addListener: () => {},
    removeListeners: () => {},
});

export const network = {
    /** Changes only what the system reports: open sockets stay open. */
    report: (isConnected) => {
        current = isConnected ? ON_WIFI : NO_NETWORK;
        DeviceEventEmitter.emit('netInfo.networkStatusDidChange', current);
    },
};
