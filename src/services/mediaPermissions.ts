import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getMediaLibraryPermissionsAsync,
  PermissionStatus,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

export type MediaPermissionName = 'microphone' | 'camera' | 'photos';

export interface MediaPermissions {
  /** Whether the user has refused the permission. It shows no prompt. */
  isDenied(name: MediaPermissionName): Promise<boolean>;
  /** Prompts if the system allows it, and resolves to whether the permission is granted. */
  requestPermission(name: MediaPermissionName): Promise<boolean>;
}

// With inline requires, the arrow functions keep three native modules out of the cold start.
const PERMISSION_APIS = {
  microphone: {
    get: () => getRecordingPermissionsAsync(),
    request: () => requestRecordingPermissionsAsync(),
  },
  camera: {
    get: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  photos: {
    get: () => getMediaLibraryPermissionsAsync(),
    request: () => requestMediaLibraryPermissionsAsync(),
  },
};

export const deviceMediaPermissions: MediaPermissions = {
  isDenied: async (name) => (await PERMISSION_APIS[name].get()).status === PermissionStatus.DENIED,
  requestPermission: async (name) => (await PERMISSION_APIS[name].request()).granted,
};
