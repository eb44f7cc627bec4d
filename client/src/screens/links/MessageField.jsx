import { MAX_TEXT_CHARS } from '@mayfly/protocol/limits';
import { StyleSheet } from 'react-native';

import { Field } from '../parts/Field.jsx';
import { PRIVATE_TYPING } from '../parts/privateTyping.js';

export const MessageField = (props) => (
    <Field
        multiline
        label="Message"
        maxChars={MAX_TEXT_CHARS}
        contentStyle={styles.text}
        {...PRIVATE_TYPING}
        {...props}
    />
);

const styles = StyleSheet.create({ text: { minHeight: 140 } });
