import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEV_SETTING_OPTIONS, type DevSettings } from './devSettingOptions';

// `Object.fromEntries` loses the link between each key and its value's type.
const defaultSettings = Object.fromEntries(
  Object.entries(DEV_SETTING_OPTIONS).map(([name, options]) => [name, options[0]]),
) as DevSettings;

/** The stand-ins read these. They survive a reload, so a cold start can be tried offline. */
export const devSettings = createStore<DevSettings>()(
  persist(() => defaultSettings, {
    name: 'dev:settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
