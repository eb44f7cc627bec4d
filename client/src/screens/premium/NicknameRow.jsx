import { nickname as nicknameShape } from '@mayfly/protocol/fields';
import { MAX_NICKNAME_CHARS } from '@mayfly/protocol/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { selectIsPremium } from '../../messaging/views/people.js';
import { IconButton } from '../parts/Button.jsx';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Prompt } from '../parts/Prompt.jsx';
import { Row } from '../parts/Row.jsx';
import { useQuickAction } from '../parts/useQuickAction.js';

const ROW = { icon: 'tag-outline', title: 'Nickname' };

export const NicknameRow = ({ userId }) => {
    const messenger = useMessenger();
    const navigation = useNavigation();
    const isPremium = useMessengerState(selectIsPremium);
    const nickname = useMessengerState(({ contacts }) => contacts[userId]?.nickname);
    const [asking, setAsking] = useState(false);
    const save = (text) => messenger.contacts.setNickname(userId, text);
    const remove = useQuickAction(() => save(null));

    if (!isPremium) {
        const onPress = () => navigation.navigate('Paywall');
        return <Row {...ROW} chevron detail="With Premium" onPress={onPress} />;
    }
    return (
        <>
            <Row
                {...ROW}
                detail={nickname ?? 'None'}
                control={
                    nickname && (
                        <IconButton icon="close" label="Remove nickname" onPress={remove.run} />
                    )
                }
                onPress={() => setAsking(true)}
            />
            {asking && (
                <Prompt
                    title="Set a nickname"
                    label="Nickname"
                    hint="Only you see it."
                    shape={nicknameShape}
                    maxChars={MAX_NICKNAME_CHARS}
                    initial={nickname ?? ''}
                    onSave={save}
                    onDismiss={() => setAsking(false)}
                />
            )}
        </>
    );
};
