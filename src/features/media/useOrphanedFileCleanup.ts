import { useEffect } from 'react';

import { useUserData } from '@/features/sync/UserDataContext';
import { ignoreError } from '@/utils/ignoreError';

// Listing a directory blocks the JavaScript thread, so it must not overlap the launch.
const CLEANUP_DELAY_MS = 10_000;

export function useOrphanedFileCleanup(): void {
  const { mediaFiles } = useUserData();
  useEffect(() => {
    const timer = setTimeout(() => {
      // A failure only leaves the files until the next launch.
      mediaFiles.deleteOrphanedFiles().catch(ignoreError);
    }, CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mediaFiles]);
}
