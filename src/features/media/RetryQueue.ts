import { hasErrorCode, isRejection } from '@/services/api';
import type { Connectivity } from '@/services/connectivity';
import { computeBackoffDelayMs } from '@/utils/backoff';
import { createSerialQueue } from '@/utils/createSerialQueue';

/**
 * Sends items one at a time, with backoff after a failure. Subclasses derive the items from stored
 * data, so the queue resumes after a restart. Being offline or signed out uses up no retry.
 */
export abstract class RetryQueue<Item> {
  private isStarted = false;
  private readonly enqueueRun = createSerialQueue();
  private readonly failureCounts = new Map<string, number>();
  private readonly backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly connectivity: Connectivity,
    private readonly maxRetryCount: number,
  ) {}

  /** The items that can be sent now, by id. */
  protected abstract listReadyItems(): ReadonlyMap<string, Item>;

  /** Both methods must take `item` out of `listReadyItems` before they resolve. */
  protected abstract processItem(item: Item): Promise<void>;
  protected abstract markFailed(item: Item, error: unknown): Promise<void>;

  start(): void {
    this.isStarted = true;
    void this.requestRun();
  }

  stop(): void {
    this.isStarted = false;
    for (const timer of this.backoffTimers.values()) clearTimeout(timer);
    this.backoffTimers.clear();
  }

  /** Resolves once no item is ready. It never rejects. */
  requestRun(): Promise<void> {
    return this.enqueueRun(async () => {
      while (this.canRun()) {
        const next = [...this.listReadyItems()].find(([id]) => !this.backoffTimers.has(id));
        if (!next) return;
        await this.attemptItem(...next);
      }
    });
  }

  private canRun(): boolean {
    return this.isStarted && this.connectivity.isOnline();
  }

  private async attemptItem(id: string, item: Item): Promise<void> {
    try {
      await this.processItem(item).catch((error: unknown) => {
        if (this.countFailure(id, error) <= this.maxRetryCount && !isRejection(error)) throw error;
        return this.markFailed(item, error);
      });
      this.failureCounts.delete(id);
    } catch {
      if (this.canRun()) this.scheduleRetry(id);
    }
  }

  private countFailure(id: string, error: unknown): number {
    const isWaiting = !this.canRun() || hasErrorCode(error, 'invalid_token');
    const failureCount = (this.failureCounts.get(id) ?? 0) + (isWaiting ? 0 : 1);
    this.failureCounts.set(id, failureCount);
    return failureCount;
  }

  private scheduleRetry(id: string): void {
    const delayMs = computeBackoffDelayMs(this.failureCounts.get(id) ?? 0);
    const timer = setTimeout(() => {
      this.backoffTimers.delete(id);
      void this.requestRun();
    }, delayMs);
    this.backoffTimers.set(id, timer);
  }
}
