import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { selectUnreadTickets } from '../messaging/support/views.js';
import { selectUnreadCount } from '../messaging/views/inbox.js';
import { Inbox } from './Inbox.jsx';
import { Badge } from './parts/Badge.jsx';
import { useMessengerState } from './parts/messenger.jsx';
import { COLUMN_WIDTH } from './parts/themes.js';
import { useSupportState } from './premium/support/hooks.js';
import { Settings } from './Settings.jsx';

const Tabs = createBottomTabNavigator();

const Tab = ({ name, icon, badge, selected, onPress }) => {
    const { colors } = useTheme();
    const color = selected ? colors.primary : colors.onSurfaceVariant;
    return (
        <TouchableRipple
            role="tab"
            aria-selected={selected}
            aria-label={badge ? `${name}, ${badge} new` : name}
            onPress={onPress}
            style={styles.tab}
        >
            <View style={styles.face}>
                <View style={styles.icon}>
                    <Icon source={selected ? icon : `${icon}-outline`} size={26} color={color} />
                    <Badge count={badge} style={styles.badge} />
                </View>
                <Text variant="labelMedium" maxFontSizeMultiplier={1.4} style={{ color }}>
                    {name}
                </Text>
            </View>
        </TouchableRipple>
    );
};

// The navigator's own bar has a fixed height, and spreads across a wide window.
const TabBar = ({ state, navigation, insets }) => {
    const { colors } = useTheme();
    const unread = useMessengerState(selectUnreadCount);
    const faces = {
        Inbox: { icon: 'message', badge: unread },
        Settings: { icon: 'cog', badge: useSupportState(selectUnreadTickets) || undefined },
    };
    const ground = { backgroundColor: colors.header, borderColor: colors.outlineVariant };
    return (
        <View style={[styles.bar, ground, { paddingBottom: insets.bottom }]}>
            <View role="tablist" style={styles.tabs}>
                {state.routes.map(({ name }, index) => (
                    <Tab
                        key={name}
                        name={name}
                        selected={index === state.index}
                        onPress={() => navigation.navigate(name)}
                        {...faces[name]}
                    />
                ))}
            </View>
        </View>
    );
};

export const Home = () => (
    <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
    >
        <Tabs.Screen name="Inbox" component={Inbox} />
        <Tabs.Screen name="Settings" component={Settings} />
    </Tabs.Navigator>
);

const styles = StyleSheet.create({
    bar: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
    tabs: { width: '100%', maxWidth: COLUMN_WIDTH, flexDirection: 'row' },
    tab: { flex: 1 },
    face: { alignItems: 'center', paddingTop: 8, paddingBottom: 6, gap: 1 },
    icon: { width: 120, alignItems: 'center' },
    badge: { position: 'absolute', top: -5, left: 65 },
});
