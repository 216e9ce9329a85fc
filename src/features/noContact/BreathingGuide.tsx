import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { playLightHaptic } from '@/animations/haptics';
import { Column } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { BreathingRose } from './BreathingRose';
import { EXHALE_DURATION_SEC, INHALE_DURATION_SEC, PAUSE_DURATION_SEC } from './useBreathingTimer';

const ROSE_WIDTH_RATIO = 0.82;
const ROSE_HEIGHT_RATIO = 0.38;

export function BreathingGuide({ elapsedSec }: { elapsedSec: number }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isInhaling = elapsedSec % (INHALE_DURATION_SEC + EXHALE_DURATION_SEC) < INHALE_DURATION_SEC;
  const instruction = isInhaling ? 'Breathe in, gently.' : 'Breathe out, slowly.';
  useAnnouncement(instruction);
  // The automatic screen lock can start after 30 seconds without a touch, before the pause ends.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The pulse marks each change of phase for someone whose eyes are closed.
  useEffect(() => {
    playLightHaptic();
  }, [isInhaling]);

  return (
    <Entrance style={styles.guide}>
      <BreathingRose
        size={Math.min(width * ROSE_WIDTH_RATIO, height * ROSE_HEIGHT_RATIO)}
        isInhaling={isInhaling}
        progress={(elapsedSec + 1) / PAUSE_DURATION_SEC}
      />
      <Column gap="xs">
        <ThemedText variant="title" align="center">
          {instruction}
        </ThemedText>
        <ThemedText color="textSecondary" align="center" style={styles.countdown}>
          An urge rises, peaks and passes.{'\n'}
          Stay with it for {formatCount(PAUSE_DURATION_SEC - elapsedSec, 'more second')}.
        </ThemedText>
      </Column>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.xs },
  countdown: { fontVariant: ['tabular-nums'] },
});
