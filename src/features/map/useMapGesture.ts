import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/utils/Point';

import {
  convertToMapPoint,
  getPointsPerUnit,
  getVisibleRegion,
  panCamera,
  zoomCamera,
} from './camera';
import type { CameraControls } from './useCamera';
import { MAP_HEIGHT } from './world';

/** Below the distance at which a scroll view takes the touch: 8 dp on Android, 10 pt on iOS. */
const PAN_ACTIVATION_DISTANCE_PT = 6;
const PAN_FAILURE_DISTANCE_PT = 5;
const MAX_TAP_MOVEMENT_PT = 10;
const EDGE_TOLERANCE = 0.5;

export function useMapGesture(
  { liveCamera, renderedCamera, requestRender }: CameraControls,
  frameWidthPt: number,
  onTap: (point: Point) => void,
): ComposedGesture {
  // A pinch event's own focal point is not relative to the view on every platform; touches are.
  const focalPointPt = useSharedValue<Point>({ x: 0, y: 0 });

  const renderLiveCamera = (): void => {
    'worklet';
    requestRender(liveCamera.get());
  };

  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches: [first, second] }) => {
      'worklet';
      if (!first || !second) return;
      focalPointPt.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      'worklet';
      const camera = liveCamera.get();
      const anchor = convertToMapPoint(camera, focalPointPt.get(), frameWidthPt);
      liveCamera.set(zoomCamera(camera, scaleChange, anchor));
    })
    .onEnd(renderLiveCamera);

  // A vertical drag that the map cannot follow fails this gesture and scrolls the screen instead.
  const { y, height } = getVisibleRegion(renderedCamera);
  const isAtTop = y < EDGE_TOLERANCE;
  const isAtBottom = y + height > MAP_HEIGHT - EDGE_TOLERANCE;
  const pan = Gesture.Pan()
    .enabled(renderedCamera.scale > 1)
    .averageTouches(true)
    .minDistance(PAN_ACTIVATION_DISTANCE_PT)
    .failOffsetY([
      isAtBottom ? -PAN_FAILURE_DISTANCE_PT : Number.MIN_SAFE_INTEGER,
      isAtTop ? PAN_FAILURE_DISTANCE_PT : Number.MAX_SAFE_INTEGER,
    ])
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const camera = liveCamera.get();
      const pointsPerUnit = getPointsPerUnit(camera, frameWidthPt);
      const offset = { x: -changeX / pointsPerUnit, y: -changeY / pointsPerUnit };
      liveCamera.set(panCamera(camera, offset));
    })
    .onEnd(renderLiveCamera);

  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_MOVEMENT_PT)
    .onEnd((touchPt) => {
      'worklet';
      scheduleOnRN(onTap, convertToMapPoint(liveCamera.get(), touchPt, frameWidthPt));
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
}
