import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactNode, useId, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Column, Row } from './Flex';
import { ThemedText } from './ThemedText';

const HALO_RADIUS_PT = 8;

export interface ChartPoint {
  /** From 0 at the left edge to 1 at the right. */
  x: number;
  /** From 0 at the bottom to 1 at the top. */
  y: number;
}

interface AreaChartProps {
  points: readonly ChartPoint[];
  /** A resolved theme color. */
  tint: string;
  height: number;
  /** Spread evenly below the chart. */
  axisLabels: readonly string[];
  accessibilityLabel: string;
}

export function AreaChart({
  points,
  tint,
  height,
  axisLabels,
  accessibilityLabel,
}: AreaChartProps): ReactNode {
  const gradientId = useId();
  // Until `onLayout` reports the width, `viewBox` scales the chart, so the first frame includes it.
  const [width, setWidth] = useState(useWindowDimensions().width);
  const scaleX = (point: ChartPoint): number => 2 + point.x * (width - 2 - HALO_RADIUS_PT);
  const scaleY = (point: ChartPoint): number =>
    HALO_RADIUS_PT + (1 - point.y) * (height - 2 * HALO_RADIUS_PT);
  const linePath = line(scaleX, scaleY).curve(curveMonotoneX)(points) ?? '';
  const areaPath = area(scaleX, height, scaleY).curve(curveMonotoneX)(points) ?? '';
  const lastPoint = points.at(-1);

  return (
    <Column accessible role="img" aria-label={accessibilityLabel} gap="xxs">
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && lastPoint && (
          <Svg
            width="100%"
            height={height}
            viewBox={`0 0 ${width} ${height}`}
            preserveAspectRatio="none"
          >
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={tint} stopOpacity={0.34} />
                <Stop offset={1} stopColor={tint} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={areaPath} fill={`url(#${gradientId})`} />
            <Path d={linePath} fill="none" stroke={tint} strokeWidth={2.5} strokeLinecap="round" />
            <Circle
              cx={scaleX(lastPoint)}
              cy={scaleY(lastPoint)}
              r={HALO_RADIUS_PT / 2}
              fill={tint}
              stroke={tint}
              strokeOpacity={0.25}
              strokeWidth={HALO_RADIUS_PT}
            />
          </Svg>
        )}
      </View>
      <Row justify="space-between">
        {axisLabels.map((label) => (
          <ThemedText key={label} variant="caption" color="textTertiary">
            {label}
          </ThemedText>
        ))}
      </Row>
    </Column>
  );
}
