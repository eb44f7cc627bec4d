import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { Text } from 'react-native-paper';

import { shareText } from '../../device/sharing';
import { WEAKER_PROTECTION } from '../../messaging/linkMaking.js';
import { Banner, Problem } from '../parts/Banner.jsx';
import { Button } from '../parts/Button.jsx';
import { useDraft } from '../parts/drafts.jsx';
import { useMessenger } from '../parts/messenger.jsx';
import { Note } from '../parts/Note.jsx';
import { Page } from '../parts/Page.jsx';
import { useSnackbar } from '../parts/Snackbar.jsx';
import { useAction } from '../parts/useAction.js';
import { MessageField } from './MessageField.jsx';

const Made = ({ link, onAgain }) => {
    const say = useSnackbar();
    const copy = async () => {
        const copied = await Clipboard.setStringAsync(link).catch(() => false);
        say(copied ? 'Link copied.' : 'The link could not be copied. Select it instead.');
    };
    return (
        <>
            <Text role="heading" variant="titleLarge">
                Your link is ready
            </Text>
            <Note>
                It opens once, for whoever taps it first. If nobody does, it expires in 30 days.
                Mayfly keeps no copy of it, so pass it on now.
            </Note>
            <Text selectable testID="sealed-link" variant="bodyLarge">
                {link}
            </Text>
            {shareText && (
                <Button icon="share-variant" onPress={() => shareText(link)}>
                    Share link
                </Button>
            )}
            <Button mode={shareText ? 'outlined' : 'contained'} icon="content-copy" onPress={copy}>
                Copy link
            </Button>
            <Button mode="text" onPress={onAgain}>
                Write another
            </Button>
        </>
    );
};

/** Makes a sealed link. `params.text` is text that came from another app. */
export const ComposeLink = ({ navigation, route }) => {
    const messenger = useMessenger();
    const given = useState(route.params?.text);
    const draft = useDraft('sealed link');
    const [text, setText] = route.params ? given : draft;
    const [link, setLink] = useState(null);
    const seal = useAction(async () => {
        setLink(await messenger.links.make(text));
        setText('');
    });
    const isAboutText = seal.error?.code === 'invalid';

    return (
        <Page title="Sealed link">
            {link ? (
                <Made link={link} onAgain={() => setLink(null)} />
            ) : (
                <>
                    <Banner tone="warning">{WEAKER_PROTECTION}</Banner>
                    <MessageField
                        value={text}
                        editable={!seal.busy}
                        error={isAboutText && seal.error.message}
                        hint="Whoever opens the link needs no account."
                        onChangeText={(typed) => {
                            setText(typed);
                            seal.clear();
                        }}
                    />
                    {!isAboutText && <Problem error={seal.error} />}
                    <Button busy={seal.busy} onPress={() => seal.run()}>
                        Make a sealed link
                    </Button>
                    <Button mode="text" onPress={() => navigation.navigate('PasteLink')}>
                        Open a link that you got
                    </Button>
                </>
            )}
        </Page>
    );
};
