import { useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import { alignmentOf, isRightToLeft } from './rows.js';
import { Toolbar } from './Toolbar.jsx';

/** The whole text at once, for when the shield is up. */
export const ShieldedText = ({ text, textStyle, hidden, zoomButton, onUse }) => {
    // While the text is out of the tree, its height keeps the scroll position.
    const [height, setHeight] = useState(0);
    return (
        <>
            <ScrollView
                indicatorStyle="white"
                contentContainerStyle={[styles.page, hidden && { height }]}
                scrollEventThrottle={250}
                onScroll={() => onUse()}
                onContentSizeChange={(_width, contentHeight) => setHeight(contentHeight)}
            >
                {!hidden &&
                    text.split('\n').map((paragraph, index) => (
                        <Text
                            key={index}
                            selectable={false}
                            style={[textStyle, alignmentOf(isRightToLeft(paragraph))]}
                        >
                            {paragraph || ' '}
                        </Text>
                    ))}
            </ScrollView>
            <Toolbar left={zoomButton} note="Closing destroys this message." />
        </>
    );
};

const styles = StyleSheet.create({ page: { padding: 20 } });
