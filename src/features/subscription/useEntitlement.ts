import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/features/account/SessionContext';
import { useUserData } from '@/features/sync/UserDataContext';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';
import { ignoreError } from '@/utils/ignoreError';

import {
  type EntitlementDependencies,
  refreshEntitlement,
  sendWithProofRetry,
} from './entitlement';

export function useEntitlementDependencies(): EntitlementDependencies {
  return {
    billing: useServices().billing,
    session: useSession(),
    localData: useUserData().localData,
  };
}

/** Returns a function that sends the store's current proof without waiting for the result. */
export function useEntitlementCheck(): () => void {
  const dependencies = useEntitlementDependencies();
  // After a failure the last known entitlement holds until the next check.
  return () => void refreshEntitlement(dependencies).catch(ignoreError);
}

/** Delivers renewals, refunds and approved purchases at launch, on foreground and on reconnect. */
export function useEntitlementRefresh(): void {
  useOnlineEffect(useEntitlementCheck());
}

/** Returns `sendWithProofRetry` for the signed-in user. */
export function useProofRetry(): <Result>(sendRequest: () => Promise<Result>) => Promise<Result> {
  const dependencies = useEntitlementDependencies();
  return (sendRequest) => sendWithProofRetry(dependencies, sendRequest);
}
