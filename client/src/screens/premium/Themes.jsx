import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { selectIsPremium } from '../../messaging/views/people.js';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Page } from '../parts/Page.jsx';
import { Row, Section } from '../parts/Row.jsx';
import { THEMES } from '../parts/themes.js';
import { useQuickAction } from '../parts/useQuickAction.js';

const Swatch = ({ colors }) => (
    <View style={[styles.swatch, { backgroundColor: colors.header, borderColor: colors.outline }]}>
        <View style={[styles.dot, { backgroundColor: colors.primary }]} />
    </View>
);

export const Themes = ({ navigation }) => {
    const current = useTheme();
    const messenger = useMessenger();
    const isPremium = useMessengerState(selectIsPremium);
    const choose = useQuickAction((themeId) => messenger.account.updateProfile({ themeId }));
    const tick = <Icon source="check" size={24} color={current.colors.primary} />;
    return (
        <Page title="Theme" layout="rows">
            <Section note={isPremium && 'Your theme follows you to your other devices.'}>
                {(isPremium ? Object.values(THEMES) : [THEMES.default]).map((theme) => (
                    <Row
                        key={theme.id}
                        role="radio"
                        aria-checked={theme.id === current.id}
                        left={<Swatch colors={theme.colors} />}
                        title={theme.name}
                        right={theme.id === current.id && tick}
                        onPress={() => isPremium && choose.run(theme.id)}
                    />
                ))}
            </Section>
            {!isPremium && (
                <Section>
                    <Row
                        chevron
                        icon="star-four-points-outline"
                        title="More themes with Premium"
                        onPress={() => navigation.navigate('Paywall')}
                    />
                </Section>
            )}
        </Page>
    );
};

const styles = StyleSheet.create({
    swatch: { padding: 8, borderRadius: 18, borderWidth: 1 },
    dot: { width: 16, height: 16, borderRadius: 8 },
});
