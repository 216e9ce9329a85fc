import { useEffect, useEffectEvent, useState } from 'react';

import { useHasValidToken, useSession } from '@/features/account/SessionContext';
import { useCollection, useRecords, useUserData } from '@/features/sync/UserDataContext';
import { useIdleEffect } from '@/hooks/useIdleEffect';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { ignoreError } from '@/utils/ignoreError';

import { PENDING_AI_CHECKS, runPendingAiChecks } from './aiRiskChecks';
import { compileCommonPhrases } from './detectRisk';
import { reconcileRiskFlags, RISK_FLAGS } from './riskFlags';
import { useLateFlagDelivery } from './useLateFlagDelivery';

/** A new check runs at once. A failed one waits for a launch, a reconnect or the foreground. */
function useAiCheckQueue(): void {
  const session = useSession();
  const userData = useUserData();
  const pendingChecks = useCollection(PENDING_AI_CHECKS);
  const isOnline = useIsOnline();
  const canRequest = useHasValidToken() && isOnline;
  const [enqueueRun] = useState(createSerialQueue);

  function startRun(options: { includeFailed: boolean }): void {
    if (!canRequest) return;
    // The keyword result stands, and the checks stay pending.
    enqueueRun(() => runPendingAiChecks({ session, userData }, options)).catch(ignoreError);
  }

  const runNewChecks = useEffectEvent(() => startRun({ includeFailed: false }));
  useOnlineEffect(() => startRun({ includeFailed: true }));
  useEffect(() => runNewChecks(), [pendingChecks, canRequest]);
}

/** Runs after each change of an entry, so a save or a pull that overwrote a flag cannot clear it. */
function useFlagReconciliation(): void {
  const userData = useUserData();
  const flags = useCollection(RISK_FLAGS);
  const entries = useRecords('entry');
  useEffect(() => {
    // The next change or launch repeats a failed write.
    reconcileRiskFlags(userData).catch(ignoreError);
  }, [userData, flags, entries]);
}

/** Finishes the work that `useRiskCheck` starts, whichever screen is open and across restarts. */
export function useBackgroundRiskChecks(): void {
  // Right after the first screen, so that neither a keystroke nor a save waits for the compilation.
  useIdleEffect(() => compileCommonPhrases());
  useAiCheckQueue();
  useFlagReconciliation();
  useLateFlagDelivery();
}
