import { memo, useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ONE_LINE } from '../../device/readerInput';
import { Note } from '../parts/Note.jsx';
import { alignmentOf } from './rows.js';
import { READER_THEME } from './theme.js';
import { useAnnouncement } from './useAnnouncement.js';

const { colors } = READER_THEME;

/** The room on each side of the text, in points. */
export const MARGIN = 22;
const LENS_INSET = 10;
const GLIDE = { duration: 120, easing: Easing.out(Easing.cubic) };
const MIN_THUMB_HEIGHT = 44;

const HINT = 'Touch or point at a line to read it.';
const LONG_TEXT_HINT = `${HINT}\nSlide to the bottom edge to scroll.`;

/**
 * Shifts a view down by `y` on the UI thread. A glide that restarted at every frame would never
 * move, so whatever follows a finger or a wheel does not glide.
 */
const useShift = (y, { glides, from = y }) => {
    const shift = useSharedValue(from);
    useEffect(() => {
        shift.set(glides ? withTiming(y, GLIDE) : y);
    }, [shift, y, glides]);
    return useAnimatedStyle(() => ({ transform: [{ translateY: shift.get() }] }));
};

const Bar = memo(({ row, rowHeight, color, isBookmark }) => (
    <View
        testID="masked-line"
        style={[styles.row, row.rtl && styles.rtl, { top: row.top, height: rowHeight }]}
    >
        {isBookmark && <View style={[styles.bookmark, row.rtl ? { right: 8 } : { left: 8 }]} />}
        <View
            style={[
                styles.bar,
                { width: row.width, height: rowHeight / 3, backgroundColor: color },
            ]}
        />
    </View>
));

// The line shows at once where it lies, then rises clear of a finger.
const Lens = ({ row, rowHeight, lift, textStyle }) => {
    const rise = useShift(-lift, { glides: true, from: 0 });
    // Android ignores `writingDirection`, and takes the direction from the first strong character.
    const mark = row.rtl ? '\u200f' : '\u200e';
    return (
        <Animated.View style={[styles.lens, { top: row.top, height: rowHeight }, rise]}>
            <Text
                {...ONE_LINE}
                testID="shown-line"
                selectable={false}
                style={[textStyle, alignmentOf(row.rtl), ONE_LINE.style]}
            >
                {mark + row.text}
            </Text>
        </Animated.View>
    );
};

// Only rows within a screen of the viewport are drawn, and that set changes once a screen.
const selectRows = ({ offset, maxOffset, viewport, ...state }) => ({
    ...state,
    isLong: maxOffset > 0,
    screenHeight: viewport.height,
    screen: Math.floor(offset / Math.max(1, viewport.height)),
});

const Rows = memo(({ cursor, textStyle }) => {
    const { rows, rowHeight, lift, shown, by, place, seen, isLong, screen, screenHeight } =
        useStore(cursor.store, useShallow(selectRows));
    useAnnouncement(by === 'step' && rows[shown].text);

    const isNear = ({ top }) => Math.abs(top / screenHeight - screen - 0.5) < 2;
    const colorOf = (row, index) => {
        if (index === shown) {
            return colors.primary;
        }
        return seen.has(row.start) ? colors.seenLine : colors.unseenLine;
    };
    return (
        <>
            <View style={[styles.hint, { height: lift }]}>
                <Note centered numberOfLines={2} maxFontSizeMultiplier={1.3}>
                    {isLong ? LONG_TEXT_HINT : HINT}
                </Note>
            </View>
            <View>
                {rows.map(
                    (row, index) =>
                        isNear(row) && (
                            <Bar
                                key={row.start}
                                row={row}
                                rowHeight={rowHeight}
                                color={colorOf(row, index)}
                                isBookmark={index === place && shown === null}
                            />
                        ),
                )}
                <View role="status" aria-label="Shown line">
                    {shown !== null && (
                        <Lens
                            row={rows[shown]}
                            rowHeight={rowHeight}
                            lift={by === 'finger' ? lift : 0}
                            textStyle={textStyle}
                        />
                    )}
                </View>
            </View>
        </>
    );
});

const Thumb = ({ offset, maxOffset, screenHeight }) => {
    const height = Math.max(MIN_THUMB_HEIGHT, screenHeight ** 2 / (screenHeight + maxOffset));
    const top = (offset / maxOffset) * (screenHeight - height);
    return <View style={[styles.thumb, { top, height }]} />;
};

/** Draws a line cursor: a bar for each row, and the one row that shows. */
export const MaskedLines = ({ cursor, textStyle }) => {
    const { offset, maxOffset, viewport, by } = useStore(cursor.store);
    const scroll = useShift(-offset, { glides: by === 'step' });
    return (
        <>
            <Animated.View style={scroll}>
                <Rows cursor={cursor} textStyle={textStyle} />
            </Animated.View>
            {maxOffset > 0 && (
                <Thumb offset={offset} maxOffset={maxOffset} screenHeight={viewport.height} />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    hint: { justifyContent: 'center', paddingHorizontal: MARGIN },
    row: {
        position: 'absolute',
        left: 0,
        right: 0,
        justifyContent: 'center',
        paddingHorizontal: MARGIN,
    },
    rtl: { alignItems: 'flex-end' },
    bar: { minWidth: 12, maxWidth: '100%', borderRadius: 5 },
    bookmark: {
        position: 'absolute',
        width: 6,
        height: 6,
        borderRadius: 3,
        backgroundColor: colors.primary,
    },
    lens: {
        position: 'absolute',
        left: LENS_INSET,
        right: LENS_INSET,
        justifyContent: 'center',
        paddingHorizontal: MARGIN - LENS_INSET - 1,
        overflow: 'hidden',
        borderWidth: 1,
        borderRadius: 12,
        borderColor: colors.primary,
        backgroundColor: colors.primaryContainer,
    },
    thumb: {
        position: 'absolute',
        right: 2,
        width: 5,
        borderRadius: 3,
        backgroundColor: colors.onSurfaceVariant,
    },
});
