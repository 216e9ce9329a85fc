import { useNavigation } from '@react-navigation/native';
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { playLightHaptic } from '@/animations/haptics';
import type { Attachment } from '@/features/media/attachments';
import { useMediaPermission } from '@/features/media/useMediaPermission';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { RECORDING_OPTIONS, VoiceRecorder } from './VoiceRecorder';

export interface RecordingControls {
  recorder: VoiceRecorder;
  isRecording: boolean;
  /** Asks for the microphone first. */
  startRecording: () => void;
  isMicrophoneDenied: boolean;
  hasStartFailed: boolean;
}

/** `onRecorded` is read once, on the first render. */
export function useRecordingControls(
  onRecorded: (note: Attachment) => Promise<void>,
): RecordingControls {
  const navigation = useNavigation();
  const { mediaFiles } = useUserData();
  const permission = useMediaPermission('microphone');
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const [recorder] = useState(() => new VoiceRecorder(audioRecorder, mediaFiles, onRecorded));
  const isRecording = useStore(recorder.state, (state) => state.phase === 'recording');

  const start = useAsyncAction(async () => {
    if (!(await permission.requestPermission()) || !navigation.isFocused()) return;
    playLightHaptic();
    await recorder.startRecording();
  });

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
    startRecording: start.run,
    isMicrophoneDenied: permission.isDenied,
    hasStartFailed: start.error !== null,
  };
}
