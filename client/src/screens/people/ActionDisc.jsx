import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

/** Stands where an avatar would, on a row of a list of people that is an action. */
export const ActionDisc = ({ icon }) => {
    const { colors } = useTheme();
    return (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
            <Icon source={icon} size={22} color={colors.primary} />
        </View>
    );
};

const styles = StyleSheet.create({ disc: { padding: 9, borderRadius: 20 } });
