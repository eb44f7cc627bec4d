import { useNavigation } from '@react-navigation/native';

import { Button } from '../parts/Button.jsx';
import { Row, Section } from '../parts/Row.jsx';
import { ComposeLink } from './ComposeLink.jsx';
import { ConfirmMessage } from './ConfirmMessage.jsx';
import { LinkReader } from './LinkReader.jsx';
import { PasteLink } from './PasteLink.jsx';

export { IncomingUrls } from './IncomingUrls.jsx';

/** Screens that anyone can reach, signed in or not. */
export const OPEN_LINK_ROUTES = [
    { name: 'ComposeLink', component: ComposeLink },
    { name: 'PasteLink', component: PasteLink },
    { name: 'ConfirmMessage', component: ConfirmMessage },
    // Like Reader, it must not be drawn in a transition while the shield is down.
    {
        name: 'LinkReader',
        component: LinkReader,
        options: { animation: 'none', gestureEnabled: false },
    },
];

/** Stands below the sign-in form. */
export const WelcomeLinks = () => {
    const navigation = useNavigation();
    return (
        <Button mode="text" icon="link-variant" onPress={() => navigation.navigate('ComposeLink')}>
            Use a sealed link instead
        </Button>
    );
};

/** A section of Settings. */
export const LinkSettings = () => {
    const navigation = useNavigation();
    return (
        <Section title="Sealed links" note="For people who have no Mayfly account.">
            <Row
                chevron
                icon="link-variant-plus"
                title="Make a sealed link"
                onPress={() => navigation.navigate('ComposeLink')}
            />
            <Row
                chevron
                icon="link-lock"
                title="Open a sealed link"
                onPress={() => navigation.navigate('PasteLink')}
            />
        </Section>
    );
};
