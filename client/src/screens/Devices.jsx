import { deviceKind } from './parts/kinds.js';
import { useMessengerState } from './parts/messenger.jsx';
import { Page } from './parts/Page.jsx';
import { Row, Section } from './parts/Row.jsx';
import { OwnNewDevices } from './people/NewDevices.jsx';
import { OwnDevices } from './settings/OwnDevices.jsx';

const selectThisDevice = ({ user, deviceId }) => user.devices.find(({ id }) => id === deviceId);

export const Devices = () => {
    const device = useMessengerState(selectThisDevice);
    return (
        <Page title="Devices" layout="rows">
            <OwnNewDevices />
            {device && (
                <Section title="This device">
                    <Row
                        icon={deviceKind(device).icon}
                        title={deviceKind(device).name}
                        detail={
                            device.supportsShield
                                ? 'Blocks screenshots while you read'
                                : 'Cannot block screenshots, so messages are masked'
                        }
                    />
                </Section>
            )}
            <OwnDevices
                title="Other devices"
                note="A message opens on just one of your devices. A new device gets nothing that was sent before it."
            />
        </Page>
    );
};
