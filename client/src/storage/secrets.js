import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import * as SecureStore from 'expo-secure-store';

// The secure store cannot list its items, so secrets share a fixed set of them. Sixteen keeps a
// refill of the key stock to sixteen native calls, and each item near 30 KB with 5,000 secrets.
const BUCKETS = Array.from({ length: 16 }, (_, index) => `secrets.v1.${index}`);
// iOS keeps the keychain across a reinstall, but not AsyncStorage.
const INSTALLED_MARKER = 'setting/installed';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const bucketOf = (name) => {
    let hash = 0;
    for (const character of name) {
        hash = (hash * 31 + character.codePointAt(0)) % 65521;
    }
    return BUCKETS[hash % BUCKETS.length];
};

// Every bucket exists from the first run on. Android answers null for an item whose key the system
// has dropped, and that must not pass for an account without secrets.
const readBucket = async (bucket) => {
    const stored = await SecureStore.getItemAsync(bucket, OPTIONS);
    if (stored === null) {
        const message = 'This phone has lost the keys that Mayfly kept in its secure storage.';
        throw Object.assign(new Error(message), { code: 'secrets_lost' });
    }
    return JSON.parse(stored);
};

const writeBucket = (bucket, secrets) =>
    SecureStore.setItemAsync(bucket, JSON.stringify(secrets), OPTIONS);

const readAll = async () => Object.assign({}, ...(await Promise.all(BUCKETS.map(readBucket))));

const write = async (changes) => {
    const changed = new Map();
    for (const [name, value] of Object.entries(changes)) {
        const bucket = bucketOf(name);
        if (!changed.has(bucket)) {
            changed.set(bucket, await readBucket(bucket));
        }
        if (value === null) {
            delete changed.get(bucket)[name];
        } else {
            changed.get(bucket)[name] = value;
        }
    }
    for (const [bucket, secrets] of changed) {
        await writeBucket(bucket, secrets);
    }
};

const clear = async () => {
    for (const bucket of BUCKETS) {
        await writeBucket(bucket, {});
    }
};

/** Keys and the session token, in the keychain or keystore of this device alone. */
export const openSecrets = async () => {
    if ((await AsyncStorage.getItem(INSTALLED_MARKER)) === null) {
        await clear();
        await AsyncStorage.setItem(INSTALLED_MARKER, 'yes');
    }
    const turn = new Mutex();
    return {
        readAll: () => turn.runExclusive(readAll),
        write: (changes) => turn.runExclusive(() => write(changes)),
        clear: () => turn.runExclusive(clear),
    };
};
