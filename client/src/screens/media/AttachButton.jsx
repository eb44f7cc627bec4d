import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton } from '../parts/Button.jsx';
import { useMessenger } from '../parts/messenger.jsx';
import { useAction } from '../parts/useAction.js';
import { AttachSheet } from './AttachSheet.jsx';
import { useAttaching } from './useAttaching.js';

const countRefused = ({ outbox }, id) =>
    outbox.filter(
        ({ conversationId, failure }) =>
            conversationId === id && failure?.code === 'premium_required',
    ).length;

/** Leads the composer. `onSent` is called once something is queued. */
export const AttachButton = ({ conversationId, onSent }) => {
    const { colors } = useTheme();
    const messenger = useMessenger();
    const navigation = useNavigation();
    const attaching = useAttaching(conversationId);

    const open = useAction(async () => {
        Keyboard.dismiss();
        if (await messenger.attachments.hasQuota()) {
            attaching.open();
        } else {
            navigation.navigate('Paywall');
        }
    });

    // Another device can use up the quota before this one hears of it.
    useEffect(
        () =>
            messenger.store.subscribe((state, before) => {
                const isRefused =
                    countRefused(state, conversationId) > countRefused(before, conversationId);
                if (isRefused && navigation.isFocused()) {
                    navigation.navigate('Paywall');
                }
            }),
        [messenger, navigation, conversationId],
    );

    return (
        <>
            <IconButton
                icon="paperclip"
                label="Attach"
                mode="contained"
                iconColor={colors.onGreen}
                containerColor={colors.green}
                onPress={open.run}
            />
            {attaching.step && <AttachSheet attaching={attaching} onSent={onSent} />}
        </>
    );
};
