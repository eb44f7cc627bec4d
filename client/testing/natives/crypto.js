// The preset's stand-in fills with zeros.
jest.mock('expo-crypto/build/ExpoCrypto', () => {
    const { randomFillSync, randomUUID } = require('node:crypto');
    return { getRandomValues: randomFillSync, randomUUID };
});

// Node has the same X25519 and hash calls. It has no secretbox, so that job falls back to tweetnacl.
jest.mock('react-native-quick-crypto', () => ({ default: require('node:crypto') }));
