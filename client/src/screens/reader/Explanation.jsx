import { READER_IDLE_MS, SECOND_MS } from '@mayfly/protocol/limits';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { Button } from '../parts/Button.jsx';
import { Note } from '../parts/Note.jsx';
import { GUTTER } from '../parts/themes.js';
import { READER_THEME } from './theme.js';

const RULES = [
    {
        icon: 'numeric-1-circle-outline',
        title: 'It opens once',
        text: 'It counts as read from the moment that it opens, and the sender is told.',
    },
    {
        icon: 'timer-outline',
        title: 'Leaving destroys it',
        text: `So does switching to another app or tab, or ${READER_IDLE_MS / SECOND_MS} seconds without a touch.`,
    },
    {
        icon: 'eye-off-outline',
        title: 'It is hidden from screenshots',
        text: 'Where this device cannot block them, only the line that you touch shows. If it reports a screenshot, the sender is told.',
    },
];

/** Shown before a person's first message, while nothing has been claimed. */
export const Explanation = ({ onProceed, onLeave }) => (
    <>
        <ScrollView contentContainerStyle={styles.rules}>
            <Text role="heading" variant="headlineSmall">
                Before you open it
            </Text>
            {RULES.map(({ icon, title, text }) => (
                <View key={icon} style={styles.rule}>
                    <Icon source={icon} size={28} color={READER_THEME.colors.primary} />
                    <View style={styles.words}>
                        <Text variant="titleMedium">{title}</Text>
                        <Note>{text}</Note>
                    </View>
                </View>
            ))}
        </ScrollView>
        <View style={styles.actions}>
            <Button onPress={() => onProceed()}>Open message</Button>
            <Button mode="text" onPress={() => onLeave()}>
                Not now
            </Button>
        </View>
    </>
);

const NARROW = { width: '100%', maxWidth: 440, alignSelf: 'center' };

const styles = StyleSheet.create({
    rules: { ...NARROW, flexGrow: 1, justifyContent: 'center', gap: 24, padding: 24 },
    rule: { flexDirection: 'row', gap: GUTTER },
    words: { flex: 1, gap: 2 },
    actions: { ...NARROW, gap: 4, padding: GUTTER },
});
