/** The dev menu's settings. The first option of each is its default. */
export const DEV_SETTING_OPTIONS = {
  network: ['online', 'offline'],
  mediaPermissions: ['device', 'denied'],
  mediaStorage: ['working', 'failing'],
  speechToText: ['working', 'failing'],
  realtime: ['server', 'fixedEvents', 'down'],
  languageModel: ['normal', 'slow', 'invalid', 'refusing'],
  notifications: ['allowed', 'denied'],
  screenLock: ['accepting', 'refusing', 'noPasscode'],
  dayOffset: [0, 1, 2, 3, 7, 30, -1],
  store: ['available', 'waiting', 'unavailable', 'timeout'],
  purchase: ['approved', 'pending', 'cancelled', 'refused', 'timeout'],
  entitlement: ['none', 'active', 'expiring', 'lapsed', 'restorable'],
} as const;

export type DevSettingName = keyof typeof DEV_SETTING_OPTIONS;

export type DevSettings = { [Name in DevSettingName]: (typeof DEV_SETTING_OPTIONS)[Name][number] };
