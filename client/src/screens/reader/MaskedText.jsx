import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LineMeter } from '../../device/LineMeter';
import { useSteering } from '../../device/readerInput';
import { IconButton } from '../parts/Button.jsx';
import { counted } from '../parts/words.js';
import { createLineCursor } from './lineCursor.js';
import { MARGIN, MaskedLines } from './MaskedLines.jsx';
import { READER_THEME } from './theme.js';
import { Toolbar } from './Toolbar.jsx';

const { colors } = READER_THEME;

// Lines are wrapped a little narrower than they are shown, so that rounding cuts off no letter.
const SLACK = 4;

const selectPosition = ({ rows, place }) =>
    place < 0 ? counted(rows.length, 'line') : `Line ${place + 1} of ${rows.length}`;

/** The text as bars. At most one line of it is ever in the view tree. */
export const MaskedText = ({ text, textStyle, hidden, zoomButton, onUse }) => {
    const [cursor] = useState(() => createLineCursor({ onUse }));
    const width = useStore(cursor.store, ({ viewport }) => viewport.width);
    const position = useStore(cursor.store, selectPosition);
    const steering = useSteering(cursor);

    // Nothing shows by itself after an interruption, and no frame is asked for after Reader.
    useEffect(() => cursor.mask, [cursor, hidden]);

    const stepButton = (icon, label, count) => (
        <IconButton
            icon={icon}
            label={label}
            iconColor={colors.primary}
            containerColor={colors.row}
            style={styles.step}
            onPress={() => {
                cursor.step(count);
                onUse();
            }}
        />
    );

    return (
        <>
            <View
                testID="masked-text"
                style={styles.viewport}
                onLayout={({ nativeEvent }) => cursor.setViewport(nativeEvent.layout)}
                {...steering}
            >
                {!hidden && <MaskedLines cursor={cursor} textStyle={textStyle} />}
                {!hidden && width > 0 && (
                    <LineMeter
                        text={text}
                        width={width - 2 * MARGIN - SLACK}
                        style={textStyle}
                        onLines={cursor.setLines}
                    />
                )}
            </View>
            <Toolbar left={zoomButton} note={position}>
                {stepButton('chevron-up', 'Previous line', -1)}
                {stepButton('chevron-down', 'Next line', 1)}
            </Toolbar>
        </>
    );
};

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    step: { width: 56 },
});
