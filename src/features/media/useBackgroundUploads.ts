import { useQueueRunner } from '@/features/sync/useQueueRunner';
import { useUserData } from '@/features/sync/UserDataContext';

export function useBackgroundUploads(): void {
  const { uploads } = useUserData();
  useQueueRunner(uploads, () => uploads.requestRun());
}
