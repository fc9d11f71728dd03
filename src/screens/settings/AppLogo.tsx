import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { COLORS } from '../../theme/colors';
import { LANDSCAPE_COLORS } from '../../theme/landscapeColors';

const SIZE = 34;
const WATER_LINE_PROPS = { height: 3.2, rx: 1.6, fill: COLORS.dark.primary };

/** The launcher icon, which is dark in both themes. */
export function AppLogo(): ReactNode {
    return (
        <View aria-hidden>
            <Svg width={SIZE} height={SIZE} viewBox="14 12 80 80">
                <Rect x={14} y={12} width={80} height={80} rx={24} fill={LANDSCAPE_COLORS.dark.upperSky} />
                <Path d="M54 27L31 56h27l-6-11z" fill={COLORS.dark.primary} />
                <Path d="M54 27l23 29H58l-6-11z" fill={LANDSCAPE_COLORS.dark.litSnow} />
                <Rect {...WATER_LINE_PROPS} x={35} y={60} width={38} opacity={0.85} />
                <Rect {...WATER_LINE_PROPS} x={42} y={67} width={24} opacity={0.6} />
                <Rect {...WATER_LINE_PROPS} x={49} y={74} width={10} opacity={0.38} />
            </Svg>
        </View>
    );
}
