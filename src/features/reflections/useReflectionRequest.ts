import { AccessibilityInfo } from 'react-native';

import { playLightHaptic } from '@/animations/haptics';
import { useApi } from '@/features/account/SessionContext';
import { useAiConsent } from '@/features/safety/useAiConsent';
import { useProofRetry } from '@/features/subscription/useEntitlement';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { hasErrorCode } from '@/services/api';

import { requestReflection } from './requestReflection';

export type RequestStatus = 'ready' | 'reflecting' | 'unavailable' | 'dailyLimit';

interface ReflectionRequestState {
  status: RequestStatus;
  sendRequest: () => void;
}

export function useReflectionRequest(entryId: string): ReflectionRequestState {
  const api = useApi();
  const userData = useUserData();
  const sendWithProofRetry = useProofRetry();
  const { hasAiConsent, requestAiConsent } = useAiConsent();

  const { run, isRunning, error } = useAsyncAction(async () => {
    if (!(await requestAiConsent())) return;
    await sendWithProofRetry(() => requestReflection(userData, api, entryId));
    playLightHaptic();
    AccessibilityInfo.announceForAccessibility('Your reflection is ready.');
  });

  function getStatus(): RequestStatus {
    // Without consent the action is waiting for the consent dialog, and nothing has been sent.
    if (isRunning && hasAiConsent) return 'reflecting';
    if (hasErrorCode(error, 'daily_limit_reached')) return 'dailyLimit';
    return error === null ? 'ready' : 'unavailable';
  }

  return { status: getStatus(), sendRequest: run };
}
