import { useMutation, useMutationState } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { playLightHaptic } from '@/animations/haptics';
import { useApi } from '@/features/account/SessionContext';
import { useAiConsent } from '@/features/safety/useAiConsent';
import { useProofRetry } from '@/features/subscription/useEntitlement';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import { hasErrorCode } from '@/services/api';

import { requestReflection } from './requestReflection';

export type RequestStatus = 'ready' | 'reflecting' | 'unavailable' | 'dailyLimit';

interface ReflectionRequestState {
  status: RequestStatus;
  sendRequest: () => void;
}

/** The entry's latest request. It is kept in the mutation cache, so it outlives the screen. */
export function useReflectionRequest(entryId: string): ReflectionRequestState {
  const api = useApi();
  const userData = useUserData();
  const sendWithProofRetry = useProofRetry();
  const { hasAiConsent, requestAiConsent } = useAiConsent();

  // The date is part of the key, because the daily limit resets at midnight.
  const mutationKey = ['reflection', entryId, useToday()];
  const latestRequest = useMutationState({ filters: { mutationKey } }).at(-1);
  const { mutateAsync } = useMutation({
    mutationKey,
    gcTime: Infinity,
    mutationFn: () => sendWithProofRetry(() => requestReflection(userData, api, entryId)),
  });

  const { run, isRunning } = useAsyncAction(async () => {
    if (!(await requestAiConsent())) return;
    await mutateAsync();
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility('Your reflection is ready.');
  });

  function getStatus(): RequestStatus {
    // Without consent the action is waiting for the consent dialog, and nothing has been sent.
    if ((isRunning && hasAiConsent) || latestRequest?.status === 'pending') return 'reflecting';
    const error = latestRequest?.error;
    // The locked card reports a 402, and that error no longer applies after a renewal.
    if (!error || hasErrorCode(error, 'subscription_required')) return 'ready';
    return hasErrorCode(error, 'daily_limit_reached') ? 'dailyLimit' : 'unavailable';
  }

  return { status: getStatus(), sendRequest: run };
}
