import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getCountryName } from '@/data/countries';
import type { HeartMap } from '@/services/api';
import { createThemedStyles, spacing } from '@/theme';

import { centerCamera, getPointsPerUnit, isVisible } from './camera';
import { CameraLayer } from './CameraLayer';
import { describeHearts } from './heartCounts';
import { formatCountryCount } from './labels';
import { MapToolbar } from './MapToolbar';
import { MarkerLabel } from './MarkerLabel';
import { buildMarkers, findNearestMarker } from './markers';
import { useCamera } from './useCamera';
import { useMapGesture } from './useMapGesture';
import { getCountryPosition, MAP_HEIGHT, MAP_WIDTH } from './world';

const MAX_TAP_DISTANCE_PT = 28;

interface InteractiveMapProps {
  heartMap: HeartMap;
  selectedCountry: string | undefined;
  /** Receives `undefined` for a tap that is near no marker. */
  onSelect: (country: string | undefined) => void;
}

export function InteractiveMap({
  heartMap,
  selectedCountry,
  onSelect,
}: InteractiveMapProps): ReactNode {
  const styles = useStyles();
  const frameWidthPt = useWindowDimensions().width;
  const controls = useCamera();
  const { liveCamera, renderedCamera, animateCamera } = controls;
  const { countries, ownCountry } = heartMap;

  const markers = buildMarkers(countries);
  const gesture = useMapGesture(controls, frameWidthPt, (point) => {
    const maxDistance = MAX_TAP_DISTANCE_PT / getPointsPerUnit(renderedCamera, frameWidthPt);
    onSelect(findNearestMarker(markers, point, maxDistance)?.country);
  });

  const selectedMarker = markers.find(({ country }) => country === selectedCountry);
  const labelledMarker = selectedMarker ?? markers.find(({ country }) => country === ownCountry);
  const labelPrefix = selectedMarker ? `${getCountryName(selectedMarker.country)} · ` : '';

  const revealCountry = useEffectEvent((country: string) => {
    const position = getCountryPosition(country);
    const camera = liveCamera.get();
    if (position && !isVisible(camera, position)) animateCamera(centerCamera(camera, position));
  });
  useEffect(() => {
    if (selectedCountry) revealCountry(selectedCountry);
  }, [selectedCountry]);

  // The borders appear once the map is clipped by its frame.
  const borderStyle = useAnimatedStyle(() => ({
    opacity: Math.min(liveCamera.get().scale - 1, 1),
  }));

  return (
    <View style={styles.container}>
      <View style={styles.fullBleed}>
        <GestureDetector
          gesture={gesture}
          touchAction={renderedCamera.scale > 1 ? 'none' : 'pan-y'}
        >
          <View
            accessible
            role="img"
            aria-label={`World map with hearts in ${formatCountryCount(countries.length)}`}
            collapsable={false}
            style={styles.frame}
          >
            <Animated.View style={[styles.borders, borderStyle]} />
            <CameraLayer
              controls={controls}
              frameWidthPt={frameWidthPt}
              markers={markers}
              ownCountry={ownCountry}
              selectedCountry={selectedCountry}
            />
          </View>
        </GestureDetector>
        {labelledMarker && (
          <MarkerLabel
            key={labelledMarker.country}
            text={labelPrefix + describeHearts(heartMap, labelledMarker.country)}
            position={labelledMarker}
            liveCamera={liveCamera}
            frameWidthPt={frameWidthPt}
          />
        )}
      </View>
      {countries.length > 0 && <MapToolbar controls={controls} focusPoint={labelledMarker} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  fullBleed: { marginHorizontal: -spacing.gutter },
  frame: { aspectRatio: MAP_WIDTH / MAP_HEIGHT, overflow: 'hidden' },
  borders: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
}));
