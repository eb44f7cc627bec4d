import { Refusal } from '@mayfly/protocol/refusals';

/** Failures that the device itself finds. They have the shape of the server's refusals. */
const MESSAGES = {
    offline: "Can't reach the server. Check your connection and try again.",
    no_server: 'No Mayfly server answered there. Check the address and your connection.',
    stopped: 'Mayfly has stopped on this device.',
    storage: "This device's storage could not be used. Free some space and try again.",
    secrets_lost: 'The system no longer has the keys for this device, so its messages are lost.',
    newer_data: 'This data was saved by a newer version of Mayfly. Update the app to open it.',
    untrusted_key: 'This message came from a device that you have not accepted yet.',
    keys_changed: 'Their devices have just changed. Look at them again.',
    unexpected_recipient: 'The server named a recipient that you did not choose. Nothing was sent.',
    bad_key: "The server gave an unsafe key for a recipient's device. Nothing was sent.",
    tampered: 'This message was altered or forged on its way to you, so it was not shown.',
    already_opened: 'This message has already been opened, and its key is gone.',
    newer_message: 'This message needs a newer version of Mayfly. Update the app to open it.',
    blocked: 'Unblock this person to write to them.',
    alone: 'Nobody else is in this group.',
    unexpected: 'Something went wrong. Try again.',
};

const PASSING = new Set([
    'offline',
    'internal',
    'unavailable',
    'rate_limited',
    'storage',
    'device_locked',
]);

export const failure = (code, details) => new Refusal(code, MESSAGES[code], details);

export const offline = () => failure('offline');

/** Any error as a Refusal that is safe to show. */
export const asRefusal = (error) => (error instanceof Refusal ? error : failure('unexpected'));

/** Whether the same call may succeed later, so that what is queued should stay. */
export const isPassing = (error) => PASSING.has(error.code);
