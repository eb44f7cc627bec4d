import { Platform } from 'react-native';

const mockListeners = new Set();

/** The system's side of the shield. `whileRaising` may hold it back, or throw to refuse it. */
const mockScreenCapture = {
    isBlocked: false,
    isRealDevice: true,
    whileRaising: async () => {},

    /** iOS reports every screenshot. Android reports none that it has blocked. */
    takeScreenshot: () => {
        if (Platform.OS === 'ios' || !mockScreenCapture.isBlocked) {
            mockListeners.forEach((listener) => listener());
        }
    },
};

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
    preventScreenCapture: async () => {
        await mockScreenCapture.whileRaising();
        mockScreenCapture.isBlocked = true;
    },
    allowScreenCapture: async () => {
        mockScreenCapture.isBlocked = false;
    },
    addListener: (_event, listener) => {
        mockListeners.add(listener);
        return { remove: () => mockListeners.delete(listener) };
    },
}));

jest.mock('expo-device', () => ({
    get isDevice() {
        return mockScreenCapture.isRealDevice;
    },
}));

export { mockScreenCapture as screenCapture };
