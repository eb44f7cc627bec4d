import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'setting/serverAddress';

/** The server that this phone talks to. It outlives sign-out; `load` gives null until one is saved. */
export const serverAddress = {
    canChange: true,
    load: () => AsyncStorage.getItem(KEY),
    save: (url) => AsyncStorage.setItem(KEY, url),
};
