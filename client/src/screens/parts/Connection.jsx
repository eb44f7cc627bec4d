import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { Banner } from './Banner.jsx';
import { useMessengerState } from './messenger.jsx';

const STATES = {
    online: { icon: 'access-point', label: 'Connected', color: 'green' },
    connecting: { icon: 'access-point', label: 'Connecting', color: 'outline' },
    offline: { icon: 'access-point-off', label: 'Not connected', color: 'error' },
};

export const useConnection = () => useMessengerState((state) => state.connection);

/** Whether the first sync is under way, so that what is missing may be about to arrive. */
export const useIsCatchingUp = () =>
    useMessengerState(
        ({ synced, connection, syncError }) => !synced && connection !== 'offline' && !syncError,
    );

export const ConnectionIcon = () => {
    const { colors } = useTheme();
    const { icon, label, color } = STATES[useConnection()];
    return (
        <View accessible role="img" aria-label={label} style={styles.icon}>
            <Icon source={icon} size={20} color={colors[color]} />
        </View>
    );
};

export const OfflineBanner = ({ flush = true }) =>
    useConnection() === 'offline' ? (
        <Banner flush={flush} tone="warning" icon="cloud-off-outline">
            Offline. Mayfly will reconnect by itself.
        </Banner>
    ) : null;

const styles = StyleSheet.create({ icon: { padding: 12 } });
