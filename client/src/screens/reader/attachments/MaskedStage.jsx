import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { IconButton } from '../../parts/Button.jsx';
import { READER_THEME } from '../theme.js';
import { Toolbar } from '../Toolbar.jsx';
import { layOut, peepAt, tourOf } from './peephole.js';

const { colors } = READER_THEME;
const ZOOMS = [1, 2, 3];
// The window sits a little high, so that the finger does not hide its middle.
const FINGER_LIFT = 32;

/** Shows only the part of its children that is under the finger. */
export const MaskedStage = ({ aspect, isPage, hidden, onUse, children }) => {
    const [stage, setStage] = useState({ width: 1, height: 1 });
    const [zoom, setZoom] = useState(ZOOMS[0]);
    const [finger, setFinger] = useState(null);
    const [stop, setStop] = useState(null);
    const origin = useRef(null);
    if (hidden && (finger || stop !== null)) {
        setFinger(null);
        setStop(null);
    }

    const layout = layOut(stage, { aspect, isPage, zoom });
    const { frame } = layout;
    const tour = tourOf(layout);
    const point = finger ?? tour[stop];
    const { window, picture } = peepAt(point ?? { x: 0, y: 0 }, layout);

    // A move's own location is relative to whichever view the finger has reached.
    const follow = ({ nativeEvent: { pageX, pageY } }) =>
        setFinger({
            x: pageX - origin.current.x - frame.left,
            y: pageY - origin.current.y - frame.top - FINGER_LIFT,
        });
    const press = (event) => {
        const { pageX, pageY, locationX, locationY } = event.nativeEvent;
        origin.current = { x: pageX - locationX, y: pageY - locationY };
        setStop(null);
        follow(event);
    };
    const button = (icon, label, onPress) => (
        <IconButton
            icon={icon}
            label={label}
            iconColor={colors.primary}
            containerColor={colors.row}
            onPress={() => {
                onPress();
                onUse();
            }}
        />
    );

    return (
        <>
            <View
                testID="masked-stage"
                style={styles.stage}
                onLayout={({ nativeEvent: { layout: size } }) =>
                    size.width * size.height && setStage(size)
                }
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                onResponderGrant={press}
                onResponderMove={follow}
                onResponderRelease={() => setFinger(null)}
                onResponderTerminate={() => setFinger(null)}
            >
                <View style={[styles.frame, frame]}>
                    {!point && (
                        <Icon source="gesture-tap-hold" size={44} color={colors.unseenLine} />
                    )}
                    <View testID="peephole" style={[styles.window, window, !point && styles.shut]}>
                        <View style={[styles.picture, picture]}>{children}</View>
                    </View>
                </View>
            </View>
            <Toolbar
                left={button('magnify-plus-outline', `Magnified ${zoom} times. Change`, () => {
                    setZoom(ZOOMS[(ZOOMS.indexOf(zoom) + 1) % ZOOMS.length]);
                    setStop(null);
                })}
                note={
                    stop === null
                        ? `${zoom}× · Press and drag to look`
                        : `Part ${stop + 1} of ${tour.length}`
                }
            >
                {button('chevron-double-down', 'Next part', () =>
                    setStop(stop >= tour.length - 1 ? null : (stop ?? -1) + 1),
                )}
            </Toolbar>
        </>
    );
};

const styles = StyleSheet.create({
    stage: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only', touchAction: 'none' },
    frame: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.row,
    },
    window: { position: 'absolute', overflow: 'hidden', borderRadius: 8 },
    shut: { opacity: 0 },
    picture: { position: 'absolute' },
});
