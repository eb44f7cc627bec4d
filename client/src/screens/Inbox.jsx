import { foldForSearch } from '@mayfly/protocol/text';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';

import { selectInbox } from '../messaging/views/inbox.js';
import { InboxRow } from './inbox/InboxRow.jsx';
import { Problem } from './parts/Banner.jsx';
import { useIsCatchingUp } from './parts/Connection.jsx';
import { Mark } from './parts/Mark.jsx';
import { useMessenger, useMessengerState } from './parts/messenger.jsx';
import { Page } from './parts/Page.jsx';
import { Search } from './parts/Search.jsx';
import { Empty, Loading } from './parts/States.jsx';
import { GUTTER, LONG_LIST } from './parts/themes.js';
import { useAction } from './parts/useAction.js';
import { useToday } from './parts/useToday.js';
import { OwnNewDevices } from './people/NewDevices.jsx';

// Fewer conversations than this fit on a screen or so, and need no search.
const SEARCH_FROM = 12;

const matching = (rows, query) => {
    const words = foldForSearch(query);
    return words ? rows.filter(({ title }) => foldForSearch(title).includes(words)) : rows;
};

const Nothing = ({ query }) => {
    const isLoading = useIsCatchingUp();
    if (query) {
        return <Empty icon="magnify" title="No conversation has that name." />;
    }
    return isLoading ? (
        <Loading label="Loading conversations" />
    ) : (
        <Empty picture={<Mark />} title="No messages. Start a confidential conversation.">
            Tap + and enter their e-mail address.
        </Empty>
    );
};

export const Inbox = ({ navigation }) => {
    const { colors } = useTheme();
    const messenger = useMessenger();
    const rows = useMessengerState(selectInbox);
    const syncError = useMessengerState((state) => state.syncError);
    const [query, setQuery] = useState('');
    const refresh = useAction(() => messenger.refresh());
    const open = useCallback(
        (conversationId) => navigation.navigate('Conversation', { conversationId }),
        [navigation],
    );
    const today = useToday();
    const renderItem = useCallback(
        ({ item }) => <InboxRow row={item} today={today} onOpen={open} />,
        [today, open],
    );

    return (
        <Page tab title="Inbox" layout="fill">
            <OwnNewDevices onReview={() => navigation.navigate('Devices')} />
            <Problem
                flush
                error={syncError}
                action={{ label: 'Try again', busy: refresh.busy, onPress: refresh.run }}
            />
            {(rows.length >= SEARCH_FROM || query !== '') && (
                <Search label="Search conversations" value={query} onChangeText={setQuery} />
            )}
            <FlatList
                {...LONG_LIST}
                data={matching(rows, query)}
                renderItem={renderItem}
                ListEmptyComponent={<Nothing query={query} />}
                refreshing={refresh.busy}
                onRefresh={refresh.run}
                contentContainerStyle={styles.list}
            />
            <FAB
                icon="plus"
                accessibilityLabel="New conversation"
                color={colors.onPrimary}
                style={[styles.add, { backgroundColor: colors.primary }]}
                onPress={() => navigation.navigate('NewConversation')}
            />
        </Page>
    );
};

const styles = StyleSheet.create({
    // The last row scrolls clear of the button.
    list: { flexGrow: 1, paddingBottom: 88 },
    add: { position: 'absolute', right: GUTTER, bottom: GUTTER, borderRadius: 18 },
});
