import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { sizes } from '@/theme';
import { clampValue } from '@/utils/numbers';

import { formatDuration } from './formatDuration';
import { LevelBars } from './LevelBars';

const ACCESSIBILITY_STEP_SEC = 5;
// A drag seeks only after this horizontal distance, so that the screen can still scroll.
const MIN_DRAG_DISTANCE_PT = 6;

interface SeekBarProps {
  accessibilityLabel: string;
  waveform: number[];
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

/** A note's waveform. A tap or a drag on it moves the playback position. */
export function SeekBar({
  accessibilityLabel,
  waveform,
  positionSec,
  durationSec,
  onSeek,
}: SeekBarProps): ReactNode {
  const [width, setWidth] = useState(1);

  function seekWithinNote(targetSec: number): void {
    onSeek(clampValue(targetSec, 0, durationSec));
  }

  function seekToTouch({ x }: { x: number }): void {
    seekWithinNote((x / width) * durationSec);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-MIN_DRAG_DISTANCE_PT, MIN_DRAG_DISTANCE_PT])
      .onChange(seekToTouch),
    Gesture.Tap().runOnJS(true).onEnd(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives no trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          seekWithinNote(positionSec + direction * ACCESSIBILITY_STEP_SEC);
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <LevelBars levels={waveform} progress={positionSec / durationSec} height={28} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
});
