import type { ScreenLock, UnlockMethod } from '@/services/screenLock';

export class FakeScreenLock implements ScreenLock {
  unlockMethod: UnlockMethod = 'faceId';
  isAccepting = true;
  isSwitcherProtected = false;
  readonly authenticateOwner = jest.fn(
    async () => this.isAccepting && this.unlockMethod !== 'none',
  );

  async getUnlockMethod() {
    return this.unlockMethod;
  }

  async setSwitcherProtection(isEnabled: boolean) {
    this.isSwitcherProtected = isEnabled;
  }
}
