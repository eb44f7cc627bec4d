import { useState } from 'react';

import { IconButton } from '../parts/Button.jsx';
import { deviceKind } from '../parts/kinds.js';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Confirm } from '../parts/Overlay.jsx';
import { Row, Section } from '../parts/Row.jsx';
import { formatMoment } from '../parts/time.js';

/** The account's other devices, each of which can be removed. */
export const OwnDevices = ({ title, note }) => {
    const messenger = useMessenger();
    const devices = useMessengerState((state) => state.user.devices);
    const thisId = useMessengerState((state) => state.deviceId);
    const [doomed, setDoomed] = useState(null);
    const others = devices.filter(({ id }) => id !== thisId);
    return (
        <Section title={title} note={note}>
            {others.map((device) => {
                const { icon, name } = deviceKind(device);
                const added = formatMoment(device.createdAt);
                return (
                    <Row
                        key={device.id}
                        icon={icon}
                        title={device.locked ? `${name} (locked)` : name}
                        detail={`Added: ${added}\nLast seen: ${formatMoment(device.lastSeen)}`}
                        control={
                            <IconButton
                                icon="trash-can-outline"
                                label={`Remove ${name}, added ${added}`}
                                onPress={() => setDoomed(device)}
                            />
                        }
                    />
                );
            })}
            {others.length === 0 && (
                <Row
                    icon="devices"
                    title="No other devices"
                    detail="To add one, sign in on it with the same e-mail address."
                />
            )}
            {doomed && (
                <Confirm
                    danger
                    title="Remove this device?"
                    text={`${deviceKind(doomed).name}: it is signed out, and erases its keys when it next connects. Messages sealed only for it are lost.`}
                    label="Remove"
                    onConfirm={() => messenger.account.removeDevice(doomed.id)}
                    onDismiss={() => setDoomed(null)}
                />
            )}
        </Section>
    );
};
