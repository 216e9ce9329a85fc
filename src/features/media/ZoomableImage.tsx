import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '@/utils/numbers';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE_PT = 60;

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
  /** A horizontal swipe while not zoomed: 1 toward the next image, -1 toward the previous one. */
  onSwipe: (step: number) => void;
}

/** Keeps the scaled image over the whole frame along an axis of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clampValue(offset, -maxOffset, maxOffset);
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, accessibilityLabel, onSwipe }: ZoomableImageProps): ReactNode {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clampValue(scale.get() * scaleChange, 1, MAX_SCALE));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offset.set({
        x: clampOffset(offset.get().x + changeX, frame.get().width, scale.get()),
        y: clampOffset(offset.get().y + changeY, frame.get().height, scale.get()),
      });
    })
    .onEnd(({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE_PT) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE_PT / 2)
    .onEnd(({ x, y }) => {
      const isZoomed = scale.get() > 1;
      if (!isZoomed) {
        offset.set({
          x: (frame.get().width / 2 - x) * (DOUBLE_TAP_SCALE - 1),
          y: (frame.get().height / 2 - y) * (DOUBLE_TAP_SCALE - 1),
        });
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, frame.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, frame.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={accessibilityLabel}
            source={{ uri }}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="memory"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
});
