import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/Services';

import { browserConnectivity } from './browser/connectivity';
import { BrowserDateTimePicker } from './browser/DateTimePicker';
import { browserFiles } from './browser/files';
import { browserNotifications } from './browser/notifications';
import { browserPhotos } from './browser/photos';
import { browserScreenLock } from './browser/screenLock';
import { browserSecureStorage } from './browser/secureStorage';
import { browserSharing } from './browser/sharing';
import { openBrowserSettings } from './browser/systemSettings';
import { devSettings } from './devSettings';
import { createFakeBilling } from './standIns/billing';
import { offsetClock } from './standIns/clock';
import { addLanguageModelSwitch } from './standIns/languageModel';
import { addDenialSwitch } from './standIns/mediaPermissions';
import { addOfflineSwitch } from './standIns/network';
import { addServerFailureSwitches } from './standIns/serverFailures';
import { addSocketSwitch } from './standIns/sockets';

const API_PORT = 8000;

declare global {
  /** Browser tests set it before the bundle runs, to reach their own server. */
  var devApiUrl: string | undefined;
}

/** Replacements for the Expo modules that do not work in a browser. */
const browserServices: Partial<Services> = {
  connectivity: browserConnectivity,
  DateTimePicker: BrowserDateTimePicker,
  files: browserFiles,
  notifications: browserNotifications,
  openSystemSettings: openBrowserSettings,
  photos: browserPhotos,
  screenLock: browserScreenLock,
  secureStorage: browserSecureStorage,
  sharing: browserSharing,
};

const isBrowser = Platform.OS === 'web';
const platformServices: Services = {
  ...deviceServices,
  httpAdapter: addLanguageModelSwitch(deviceServices.httpAdapter),
  ...(isBrowser && browserServices),
};
const apiHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const devServices: Services = {
  ...platformServices,
  ...addOfflineSwitch({
    connectivity: platformServices.connectivity,
    httpAdapter: addServerFailureSwitches(platformServices.httpAdapter),
  }),
  apiUrl: globalThis.devApiUrl ?? `http://${apiHost ?? 'localhost'}:${API_PORT}`,
  billing: createFakeBilling(platformServices),
  clock: offsetClock,
  mediaPermissions: addDenialSwitch(
    platformServices.mediaPermissions,
    () => devSettings.getState().mediaPermissions === 'denied',
  ),
  sockets: addSocketSwitch(platformServices.sockets),
};
