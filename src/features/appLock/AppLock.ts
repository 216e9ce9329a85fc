import type { AppStateStatus } from 'react-native';
import { createStore } from 'zustand';

import type { SessionManager } from '@/features/account/SessionManager';
import type { Services } from '@/services/Services';

/** Android's photo picker and permission prompts send the app to the background. */
export const GRACE_PERIOD_MS = 30_000;

interface AppLockState {
  isLocked: boolean;
  isInForeground: boolean;
}

/** Decides when the journal is locked. It starts locked whenever the lock is enabled. */
export class AppLock {
  readonly state = createStore<AppLockState>(() => ({ isLocked: true, isInForeground: true }));
  private backgroundedAtMs: number | null = null;
  private isPromptOpen = false;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'screenLock'>,
    private readonly session: SessionManager,
  ) {
    this.state.setState({ isLocked: this.isEnabled() });
  }

  /** The owner must confirm both turning the lock on and turning it off. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    if (await this.authenticateOwner(isEnabled ? 'Turn on the lock' : 'Turn off the lock')) {
      await this.session.setAppLockEnabled(isEnabled);
    }
  }

  async requestUnlock(): Promise<void> {
    if (this.state.getState().isLocked) await this.authenticateOwner('Unlock your journal');
  }

  async reauthenticateOwner(): Promise<boolean> {
    return !this.isEnabled() || this.authenticateOwner('Confirm that it’s you');
  }

  handleAppStateChange(status: AppStateStatus): void {
    const nowMs = this.getNowMs();
    // iOS reports `inactive` under its own prompts and in the app switcher. That only covers the app.
    if (status === 'background') this.backgroundedAtMs ??= nowMs;
    if (status !== 'active') {
      this.state.setState({ isInForeground: false });
      return;
    }

    const elapsedMs = nowMs - (this.backgroundedAtMs ?? nowMs);
    this.backgroundedAtMs = null;
    // A negative `elapsedMs` means that the phone's clock was set back.
    if (this.isEnabled() && (elapsedMs > GRACE_PERIOD_MS || elapsedMs < 0)) {
      this.state.setState({ isLocked: true });
      void this.requestUnlock();
    }
    this.state.setState({ isInForeground: true });
  }

  private async authenticateOwner(promptMessage: string): Promise<boolean> {
    if (this.isPromptOpen) return false;
    this.isPromptOpen = true;
    const isOwner = await this.showPrompt(promptMessage).catch(() => false);
    this.isPromptOpen = false;
    if (isOwner) {
      // Android's passcode screen is another activity. Time spent in it must not lock the app again.
      if (this.backgroundedAtMs !== null) this.backgroundedAtMs = this.getNowMs();
      this.state.setState({ isLocked: false });
    }
    return isOwner;
  }

  private async showPrompt(promptMessage: string): Promise<boolean> {
    const { screenLock } = this.services;
    // Without a passcode no prompt can succeed, and only someone who knew it could remove it.
    if ((await screenLock.getUnlockMethod()) === 'none') return true;
    return screenLock.authenticateOwner(promptMessage);
  }

  private isEnabled(): boolean {
    return this.session.state.getState().isAppLockEnabled;
  }

  private getNowMs(): number {
    return this.services.clock.getNow().getTime();
  }
}
