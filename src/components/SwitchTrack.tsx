import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING } from '@/animations/motion';
import { createThemedStyles, radii } from '@/theme';

const THUMB_TRAVEL_PT = 20;

/** The picture of a switch. `SwitchRow` is the control, so the whole row is the touch target. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL_PT : 0, PRESS_SPRING) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textTertiary },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
