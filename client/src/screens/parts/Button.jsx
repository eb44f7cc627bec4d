import { StyleSheet } from 'react-native';
import { Button as PaperButton, IconButton as PaperIconButton, useTheme } from 'react-native-paper';

import { TARGET } from './themes.js';

/** Paper's button at thumb size. `busy` shows a spinner; `danger` marks what cannot be undone. */
export const Button = ({ mode = 'contained', danger, busy, style, ...props }) => {
    const { colors } = useTheme();
    const dangerColors =
        mode === 'contained'
            ? { buttonColor: colors.error, textColor: colors.onError }
            : { textColor: colors.error };
    return (
        <PaperButton
            mode={mode}
            loading={busy}
            style={[styles.button, style]}
            contentStyle={styles.content}
            labelStyle={styles.label}
            {...(danger && dangerColors)}
            {...props}
        />
    );
};

/** `label` is what a screen reader says. */
export const IconButton = ({ label, style, ...props }) => (
    <PaperIconButton accessibilityLabel={label} style={[styles.icon, style]} {...props} />
);

const styles = StyleSheet.create({
    button: { borderRadius: 12 },
    content: { minHeight: TARGET + 2 },
    label: { fontSize: 15 },
    icon: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, margin: 0 },
});
