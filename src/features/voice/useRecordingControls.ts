import { useNavigation } from '@react-navigation/native';
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { playLightHaptic } from '@/animations/haptics';
import { useConfirm } from '@/contexts/DialogContext';
import type { Attachment } from '@/features/media/attachments';
import { useMediaPermission } from '@/features/media/useMediaPermission';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { RECORDING_OPTIONS, VoiceRecorder } from './VoiceRecorder';

export interface RecordingControls {
  recorder: VoiceRecorder;
  isRecording: boolean;
  isUnstored: boolean;
  /** Asks for the microphone first. */
  startRecording: () => void;
  /** Asks before discarding the unstored recording, and resolves to whether the user agreed. */
  requestDiscard: () => Promise<boolean>;
  isMicrophoneDenied: boolean;
  hasStartFailed: boolean;
}

/** `onRecorded` is read once, on the first render. */
export function useRecordingControls(
  onRecorded: (note: Attachment) => Promise<void>,
): RecordingControls {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { mediaFiles } = useUserData();
  const permission = useMediaPermission('microphone');
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const [recorder] = useState(() => new VoiceRecorder(audioRecorder, mediaFiles, onRecorded));
  const isRecording = useStore(recorder.state, (state) => state.phase === 'recording');
  const isUnstored = useStore(recorder.state, (state) => state.phase === 'unstored');

  const start = useAsyncAction(async () => {
    if (!(await permission.requestPermission()) || !navigation.isFocused()) return;
    playLightHaptic();
    await recorder.startRecording();
  });

  async function requestDiscard(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: 'Go on without this recording?',
      message: 'This phone couldn’t save it. Your text stays as it is.',
      confirmLabel: 'Discard it',
      cancelLabel: 'Not yet',
      isDestructive: true,
    });
    if (isConfirmed) await recorder.discardUnstoredRecording();
    return isConfirmed;
  }

  // The microphone is on only while the user can see that it is.
  useAppStateChange((status) => {
    if (status === 'background') void recorder.stopRecording();
  });
  useEffect(() => {
    const unsubscribe = navigation.addListener('blur', () => void recorder.stopRecording());
    return () => {
      unsubscribe();
      void recorder.stopRecording();
    };
  }, [navigation, recorder]);

  return {
    recorder,
    isRecording,
    isUnstored,
    startRecording: start.run,
    requestDiscard,
    isMicrophoneDenied: permission.isDenied,
    hasStartFailed: start.error !== null,
  };
}
