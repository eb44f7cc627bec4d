import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { explain } from '../parts/explain.js';
import { Empty } from '../parts/States.jsx';
import { READER_THEME } from './theme.js';

const STILL_SEALED = 'You can leave now and open it later.';

/** `progress` runs from 0 to 1 while an attachment downloads. */
export const Preparing = ({ progress }) => (
    <Empty
        picture={<ActivityIndicator aria-label="Opening" size={36} style={styles.spinner} />}
        title={progress === null ? 'Opening…' : `Downloading… ${Math.floor(progress * 100)}%`}
    >
        {progress !== null && STILL_SEALED}
    </Empty>
);

const FAILURES = {
    offline: {
        icon: 'cloud-off-outline',
        title: 'This needs a connection',
        text: 'The server has to record the read before anything shows. The message is not lost.',
    },
    untrusted_key: { icon: 'shield-alert-outline', title: 'From a new device', next: 'check' },
    gone: { icon: 'email-remove-outline', title: 'Gone', next: 'leave' },
    already_opened: { icon: 'email-remove-outline', title: 'Gone', next: 'leave' },
    tampered: { icon: 'shield-alert-outline', title: 'Not shown', next: 'leave' },
    newer_message: { icon: 'update', title: 'Update Mayfly', next: 'leave' },
};

export const Failure = ({ error, onRetry, onLeave, onCheck }) => {
    const {
        icon = 'alert-circle-outline',
        title = 'That did not open',
        text = explain(error),
        next = 'retry',
    } = FAILURES[error.code] ?? {};
    const actions = {
        retry: { label: 'Try again', onPress: () => onRetry() },
        leave: { label: 'Back to the conversation', onPress: () => onLeave() },
        check: { label: 'Check the device', onPress: () => onCheck(error.details.userId) },
    };
    return (
        <ScrollView role="alert" contentContainerStyle={styles.fill}>
            <Empty icon={icon} title={title} action={actions[next]}>
                {text}
            </Empty>
        </ScrollView>
    );
};

/** Lies over the content during a passing interruption. */
export const Cover = () => (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
        <Empty icon="eye-off-outline" title="Hidden while you are away">
            Come back to Mayfly before the ring runs out.
        </Empty>
    </View>
);

const styles = StyleSheet.create({
    spinner: { marginBottom: 12 },
    fill: { flexGrow: 1 },
    cover: { backgroundColor: READER_THEME.colors.background },
});
