import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { HeartMarkers, type HeartMarkersProps } from './HeartMarkers';
import { LandDots } from './LandDots';
import { buildMarkers } from './markers';
import { MAP_HEIGHT, MAP_WIDTH, type Region, WORLD_REGION } from './world';

interface WorldImageProps extends HeartMarkersProps {
  /** It must have the aspect ratio of the map. */
  region: Region;
}

/** Draws `region` at the width of its parent. */
export function WorldImage({ region, ...markerProps }: WorldImageProps): ReactNode {
  const viewBox = `${region.x} ${region.y} ${region.width} ${region.height}`;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
        <LandDots region={region} scale={markerProps.scale} />
        <HeartMarkers {...markerProps} />
      </Svg>
    </View>
  );
}

/** The whole world, with at most one country lit. */
export function WorldPreview({ country }: { country: string | null }): ReactNode {
  const markers = buildMarkers(country ? [{ country, count: 1 }] : []);
  return <WorldImage region={WORLD_REGION} scale={1} markers={markers} ownCountry={country} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: MAP_WIDTH / MAP_HEIGHT, pointerEvents: 'none' },
});
