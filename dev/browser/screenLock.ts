import type { ScreenLock } from '@/services/screenLock';

import { devSettings } from '../devSettings';

const PROMPT_DURATION_MS = 600;

/** Acts as Face ID, with the outcome that the dev menu sets. A browser has no app switcher. */
export const browserScreenLock: ScreenLock = {
  getUnlockMethod: () =>
    Promise.resolve(devSettings.getState().screenLock === 'noPasscode' ? 'none' : 'faceId'),

  async authenticateOwner() {
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
    return devSettings.getState().screenLock === 'accepting';
  },

  setSwitcherProtection: () => Promise.resolve(),
};
