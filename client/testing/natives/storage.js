/** The keychain's items by name, each `{value, options}`. While `locked`, every call fails. */
const mockKeychain = { items: new Map(), locked: false, calls: 0 };

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
    const call =
        (work) =>
        async (...parameters) => {
            mockKeychain.calls += 1;
            await new Promise(setImmediate);
            if (mockKeychain.locked) {
                throw new Error('User interaction is not allowed.');
            }
            return work(...parameters);
        };
    const { items } = mockKeychain;
    return {
        WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
        getValueWithKeyAsync: call((name) => items.get(name)?.value ?? null),
        setValueWithKeyAsync: call((value, name, options) => items.set(name, { value, options })),
        deleteValueWithKeyAsync: call((name) => items.delete(name)),
    };
});

export { mockKeychain as keychain };
