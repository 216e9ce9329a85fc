import { type ReactNode, useId } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { Marker } from './markers';

const GLOW_RADIUS_RATIO = 3.6;
const RING_GAP = 11;
const RING_WIDTH = 4;
const RING_OUTLINE_WIDTH = 10;
/** Markers grow more slowly than the map, so zooming in separates neighbors. */
const SHRINK_EXPONENT = 0.7;

export interface HeartMarkersProps {
  markers: Marker[];
  scale: number;
  ownCountry?: string | null;
  selectedCountry?: string;
}

function buildCirclePath({ x, y }: Marker, radius: number): string {
  const arc = `A${radius.toFixed(2)} ${radius.toFixed(2)} 0 0 0`;
  const [left, right] = [x - radius, x + radius].map((edge) => `${edge.toFixed(2)} ${y}`);
  return ['M', left, arc, right, arc, left].join(' ');
}

export function HeartMarkers({
  markers,
  scale,
  ownCountry,
  selectedCountry,
}: HeartMarkersProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const sizeRatio = scale ** -SHRINK_EXPONENT;
  const highlightedMarkers = markers.filter(
    ({ country }) => country === ownCountry || country === selectedCountry,
  );

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.8} />
          <Stop offset={0.5} stopColor={colors.primary} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {markers.map(({ country, x, y, radius }) => (
        <Circle
          key={country}
          cx={x}
          cy={y}
          r={radius * sizeRatio * GLOW_RADIUS_RATIO}
          fill={`url(#${gradientId})`}
        />
      ))}
      <Path
        d={markers.map((marker) => buildCirclePath(marker, marker.radius * sizeRatio)).join(' ')}
        fill={colors.primary}
      />
      <Path
        d={highlightedMarkers
          .map((marker) => buildCirclePath(marker, (marker.radius + RING_GAP) * sizeRatio))
          .join(' ')}
        fill="none"
        stroke={colors.sheet}
        strokeWidth={RING_OUTLINE_WIDTH / scale}
      />
      {highlightedMarkers.map(({ country, x, y, radius }) => (
        <Circle
          key={country}
          cx={x}
          cy={y}
          r={(radius + RING_GAP) * sizeRatio}
          fill="none"
          stroke={country === ownCountry ? colors.highlight : colors.textPrimary}
          strokeWidth={RING_WIDTH / scale}
        />
      ))}
    </>
  );
}
