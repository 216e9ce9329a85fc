import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Row } from '@/components/Flex';
import { ListGroup } from '@/components/ListGroup';
import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/features/account/SessionContext';
import { NeutralWordingRow } from '@/features/reminders/NeutralWordingRow';
import { NotificationsDeniedBanner } from '@/features/reminders/NotificationsDeniedBanner';
import { ReminderPreview } from '@/features/reminders/ReminderPreview';
import { ReminderTimeRow } from '@/features/reminders/ReminderTimeRow';
import { DEFAULT_REMINDER_TIME } from '@/features/reminders/scheduleReminders';
import { useReminderPermission } from '@/features/reminders/useReminderPermission';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function ReminderStep({ header, onComplete }: StepProps): ReactNode {
  const [reminderTime, setReminderTime] = useState(
    useProfile().reminderTime ?? DEFAULT_REMINDER_TIME,
  );
  const { openSystemSettings } = useServices();
  const { status, requestPermission } = useReminderPermission();
  const optIn = useAsyncAction(async () => {
    if (await requestPermission()) onComplete({ reminderTime, remindersOn: true });
    // After a refusal the system shows no prompt.
    else if (status === 'denied') await openSystemSettings();
  });

  return (
    <OnboardingStep
      header={header}
      artwork={<ReminderPreview time={reminderTime} />}
      title="A hopeful note each day?"
      message="Just one, at the hour you need it most. You can change this in Settings."
      footer={
        <>
          {status === 'denied' && <NotificationsDeniedBanner />}
          <ErrorBanner error={optIn.error} />
          <Row gap="xs" align="stretch">
            <Button
              label="Not now"
              variant="secondary"
              onPress={() => onComplete({ reminderTime, remindersOn: false })}
              style={{ flex: 1 }}
            />
            <Button label="Remind me" onPress={optIn.run} style={{ flex: 1 }} />
          </Row>
        </>
      }
    >
      <ListGroup>
        <ReminderTimeRow time={reminderTime} onChange={setReminderTime} />
        <NeutralWordingRow />
      </ListGroup>
    </OnboardingStep>
  );
}
