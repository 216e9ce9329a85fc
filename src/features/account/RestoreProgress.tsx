import type { ReactNode } from 'react';

import { ProgressState } from '@/components/ProgressState';
import { useRecords, useSyncStatus } from '@/features/sync/UserDataContext';
import { formatCount } from '@/utils/text';

export function RestoreProgress(): ReactNode {
  const progress = useSyncStatus((status) => status.restoreProgress);
  const entryCount = useRecords('entry').size;
  return (
    <ProgressState
      title="Your words are coming home."
      message="Your journal is on its way to this phone."
      progress={progress}
      caption={
        entryCount > 0 ? `${formatCount(entryCount, 'entry', 'entries')} so far` : 'Getting started'
      }
    />
  );
}
