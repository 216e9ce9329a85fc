import { useEffect, useEffectEvent } from 'react';

import { useHasValidToken } from '@/features/account/SessionContext';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';

interface Queue {
  start: () => void;
  stop: () => void;
}

/**
 * Keeps `queue` started while `isEnabled` and the session is valid. It calls `requestRun` at the
 * start, on reconnect and on foreground.
 */
export function useQueueRunner(
  queue: Queue,
  requestRun: () => Promise<void>,
  isEnabled = true,
): void {
  const shouldRun = useHasValidToken() && isEnabled;
  const requestFirstRun = useEffectEvent(requestRun);

  useOnlineEffect(() => void requestRun());

  useEffect(() => {
    if (!shouldRun) return;
    queue.start();
    void requestFirstRun();
    return () => queue.stop();
  }, [shouldRun, queue]);
}
