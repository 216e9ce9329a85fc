import { useQueueRunner } from './useQueueRunner';
import { useUserData } from './UserDataContext';

export function useBackgroundSync(): void {
  const { syncEngine } = useUserData();
  useQueueRunner(syncEngine, () => syncEngine.requestSync());
}
