import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, useTheme } from 'react-native-paper';

import { Button } from './Button.jsx';
import { explain } from './explain.js';
import { Note } from './Note.jsx';

/** Fills a screen that has nothing to list, and says what to do next. `action` is `{label, onPress}`. */
export const Empty = ({ icon, picture, title, action, children }) => {
    const { colors } = useTheme();
    return (
        <View style={styles.state}>
            {picture ?? (
                <View style={[styles.disc, { backgroundColor: colors.row }]}>
                    <Icon source={icon} size={36} color={colors.primary} />
                </View>
            )}
            <Text variant="titleMedium" style={styles.words}>
                {title}
            </Text>
            {children ? <Note style={styles.words}>{children}</Note> : null}
            {action && (
                <Button onPress={action.onPress} busy={action.busy} style={styles.action}>
                    {action.label}
                </Button>
            )}
        </View>
    );
};

export const Failed = ({ title = 'That did not load', error, onRetry }) => (
    <Empty
        icon="alert-circle-outline"
        title={title}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
    >
        {explain(error)}
    </Empty>
);

export const Loading = ({ label = 'Loading' }) => (
    <View style={styles.state}>
        <ActivityIndicator aria-label={label} size={32} />
    </View>
);

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        flexShrink: 1,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
        padding: 32,
        gap: 8,
    },
    disc: { padding: 22, borderRadius: 40, marginBottom: 8 },
    words: { maxWidth: 320, textAlign: 'center' },
    action: { marginTop: 12 },
});
