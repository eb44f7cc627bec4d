import { MAX_DEVICES } from '@mayfly/protocol/limits';

import { Banner } from './parts/Banner.jsx';
import { Button } from './parts/Button.jsx';
import { useMessenger } from './parts/messenger.jsx';
import { Page } from './parts/Page.jsx';
import { OwnDevices } from './settings/OwnDevices.jsx';

export const DeviceLimit = () => {
    const messenger = useMessenger();
    const footer = (
        <Button mode="outlined" onPress={() => messenger.account.eraseThisDevice()}>
            Cancel sign-in
        </Button>
    );
    return (
        <Page title="Too many devices" onBack={null} layout="rows" footer={footer}>
            <Banner flush tone="warning" icon="devices">
                {`An account can have ${MAX_DEVICES} devices. Remove one that you no longer use, and this one takes its place.`}
            </Banner>
            <OwnDevices title="Your devices" />
        </Page>
    );
};
