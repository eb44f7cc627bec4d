import * as Device from 'expo-device';
import { Platform } from 'react-native';

import { shield } from './shield';
import { APP_VERSION } from './version';

export const loadDeviceInfo = async () => ({
    platform: Platform.OS,
    appVersion: APP_VERSION,
    // Whatever runs a simulator or an emulator can record it, shield or no shield.
    supportsShield: Device.isDevice && (await shield.isAvailable()),
});
