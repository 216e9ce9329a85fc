import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/features/account/SessionContext';
import { usePreference } from '@/features/sync/preferences';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useClockValue } from '@/hooks/useClock';
import { ignoreError } from '@/utils/ignoreError';

import { DEFAULT_REMINDER_TIME, HAS_NEUTRAL_WORDING, scheduleReminders } from './scheduleReminders';
import { useReminderPermission } from './useReminderPermission';

/**
 * Keeps this phone's notifications in step with the profile, the permission and the time zone.
 * A failed step runs again at the next launch or return to the foreground.
 */
export function useReminderSchedule(): void {
  const services = useServices();
  const { localData } = useUserData();
  const { remindersOn, reminderTime } = useProfile();
  const { status, requestPermission, refreshPermission } = useReminderPermission();
  const [hasNeutralWording] = usePreference(HAS_NEUTRAL_WORDING);
  const timeZone = useClockValue(() => services.clock.getTimeZone());
  const time = remindersOn && status === 'granted' ? (reminderTime ?? DEFAULT_REMINDER_TIME) : null;
  // The account's reminders were turned on from another phone.
  const needsPermission = remindersOn && status === 'unrequested';

  function updateSchedule(): void {
    refreshPermission().catch(ignoreError);
    scheduleReminders(services, localData, { time, hasNeutralWording }).catch(ignoreError);
  }

  const updateOnChange = useEffectEvent(updateSchedule);
  useEffect(() => updateOnChange(), [time, timeZone, hasNeutralWording]);

  useAppStateChange((appState) => {
    if (appState === 'active') updateSchedule();
  });

  const requestOnNewPhone = useEffectEvent(requestPermission);
  useEffect(() => {
    if (needsPermission) requestOnNewPhone().catch(ignoreError);
  }, [needsPermission]);
}
