import { Problem } from './Banner.jsx';
import { Button } from './Button.jsx';
import { Field } from './Field.jsx';
import { Dialog } from './Overlay.jsx';
import { useField } from './useField.js';

/** A dialog that edits one value of the given `shape`. Other props go to its Field. */
export const Prompt = ({
    title,
    shape,
    initial,
    saveLabel = 'Save',
    onSave,
    onDismiss,
    ...fieldProps
}) => {
    const field = useField(
        shape,
        async (value) => {
            await onSave(value);
            onDismiss();
        },
        initial,
    );
    const actions = (
        <>
            <Button mode="text" onPress={onDismiss}>
                Cancel
            </Button>
            <Button busy={field.busy} onPress={field.submit}>
                {saveLabel}
            </Button>
        </>
    );
    return (
        <Dialog title={title} onDismiss={onDismiss} actions={actions}>
            <Field autoFocus returnKeyType="done" {...fieldProps} {...field.props} />
            <Problem error={field.error} />
        </Dialog>
    );
};
