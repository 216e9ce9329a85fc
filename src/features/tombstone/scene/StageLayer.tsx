import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getEasedProgress, GROWTH_PHASES } from './timeline';

interface StageLayerProps {
  fade: 'in' | 'out' | 'erase' | 'none';
  elapsedMs: SharedValue<number>;
  children: ReactNode;
}

/** One side of the cross-fade between two stages. */
export function StageLayer({ fade, elapsedMs, children }: StageLayerProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => {
    const opacities = {
      in: getEasedProgress(elapsedMs.get(), GROWTH_PHASES.fadeIn),
      out: 1 - getEasedProgress(elapsedMs.get(), GROWTH_PHASES.fadeOut),
      erase: 1 - getEasedProgress(elapsedMs.get(), GROWTH_PHASES.erase),
      none: 1,
    };
    return { opacity: opacities[fade] };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>;
}
