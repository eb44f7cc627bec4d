import { useMessenger } from './parts/messenger.jsx';
import { Page } from './parts/Page.jsx';
import { Row } from './parts/Row.jsx';
import { showConversation } from './parts/showConversation.js';
import { ActionDisc } from './people/ActionDisc.jsx';
import { PeoplePicker } from './people/PeoplePicker.jsx';

export const NewConversation = ({ navigation }) => {
    const messenger = useMessenger();
    const start = async ({ id }) =>
        showConversation(navigation, await messenger.conversations.startDirect(id));
    return (
        <Page title="New conversation" layout="fill">
            <PeoplePicker onPick={start}>
                <Row
                    chevron
                    left={<ActionDisc icon="account-multiple-plus" />}
                    title="New group"
                    onPress={() => navigation.navigate('NewGroup')}
                />
            </PeoplePicker>
        </Page>
    );
};
