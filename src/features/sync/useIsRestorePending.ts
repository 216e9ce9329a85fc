import { useIsExistingAccount } from '@/features/account/SessionContext';

import { useIsRestored } from './useIsRestored';

/** Whether the account may have records that this phone's first download has not delivered. */
export function useIsRestorePending(): boolean {
  const isExistingAccount = useIsExistingAccount();
  const isRestored = useIsRestored();
  return isExistingAccount && !isRestored;
}
