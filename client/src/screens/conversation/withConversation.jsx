import { selectConversation } from '../../messaging/views/conversation.js';
import { useIsCatchingUp } from '../parts/Connection.jsx';
import { useMessengerState } from '../parts/messenger.jsx';
import { Page } from '../parts/Page.jsx';
import { Empty, Loading } from '../parts/States.jsx';

/** Gives a screen the `conversation` that its route names, or says that it has gone. */
export const withConversation = (Screen) => (props) => {
    const { navigation, route } = props;
    const conversation = useMessengerState((state) =>
        selectConversation(state, route.params.conversationId),
    );
    const isCatchingUp = useIsCatchingUp();
    return conversation ? (
        <Screen key={conversation.id} conversation={conversation} {...props} />
    ) : (
        <Page title="Conversation">
            {isCatchingUp ? (
                <Loading />
            ) : (
                <Empty
                    icon="message-off-outline"
                    title="You are no longer in this conversation."
                    action={{ label: 'Go to Inbox', onPress: () => navigation.popToTop() }}
                >
                    You left or were removed, or the other person deleted their account.
                </Empty>
            )}
        </Page>
    );
};
