import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/Services';

import { browserConnectivity } from './browser/connectivity';
import { browserSecureStorage } from './browser/secureStorage';
import { offsetClock } from './standIns/clock';
import { addOfflineSwitch } from './standIns/network';
import { addSocketSwitch } from './standIns/sockets';

const API_PORT = 8000;

declare global {
  /** Browser tests set it before the bundle runs, to reach their own server. */
  var devApiUrl: string | undefined;
}

/** Replacements for the Expo modules that do not work in a browser. */
const browserServices: Partial<Services> = {
  connectivity: browserConnectivity,
  secureStorage: browserSecureStorage,
};

const isBrowser = Platform.OS === 'web';
const platformServices: Services = { ...deviceServices, ...(isBrowser && browserServices) };
const apiHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const devServices: Services = {
  ...platformServices,
  ...addOfflineSwitch(platformServices),
  apiUrl: globalThis.devApiUrl ?? `http://${apiHost ?? 'localhost'}:${API_PORT}`,
  clock: offsetClock,
  sockets: addSocketSwitch(platformServices.sockets),
};
