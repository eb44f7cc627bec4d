import { email, problemWith } from '@mayfly/protocol/fields';
import { Refusal } from '@mayfly/protocol/refusals';
import { cleanEmail } from '@mayfly/protocol/text';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ActivityIndicator, Icon, useTheme } from 'react-native-paper';

import { hasRealKeyboard } from '../../device/typing';
import { searchContacts, selectContacts } from '../../messaging/views/people.js';
import { Avatar } from '../parts/Avatar.jsx';
import { Problem } from '../parts/Banner.jsx';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Row } from '../parts/Row.jsx';
import { Search } from '../parts/Search.jsx';
import { Empty } from '../parts/States.jsx';
import { LONG_LIST } from '../parts/themes.js';
import { useAction } from '../parts/useAction.js';

const NOBODY = 'Nobody uses Mayfly with that address. Check it, or ask them to sign up.';

const Tick = ({ checked }) => {
    const { colors } = useTheme();
    return checked ? (
        <Icon source="check-circle" size={24} color={colors.primary} />
    ) : (
        <Icon source="circle-outline" size={24} color={colors.outline} />
    );
};

const Nobody = ({ query }) => (
    <Empty
        icon="account-search-outline"
        title={query ? 'No contact has that name' : 'Find someone'}
    >
        Enter the whole e-mail address that they use for Mayfly.
    </Empty>
);

/**
 * Finds contacts by name, and anyone by their exact address. `onPick(contact)` may take a while or
 * fail. With `chosenIds` the rows are check boxes; `memberIds` are listed but cannot be picked.
 * `children` lead the list until something is typed.
 */
export const PeoplePicker = ({ onPick, chosenIds, memberIds = [], children }) => {
    const messenger = useMessenger();
    const contacts = useMessengerState(selectContacts);
    const [query, setQuery] = useState('');
    const found = searchContacts(contacts, query);
    const address = problemWith(email, query) ? null : cleanEmail(query);
    const isStranger = address && !found.some((contact) => contact.email === address);

    const lookUp = () =>
        messenger.contacts.addByEmail(address).catch((error) => {
            throw error.code === 'not_found' ? new Refusal('not_found', NOBODY) : error;
        });
    const pick = useAction(async (contact) => {
        await onPick(contact ?? (await lookUp()));
        setQuery('');
    });
    const pickTheOnlyMatch = () => {
        if (isStranger) {
            pick.run();
        } else if (query && found.length === 1 && !memberIds.includes(found[0].id)) {
            pick.run(found[0]);
        }
    };

    const renderItem = ({ item }) => {
        const isMember = memberIds.includes(item.id);
        const checked = chosenIds?.includes(item.id);
        return (
            <Row
                lines={1}
                left={<Avatar id={item.id} name={item.name} />}
                title={item.name}
                detail={isMember ? 'Already in the group' : item.email}
                onPress={isMember ? undefined : () => pick.run(item)}
                {...(chosenIds && {
                    role: 'checkbox',
                    'aria-checked': checked,
                    right: <Tick checked={checked} />,
                })}
            />
        );
    };

    const stranger = isStranger && (
        <Row
            icon="account-search-outline"
            title={`Find ${address}`}
            right={pick.busy && <ActivityIndicator size={20} />}
            onPress={() => pick.run()}
        />
    );

    return (
        <>
            <Search
                label="Name or e-mail address"
                inputMode="email"
                autoFocus={hasRealKeyboard() || contacts.length === 0}
                value={query}
                onChangeText={(text) => {
                    setQuery(text);
                    pick.clear();
                }}
                onSubmitEditing={pickTheOnlyMatch}
                submitBehavior="submit"
                blurOnSubmit={false}
            />
            <Problem flush error={pick.error} />
            <FlatList
                {...LONG_LIST}
                data={found}
                renderItem={renderItem}
                ListHeaderComponent={<>{query ? stranger : children}</>}
                ListEmptyComponent={isStranger ? null : <Nobody query={query} />}
                contentContainerStyle={styles.list}
            />
        </>
    );
};

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
