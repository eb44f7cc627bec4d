import { countChars } from '@mayfly/protocol/text';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { Note } from './Note.jsx';
import { formatCount } from './words.js';

// A counter appears once this share of the limit is used.
const COUNT_FROM = 0.75;

/** "38 / 40" near the limit, red past it. Typing is never cut off, so nothing pasted is lost. */
export const Counter = ({ text, maxChars, style }) => {
    const { colors } = useTheme();
    const from = maxChars * COUNT_FROM;
    const count = text.length < from ? 0 : countChars(text.trim());
    return count < from ? null : (
        <Note small style={[styles.counter, count > maxChars && { color: colors.error }, style]}>
            {`${formatCount(count)} / ${formatCount(maxChars)}`}
        </Note>
    );
};

/** A labelled text field with its `error` or `hint` below it, and a counter if it has `maxChars`. */
export const Field = ({ label, error, hint, maxChars, style, ...props }) => {
    const { colors } = useTheme();
    return (
        <View style={style}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                aria-invalid={Boolean(error)}
                error={Boolean(error)}
                outlineStyle={styles.outline}
                {...props}
            />
            <View style={styles.below}>
                {error ? (
                    <Note small role="alert" style={[styles.remark, { color: colors.error }]}>
                        {error}
                    </Note>
                ) : (
                    hint && (
                        <Note small style={styles.remark}>
                            {hint}
                        </Note>
                    )
                )}
                {maxChars && (
                    <Counter text={props.value} maxChars={maxChars} style={styles.count} />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    outline: { borderRadius: 12 },
    below: { flexDirection: 'row', justifyContent: 'flex-end', gap: 12, paddingHorizontal: 4 },
    remark: { flex: 1, paddingTop: 6, fontSize: 13 },
    counter: { flexShrink: 0 },
    count: { paddingTop: 6 },
});
