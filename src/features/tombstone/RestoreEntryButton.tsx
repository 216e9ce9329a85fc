import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useToast } from '@/contexts/ToastContext';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { restoreEntry } from './buriedItems';

interface RestoreEntryButtonProps {
  entryId: string;
  onRestored?: () => void;
}

export function RestoreEntryButton({ entryId, onRestored }: RestoreEntryButtonProps): ReactNode {
  const { records } = useUserData();
  const showToast = useToast();
  const restoration = useAsyncAction(async () => {
    await restoreEntry(records, entryId);
    showToast('It’s back in your journal.');
    onRestored?.();
  });

  return (
    <>
      <ErrorBanner error={restoration.error} />
      <Button
        label="Bring it back"
        icon="corner-up-left"
        variant="secondary"
        onPress={restoration.run}
      />
    </>
  );
}
