const LOCK = 'mayfly.activeTab';
// A reloaded page can ask before its former self has let go.
const RELEASE_WAIT_MS = 700;

let isHeld = false;

/**
 * One tab at a time may use the keys and the outbox. Resolves to 'active', to 'elsewhere' when
 * another tab has them, or to 'insecure' on a page without HTTPS, where browsers offer neither locks
 * nor WebCrypto. `onLost` is called when another tab takes over.
 */
export const claimActiveTab = ({ takeOver = false, onLost }) =>
    new Promise((resolve, reject) => {
        if (!window.isSecureContext) {
            resolve('insecure');
            return;
        }
        if (isHeld) {
            resolve('active');
            return;
        }
        const holdUntilTaken = () => {
            isHeld = true;
            resolve('active');
            return new Promise(() => {});
        };
        let patience = null;
        // A free lock is taken with no time limit, which a busy machine could otherwise miss.
        const holdOrWait = (lock) => {
            if (lock) {
                return holdUntilTaken();
            }
            patience = AbortSignal.timeout(RELEASE_WAIT_MS);
            return navigator.locks.request(LOCK, { signal: patience }, holdUntilTaken);
        };
        navigator.locks
            .request(LOCK, takeOver ? { steal: true } : { ifAvailable: true }, holdOrWait)
            .catch((error) => {
                if (isHeld) {
                    isHeld = false;
                    onLost();
                } else if (patience?.aborted) {
                    resolve('elsewhere');
                } else {
                    reject(error);
                }
            });
    });
