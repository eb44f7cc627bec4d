import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { selectTimeline } from '../messaging/views/timeline.js';
import { Composer } from './conversation/Composer.jsx';
import { MessageDetails } from './conversation/MessageDetails.jsx';
import { READ_ONCE, Timeline } from './conversation/Timeline.jsx';
import { withConversation } from './conversation/withConversation.jsx';
import { Banner } from './parts/Banner.jsx';
import { useMessenger, useMessengerState } from './parts/messenger.jsx';
import { Page } from './parts/Page.jsx';
import { Empty } from './parts/States.jsx';
import { useQuickAction } from './parts/useQuickAction.js';
import { counted } from './parts/words.js';
import { NewDevices, OwnNewDevices } from './people/NewDevices.jsx';

const subtitleOf = ({ peer, members }) => {
    if (!peer) {
        return counted(members.length, 'member');
    }
    return peer.verification === 'verified' ? 'Verified' : 'Contact info';
};

/** Stands in the composer's place, and says why nothing can be sent. */
const Unwritable = ({ conversation: { unwritable, peer } }) => {
    const messenger = useMessenger();
    const { run, busy } = useQuickAction(() => messenger.contacts.setBlocked(peer.userId, false));
    return (
        <Banner
            flush
            icon={peer?.blocked ? 'cancel' : 'account-clock-outline'}
            action={peer?.blocked && { label: 'Unblock', busy, onPress: run }}
        >
            {unwritable.message}
        </Banner>
    );
};

export const Conversation = withConversation(({ conversation, navigation }) => {
    const { id, title, peer, keyChanges, unwritable } = conversation;
    const messenger = useMessenger();
    const items = useMessengerState(useShallow((state) => selectTimeline(state, id)));
    const list = useRef(null);
    const [detailsId, setDetailsId] = useState(null);
    const details = detailsId && items.find((item) => item.id === detailsId);

    useFocusEffect(
        useCallback(() => {
            messenger.setInView(id);
            return () => messenger.setInView(null);
        }, [messenger, id]),
    );

    const open = useCallback(
        (messageId) => {
            Keyboard.dismiss();
            navigation.navigate('Reader', { conversationId: id, messageId });
        },
        [navigation, id],
    );
    const showInfo = () =>
        peer
            ? navigation.navigate('ContactDetail', { userId: peer.userId })
            : navigation.navigate('GroupInfo', { conversationId: id });
    const changed = keyChanges
        .filter(({ isMe }) => !isMe)
        .map((member) => ({ ...member, id: member.userId }));

    return (
        <Page
            layout="fill"
            title={title}
            subtitle={subtitleOf(conversation)}
            titleAction={{ label: peer ? 'contact info' : 'group info', onPress: showInfo }}
        >
            {items.length === 0 ? (
                <Empty icon="email-lock" title="Nothing to read">
                    {READ_ONCE}
                </Empty>
            ) : (
                <Timeline
                    items={items}
                    inGroup={!peer}
                    onOpen={open}
                    onDetails={setDetailsId}
                    listRef={list}
                />
            )}
            {/* On a small screen with the keyboard up, these give way to the composer. */}
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.notices}>
                <OwnNewDevices onReview={() => navigation.navigate('Devices')} />
                <NewDevices people={changed} onReview={showInfo} />
            </ScrollView>
            {unwritable ? (
                <Unwritable conversation={conversation} />
            ) : (
                <Composer
                    conversation={conversation}
                    onSent={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
                />
            )}
            {details && (
                <MessageDetails item={details} onOpen={open} onDismiss={() => setDetailsId(null)} />
            )}
        </Page>
    );
});

const styles = StyleSheet.create({ notices: { flexGrow: 0 } });
