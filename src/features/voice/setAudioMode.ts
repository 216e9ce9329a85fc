import { setAudioModeAsync } from 'expo-audio';

/** Plays through the speaker, also with the mute switch on. */
export function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
