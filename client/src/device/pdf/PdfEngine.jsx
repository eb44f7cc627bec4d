import { toBase64 } from '@exodus/bytes/base64.js';
import { StyleSheet, View } from 'react-native';

import PdfWebView from './PdfWebView.jsx';

const WEB_VIEW = { scrollEnabled: false };

/** A phone has its viewers in the app. */
export const loadViewer = async () => {};

/** Draws nothing itself: see `usePdfPages`. Nobody can see or touch the web view. */
export const PdfEngine = ({ file, ...props }) => (
    <View aria-hidden style={styles.outOfSight}>
        <PdfWebView
            dom={WEB_VIEW}
            size={file.size}
            readBase64={async (offset, length) => toBase64(await file.read(offset, length))}
            {...props}
        />
    </View>
);

const styles = StyleSheet.create({
    outOfSight: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
