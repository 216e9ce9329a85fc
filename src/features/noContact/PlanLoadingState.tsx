import type { ReactNode } from 'react';

import { MessageState } from '@/components/MessageState';
import { Skeleton } from '@/components/Skeleton';
import { useIsRestoring } from '@/features/sync/useIsRestoring';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Stands in for the reasons and the counter until this phone has downloaded the account. */
export function PlanLoadingState(): ReactNode {
  const { syncEngine } = useUserData();
  const isRestoring = useIsRestoring();
  const retry = useAsyncAction(() => syncEngine.requestSync());

  if (isRestoring) return <Skeleton accessibilityLabel="Bringing back what you saved" />;
  return (
    <MessageState
      icon="download-cloud"
      title="Still on its way."
      message="Connect once, so this phone can bring back anything you saved here before."
      action={{ label: 'Try again', onPress: retry.run, isLoading: retry.isRunning }}
    />
  );
}
