import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import { applyOpacity, createThemedStyles, radii } from '@/theme';
import { formatCount, formatNumber } from '@/utils/text';

import { getRoseVariant } from './roseVariants';

const POSITION_COUNT = 21;
const WIDTH_RATIO = 0.76;
const HEIGHT_RATIO = 0.36;
const ROSE_SIZE_RATIO = 0.15;

/** The day count inside a wreath with a rose for each date from the start date to today. */
export function StreakWreath({ streakDays }: { streakDays: number }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * WIDTH_RATIO, height * HEIGHT_RATIO);
  const roseSize = size * ROSE_SIZE_RATIO;
  const radius = (size - roseSize) / 2;
  const haloSize = size - roseSize * 2.5;

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(streakDays, 'day')} of space`}
      style={[styles.wreath, { width: size, height: size }]}
    >
      <View style={[styles.halo, { width: haloSize, height: haloSize }]} />
      {Array.from({ length: POSITION_COUNT }, (_, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            transform: [
              { rotate: `${(360 * index) / POSITION_COUNT}deg` },
              { translateY: -radius },
            ],
          }}
        >
          {index <= streakDays ? (
            <RoseArt variant={getRoseVariant(index)} size={roseSize} />
          ) : (
            <View style={styles.emptyPosition} />
          )}
        </View>
      ))}
      <ThemedText variant="display">{formatNumber(streakDays)}</ThemedText>
      <ThemedText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {streakDays === 1 ? 'day of space' : 'days of space'}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wreath: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  emptyPosition: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.success, 0.5),
  },
}));
