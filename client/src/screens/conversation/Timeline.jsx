import { MINUTE_MS } from '@mayfly/protocol/limits';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GiftedChat } from 'react-native-gifted-chat';
import { Icon, useTheme } from 'react-native-paper';

import { Note } from '../parts/Note.jsx';
import { LONG_LIST } from '../parts/themes.js';
import { formatDay } from '../parts/time.js';
import { Incoming } from './Incoming.jsx';
import { Outgoing } from './Outgoing.jsx';

export const READ_ONCE = 'Each message here is sealed, opens once, and then is gone for good.';

// One person's messages within this long of each other are drawn as a run.
const RUN_MS = 5 * MINUTE_MS;
// Keeps a sentence that begins with a right-to-left name in English order.
const LEFT_TO_RIGHT = '\u200e';
const ME = { _id: 'me' };
// The page already makes room for the keyboard, for the composer as well as the list.
const NO_AVOIDING = { enabled: false };

const authorOf = ({ kind, senderId, id }) => (kind === 'event' ? id : (senderId ?? ME._id));

// Gifted Chat's list redraws a row when its object changes, so each item keeps one.
const chatMessages = new WeakMap();
const toChatMessage = (item) => {
    if (!chatMessages.has(item)) {
        const user = { _id: authorOf(item) };
        chatMessages.set(item, { _id: item.id, createdAt: Date.parse(item.at), user, item });
    }
    return chatMessages.get(item);
};

const inOneRun = (a, b) =>
    a.user._id === b.user?._id && Math.abs(a.createdAt - b.createdAt) < RUN_MS;

const Entry = memo(({ item, joinsAbove, joinsBelow, ...props }) => {
    if (item.kind === 'event') {
        return (
            <Note centered style={styles.event}>
                {LEFT_TO_RIGHT + item.text}
            </Note>
        );
    }
    const Message = item.kind === 'incoming' ? Incoming : Outgoing;
    return (
        <View style={[styles.message, !joinsAbove && styles.firstOfRun]}>
            <Message item={item} joins={{ above: joinsAbove, below: joinsBelow }} {...props} />
        </View>
    );
});

const renderDay = ({ createdAt }) => (
    <Note centered variant="labelMedium" style={styles.day}>
        {formatDay(createdAt)}
    </Note>
);

const Beginning = () => (
    <Note small centered style={styles.beginning}>
        {READ_ONCE}
    </Note>
);

// The list is upside down, so its footer is at the top.
const LIST = { ...LONG_LIST, ListFooterComponent: Beginning };

const renderFooter = () => <View style={styles.end} />;

const ToLatest = () => (
    <View accessible aria-label="Go to the latest message">
        <Icon source="chevron-down" size={26} color={useTheme().colors.primary} />
    </View>
);
const renderToLatest = () => <ToLatest />;

/** A conversation's messages and events, the latest at the bottom. `listRef` is its FlatList's. */
export const Timeline = memo(({ items, inGroup, onOpen, onDetails, listRef }) => {
    const { colors, dark } = useTheme();
    const messages = useMemo(() => items.map(toChatMessage).reverse(), [items]);
    const renderMessage = useCallback(
        ({ currentMessage, previousMessage, nextMessage }) => (
            <Entry
                item={currentMessage.item}
                joinsAbove={inOneRun(currentMessage, previousMessage)}
                joinsBelow={inOneRun(currentMessage, nextMessage)}
                inGroup={inGroup}
                onOpen={onOpen}
                onDetails={onDetails}
            />
        ),
        [inGroup, onOpen, onDetails],
    );
    return (
        <GiftedChat
            user={ME}
            messages={messages}
            messagesContainerRef={listRef}
            colorScheme={dark ? 'dark' : 'light'}
            listProps={LIST}
            keyboardAvoidingViewProps={NO_AVOIDING}
            isDayAnimationEnabled={false}
            isScrollToBottomEnabled
            scrollToBottomComponent={renderToLatest}
            scrollToBottomContentStyle={[styles.toLatest, { backgroundColor: colors.header }]}
            renderMessage={renderMessage}
            renderDay={renderDay}
            renderFooter={renderFooter}
            renderInputToolbar={() => null}
        />
    );
});

const styles = StyleSheet.create({
    message: { paddingHorizontal: 12, paddingTop: 3 },
    firstOfRun: { paddingTop: 10 },
    event: { paddingHorizontal: 32, paddingTop: 10, fontSize: 13 },
    day: { paddingTop: 16, paddingBottom: 2 },
    beginning: { alignSelf: 'center', maxWidth: 280, paddingTop: 16 },
    end: { height: 10 },
    toLatest: { width: 44, height: 44, borderRadius: 22 },
});
