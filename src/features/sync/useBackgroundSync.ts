import { useEffect } from 'react';

import { useHasValidToken } from '@/features/account/SessionContext';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';

import { useUserData } from './UserDataContext';

/** Runs the sync engine while the session is valid, and syncs on reconnect and on foreground. */
export function useBackgroundSync(): void {
  const { syncEngine } = useUserData();
  const hasValidToken = useHasValidToken();

  useOnlineEffect(() => void syncEngine.requestSync());

  useEffect(() => {
    if (!hasValidToken) return;
    syncEngine.start();
    void syncEngine.requestSync();
    return () => syncEngine.stop();
  }, [hasValidToken, syncEngine]);
}
