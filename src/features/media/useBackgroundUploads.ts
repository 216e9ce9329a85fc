import { useUserData } from '@/features/sync/UserDataContext';

import { useQueueRunner } from './useQueueRunner';

export function useBackgroundUploads(): void {
  useQueueRunner(useUserData().uploads);
}
