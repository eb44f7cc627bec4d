import { parse } from '@mayfly/protocol/fields';
import { useState } from 'react';

import { explain } from './explain.js';
import { useAction } from './useAction.js';

// Refusals that are about what was typed, and so belong beside the field.
const ABOUT_THE_VALUE = ['invalid', 'wrong_code', 'no_server'];

/**
 * A form of one field, checked by the same `shape` that the server uses. Spread `props` on a Field.
 * `submit` hands the cleaned value to `onSubmit`; a failure that is not the field's is in `error`.
 */
export const useField = (shape, onSubmit, initial = '') => {
    const [value, setValue] = useState(initial);
    const action = useAction((text) => onSubmit(parse(shape, text)));
    const refused = ABOUT_THE_VALUE.includes(action.error?.code);
    const submit = () => action.run(value);
    const onChangeText = (text) => {
        setValue(text);
        action.clear();
    };
    return {
        value,
        submit,
        submitText: action.run,
        busy: action.busy,
        error: refused ? null : action.error,
        props: {
            value,
            onChangeText,
            onSubmitEditing: submit,
            submitBehavior: 'submit',
            blurOnSubmit: false,
            error: refused ? explain(action.error) : null,
        },
    };
};
