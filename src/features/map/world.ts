/** Coordinates and sizes in this feature are in map units, unless their name ends in `Pt`. */
import type { Point } from '@/utils/Point';

import world from './generated/world.gen.json';

export interface Region extends Point {
  width: number;
  height: number;
}

export const MAP_WIDTH = world.width;
export const MAP_HEIGHT = world.height;
export const WORLD_REGION: Region = { x: 0, y: 0, width: MAP_WIDTH, height: MAP_HEIGHT };

const FINE_GRID_MIN_SCALE = 2.5;
const DOT_DIAMETER_RATIO = 0.58;

const POSITIONS_BY_COUNTRY: Partial<Record<string, Point>> = world.positions;

/** `undefined` for a code that a newer server knows and this build does not. */
export function getCountryPosition(countryCode: string): Point | undefined {
  return POSITIONS_BY_COUNTRY[countryCode];
}

export function containsPoint({ x, y, width, height }: Region, point: Point): boolean {
  'worklet';
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** The land dots inside `region`. A denser grid keeps coastlines recognizable at a high `scale`. */
export function listLandDots(
  region: Region,
  scale: number,
): { centers: Point[]; diameter: number } {
  const grid = scale < FINE_GRID_MIN_SCALE ? world.coarseGrid : world.fineGrid;
  const centers: Point[] = [];
  for (const [rowIndex, runs] of grid.rows.entries()) {
    for (const [startX = 0, dotCount = 0] of runs) {
      for (let index = 0; index < dotCount; index += 1) {
        const center = { x: startX + index * grid.columnSpacing, y: rowIndex * grid.rowSpacing };
        if (containsPoint(region, center)) centers.push(center);
      }
    }
  }
  return { centers, diameter: grid.columnSpacing * DOT_DIAMETER_RATIO };
}
