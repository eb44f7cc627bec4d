import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button.jsx';
import { Note } from './Note.jsx';
import { COLUMN_WIDTH, TARGET } from './themes.js';

/** The grey bar with a centred title. `titleAction` is `{label, onPress}`. */
export const Header = ({ title, subtitle, titleAction, onBack, right, wide }) => {
    const { colors } = useTheme();
    const { top, left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
    const titles = (
        <View style={styles.titles}>
            <Text role="heading" variant="titleMedium" numberOfLines={1} style={styles.title}>
                {title}
            </Text>
            {subtitle ? (
                <Note small centered numberOfLines={1}>
                    {subtitle}
                </Note>
            ) : null}
        </View>
    );
    return (
        <View
            style={[
                styles.header,
                { paddingTop: top, paddingLeft, paddingRight },
                { backgroundColor: colors.header, borderColor: colors.outlineVariant },
            ]}
        >
            <View style={[styles.bar, !wide && styles.narrow]}>
                <View style={styles.side}>
                    {onBack && (
                        <IconButton
                            icon="arrow-left"
                            label="Back"
                            iconColor={colors.onSurface}
                            onPress={onBack}
                        />
                    )}
                </View>
                {titleAction ? (
                    <TouchableRipple
                        borderless
                        role="button"
                        aria-label={`${title}, ${titleAction.label}`}
                        onPress={titleAction.onPress}
                        style={styles.middle}
                    >
                        {titles}
                    </TouchableRipple>
                ) : (
                    <View style={styles.middle}>{titles}</View>
                )}
                <View style={[styles.side, styles.end]}>{right}</View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    header: { alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
    bar: {
        width: '100%',
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 4,
    },
    narrow: { maxWidth: COLUMN_WIDTH },
    // Both sides grow alike from nothing, which keeps the title in the middle.
    side: { flexGrow: 1, flexBasis: 0, minWidth: TARGET, flexDirection: 'row' },
    end: { justifyContent: 'flex-end' },
    middle: { flexShrink: 1, borderRadius: 10 },
    titles: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 12 },
    title: { fontSize: 17, textAlign: 'center' },
});
