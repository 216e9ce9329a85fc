import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ThemedText } from '@/components/ThemedText';
import { RoundCaptureButton } from '@/features/media/RoundCaptureButton';
import { createThemedStyles } from '@/theme';
import { formatCount } from '@/utils/text';

import { formatDuration } from './formatDuration';
import { LevelBars } from './LevelBars';
import { MAX_DURATION_SEC, type VoiceRecorder } from './VoiceRecorder';

const VISIBLE_LEVEL_COUNT = 52;
const COUNTDOWN_START_SEC = 30;

interface RecordingPanelProps {
  recorder: VoiceRecorder;
  /** One row, for when the keyboard is open. */
  isCompact: boolean;
}

export function RecordingPanel({ recorder, isCompact }: RecordingPanelProps): ReactNode {
  const styles = useStyles();
  const { durationSec, levels } = useStore(recorder.state);
  // The automatic screen lock would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function stopRecording(): void {
    void recorder.stopRecording();
  }

  const elapsedTime = formatDuration(durationSec);
  if (isCompact) {
    return <Button label={`Stop at ${elapsedTime}`} icon="mic" isCompact onPress={stopRecording} />;
  }

  const recentLevels = levels.slice(-VISIBLE_LEVEL_COUNT);
  const remainingSec = Math.max(Math.ceil(MAX_DURATION_SEC - durationSec), 0);
  const isEnding = remainingSec <= COUNTDOWN_START_SEC;
  return (
    <Card style={styles.panel}>
      <ThemedText variant="eyebrow" color="primary">
        Listening
      </ThemedText>
      <ThemedText role="timer" variant="display" style={styles.timer}>
        {elapsedTime}
      </ThemedText>
      <LevelBars
        levels={Array.from({ length: VISIBLE_LEVEL_COUNT }, (_, index) => recentLevels[index] ?? 0)}
        progress={recentLevels.length / VISIBLE_LEVEL_COUNT}
        height={44}
      />
      <RoundCaptureButton accessibilityLabel="Stop recording" onPress={stopRecording}>
        <View style={styles.stopSymbol} />
      </RoundCaptureButton>
      <ThemedText variant="caption" color={isEnding ? 'highlight' : 'textTertiary'} align="center">
        {isEnding
          ? `${formatCount(remainingSec, 'second')} left in this note.`
          : `Take your time. Up to ${MAX_DURATION_SEC / 60} minutes.`}
      </ThemedText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { alignItems: 'center', backgroundColor: colors.sheet },
  timer: { fontVariant: ['tabular-nums'] },
  stopSymbol: { width: 22, height: 22, borderRadius: 6, backgroundColor: colors.onPrimary },
}));
