import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. The socket already knows whether our server answers,
// and a network without the internet may still reach it.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has any network: soon after subscribing, then on each change. */
export const connectivity = {
    subscribe: (callback) =>
        NetInfo.addEventListener(({ isConnected }) => callback(isConnected !== false)),
};
