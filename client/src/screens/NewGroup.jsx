import { groupName } from '@mayfly/protocol/fields';
import { MAX_GROUP_MEMBERS, MAX_NAME_CHARS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { useState } from 'react';

import { selectNameOf } from '../messaging/views/people.js';
import { Button } from './parts/Button.jsx';
import { useMessenger, useMessengerState } from './parts/messenger.jsx';
import { Note } from './parts/Note.jsx';
import { Page } from './parts/Page.jsx';
import { Prompt } from './parts/Prompt.jsx';
import { showConversation } from './parts/showConversation.js';
import { isolated, listed } from './parts/words.js';
import { PeoplePicker } from './people/PeoplePicker.jsx';

const MAX_OTHERS = MAX_GROUP_MEMBERS - 1;

export const NewGroup = ({ navigation }) => {
    const messenger = useMessenger();
    const nameOf = useMessengerState(selectNameOf);
    const [chosenIds, setChosenIds] = useState([]);
    const [naming, setNaming] = useState(false);
    const isEmpty = chosenIds.length === 0;

    const toggle = ({ id }) => {
        if (chosenIds.includes(id)) {
            setChosenIds(chosenIds.filter((each) => each !== id));
        } else if (chosenIds.length < MAX_OTHERS) {
            setChosenIds([...chosenIds, id]);
        } else {
            throw new Refusal('group_full', `A group holds you and ${MAX_OTHERS} others at most.`);
        }
    };
    const create = async (name) =>
        showConversation(navigation, await messenger.conversations.createGroup(name, chosenIds));

    const footer = (
        <>
            <Note centered numberOfLines={2}>
                {isEmpty
                    ? 'Choose who is in the group.'
                    : listed(['You', ...chosenIds.map(nameOf).map(isolated)])}
            </Note>
            <Button disabled={isEmpty} onPress={() => setNaming(true)}>
                Next
            </Button>
        </>
    );

    return (
        <Page
            title="New group"
            subtitle={!isEmpty && `${chosenIds.length + 1} of ${MAX_GROUP_MEMBERS} members`}
            layout="fill"
            footer={footer}
        >
            <PeoplePicker chosenIds={chosenIds} onPick={toggle} />
            {naming && (
                <Prompt
                    title="Name the group"
                    label="Group name"
                    saveLabel="Create"
                    shape={groupName}
                    maxChars={MAX_NAME_CHARS}
                    onSave={create}
                    onDismiss={() => setNaming(false)}
                />
            )}
        </Page>
    );
};
