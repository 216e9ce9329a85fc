import {
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceScreenLock } from '../screenLock';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';

it('reports no unlock method without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceScreenLock.getUnlockMethod()).toBe('none');
});

it.each([
  ['passcode', SecurityLevel.SECRET, AuthenticationType.FACIAL_RECOGNITION],
  ['faceId', SecurityLevel.BIOMETRIC_STRONG, AuthenticationType.FACIAL_RECOGNITION],
  ['touchId', SecurityLevel.BIOMETRIC_STRONG, AuthenticationType.FINGERPRINT],
])('names the enrolled method on iOS only (%s)', async (expected, level, sensorType) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue([sensorType]);

  expect(await deviceScreenLock.getUnlockMethod()).toBe(isAndroid ? 'androidScreenLock' : expected);
});

it('protects the app switcher with the call that the platform supports', async () => {
  await deviceScreenLock.setSwitcherProtection(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
