import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

/** A few words with their icon. `tone` names a colour of the theme. */
export const Status = ({ icon, text, tone = 'onSurfaceVariant', small, lines, style }) => {
    const color = useTheme().colors[tone];
    return (
        <View style={[styles.status, style]}>
            {icon && <Icon source={icon} size={small ? 14 : 16} color={color} />}
            <Text
                variant={small ? 'bodySmall' : 'bodyMedium'}
                numberOfLines={lines}
                style={[styles.text, { color }]}
            >
                {text}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
    text: { flexShrink: 1, textAlign: 'left' },
});
