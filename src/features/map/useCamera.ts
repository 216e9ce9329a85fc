import { useState } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, needsRender, WORLD_CAMERA } from './camera';

export interface CameraControls {
  /** Changes on the UI thread in each frame of a gesture or an animation. */
  liveCamera: SharedValue<Camera>;
  /** Follows `liveCamera` in coarse steps while it moves, and equals it at rest. */
  renderedCamera: Camera;
  /** A worklet that sets `renderedCamera`. */
  requestRender: (camera: Camera) => void;
  animateCamera: (target: Camera) => void;
}

export function useCamera(): CameraControls {
  const liveCamera = useSharedValue(WORLD_CAMERA);
  const requestedCamera = useSharedValue(WORLD_CAMERA);
  const [renderedCamera, setRenderedCamera] = useState(WORLD_CAMERA);

  const requestRender = (camera: Camera): void => {
    'worklet';
    requestedCamera.set(camera);
    scheduleOnRN(setRenderedCamera, camera);
  };

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      if (needsRender(requestedCamera.get(), camera)) requestRender(camera);
    },
  );

  function animateCamera(target: Camera): void {
    liveCamera.set(
      withTiming({ ...target }, undefined, (isFinished) => {
        if (isFinished) requestRender(target);
      }),
    );
  }

  return { liveCamera, renderedCamera, requestRender, animateCamera };
}
