import { Refusal } from '@mayfly/protocol/refusals';

/** A page cannot link to the browser's settings. */
export const openSettings = null;

export const denied = (what) =>
    new Refusal(
        'permission_denied',
        `This browser does not let Mayfly use ${what}. Allow it in the site settings, beside the address. Text messages work without it.`,
    );
