import { createContext, useContext, useState } from 'react';

import { ALLOWS_CLEARTEXT } from '../../settings.js';
import { Problem } from '../parts/Banner.jsx';
import { Button } from '../parts/Button.jsx';
import { Field } from '../parts/Field.jsx';
import { useMessenger } from '../parts/messenger.jsx';
import { Prompt } from '../parts/Prompt.jsx';
import { useField } from '../parts/useField.js';
import { Cover } from './Cover.jsx';
import { serverUrlShape } from './serverUrl.js';

const SHAPE = serverUrlShape({ allowsCleartext: ALLOWS_CLEARTEXT });
const FIELD = {
    label: 'Server address',
    hint: 'Whoever runs your Mayfly server can tell you this.',
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
};

/** The first screen of a phone build that was made without a server. */
export const ChooseServer = ({ onSave }) => {
    const field = useField(SHAPE, onSave);
    return (
        <Cover title="Mayfly" text="Which server do you and your contacts use?">
            <Field returnKeyType="go" {...FIELD} {...field.props} />
            <Problem error={field.error} />
            <Button busy={field.busy} onPress={field.submit}>
                Connect
            </Button>
        </Cover>
    );
};

/** Holds `onChangeServer(url)` where the server can be changed. */
export const ChangeServerContext = createContext(null);

export const ChangeServer = () => {
    const { serverUrl } = useMessenger();
    const onSave = useContext(ChangeServerContext);
    const [editing, setEditing] = useState(false);
    if (!onSave) {
        return null;
    }
    return (
        <>
            <Button mode="text" icon="server-outline" onPress={() => setEditing(true)}>
                {`Server: ${new URL(serverUrl).host}`}
            </Button>
            {editing && (
                <Prompt
                    title="Change server"
                    shape={SHAPE}
                    initial={serverUrl}
                    onSave={onSave}
                    onDismiss={() => setEditing(false)}
                    {...FIELD}
                />
            )}
        </>
    );
};
