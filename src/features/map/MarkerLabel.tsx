import { type ReactNode, useState } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { ThemedText } from '@/components/ThemedText';
import { createThemedStyles, radii, spacing } from '@/theme';
import { clampValue } from '@/utils/numbers';
import type { Point } from '@/utils/Point';

import { type Camera, getPointsPerUnit, isVisible } from './camera';

const MARKER_CLEARANCE_PT = 18;
const EDGE_MARGIN_PT = spacing.xs;
const MAX_FONT_SCALE = 1.4;

interface MarkerLabelProps {
  text: string;
  position: Point;
  liveCamera: SharedValue<Camera>;
  frameWidthPt: number;
}

/** A pill that stays above `position` while the camera moves. */
export function MarkerLabel({
  text,
  position,
  liveCamera,
  frameWidthPt,
}: MarkerLabelProps): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setSizePt] = useState({ width: 0, height: 0 });

  const positionStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const pointsPerUnit = getPointsPerUnit(camera, frameWidthPt);
    const leftPt = (position.x - camera.x) * pointsPerUnit - width / 2;
    return {
      opacity: width > 0 && isVisible(camera, position) ? 1 : 0,
      transform: [
        { translateX: clampValue(leftPt, EDGE_MARGIN_PT, frameWidthPt - width - EDGE_MARGIN_PT) },
        { translateY: (position.y - camera.y) * pointsPerUnit - height - MARKER_CLEARANCE_PT },
      ],
    };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setSizePt(nativeEvent.layout)}
      style={[styles.label, { maxWidth: frameWidthPt - 2 * EDGE_MARGIN_PT }, positionStyle]}
    >
      <ThemedText variant="chip" color="sheet" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </ThemedText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.field,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
}));
