import { StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { AVATAR_COLORS } from './palettes.js';
import { initialsOf } from './words.js';

const INK = '#FFFFFF';

const colorOf = (id) => AVATAR_COLORS[parseInt(id.slice(-4), 16) % AVATAR_COLORS.length];

/** A person's initials in a circle, or a group's sign in a rounded square. `id` picks the colour. */
export const Avatar = ({ id, name = '', group, size = 40 }) => {
    const initials = group ? '' : initialsOf(name);
    const shape = { width: size, height: size, borderRadius: size * (group ? 0.3 : 0.5) };
    return (
        <View aria-hidden style={[styles.avatar, shape, { backgroundColor: colorOf(id) }]}>
            {initials ? (
                <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.39 }]}>
                    {initials}
                </Text>
            ) : (
                <Icon source={group ? 'account-multiple' : 'account'} size={size / 2} color={INK} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
    initials: { color: INK, fontWeight: '600' },
});
