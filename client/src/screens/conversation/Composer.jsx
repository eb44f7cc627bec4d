import { messageText, problemWith } from '@mayfly/protocol/fields';
import { MAX_TEXT_CHARS } from '@mayfly/protocol/limits';
import { isBlank } from '@mayfly/protocol/text';
import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { hasRealKeyboard, isSendKey } from '../../device/typing';
import { AttachButton } from '../media/AttachButton.jsx';
import { IconButton } from '../parts/Button.jsx';
import { useDraft } from '../parts/drafts.jsx';
import { explain } from '../parts/explain.js';
import { Counter } from '../parts/Field.jsx';
import { useMessenger } from '../parts/messenger.jsx';
import { PRIVATE_TYPING } from '../parts/privateTyping.js';
import { Status } from '../parts/Status.jsx';
import { TARGET } from '../parts/themes.js';

const PROTECTIONS = {
    shielded: { icon: 'shield-check', text: 'Screenshots are blocked', tone: 'green' },
    masked: { icon: 'shield-half-full', text: 'Masked reading: screenshots cannot be blocked' },
};

export const Composer = ({ conversation: { id, protection }, onSent }) => {
    const { colors } = useTheme();
    const messenger = useMessenger();
    const input = useRef(null);
    const [text, setText] = useDraft(id);
    const [failure, setFailure] = useState(null);
    const [focused, setFocused] = useState(false);
    const blank = isBlank(text);
    const problem = blank ? null : problemWith(messageText, text);
    const canSend = !blank && !problem;

    const send = async () => {
        if (!canSend) {
            return;
        }
        setText('');
        setFailure(null);
        input.current?.focus();
        onSent();
        try {
            await messenger.outbox.sendText(id, text);
        } catch (error) {
            setText((typedSince) => (typedSince ? `${text}\n${typedSince}` : text));
            setFailure(explain(error));
        }
    };

    const onKeyPress = (event) => {
        if (isSendKey(event.nativeEvent)) {
            event.preventDefault();
            send();
        }
    };

    const complaint = problem ?? failure;
    return (
        <View style={[styles.composer, { borderColor: colors.outlineVariant }]}>
            <View style={styles.facts}>
                {complaint ? (
                    <View role="alert" style={styles.complaint}>
                        <Status small icon="alert-circle-outline" tone="error" text={complaint} />
                    </View>
                ) : (
                    <Status small {...PROTECTIONS[protection]} />
                )}
                <Counter text={text} maxChars={MAX_TEXT_CHARS} />
            </View>
            <View style={styles.controls}>
                <AttachButton conversationId={id} onSent={onSent} />
                <TextInput
                    ref={input}
                    multiline
                    autoFocus={hasRealKeyboard()}
                    {...PRIVATE_TYPING}
                    dataSet={{ ...PRIVATE_TYPING.dataSet, grows: true }}
                    aria-label="Message"
                    placeholder="Sealed message"
                    placeholderTextColor={colors.onSurfaceVariant}
                    value={text}
                    onChangeText={setText}
                    onKeyPress={onKeyPress}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    style={[
                        styles.input,
                        { color: colors.onSurface, backgroundColor: colors.row },
                        { borderColor: focused ? colors.primary : colors.outlineVariant },
                    ]}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    mode="contained"
                    iconColor={colors.onPrimary}
                    containerColor={colors.primary}
                    disabled={!canSend}
                    onPress={send}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    composer: { padding: 8, paddingTop: 6, gap: 6, borderTopWidth: StyleSheet.hairlineWidth },
    facts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
    complaint: { flexShrink: 1 },
    controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TARGET,
        maxHeight: 154,
        paddingHorizontal: 16,
        paddingTop: 10,
        paddingBottom: 10,
        borderWidth: 1,
        borderRadius: TARGET / 2,
        fontSize: 16,
        lineHeight: 22,
    },
});
