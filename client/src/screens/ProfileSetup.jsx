import { displayName } from '@mayfly/protocol/fields';
import { MAX_NAME_CHARS } from '@mayfly/protocol/limits';

import { Problem } from './parts/Banner.jsx';
import { Button } from './parts/Button.jsx';
import { Field } from './parts/Field.jsx';
import { useMessenger } from './parts/messenger.jsx';
import { useField } from './parts/useField.js';
import { useQuickAction } from './parts/useQuickAction.js';
import { Cover } from './start/Cover.jsx';

export const ProfileSetup = () => {
    const messenger = useMessenger();
    const field = useField(displayName, (name) =>
        messenger.account.updateProfile({ displayName: name }),
    );
    const signOut = useQuickAction(() => messenger.account.signOut());
    return (
        <Cover title="What is your name?" text="The people you write to will see it.">
            <Field
                label="Your name"
                hint="You can change it in Settings."
                maxChars={MAX_NAME_CHARS}
                autoFocus
                autoComplete="name"
                autoCapitalize="words"
                returnKeyType="done"
                {...field.props}
            />
            <Problem error={field.error} />
            <Button busy={field.busy} onPress={field.submit}>
                Start messaging
            </Button>
            <Button mode="text" busy={signOut.busy} onPress={signOut.run}>
                Use another address
            </Button>
        </Cover>
    );
};
