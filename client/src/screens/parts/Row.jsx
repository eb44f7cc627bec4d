import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { Note } from './Note.jsx';
import { GUTTER } from './themes.js';

/**
 * A pale row above a hairline. `icon` or `left` leads it and `right` ends it. `control` is a button
 * of its own at the end. `plain` drops the ground, for sheets; `lines` caps each of its texts.
 */
export const Row = ({
    title,
    detail,
    icon,
    left,
    right,
    control,
    chevron,
    danger,
    plain,
    lines,
    onPress,
    style,
    ...props
}) => {
    const { colors } = useTheme();
    const content = (
        <View style={styles.content}>
            {icon ? (
                <Icon source={icon} size={24} color={danger ? colors.error : colors.primary} />
            ) : (
                left
            )}
            <View style={styles.texts}>
                <Text
                    variant="bodyLarge"
                    numberOfLines={lines}
                    style={[styles.text, danger && { color: colors.error }]}
                >
                    {title}
                </Text>
                {detail ? (
                    <Note numberOfLines={lines} style={styles.text}>
                        {detail}
                    </Note>
                ) : null}
            </View>
            {right}
            {chevron && <Icon source="chevron-right" size={22} color={colors.outline} />}
        </View>
    );
    const ground = {
        backgroundColor: colors.row,
        borderColor: colors.outlineVariant,
        borderBottomWidth: StyleSheet.hairlineWidth,
    };
    return (
        <View style={[styles.row, !plain && ground, style]}>
            {onPress ? (
                <TouchableRipple role="button" onPress={onPress} style={styles.main} {...props}>
                    {content}
                </TouchableRipple>
            ) : (
                <View style={styles.main} {...props}>
                    {content}
                </View>
            )}
            {control ? <View style={styles.control}>{control}</View> : null}
        </View>
    );
};

/** Rows under a heading, with a `note` below them. */
export const Section = ({ title, note, children }) => {
    const { colors } = useTheme();
    return (
        <View style={styles.section}>
            {title ? (
                <Note role="heading" aria-level={2} variant="labelLarge" style={styles.heading}>
                    {title}
                </Note>
            ) : null}
            <View style={[styles.rows, { borderColor: colors.outlineVariant }]}>{children}</View>
            {note ? (
                <Note small style={styles.note}>
                    {note}
                </Note>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    main: { flex: 1, justifyContent: 'center' },
    content: {
        minHeight: 54,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
    },
    texts: { flex: 1 },
    // A right-to-left name stays beside its avatar.
    text: { textAlign: 'left' },
    control: { justifyContent: 'center', paddingRight: 6 },
    section: { marginTop: 20 },
    heading: { paddingHorizontal: GUTTER, paddingBottom: 8 },
    rows: { borderTopWidth: StyleSheet.hairlineWidth },
    note: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
