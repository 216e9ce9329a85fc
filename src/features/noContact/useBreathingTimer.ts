import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export const PAUSE_DURATION_SEC = 90;
export const INHALE_DURATION_SEC = 4;
export const EXHALE_DURATION_SEC = 6;
export const SECOND_MS = 1000;

/** Counts the seconds of the pause, while `isEnabled` and the screen has focus. */
export function useBreathingTimer(isEnabled: boolean): number {
  const [elapsedSec, setElapsedSec] = useState(0);
  const isRunning = useIsFocused() && isEnabled && elapsedSec < PAUSE_DURATION_SEC;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setElapsedSec((previousSec) => previousSec + 1), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return elapsedSec;
}
