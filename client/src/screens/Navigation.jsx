import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { push } from '../device/push';
import { selectUnreadCount } from '../messaging/views/inbox.js';
import { IncomingUrls } from './links/IncomingUrls.jsx';
import { isReading } from './parts/isReading.js';
import { useMessengerState } from './parts/messenger.jsx';
import { routesFor } from './routes.js';

const Stack = createNativeStackNavigator();

// A browser's Back button works, but every screen has the same address: its history learns
// nothing of whom the user writes to, and no address can open a message.
const LINKING = { prefixes: [], getPathFromState: () => '/', getStateFromPath: () => undefined };

const NotificationTaps = ({ navigation }) => {
    useEffect(
        () =>
            push.onMessage(({ kind, id }) => {
                if (isReading(navigation)) {
                    return;
                }
                if (kind === 'ticket') {
                    navigation.navigate('Ticket', { ticketId: id });
                } else {
                    navigation.navigate('Conversation', { conversationId: id });
                }
            }),
        [navigation],
    );
    return null;
};

export const Navigation = ({ phase }) => {
    const { dark, colors } = useTheme();
    const navigation = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);
    const unread = useMessengerState(selectUnreadCount);
    const theme = useMemo(
        () => ({
            ...DefaultTheme,
            dark,
            colors: { ...DefaultTheme.colors, background: colors.background },
        }),
        [dark, colors],
    );
    const stack = useMemo(
        () => (
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                {routesFor(phase).map((route) => (
                    <Stack.Screen key={route.name} {...route} />
                ))}
            </Stack.Navigator>
        ),
        [phase],
    );
    return (
        <NavigationContainer
            ref={navigation}
            theme={theme}
            linking={LINKING}
            documentTitle={{ formatter: () => (unread ? `(${unread}) Mayfly` : 'Mayfly') }}
            onReady={() => setIsReady(true)}
        >
            {stack}
            {isReady && <IncomingUrls navigation={navigation} />}
            {isReady && phase === 'ready' && <NotificationTaps navigation={navigation} />}
        </NavigationContainer>
    );
};
