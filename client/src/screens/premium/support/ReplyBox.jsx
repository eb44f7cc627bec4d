import { MAX_TICKET_CHARS } from '@mayfly/protocol/support';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button } from '../../parts/Button.jsx';
import { explain } from '../../parts/explain.js';
import { Field } from '../../parts/Field.jsx';
import { useMessenger } from '../../parts/messenger.jsx';
import { useAction } from '../../parts/useAction.js';
import { useSupportDraft } from './hooks.js';

const isShortcut = ({ key, ctrlKey, metaKey }) => key === 'Enter' && (ctrlKey || metaKey);

/**
 * Writes under a thread. Each of `actions` is `{label, send(text)}`; the last is the main one, and
 * Ctrl+Enter runs it. The draft stays until sending has worked. `children` go above the field.
 */
export const ReplyBox = ({ draftName, label, hint, actions, disabled, children }) => {
    const { colors } = useTheme();
    const { support } = useMessenger();
    const [text, setText] = useSupportDraft(draftName);
    const { run, busy, error, clear } = useAction(async ({ send }) => {
        await send(text);
        // Whatever was typed meanwhile stays.
        const typed = support.store.getState().drafts[draftName] ?? '';
        setText(typed.startsWith(text) ? typed.slice(text.length) : typed);
    });
    const main = actions.at(-1);
    return (
        <View style={[styles.box, { borderColor: colors.outlineVariant }]}>
            {children}
            <Field
                multiline
                label={label}
                hint={hint}
                error={explain(error)}
                maxChars={MAX_TICKET_CHARS}
                contentStyle={styles.input}
                value={text}
                onChangeText={(typed) => {
                    setText(typed);
                    clear();
                }}
                onKeyPress={({ nativeEvent }) => isShortcut(nativeEvent) && !disabled && run(main)}
            />
            <View style={styles.actions}>
                {actions.map((action) => (
                    <Button
                        key={action.label}
                        mode={action === main ? 'contained' : 'text'}
                        busy={busy && action === main}
                        disabled={disabled}
                        onPress={() => run(action)}
                    >
                        {action.label}
                    </Button>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    box: { padding: 12, paddingTop: 8, gap: 6, borderTopWidth: StyleSheet.hairlineWidth },
    input: { minHeight: 76, maxHeight: 160 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
