import { useState } from 'react';

import { Button } from '../parts/Button.jsx';
import { explain } from '../parts/explain.js';
import { Field } from '../parts/Field.jsx';
import { useMessenger } from '../parts/messenger.jsx';
import { Page } from '../parts/Page.jsx';
import { PRIVATE_TYPING } from '../parts/privateTyping.js';

/** Asks for a link to open. `params` are a link that came from outside, and what is wrong with it. */
export const PasteLink = ({ navigation, route }) => {
    const messenger = useMessenger();
    const [{ pasted, problem }, setField] = useState({ pasted: '', ...route.params });
    const proceed = () => {
        try {
            navigation.replace('LinkReader', { url: messenger.links.pageFor(pasted) });
        } catch (error) {
            setField({ pasted, problem: explain(error) });
        }
    };
    return (
        <Page title="Open a sealed link">
            <Field
                label="Sealed link"
                hint="Paste the whole link. You are asked before it is opened."
                inputMode="url"
                autoCapitalize="none"
                returnKeyType="go"
                value={pasted}
                error={problem}
                onChangeText={(text) => setField({ pasted: text })}
                onSubmitEditing={proceed}
                {...PRIVATE_TYPING}
            />
            <Button onPress={proceed}>Continue</Button>
        </Page>
    );
};
