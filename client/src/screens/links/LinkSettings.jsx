import { useNavigation } from '@react-navigation/native';

import { Row, Section } from '../parts/Row.jsx';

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
