import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Avatar } from './Avatar.jsx';
import { Note } from './Note.jsx';
import { GUTTER } from './themes.js';

/** Heads a page about one person or group. */
export const Portrait = ({ id, name, group, detail, children }) => (
    <View style={styles.portrait}>
        <Avatar id={id} name={name} group={group} size={80} />
        <Text variant="titleLarge" style={styles.name}>
            {name}
        </Text>
        {detail ? (
            <Note centered style={styles.detail}>
                {detail}
            </Note>
        ) : null}
        {children}
    </View>
);

const styles = StyleSheet.create({
    portrait: { alignItems: 'center', paddingTop: 24, paddingHorizontal: GUTTER, gap: 2 },
    name: { marginTop: 10, maxWidth: '100%', textAlign: 'center' },
    detail: { maxWidth: '100%' },
});
