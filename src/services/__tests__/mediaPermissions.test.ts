import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getMediaLibraryPermissionsAsync,
  type PermissionResponse,
  PermissionStatus,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { deviceMediaPermissions } from '../mediaPermissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const { DENIED, GRANTED, UNDETERMINED } = PermissionStatus;

function mockStatus(permissionCall: () => Promise<PermissionResponse>, status: PermissionStatus) {
  jest.mocked(permissionCall).mockResolvedValueOnce({
    status,
    granted: status === GRANTED,
    canAskAgain: true,
    expires: 'never',
  });
}

describe.each([
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['photos', getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync],
] as const)('%s', (name, getPermission, requestPermission) => {
  it.each([
    [UNDETERMINED, false],
    [DENIED, true],
  ])('maps the status %s to isDenied %s', async (status, expected) => {
    mockStatus(getPermission, status);

    expect(await deviceMediaPermissions.isDenied(name)).toBe(expected);
  });

  it.each([
    [GRANTED, true],
    [DENIED, false],
  ])('resolves a %s request to %s', async (status, expected) => {
    mockStatus(requestPermission, status);

    expect(await deviceMediaPermissions.requestPermission(name)).toBe(expected);
  });
});
