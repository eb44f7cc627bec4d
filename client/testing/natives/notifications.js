const mockTapListeners = new Set();

/** The notification tray: each request that is showing, by its identifier. */
const mockTray = {
    shown: new Map(),
    isAllowed: true,
    lastTap: null,
    tap: (identifier) => {
        mockTray.lastTap = { notification: { request: mockTray.shown.get(identifier) } };
        mockTray.shown.delete(identifier);
        const response = mockTray.lastTap;
        mockTapListeners.forEach((listener) => listener(response));
    },
};

// It has no call that fetches a push token, so code that asked for one would fail.
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => null,
    requestPermissionsAsync: async () => ({ granted: mockTray.isAllowed }),
    scheduleNotificationAsync: async (request) => {
        if (!mockTray.isAllowed) {
            throw new Error('Notifications are not allowed for this application');
        }
        mockTray.shown.set(request.identifier, request);
        return request.identifier;
    },
    getLastNotificationResponse: () => mockTray.lastTap,
    clearLastNotificationResponse: () => {
        mockTray.lastTap = null;
    },
    addNotificationResponseReceivedListener: (listener) => {
        mockTapListeners.add(listener);
        return { remove: () => mockTapListeners.delete(listener) };
    },
}));

export { mockTray as tray };
