import { Text, useTheme } from 'react-native-paper';

/** Quiet text that explains what is beside it. */
export const Note = ({ small, centered, style, ...props }) => {
    const { colors } = useTheme();
    return (
        <Text
            variant={small ? 'bodySmall' : 'bodyMedium'}
            style={[{ color: colors.onSurfaceVariant }, centered && { textAlign: 'center' }, style]}
            {...props}
        />
    );
};
