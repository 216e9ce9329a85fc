import { useServices } from '@/contexts/ServicesContext';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';
import { ignoreError } from '@/utils/ignoreError';

import { useSession } from './SessionContext';

/** Keeps the token, the profile and its time zone current. */
export function useSessionRefresh(): void {
  const session = useSession();
  const { clock } = useServices();

  async function refreshSession(): Promise<void> {
    await session.refreshProfile();
    const timeZone = clock.getTimeZone();
    if (session.state.getState().profile?.timeZone !== timeZone) {
      await session.updateProfile({ timeZone });
    }
  }

  // After a failure the stored session stays in use until the next attempt.
  useOnlineEffect(() => void refreshSession().catch(ignoreError));
}
