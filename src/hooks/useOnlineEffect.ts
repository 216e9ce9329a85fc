import { useEffect, useEffectEvent } from 'react';

import { useAppStateChange } from './useAppStateChange';
import { useIsOnline } from './useIsOnline';

/** Calls `effect` while online: on mount, on reconnect and on return to the foreground. */
export function useOnlineEffect(effect: () => void): void {
  const isOnline = useIsOnline();
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    if (isOnline) runEffect();
  }, [isOnline]);

  useAppStateChange((status) => {
    if (status === 'active' && isOnline) effect();
  });
}
