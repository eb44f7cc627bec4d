import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { StyleSheet, View } from 'react-native';

import { MaskedStage } from './MaskedStage.jsx';

const MAX_ZOOM = 6;

/** Where a picture that fills its parent is shown: whole and zoomable, or masked. */
export const Stage = ({ masked, ...props }) =>
    masked ? (
        <MaskedStage {...props} />
    ) : (
        <View testID="zoomable-stage" style={[styles.stage, props.hidden && styles.hidden]}>
            <ReactNativeZoomableView
                minZoom={1}
                maxZoom={MAX_ZOOM}
                zoomStep={1}
                visualTouchFeedbackEnabled={false}
            >
                {props.children}
            </ReactNativeZoomableView>
        </View>
    );

const styles = StyleSheet.create({ stage: { flex: 1 }, hidden: { opacity: 0 } });
