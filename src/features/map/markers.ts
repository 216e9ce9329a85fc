import type { CountryCount } from '@/services/api';
import type { Point } from '@/utils/Point';

import { getCountryPosition } from './world';

export interface Marker extends Point {
  country: string;
  /** At a scale of 1. */
  radius: number;
}

const MIN_RADIUS = 3.5;
const MAX_RADIUS = 16;
/** While the map has few hearts, a single one must not get the largest marker. */
const MIN_FULL_SIZE_COUNT = 4;
/** Above this number of countries the markers shrink, so that neighbors stay apart. */
const UNCROWDED_MARKER_COUNT = 30;

/** A marker's area grows with its country's count, relative to the highest count. */
export function buildMarkers(countries: CountryCount[]): Marker[] {
  const fullSizeCount = Math.max(MIN_FULL_SIZE_COUNT, ...countries.map(({ count }) => count));
  const crowdingRatio = Math.min(UNCROWDED_MARKER_COUNT / countries.length, 1);
  return countries.flatMap(({ country, count }) => {
    const position = getCountryPosition(country);
    const sizeRatio = Math.sqrt((count / fullSizeCount) * crowdingRatio);
    const radius = MIN_RADIUS + (MAX_RADIUS - MIN_RADIUS) * sizeRatio;
    return position ? [{ ...position, country, radius }] : [];
  });
}

export function findNearestMarker(
  markers: Marker[],
  point: Point,
  maxDistance: number,
): Marker | undefined {
  let nearestMarker: Marker | undefined;
  let nearestDistance = maxDistance;
  for (const marker of markers) {
    const distance = Math.hypot(marker.x - point.x, marker.y - point.y);
    if (distance < nearestDistance) {
      nearestMarker = marker;
      nearestDistance = distance;
    }
  }
  return nearestMarker;
}
