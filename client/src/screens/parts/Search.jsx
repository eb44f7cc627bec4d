import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { IconButton } from './Button.jsx';
import { GUTTER, TARGET } from './themes.js';

/** The box above a list that narrows it. */
export const Search = ({ label, value, onChangeText, ...props }) => {
    const { colors } = useTheme();
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.box, { borderColor: focused ? colors.primary : colors.outline }]}>
            <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.onSurfaceVariant}
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="off"
                returnKeyType="search"
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                value={value}
                onChangeText={onChangeText}
                style={[styles.input, { color: colors.onSurface }]}
                {...props}
            />
            {value ? (
                <IconButton icon="close" label="Clear" size={20} onPress={() => onChangeText('')} />
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginHorizontal: GUTTER,
        marginVertical: 12,
        paddingLeft: 12,
        borderWidth: 1,
        borderRadius: 12,
    },
    input: { flex: 1, minWidth: 0, minHeight: TARGET, fontSize: 16 },
});
