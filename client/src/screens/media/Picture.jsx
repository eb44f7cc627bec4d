import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent. It keeps no copy, and the system may not lift text or subjects out of it. */
export const Picture = ({ uri, label, ...props }) => (
    <Image
        testID="picture"
        source={{ uri }}
        accessibilityLabel={label}
        cachePolicy="none"
        contentFit="contain"
        allowDownscaling={false}
        enableLiveTextInteraction={false}
        draggable={false}
        style={StyleSheet.absoluteFill}
        {...props}
    />
);
