import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  height: number;
  accessibilityLabel: string;
  style: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  height,
  accessibilityLabel,
  style,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, minWidth: height, height }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));
