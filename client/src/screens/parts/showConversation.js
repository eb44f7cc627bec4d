const isHome = ({ name }) => name === 'Home';

/** Goes to a conversation from anywhere, so that Back leads to the Inbox. */
export const showConversation = (navigation, conversationId) =>
    navigation.reset({
        index: 1,
        routes: [
            // The same key keeps the Inbox as it was, scrolled and searched.
            { name: 'Home', key: navigation.getState().routes.find(isHome)?.key },
            { name: 'Conversation', params: { conversationId } },
        ],
    });
