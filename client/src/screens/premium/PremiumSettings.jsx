import { useNavigation } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';

import { selectUnreadTickets } from '../../messaging/support/views.js';
import { Badge } from '../parts/Badge.jsx';
import { useMessengerState } from '../parts/messenger.jsx';
import { Row, Section } from '../parts/Row.jsx';
import { counted } from '../parts/words.js';
import { subscriptionOf } from './subscription.js';
import { useSupportState } from './support/hooks.js';

export const PremiumSettings = () => {
    const navigation = useNavigation();
    const theme = useTheme();
    const user = useMessengerState((state) => state.user);
    const unread = useSupportState(selectUnreadTickets);
    const leadsTo = (route) => ({ chevron: true, onPress: () => navigation.navigate(route) });
    return (
        <>
            <Section title="Premium">
                <Row
                    icon="star-four-points-outline"
                    title="Subscription"
                    detail={subscriptionOf(user)}
                    {...leadsTo('Paywall')}
                />
                <Row
                    icon="palette-outline"
                    title="Theme"
                    detail={theme.name}
                    {...leadsTo('Themes')}
                />
            </Section>
            <Section title="Help">
                <Row
                    icon="lifebuoy"
                    title="Support"
                    detail={unread > 0 && counted(unread, 'new reply', 'new replies')}
                    right={<Badge count={unread} />}
                    {...leadsTo('Support')}
                />
                {user.staff && <Row icon="face-agent" title="Support desk" {...leadsTo('Desk')} />}
            </Section>
        </>
    );
};
