import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/features/account/SessionContext';
import { type Preference, usePreference } from '@/features/sync/preferences';

type PermissionStatus = 'unrequested' | 'granted' | 'denied';

/** Stored, because Android reports a permission that was never requested as denied. */
const LAST_PERMISSION_STATUS: Preference<PermissionStatus> = {
  name: 'notificationPermission',
  defaultValue: 'unrequested',
};

interface ReminderPermission {
  status: PermissionStatus;
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Reads the permission again, since it can change in the system settings. */
  refreshPermission: () => Promise<void>;
}

export function useReminderPermission(): ReminderPermission {
  const { notifications } = useServices();
  const session = useSession();
  const [status, setStatus] = usePreference(LAST_PERMISSION_STATUS);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await notifications.requestPermission();
    await setStatus(isGranted ? 'granted' : 'denied');
    return isGranted;
  }

  async function refreshPermission(): Promise<void> {
    if (status === 'unrequested') return;
    const currentStatus = (await notifications.hasPermission()) ? 'granted' : 'denied';
    if (currentStatus === status) return;
    // Only once per revocation, or this phone would keep turning off another phone's reminders.
    if (currentStatus === 'denied') await session.updateProfile({ remindersOn: false });
    await setStatus(currentStatus);
  }

  return { status, requestPermission, refreshPermission };
}
