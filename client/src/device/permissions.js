import { Refusal } from '@mayfly/protocol/refusals';
import { Linking } from 'react-native';

export const openSettings = () => Linking.openSettings();

/** `what` is the camera, the microphone or your photos. */
export const denied = (what) =>
    new Refusal(
        'permission_denied',
        `Mayfly is not allowed to use ${what}. Allow it in Settings. Text messages work without it.`,
    );

export const requirePermission = async (request, what) => {
    if (!(await request()).granted) {
        throw denied(what);
    }
};
