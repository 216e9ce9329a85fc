import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/animations/useLoopProgress';
import { applyOpacity, createThemedStyles, radii, sizes } from '@/theme';

const PULSE_DURATION_MS = 1400;
const LINE_WIDTHS = ['86%', '100%', '58%'] as const;

/** Pulsing lines with the height of the button that they replace. */
export function ReflectingIndicator(): ReactNode {
  const styles = useStyles();
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() * 0.6 }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Writing your reflection"
      style={[styles.lines, pulseStyle]}
    >
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.line, { width }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { height: sizes.button, alignItems: 'center', justifyContent: 'space-between' },
  line: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.primary, 0.24),
  },
}));
