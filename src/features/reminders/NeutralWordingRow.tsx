import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ListRow';
import { usePreference } from '@/features/sync/preferences';
import { useErrorToast } from '@/hooks/useErrorToast';

import { HAS_NEUTRAL_WORDING, NEUTRAL_REMINDER_TEXT } from './scheduleReminders';

export function NeutralWordingRow(): ReactNode {
  const [hasNeutralWording, setHasNeutralWording] = usePreference(HAS_NEUTRAL_WORDING);
  const showErrorToast = useErrorToast();
  return (
    <SwitchRow
      icon="eye-off"
      label="Neutral wording"
      description={`Says only “${NEUTRAL_REMINDER_TEXT}”`}
      isOn={hasNeutralWording}
      onChange={(isOn) => void setHasNeutralWording(isOn).catch(showErrorToast)}
    />
  );
}
