import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { type ColorToken, useTheme } from '@/theme';

/** A radial gradient that fills its parent. Animate the parent, so the gradient is drawn once. */
export function Glow({ color, opacity }: { color: ColorToken; opacity: number }): ReactNode {
  const stopColor = useTheme().colors[color];
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
          <Stop offset={0.35} stopColor={stopColor} stopOpacity={opacity * 0.42} />
          <Stop offset={0.7} stopColor={stopColor} stopOpacity={opacity * 0.11} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
