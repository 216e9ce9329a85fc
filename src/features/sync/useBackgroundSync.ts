import { useEffect } from 'react';

import { useAuthStatus } from '@/features/account/SessionContext';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';

import { useUserData } from './UserDataContext';

/** Runs the sync engine while the session is valid, and syncs on reconnect and on foreground. */
export function useBackgroundSync(): void {
  const { syncEngine } = useUserData();
  const isAuthenticated = useAuthStatus() === 'valid';

  useOnlineEffect(() => void syncEngine.requestSync());

  useEffect(() => {
    if (!isAuthenticated) return;
    syncEngine.start();
    void syncEngine.requestSync();
    return () => syncEngine.stop();
  }, [isAuthenticated, syncEngine]);
}
