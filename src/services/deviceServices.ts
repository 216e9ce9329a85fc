import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { deviceAudioOutput } from './audioOutput';
import { deviceBilling } from './billing';
import { deviceClock } from './clock';
import { deviceConnectivity } from './connectivity';
import { DeviceDateTimePicker } from './DateTimePicker';
import { deviceFiles } from './files';
import { deviceMediaPermissions } from './mediaPermissions';
import { deviceNotifications } from './notifications';
import { devicePhotos } from './photos';
import { deviceScreenLock } from './screenLock';
import { deviceSecureStorage } from './secureStorage';
import type { Services } from './Services';
import { deviceSharing } from './sharing';
import { deviceSockets } from './sockets';

export const deviceServices: Services = {
  apiUrl: String(Constants.expoConfig?.extra?.apiUrl),
  // Expo's fetch rejects React Native's file form parts and reports no upload progress.
  httpAdapter: (config) => getAdapter('xhr')(config),
  audioOutput: deviceAudioOutput,
  billing: deviceBilling,
  clock: deviceClock,
  connectivity: deviceConnectivity,
  DateTimePicker: DeviceDateTimePicker,
  files: deviceFiles,
  mediaPermissions: deviceMediaPermissions,
  notifications: deviceNotifications,
  openSystemSettings: () => Linking.openSettings(),
  photos: devicePhotos,
  screenLock: deviceScreenLock,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
  sockets: deviceSockets,
  storage: AsyncStorage,
};
