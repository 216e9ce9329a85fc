import { createStore } from 'zustand';

import { hasErrorCode } from '@/services/api';
import type { Connectivity } from '@/services/connectivity';
import { computeBackoffDelayMs } from '@/utils/backoff';

import { pullChanges } from './pullChanges';
import { listPendingRecords, pushRecords, retryRejectedRecords } from './pushRecords';
import { registerDeviceId } from './registerDeviceId';
import { SYNC_METADATA, type SyncDependencies } from './syncDependencies';

export interface SyncStatus {
  /** The number of consecutive failed runs. */
  failureCount: number;
  /** From 0 to 1 during this phone's first download of the account, then 1. */
  restoreProgress: number;
}

/** Schedules sync runs: one at a time, with backoff after a failure. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ failureCount: 0, restoreProgress: 1 }));
  private isStarted = false;
  private isPrepared = false;
  private isRunRequested = false;
  private activeRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly connectivity: Connectivity,
  ) {
    const isRestored = dependencies.localData.getItems(SYNC_METADATA).has('isRestored');
    if (!isRestored) this.status.setState({ restoreProgress: 0 });
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  /** Pushes, then pulls. It never rejects: a failure is counted in `status` and retried. */
  requestSync(): Promise<void> {
    if (!this.canRun()) return Promise.resolve();
    this.isRunRequested = true;
    this.activeRun ??= this.runUntilIdle();
    return this.activeRun;
  }

  private canRun(): boolean {
    return this.isStarted && this.connectivity.isOnline();
  }

  private async runUntilIdle(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      if (!this.isPrepared) await this.prepareFirstRun();
      do {
        this.isRunRequested = false;
        const pushError = await pushRecords(this.dependencies);
        await pullChanges(this.dependencies, (progress) => this.reportProgress(progress));
        if (pushError) throw pushError;
      } while (this.canRun() && this.hasMoreWork());
      this.status.setState({ failureCount: 0 });
    } catch (error) {
      this.scheduleRetry(error);
    } finally {
      this.activeRun = null;
    }
  }

  private async prepareFirstRun(): Promise<void> {
    const { records, localData, deviceId } = this.dependencies;
    // A full disk may have prevented this at launch.
    await registerDeviceId(localData, deviceId);
    await retryRejectedRecords(records);
    this.isPrepared = true;
  }

  private hasMoreWork(): boolean {
    return this.isRunRequested || listPendingRecords(this.dependencies.records).length > 0;
  }

  private reportProgress(progress: number): void {
    this.status.setState(({ restoreProgress }) => ({
      restoreProgress: Math.max(restoreProgress, progress),
    }));
  }

  private scheduleRetry(error: unknown): void {
    const failureCount = this.status.getState().failureCount + 1;
    this.status.setState({ failureCount });
    // A rejected token cannot succeed later. Signing in again requests the next run.
    if (!this.isStarted || hasErrorCode(error, 'invalid_token')) return;
    this.retryTimer = setTimeout(
      () => void this.requestSync(),
      computeBackoffDelayMs(failureCount),
    );
  }
}
