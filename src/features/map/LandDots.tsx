import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { listLandDots, type Region } from './world';

/** The dots grow more slowly than the map, so that they stay smaller than the markers. */
const SHRINK_EXPONENT = 0.42;

/** One path for all dots: each is a very short line with round caps. */
export function LandDots({ region, scale }: { region: Region; scale: number }): ReactNode {
  const { colors } = useTheme();
  const { centers, diameter } = listLandDots(region, scale);
  return (
    <Path
      d={centers.map(({ x, y }) => `M${x} ${y.toFixed(1)}h0.01`).join('')}
      fill="none"
      stroke={colors.textTertiary}
      strokeOpacity={0.55}
      strokeWidth={diameter / scale ** SHRINK_EXPONENT}
      strokeLinecap="round"
    />
  );
}
