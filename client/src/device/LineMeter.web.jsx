import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, Text } from 'react-native';

import { wrapLines } from './dom/wrapLines.js';

/** An empty Text that lends its font and width to the browser's own wrapping. */
export const LineMeter = ({ text, width, style, onLines }) => {
    const host = useRef(null);
    useLayoutEffect(() => {
        onLines(wrapLines(text, host.current));
    }, [text, width, style, onLines]);
    return <Text ref={host} aria-hidden style={[style, styles.aside, { width }]} />;
};

const styles = StyleSheet.create({ aside: { position: 'absolute' } });
