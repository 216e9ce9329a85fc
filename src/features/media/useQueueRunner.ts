import { useEffect } from 'react';

import { useHasValidToken } from '@/features/account/SessionContext';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';

import type { RetryQueue } from './RetryQueue';

/** Runs `queue` while `isEnabled` and the session is valid, and resumes it on reconnect. */
export function useQueueRunner<Item>(queue: RetryQueue<Item>, isEnabled = true): void {
  const shouldRun = useHasValidToken() && isEnabled;

  useOnlineEffect(() => void queue.requestRun());

  useEffect(() => {
    if (!shouldRun) return;
    queue.start();
    return () => queue.stop();
  }, [shouldRun, queue]);
}
