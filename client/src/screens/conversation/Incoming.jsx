import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Avatar } from '../parts/Avatar.jsx';
import { MESSAGE_KINDS } from '../parts/kinds.js';
import { Status } from '../parts/Status.jsx';
import { formatClock } from '../parts/time.js';
import { Bubble } from './Bubble.jsx';

const AVATAR_SIZE = 30;

/** A sealed message: who sent it, its type and its time, and nothing of what it says. */
export const Incoming = ({ item, joins, inGroup, onOpen }) => {
    const { colors } = useTheme();
    const { icon, name, invitation } = MESSAGE_KINDS[item.type];
    const paint = {
        ground: colors.primary,
        ink: colors.onPrimary,
        quiet: colors.onPrimary,
        disc: colors.onPrimary,
        icon: colors.primary,
    };
    return (
        <View style={styles.line}>
            {inGroup && (
                <View style={styles.avatar}>
                    {!joins.below && (
                        <Avatar id={item.senderId} name={item.senderName} size={AVATAR_SIZE} />
                    )}
                </View>
            )}
            <Bubble
                side="Left"
                joins={joins}
                paint={paint}
                icon={icon}
                title={item.senderName}
                at={item.at}
                testID="sealed"
                aria-label={`Sealed ${name.toLowerCase()} from ${item.senderName}, ${formatClock(item.at)}. ${invitation}`}
                onPress={() => onOpen(item.id)}
            >
                <Status text={invitation} tone="onPrimary" />
            </Bubble>
        </View>
    );
};

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingRight: 16 },
    avatar: { width: AVATAR_SIZE },
});
