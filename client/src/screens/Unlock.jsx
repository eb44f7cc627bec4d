import { useState } from 'react';

import { Problem } from './parts/Banner.jsx';
import { Button } from './parts/Button.jsx';
import { useMessenger, useMessengerState } from './parts/messenger.jsx';
import { Confirm } from './parts/Overlay.jsx';
import { useAction } from './parts/useAction.js';
import { CodeForm } from './start/CodeForm.jsx';
import { Cover } from './start/Cover.jsx';

const WHY =
    'The server was restored from a backup, so each device must show once that it is still yours. Messages that were unread are gone.';

export const Unlock = () => {
    const messenger = useMessenger();
    const email = useMessengerState((state) => state.user.email);
    const [isSent, setIsSent] = useState(false);
    const [isErasing, setIsErasing] = useState(false);
    const send = useAction(async () => {
        await messenger.account.requestCode(email);
        setIsSent(true);
    });
    const erase = (
        <Button danger mode="text" onPress={() => setIsErasing(true)}>
            Erase this device
        </Button>
    );
    return (
        <Cover title="Unlock this device" text={isSent ? `A code was sent to ${email}` : WHY}>
            {isSent ? (
                <CodeForm email={email} label="Unlock" onSubmit={messenger.account.unlock}>
                    {erase}
                </CodeForm>
            ) : (
                <>
                    <Problem error={send.error} />
                    <Button busy={send.busy} onPress={send.run}>
                        E-mail me a code
                    </Button>
                    {erase}
                </>
            )}
            {isErasing && (
                <Confirm
                    danger
                    title="Erase this device?"
                    text="Its keys and unsent messages go. When you sign in again it is a new device, and your contacts are told."
                    label="Erase"
                    onConfirm={() => messenger.account.eraseThisDevice()}
                    onDismiss={() => setIsErasing(false)}
                />
            )}
        </Cover>
    );
};
