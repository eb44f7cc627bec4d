import { useNavigation } from '@react-navigation/native';
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionIcon, OfflineBanner } from './Connection.jsx';
import { Header } from './Header.jsx';
import { useMessengerState } from './messenger.jsx';
import { COLUMN_WIDTH, GUTTER } from './themes.js';

/**
 * The frame of a screen: header, offline banner, and a column clear of safe areas and keyboard.
 * `layout` is `form` (scrolls, padded), `rows` (scrolls, edge to edge) or `fill` (brings its own
 * list). `footer` stays in view. A `tab` has no way back, and the tab bar clears the home bar.
 * A `wide` page takes the whole window.
 */
export const Page = ({ layout = 'form', tab, wide, footer, children, ...header }) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const connects = useMessengerState((state) => state.phase === 'ready');
    const clearance = {
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: tab ? 0 : insets.bottom,
    };
    const { width } = useWindowDimensions();
    const edges = !wide &&
        width > COLUMN_WIDTH && [styles.edges, { borderColor: colors.outlineVariant }];
    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home bar, so its clearance is not needed twice.
            keyboardVerticalOffset={-clearance.paddingBottom}
            style={[styles.fill, { backgroundColor: colors.background }]}
        >
            <Header
                onBack={!tab && navigation.canGoBack() ? navigation.goBack : null}
                right={connects && <ConnectionIcon />}
                wide={wide}
                {...header}
            />
            <View style={[styles.column, !wide && styles.narrow, clearance, edges]}>
                {connects && <OfflineBanner />}
                {layout === 'fill' ? (
                    <View style={styles.fill}>{children}</View>
                ) : (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles[layout]}
                    >
                        {children}
                    </ScrollView>
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    column: { flex: 1, width: '100%', alignSelf: 'center' },
    narrow: { maxWidth: COLUMN_WIDTH },
    edges: {
        borderLeftWidth: StyleSheet.hairlineWidth,
        borderRightWidth: StyleSheet.hairlineWidth,
    },
    form: { flexGrow: 1, padding: GUTTER, gap: GUTTER },
    rows: { flexGrow: 1, paddingBottom: 2 * GUTTER },
    footer: { padding: GUTTER, gap: 8 },
});
