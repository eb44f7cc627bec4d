import { APP_VERSION } from './version';

export const loadDeviceInfo = async () => ({
    platform: 'desktop',
    appVersion: APP_VERSION,
    supportsShield: false,
});
