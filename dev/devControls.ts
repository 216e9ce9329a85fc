import { createStore } from 'zustand';

import { SessionManager } from '@/features/account/SessionManager';
import { TOKEN_KEY } from '@/features/account/sessionStorage';

import { devServices } from './devServices';
import type { DevSettings } from './devSettingOptions';
import { devSettings } from './devSettings';
import { resetEntitlement } from './standIns/billing';

export const appState = createStore(() => ({ isRunning: false }));

devSettings.persist.onFinishHydration(() => appState.setState({ isRunning: true }));

/** Unmounts the app, runs `task`, and mounts it again as a cold start would. */
async function restartApp(task?: () => Promise<void>): Promise<void> {
  appState.setState({ isRunning: false });
  await new Promise((resolve) => setTimeout(resolve));
  try {
    await task?.();
  } finally {
    appState.setState({ isRunning: true });
  }
}

/** The dev menu's actions. Browser tests call them through `globalThis.devControls`. */
export const devControls = {
  updateSettings: (settings: Partial<DevSettings>): void => {
    devSettings.setState(settings);
    // The app sends the store's proof at launch.
    if (settings.entitlement) void restartApp();
  },

  restartApp: (): Promise<void> => restartApp(),

  eraseDevice: (): Promise<void> =>
    restartApp(async () => (await SessionManager.open(devServices)).signOut()),

  switchLogin: (credential: string): Promise<void> =>
    restartApp(async () => {
      const session = await SessionManager.open(devServices);
      await session.signOut();
      const refusal = await session.signInWithCredential(credential);
      if (refusal) throw new Error(`The test login was refused: ${refusal}.`);
      resetEntitlement(credential);
    }),

  expireToken: (): Promise<void> =>
    restartApp(async () => {
      const { api } = await SessionManager.open(devServices);
      const { data } = await api.post<{ token: string }>('/dev/expired-token');
      await devServices.secureStorage.setItem(TOKEN_KEY, data.token);
    }),
};

type DevControls = typeof devControls;

declare global {
  var devControls: DevControls;
}

globalThis.devControls = devControls;
