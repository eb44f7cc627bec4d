import { chooseCipher, useRandomSource as setRandomSource } from '@mayfly/protocol/sealing/cipher';
import { getRandomValues } from 'expo-crypto';
import { AppState } from 'react-native';

import { log } from '../logger';

// `setImmediate` is a microtask in React Native, so only a timer lets the screen draw. Android stops
// timers in the background, where nothing draws anyway: leaving the app must not stall a send.
const pause = () =>
    new Promise((resolve) => {
        if (AppState.currentState === 'background') {
            resolve();
            return;
        }
        const resume = () => {
            leaving.remove();
            resolve();
        };
        const leaving = AppState.addEventListener('change', resume);
        setTimeout(resume, 0);
    });

// It throws at import in a build that lacks its native half.
const loadQuickCrypto = () => {
    try {
        return require('react-native-quick-crypto').default;
    } catch (error) {
        log.warn('The native cipher did not load; sealing will be slower', error);
        return null;
    }
};

export const loadCipher = async () => {
    // Never `getRandomBytes`: in development it can fall back to Math.random.
    setRandomSource(getRandomValues);
    return chooseCipher(loadQuickCrypto(), { pause });
};
