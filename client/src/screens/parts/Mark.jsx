import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import mark from '../../../assets/mark.json';

/** The mayfly, as on the app's icon. */
export const Mark = ({ size = 96 }) => {
    const { primary } = useTheme().colors;
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                {mark.fills.map(({ d, opacity }) => (
                    <Path key={d} d={d} fill={primary} opacity={opacity} />
                ))}
                <Path
                    d={mark.strokes}
                    fill="none"
                    stroke={primary}
                    strokeWidth={mark.strokeWidth}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    );
};
