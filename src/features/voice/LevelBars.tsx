import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, useTheme } from '@/theme';

import { MAX_LEVEL, resampleLevels } from './waveform';

const BAR_WIDTH_PT = 3;
const BAR_PITCH_PT = 6;

interface LevelBarsProps {
  levels: readonly number[];
  /** The highlighted fraction, from 0 to 1. */
  progress: number;
  height: number;
}

/** Draws `levels` with as many bars as fit. */
export function LevelBars({ levels, progress, height }: LevelBarsProps): ReactNode {
  const { colors } = useTheme();
  const [barCount, setBarCount] = useState(0);
  const inactiveColor = applyOpacity(colors.textTertiary, 0.5);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) =>
        setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH_PT))
      }
      style={[styles.bars, { height }]}
    >
      {resampleLevels(levels, barCount).map((level, index) => (
        <View
          key={index}
          style={{
            width: BAR_WIDTH_PT,
            // Squaring spreads out the levels of speech, which are close together in decibels.
            height: BAR_WIDTH_PT + (level / MAX_LEVEL) ** 2 * (height - BAR_WIDTH_PT),
            borderRadius: radii.pill,
            backgroundColor: index < progress * barCount ? colors.primary : inactiveColor,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
});
