import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Row } from '@/components/Flex';
import { ListGroup } from '@/components/ListGroup';
import { useProfile } from '@/features/account/SessionContext';
import { OnboardingStep, type StepProps } from '@/features/onboarding/OnboardingStep';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { NeutralWordingRow } from './NeutralWordingRow';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
import { ReminderPreview } from './ReminderPreview';
import { ReminderTimeRow } from './ReminderTimeRow';
import { DEFAULT_REMINDER_TIME } from './scheduleReminders';
import { useReminderPermission } from './useReminderPermission';

export function ReminderStep({ header, onComplete }: StepProps): ReactNode {
  const [reminderTime, setReminderTime] = useState(
    useProfile().reminderTime ?? DEFAULT_REMINDER_TIME,
  );
  const { status, requestPermission } = useReminderPermission();
  const optIn = useAsyncAction(async () => {
    if (await requestPermission()) onComplete({ reminderTime, remindersOn: true });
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
