import { openStores } from '../storage/stores';
import { appActivity } from './appActivity';
import { loadAttachmentPorts } from './attachmentPorts';
import { loadCipher } from './cipher';
import { connectivity } from './connectivity';
import { loadDeviceInfo } from './deviceInfo';
import { push } from './push';
import { shield } from './shield';

/** All that the headless messaging rules need from the platform that they run on. */
export const loadPorts = async ({ serverUrl }) => {
    const [stores, cipher, deviceInfo, attachmentPorts] = await Promise.all([
        openStores(),
        loadCipher(),
        loadDeviceInfo(),
        loadAttachmentPorts({ serverUrl }),
    ]);
    return {
        ...stores,
        ...attachmentPorts,
        cipher,
        deviceInfo,
        shield,
        push,
        connectivity,
        appActivity,
    };
};
