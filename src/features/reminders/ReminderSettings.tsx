import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/ListRow';
import { useProfile, useSession } from '@/features/account/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';

import { NeutralWordingRow } from './NeutralWordingRow';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
import { ReminderTimeRow } from './ReminderTimeRow';
import { DEFAULT_REMINDER_TIME } from './scheduleReminders';
import { useReminderPermission } from './useReminderPermission';

export function ReminderSettings(): ReactNode {
  const session = useSession();
  const profile = useProfile();
  const showErrorToast = useErrorToast();
  const { status, requestPermission } = useReminderPermission();
  const reminderTime = profile.reminderTime ?? DEFAULT_REMINDER_TIME;
  const isOn = profile.remindersOn && status === 'granted';

  async function changeReminders(shouldRemind: boolean): Promise<void> {
    const remindersOn = shouldRemind && (await requestPermission());
    await session.updateProfile({ reminderTime, remindersOn });
  }

  return (
    <>
      <ListGroup title="Reminder">
        <SwitchRow
          icon="bell"
          label="A hopeful note each day"
          isOn={isOn}
          onChange={(shouldRemind) => void changeReminders(shouldRemind).catch(showErrorToast)}
        />
        {isOn && (
          <ReminderTimeRow
            time={reminderTime}
            onChange={(time) =>
              void session.updateProfile({ reminderTime: time }).catch(showErrorToast)
            }
          />
        )}
        {isOn && <NeutralWordingRow />}
      </ListGroup>
      {status === 'denied' && <NotificationsDeniedBanner />}
    </>
  );
}
