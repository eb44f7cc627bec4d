import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, useTheme } from 'react-native-paper';

import { Button } from '../parts/Button.jsx';
import { MESSAGE_KINDS } from '../parts/kinds.js';
import { useMessenger } from '../parts/messenger.jsx';
import { Status } from '../parts/Status.jsx';
import { formatClock } from '../parts/time.js';
import { useQuickAction } from '../parts/useQuickAction.js';
import { counted, isolated } from '../parts/words.js';
import { Bubble } from './Bubble.jsx';
import { statusOf } from './statuses.js';

const HELD = ['needsTrust', 'stale'];
const RETRY_LABELS = { failed: 'Retry', stale: 'Send anyway' };

const paintFor = (colors, { status }, hasEnded) => {
    const inks = { ink: colors.onSurface, quiet: colors.onSurfaceVariant, disc: colors.background };
    if (hasEnded) {
        return {
            ...inks,
            ground: colors.background,
            edge: colors.outlineVariant,
            ink: colors.onSurfaceVariant,
            disc: colors.row,
            icon: colors.onSurfaceVariant,
        };
    }
    if (status === 'failed') {
        return { ...inks, ground: colors.errorContainer, icon: colors.error };
    }
    return HELD.includes(status)
        ? { ...inks, ground: colors.warningContainer, icon: colors.onWarningContainer }
        : { ...inks, ground: colors.primaryContainer, icon: colors.primary };
};

const nameOrCount = (people) =>
    people.length === 1 ? isolated(people[0].name) : counted(people.length, 'person', 'people');

/** What else the sender should know without asking. */
const remarksOn = ({ screenshots = [], skipped = [], canOpen }, { reason }) =>
    [
        reason && { text: reason },
        screenshots.length > 0 && {
            icon: 'cellphone-screenshot',
            text: 'Screenshot taken',
            tone: 'error',
        },
        skipped.length > 0 && {
            icon: 'account-off-outline',
            text: `Not sent to ${nameOrCount(skipped)}`,
        },
        canOpen && { icon: 'lock-outline', text: 'Your copy opens once' },
    ].filter(Boolean);

/** The choices that an unsent message offers in its bubble. */
const Choices = ({ item: { id, type, status, failure, progress } }) => {
    const { colors } = useTheme();
    const messenger = useMessenger();
    const navigation = useNavigation();
    const retry = useQuickAction(() => messenger.outbox.retry(id));
    const discard = useQuickAction(() => messenger.outbox.discard(id));
    const retryLabel = RETRY_LABELS[status];
    const isUploading = status === 'sending' && type !== 'text';
    if (!retryLabel && !isUploading) {
        return null;
    }
    return (
        <View style={[styles.choices, { borderColor: colors.outlineVariant }]}>
            {isUploading && (
                <View style={styles.progress}>
                    <ProgressBar
                        aria-label="Upload"
                        progress={progress ?? 0}
                        indeterminate={progress === null}
                    />
                </View>
            )}
            <Button mode="text" onPress={discard.run}>
                {isUploading ? 'Cancel' : 'Discard'}
            </Button>
            {failure?.code === 'premium_required' && (
                <Button mode="text" onPress={() => navigation.navigate('Paywall')}>
                    See Premium
                </Button>
            )}
            {retryLabel && (
                <Button mode="text" onPress={retry.run}>
                    {retryLabel}
                </Button>
            )}
        </View>
    );
};

/** One of the user's own messages, sent or not. A tap or a long press shows its details. */
export const Outgoing = ({ item, joins, onDetails }) => {
    const { colors } = useTheme();
    const { icon, name } = MESSAGE_KINDS[item.type];
    const status = statusOf(item);
    const remarks = remarksOn(item, status);
    const facts = [status, ...remarks].map(({ text }) => text).join('. ');
    const showDetails = () => onDetails(item.id);
    return (
        <View style={styles.line}>
            <Bubble
                side="Right"
                joins={joins}
                paint={paintFor(colors, item, status.hasEnded)}
                icon={item.status === 'read' && item.type === 'text' ? 'email-open-outline' : icon}
                title={name}
                at={item.at}
                footer={item.kind === 'unsent' && <Choices item={item} />}
                testID="outgoing"
                aria-label={`Your ${name.toLowerCase()}, ${formatClock(item.at)}. ${facts}`}
                accessibilityHint="Shows details and actions"
                onPress={showDetails}
                onLongPress={showDetails}
            >
                <Status
                    icon={status.icon}
                    text={status.text}
                    tone={status.tone}
                    style={remarks.length > 0 && styles.wholeLine}
                />
                {remarks.map((remark, index) => (
                    <Status
                        key={remark.text}
                        {...remark}
                        style={index < remarks.length - 1 && styles.wholeLine}
                    />
                ))}
            </Bubble>
        </View>
    );
};

const styles = StyleSheet.create({
    line: { flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: 24 },
    wholeLine: { width: '100%' },
    choices: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingHorizontal: 4,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    progress: { flex: 1, height: 4, marginHorizontal: 10 },
});
