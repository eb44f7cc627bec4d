import { MAX_TEXT_CHARS } from '@mayfly/protocol/limits';
import { StyleSheet } from 'react-native';

import { Field } from '../parts/Field.jsx';

/** Spell checkers and form memory would keep or send the text. */
export const UNREMEMBERED = { autoComplete: 'off', autoCorrect: false, spellCheck: false };

export const MessageField = (props) => (
    <Field
        multiline
        label="Message"
        maxChars={MAX_TEXT_CHARS}
        contentStyle={styles.text}
        {...UNREMEMBERED}
        {...props}
    />
);

const styles = StyleSheet.create({ text: { minHeight: 140 } });
