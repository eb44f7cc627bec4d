import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

// Settings that outlive an account share AsyncStorage, outside this prefix.
const PREFIX = 'record/';

const storedKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** What an account keeps that is not secret: its cache, its pins and its sealed outbox. */
export const openRecords = () => {
    const turn = new Mutex();

    const readAll = async () => {
        const stored = await AsyncStorage.multiGet(await storedKeys());
        // iOS deletes a large value's file before its key, so a kill can leave the key alone.
        const present = stored.filter(([, value]) => value !== null);
        return Object.fromEntries(present.map(([key, value]) => [key.slice(PREFIX.length), value]));
    };

    // Deletions go last: a kill between the two calls leaves too much, never too little.
    const write = async (changes) => {
        const entries = Object.entries(changes).map(([name, value]) => [PREFIX + name, value]);
        const kept = entries.filter(([, value]) => value !== null);
        const deleted = entries.filter(([, value]) => value === null).map(([key]) => key);
        if (kept.length > 0) {
            await AsyncStorage.multiSet(kept);
        }
        await AsyncStorage.multiRemove(deleted);
    };

    const clear = async () => AsyncStorage.multiRemove(await storedKeys());

    return {
        readAll: () => turn.runExclusive(readAll),
        write: (changes) => turn.runExclusive(() => write(changes)),
        clear: () => turn.runExclusive(clear),
    };
};
