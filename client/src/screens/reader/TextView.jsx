import { useState } from 'react';

import { IconButton } from '../parts/Button.jsx';
import { MaskedText } from './MaskedText.jsx';
import { ShieldedText } from './ShieldedText.jsx';
import { READER_THEME, TEXT_SIZES } from './theme.js';

/** A message's text. It zooms by wrapping again, so that no line ever runs off the side. */
export const TextView = ({ masked, onUse, ...props }) => {
    const [size, setSize] = useState(0);
    const zoom = () => {
        setSize((size + 1) % TEXT_SIZES.length);
        onUse();
    };
    const Text = masked ? MaskedText : ShieldedText;
    const zoomButton = (
        <IconButton
            icon="format-size"
            label={size === TEXT_SIZES.length - 1 ? 'Smaller text' : 'Larger text'}
            iconColor={READER_THEME.colors.onSurface}
            onPress={zoom}
        />
    );
    return <Text {...props} textStyle={TEXT_SIZES[size]} zoomButton={zoomButton} onUse={onUse} />;
};
