import { useState } from 'react';

import { selectUnreadCount } from '../../messaging/views/inbox.js';
import { Banner } from '../parts/Banner.jsx';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Confirm } from '../parts/Overlay.jsx';
import { counted } from '../parts/words.js';

export const SignOut = ({ onDismiss }) => {
    const messenger = useMessenger();
    const unread = useMessengerState(selectUnreadCount);
    const unsent = useMessengerState((state) => state.outbox.length);
    const [unreachable, setUnreachable] = useState(false);

    const signOut = async () => {
        try {
            await messenger.account.signOut();
        } catch (error) {
            setUnreachable(error.code === 'offline');
            throw error;
        }
    };

    return (
        <Confirm
            danger
            title="Sign out?"
            text={
                unreachable
                    ? 'You can still erase this device now. It stays in your list of devices until you remove it there.'
                    : "This erases the device's keys. When you sign in again it is a new device, and your contacts are told."
            }
            label={unreachable ? 'Erase anyway' : 'Sign out'}
            onConfirm={unreachable ? () => messenger.account.eraseThisDevice() : signOut}
            onDismiss={onDismiss}
        >
            {unread > 0 && (
                <Banner tone="warning">
                    {`${counted(unread, 'unread message')} can never be opened on this device again.`}
                </Banner>
            )}
            {unsent > 0 && (
                <Banner tone="warning">{`${counted(unsent, 'unsent message')} will be lost.`}</Banner>
            )}
        </Confirm>
    );
};

export const DeleteAccount = ({ onDismiss }) => {
    const messenger = useMessenger();
    return (
        <Confirm
            danger
            title="Delete your account?"
            text="Your devices are signed out, you leave every group, and all unread messages to and from you are destroyed. This cannot be undone."
            label="Delete for good"
            onConfirm={() => messenger.account.deleteAccount()}
            onDismiss={onDismiss}
        />
    );
};
