import { MAX_GROUP_MEMBERS } from '@mayfly/protocol/limits';

import { withConversation } from './conversation/withConversation.jsx';
import { useMessenger } from './parts/messenger.jsx';
import { Page } from './parts/Page.jsx';
import { PeoplePicker } from './people/PeoplePicker.jsx';

export const AddMember = withConversation(({ conversation: { id, members }, navigation }) => {
    const messenger = useMessenger();
    const add = async (contact) => {
        await messenger.conversations.addMember(id, contact.id);
        navigation.popTo('GroupInfo', { conversationId: id });
    };
    return (
        <Page
            title="Add a member"
            subtitle={`${members.length} of ${MAX_GROUP_MEMBERS} members`}
            layout="fill"
        >
            <PeoplePicker memberIds={members.map(({ userId }) => userId)} onPick={add} />
        </Page>
    );
});
