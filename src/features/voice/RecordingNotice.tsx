import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { PermissionBanner } from '@/components/PermissionBanner';

import type { RecordingControls } from './useRecordingControls';

/** Explains why a recording did not start, or is not stored. */
export function RecordingNotice({ recording }: { recording: RecordingControls }): ReactNode {
  const { recorder, isUnstored, isMicrophoneDenied, hasStartFailed } = recording;

  if (isUnstored) {
    return (
      <Banner
        tone="danger"
        message="Your recording isn’t saved yet. Free up some space, then try again."
        action={{ label: 'Retry', onPress: () => void recorder.stopRecording() }}
      />
    );
  }
  if (isMicrophoneDenied) {
    return (
      <PermissionBanner
        icon="mic-off"
        message="The microphone is off. Mossrose needs it to record your voice."
      />
    );
  }
  if (hasStartFailed) {
    return <Banner tone="danger" message="The microphone didn’t start. Please try again." />;
  }
  return null;
}
