/** The server that a phone build starts with. Without one, the app asks. The web app uses its own. */
export const DEFAULT_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL || null;

/** Only a development build may talk to a server without TLS. */
export const ALLOWS_CLEARTEXT = __DEV__;
