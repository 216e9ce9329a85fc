import { clampValue } from '@/utils/numbers';
import type { Point } from '@/utils/Point';

import { containsPoint, MAP_HEIGHT, MAP_WIDTH, type Region } from './world';

/** `x` and `y` are the top left corner of the visible region. */
export interface Camera extends Point {
  scale: number;
}

export const WORLD_CAMERA: Camera = { x: 0, y: 0, scale: 1 };
export const MAX_SCALE = 8;

/** The margin that is rendered on each side of the visible region, as a ratio of its size. */
const OVERSCAN_RATIO = 0.5;
/** Below `OVERSCAN_RATIO`, so that a new render starts before the margin is used up. */
const MAX_DRIFT_RATIO = 0.3;

export function getVisibleRegion({ x, y, scale }: Camera): Region {
  'worklet';
  return { x, y, width: MAP_WIDTH / scale, height: MAP_HEIGHT / scale };
}

export function isVisible(camera: Camera, point: Point): boolean {
  'worklet';
  return containsPoint(getVisibleRegion(camera), point);
}

export function getCenter(camera: Camera): Point {
  const { x, y, width, height } = getVisibleRegion(camera);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves the camera by `offset`, as far as the edges of the map allow. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  const { x, y, width, height } = getVisibleRegion(camera);
  return {
    x: clampValue(x + offset.x, 0, MAP_WIDTH - width),
    y: clampValue(y + offset.y, 0, MAP_HEIGHT - height),
    scale: camera.scale,
  };
}

/** Multiplies the scale by `factor` and keeps `anchor` at its position on screen. */
export function zoomCamera(camera: Camera, factor: number, anchor: Point): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, 1, MAX_SCALE);
  const offsetRatio = 1 - camera.scale / scale;
  return panCamera(
    { x: camera.x, y: camera.y, scale },
    { x: (anchor.x - camera.x) * offsetRatio, y: (anchor.y - camera.y) * offsetRatio },
  );
}

export function centerCamera(camera: Camera, target: Point): Camera {
  const center = getCenter(camera);
  return panCamera(camera, { x: target.x - center.x, y: target.y - center.y });
}

export function getPointsPerUnit({ scale }: Camera, frameWidthPt: number): number {
  'worklet';
  return (scale * frameWidthPt) / MAP_WIDTH;
}

export function convertToMapPoint(camera: Camera, touchPt: Point, frameWidthPt: number): Point {
  'worklet';
  const pointsPerUnit = getPointsPerUnit(camera, frameWidthPt);
  return { x: camera.x + touchPt.x / pointsPerUnit, y: camera.y + touchPt.y / pointsPerUnit };
}

/** The visible region and its margins, within the map. */
export function getRenderRegion(camera: Camera): Region {
  return getVisibleRegion(zoomCamera(camera, 1 / (1 + 2 * OVERSCAN_RATIO), getCenter(camera)));
}

/** Whether an edge of the visible region has moved too far from where it was last rendered. */
export function needsRender(renderedCamera: Camera, camera: Camera): boolean {
  'worklet';
  const rendered = getVisibleRegion(renderedCamera);
  const leftDrift = (camera.x - rendered.x) / rendered.width;
  const topDrift = (camera.y - rendered.y) / rendered.height;
  const sizeDrift = renderedCamera.scale / camera.scale - 1;
  return [leftDrift, topDrift, leftDrift + sizeDrift, topDrift + sizeDrift].some(
    (drift) => Math.abs(drift) > MAX_DRIFT_RATIO,
  );
}
