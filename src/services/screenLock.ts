import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;
const CAPTURE_KEY = 'appLock';

export type UnlockMethod = 'faceId' | 'touchId' | 'passcode' | 'androidScreenLock' | 'none';

/** The phone's own lock: biometrics, with its passcode as the fallback. */
export interface ScreenLock {
  getUnlockMethod(): Promise<UnlockMethod>;
  /** Shows the system's prompt, and resolves to whether the phone's owner passed it. */
  authenticateOwner(promptMessage: string): Promise<boolean>;
  /** Has the system hide the app's content in the app switcher. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export const deviceScreenLock: ScreenLock = {
  async getUnlockMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    // Android reports which sensors the phone has, but not which of them is enrolled.
    if (Platform.OS === 'android') return 'androidScreenLock';
    if (level === SecurityLevel.SECRET) return 'passcode';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  authenticateOwner: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, disableDeviceFallback: false })).success,

  setSwitcherProtection(isEnabled) {
    if (Platform.OS === 'android') {
      // FLAG_SECURE blanks the preview in Recents. It also blocks screenshots.
      return (isEnabled ? preventScreenCaptureAsync : allowScreenCaptureAsync)(CAPTURE_KEY);
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
