import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getPointsPerUnit, getRenderRegion } from './camera';
import type { HeartMarkersProps } from './HeartMarkers';
import type { CameraControls } from './useCamera';
import { WorldImage } from './WorldImage';

interface CameraLayerProps extends Omit<HeartMarkersProps, 'scale'> {
  controls: CameraControls;
  frameWidthPt: number;
}

/**
 * The outer view follows the live camera with a transform, so a frame of a gesture draws no SVG.
 * The inner view holds an image at the rendered scale and cancels that scale. At rest the two
 * scales multiply to 1, which keeps the image sharp.
 */
export function CameraLayer({
  controls: { liveCamera, renderedCamera },
  frameWidthPt,
  ...markerProps
}: CameraLayerProps): ReactNode {
  const liveStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const pointsPerUnit = getPointsPerUnit(camera, frameWidthPt);
    return {
      transform: [
        { translateX: -camera.x * pointsPerUnit },
        { translateY: -camera.y * pointsPerUnit },
        { scale: camera.scale },
      ],
    };
  });

  const region = getRenderRegion(renderedCamera);
  const renderedPointsPerUnit = getPointsPerUnit(renderedCamera, frameWidthPt);
  const renderedStyle = {
    width: region.width * renderedPointsPerUnit,
    transform: [
      { scale: 1 / renderedCamera.scale },
      { translateX: region.x * renderedPointsPerUnit },
      { translateY: region.y * renderedPointsPerUnit },
    ],
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, liveStyle]}>
      <View style={[styles.layer, renderedStyle]}>
        <WorldImage region={region} scale={renderedCamera.scale} {...markerProps} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
});
