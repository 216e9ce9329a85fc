import { requireOptionalNativeModule } from 'expo';

export interface AudioOutput {
  /**
   * Calls `listener` when earphones disconnect and playback is about to move to the loudspeaker.
   * Returns the function that unsubscribes.
   */
  subscribeToDisconnect(listener: () => void): () => void;
}

interface AudioOutputModule {
  addListener(eventName: 'onDisconnect', listener: () => void): { remove(): void };
}

export const deviceAudioOutput: AudioOutput = {
  subscribeToDisconnect(listener) {
    // modules/audio-output exists only on Android. On iOS, expo-audio pauses its players itself.
    const nativeModule = requireOptionalNativeModule<AudioOutputModule>('AudioOutput');
    const subscription = nativeModule?.addListener('onDisconnect', listener);
    return () => subscription?.remove();
  },
};
