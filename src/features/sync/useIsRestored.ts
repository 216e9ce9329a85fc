import { useSyncStatus } from './UserDataContext';

/** Whether this phone has completed its first download of the account. */
export function useIsRestored(): boolean {
  return useSyncStatus((status) => status.restoreProgress === 1);
}
