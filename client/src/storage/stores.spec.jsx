import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import fc from 'fast-check';

import { keychain } from '../../testing/natives/storage';
import { serverAddress } from './serverAddress';
import { openStores } from './stores';

const oneTimeKeys = (count) =>
    Object.fromEntries(
        Array.from({ length: count }, () => [`key:${randomUUID()}`, 'k'.repeat(90)]),
    );

const keychainText = () => JSON.stringify([...keychain.items.values()]);

beforeEach(async () => {
    keychain.locked = false;
    keychain.items.clear();
    await AsyncStorage.clear();
});

describe.each(['records', 'secrets'])('%s', (kind) => {
    const name = fc.constantFrom('token', 'key:1', 'key:2', 'outbox:é', 'pins');
    const changes = fc.dictionary(name, fc.option(fc.string({ unit: 'grapheme', minLength: 1 })));

    test('writes that overlap apply in call order and outlive a restart', () =>
        fc.assert(
            fc.asyncProperty(fc.array(changes, { maxLength: 8 }), async (writes) => {
                const store = (await openStores())[kind];
                await Promise.all([store.clear(), ...writes.map(store.write)]);

                const expected = Object.entries(Object.assign({}, ...writes));
                expect(await (await openStores())[kind].readAll()).toEqual(
                    Object.fromEntries(expected.filter(([, value]) => value !== null)),
                );
            }),
            { seed: 1, numRuns: 40 },
        ));
});

test('signing out clears both stores and keeps the server address', async () => {
    const { records, secrets } = await openStores();
    await serverAddress.save('https://mayfly.example.com');
    await records.write({ account: 'cached' });
    await secrets.write({ token: 'bearer-marker' });

    await records.clear();
    await secrets.clear();

    expect(await records.readAll()).toEqual({});
    expect(keychainText()).not.toContain('bearer-marker');
    expect(await serverAddress.load()).toBe('https://mayfly.example.com');
});

test('secrets stay in the keychain of this device, and an erased one leaves it', async () => {
    const { secrets } = await openStores();
    await secrets.write({ 'key:1': 'secret-marker' });

    expect(JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).not.toContain('secret-marker');
    for (const { options } of keychain.items.values()) {
        expect(options.keychainAccessible).toBe(WHEN_UNLOCKED_THIS_DEVICE_ONLY);
    }
    expect(keychainText()).toContain('secret-marker');

    await secrets.write({ 'key:1': null });
    expect(keychainText()).not.toContain('secret-marker');
});

test('5,000 secrets spread evenly, and cost no more native calls than 100', async () => {
    const { secrets } = await openStores();
    const stock = oneTimeKeys(5000);
    keychain.calls = 0;
    await secrets.write(stock);

    expect(keychain.calls).toBeLessThanOrEqual(32);
    const sizes = [...keychain.items.values()].map(({ value }) => value.length);
    expect(Math.max(...sizes)).toBeLessThan(2 * Math.min(...sizes));
    expect(await secrets.readAll()).toEqual(stock);
});

test('a reinstall does not inherit what iOS left in the keychain', async () => {
    await (await openStores()).secrets.write({ token: 'bearer-marker' });
    await AsyncStorage.clear();

    const { secrets } = await openStores();

    expect(await secrets.readAll()).toEqual({});
    expect(keychainText()).not.toContain('bearer-marker');
});

test('a locked keychain fails reads and writes, and loses nothing', async () => {
    const { secrets } = await openStores();
    await secrets.write({ token: 'first' });

    keychain.locked = true;
    await expect(secrets.readAll()).rejects.toThrow('not allowed');
    await expect(secrets.write({ token: 'second' })).rejects.toThrow('not allowed');
    keychain.locked = false;

    expect(await secrets.readAll()).toEqual({ token: 'first' });
});

test('a keystore that the system has emptied is an error until the user starts over', async () => {
    await (await openStores()).secrets.write({ token: 'first' });
    keychain.items.clear();

    const { secrets } = await openStores();
    await expect(secrets.readAll()).rejects.toMatchObject({ code: 'secrets_lost' });

    await secrets.clear();
    expect(await secrets.readAll()).toEqual({});
});
