import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Keeps a wrapped line on one line, with its spaces. */
export const ONE_LINE = { numberOfLines: 1, ellipsizeMode: 'clip' };

/** A message's direction is its own, so a phone set to Arabic must not mirror it once more. */
export const UNMIRRORED = { direction: 'ltr' };

/** Props for Reader's root. A phone's Text cannot be selected unless it asks to be. */
export const useGuard = (onTouch) => ({
    onTouchStart: () => onTouch(),
    onTouchMove: () => onTouch(),
    onTouchEnd: () => onTouch(),
});

/** Props for the view over which a finger steers a line cursor. */
export const useSteering = (cursor) =>
    useMemo(() => {
        // On Android `locationY` changes its origin when the finger leaves the view.
        let top = 0;
        return {
            pointerEvents: 'box-only',
            onStartShouldSetResponder: () => true,
            onResponderTerminationRequest: () => false,
            onResponderGrant: ({ nativeEvent: { locationX, locationY, pageY } }) => {
                top = pageY - locationY;
                cursor.press({ x: locationX, y: locationY, by: 'finger' });
            },
            onResponderMove: ({ nativeEvent: { pageY, touches } }) => {
                // A second finger would make the row jump between the two.
                if (touches.length === 1) {
                    cursor.move({ y: pageY - top, by: 'finger' });
                }
            },
            onResponderRelease: cursor.mask,
            onResponderTerminate: cursor.mask,
        };
    }, [cursor]);

export const useScreenReader = () => {
    const [isOn, setOn] = useState(false);
    useEffect(() => {
        AccessibilityInfo.isScreenReaderEnabled().then(setOn);
        const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
        return () => subscription.remove();
    }, []);
    return isOn;
};
