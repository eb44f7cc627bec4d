import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

const Ruler = ({ text, width, style, onLines }) => {
    const [isDone, setDone] = useState(false);
    const report = ({ nativeEvent }) => {
        setDone(true);
        onLines(nativeEvent.lines);
    };
    return isDone ? null : (
        <Text
            aria-hidden
            testID="line-meter"
            textBreakStrategy="simple"
            style={[style, styles.unseen, { width }]}
            onTextLayout={report}
        >
            {text}
        </Text>
    );
};

/**
 * Lets the system wrap `text` to `width`, and reports the lines as `{text, width, height}`, again
 * whenever the wrapping may have changed. Only a mounted Text can be measured, so a transparent one
 * exists for one layout pass.
 */
export const LineMeter = (props) => {
    const { fontScale } = useWindowDimensions();
    return <Ruler key={`${props.width} ${props.style.fontSize} ${fontScale}`} {...props} />;
};

const styles = StyleSheet.create({
    // A Text reports only the lines that fit, so it gets more height than any message needs.
    unseen: { position: 'absolute', height: 1_000_000, opacity: 0, pointerEvents: 'none' },
});
