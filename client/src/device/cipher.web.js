import {
    createReferenceCipher,
    useRandomSource as setRandomSource,
} from '@mayfly/protocol/sealing/cipher';

// A background tab gets one timer a second, or one a minute. Posted messages are not throttled.
const pause = () =>
    new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => {
            port1.close();
            resolve();
        };
        port2.postMessage(null);
    });

const hash = async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));

export const loadCipher = async () => {
    setRandomSource((bytes) => crypto.getRandomValues(bytes));
    return createReferenceCipher({ pause, hash });
};
