import { StyleSheet, View } from 'react-native';

import { Avatar } from '../parts/Avatar.jsx';
import { Problem } from '../parts/Banner.jsx';
import { MESSAGE_KINDS } from '../parts/kinds.js';
import { useMessenger } from '../parts/messenger.jsx';
import { Note } from '../parts/Note.jsx';
import { Sheet } from '../parts/Overlay.jsx';
import { Row, Section } from '../parts/Row.jsx';
import { Status } from '../parts/Status.jsx';
import { GUTTER } from '../parts/themes.js';
import { formatMoment } from '../parts/time.js';
import { useAction } from '../parts/useAction.js';
import { statusOf } from './statuses.js';

const People = ({ title, people, detail }) =>
    people.length === 0 ? null : (
        <View testID={title}>
            <Section title={title}>
                {people.map((person) => (
                    <Row
                        key={person.userId}
                        lines={1}
                        left={<Avatar id={person.userId} name={person.name} size={36} />}
                        title={person.name}
                        detail={detail?.(person)}
                    />
                ))}
            </Section>
        </View>
    );

/** What became of one of the user's own messages, and what can still be done about it. */
export const MessageDetails = ({ item, onOpen, onDismiss }) => {
    const { id, kind, recipients = [], screenshots = [], skipped = [] } = item;
    const messenger = useMessenger();
    const status = statusOf(item);
    const act = useAction(async (name) => {
        await messenger.outbox[name](id);
        onDismiss();
    });
    return (
        <Sheet title={`${MESSAGE_KINDS[item.type].name} details`} onDismiss={onDismiss}>
            <View style={styles.summary}>
                <Status icon={status.icon} text={status.text} tone={status.tone} />
                <Note>{`${kind === 'unsent' ? 'Written' : 'Sent'}: ${formatMoment(item.at)}`}</Note>
                {status.reason && <Note>{status.reason}</Note>}
            </View>
            <Problem flush error={act.error} />
            {item.canRetract && (
                <Row
                    plain
                    danger
                    icon="undo-variant"
                    title="Retract"
                    detail="Take it back before anyone reads it."
                    aria-label="Retract"
                    onPress={() => act.run('retract')}
                />
            )}
            {item.canOpen && (
                <Row
                    plain
                    icon="lock-open-outline"
                    title="Open your copy"
                    detail="It opens once, and does not count as a read."
                    onPress={() => {
                        onDismiss();
                        onOpen(id);
                    }}
                />
            )}
            {kind === 'unsent' && (
                <Row
                    plain
                    danger
                    icon="trash-can-outline"
                    title="Discard"
                    detail="It is sealed, so it cannot be edited."
                    onPress={() => act.run('discard')}
                />
            )}
            <People
                title="Took a screenshot"
                people={screenshots}
                detail={({ at }) => formatMoment(at)}
            />
            <People
                title="Read by"
                people={recipients.filter(({ readAt }) => readAt)}
                detail={({ readAt }) => formatMoment(readAt)}
            />
            <People
                title={status.hasEnded ? 'Never read by' : 'Not read yet'}
                people={recipients.filter(({ readAt }) => !readAt)}
            />
            <People title="Not sent to" people={skipped} detail={() => 'Had no device signed in'} />
        </Sheet>
    );
};

const styles = StyleSheet.create({
    summary: { gap: 2, paddingHorizontal: GUTTER, paddingBottom: 4 },
});
