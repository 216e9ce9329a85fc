import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

const SKY_WIDTH = 393;
const SKY_HEIGHT = 852;

/** One path of dots. The quadratic steps scatter them without a visible grid, the same way each time. */
function buildStarPath(firstIndex: number, starCount: number): string {
  return Array.from({ length: starCount }, (_, offset) => {
    const index = firstIndex + offset;
    return `M${(index * index * 37 + index * 101) % SKY_WIDTH} ${(index * index * 71 + index * 233) % SKY_HEIGHT}h.1`;
  }).join('');
}

const SMALL_STARS = buildStarPath(1, 46);
const LARGE_STARS = buildStarPath(47, 12);

export function BackgroundGradient(): ReactNode {
  const { colors } = useTheme();
  return <LinearGradient colors={colors.backdrop} style={StyleSheet.absoluteFill} />;
}

export function ScreenBackground(): ReactNode {
  const { colors } = useTheme();
  const glowId = useId();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <BackgroundGradient />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SKY_WIDTH} ${SKY_HEIGHT}`}
        preserveAspectRatio="xMaxYMin slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={colors.glow} stopOpacity={0.5} />
            <Stop offset={0.5} stopColor={colors.glow} stopOpacity={0.18} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={350} cy={70} r={240} fill={`url(#${glowId})`} />
        <Path d={SMALL_STARS} stroke={colors.star} strokeOpacity={0.16} strokeLinecap="round" />
        <Path
          d={LARGE_STARS}
          stroke={colors.star}
          strokeOpacity={0.2}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
