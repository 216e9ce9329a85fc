import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { playLightHaptic } from '@/animations/haptics';
import { Button } from '@/components/Button';
import { EmotionChoices } from '@/components/EmotionChoices';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FieldError } from '@/components/FieldError';
import { Column, Row } from '@/components/Flex';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useServices } from '@/contexts/ServicesContext';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDayPeriod } from '@/hooks/useClock';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { API_LIMITS, type Emotion } from '@/services/api';
import { getToday } from '@/services/clock';
import { spacing } from '@/theme';
import type { DayPeriod } from '@/utils/dates';
import { cleanText } from '@/utils/text';

import { MoodPicker } from './MoodPicker';

const PERIOD_LABELS: Record<DayPeriod, string> = {
  morning: 'this morning',
  afternoon: 'today',
  evening: 'tonight',
  night: 'tonight',
};

interface CheckInValues {
  mood: number;
  tags: Emotion[];
  note: string;
}

export function CheckInForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { records } = useUserData();
  const { clock } = useServices();
  const checkRisk = useRiskCheck();
  const periodLabel = PERIOD_LABELS[useDayPeriod()];
  const { control, handleSubmit, getValues } = useForm<CheckInValues>({
    defaultValues: { tags: [], note: '' },
  });
  useDiscardConfirmation(() => cleanText(getValues('note')) !== '');

  async function saveCheckIn({ mood, tags, note }: CheckInValues): Promise<void> {
    await records.saveRecord({
      type: 'checkIn',
      data: {
        id: randomUUID(),
        mood,
        tags,
        note: cleanText(note) || null,
        localDate: getToday(clock),
        createdAt: clock.getNow().toISOString(),
      },
    });
    playLightHaptic();
    onSaved();
    checkRisk({ text: note, savedMessage: 'Your check-in is saved' });
  }

  // The mood and tag errors are out of view while the keyboard is open.
  const save = useAsyncAction(handleSubmit(saveCheckIn, () => Keyboard.dismiss()));

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title="Check in" leading="close" />}
      contentStyle={{ gap: spacing.lg, paddingTop: spacing.md }}
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button label="Save check-in" onPress={save.run} />
        </>
      }
    >
      <Controller
        control={control}
        name="mood"
        rules={{ required: 'Choose the heart that feels closest.' }}
        render={({ field, fieldState }) => (
          <Column gap="sm">
            <ThemedText role="heading" variant="title">
              How is your heart {periodLabel}?
            </ThemedText>
            <MoodPicker selectedMood={field.value} onChange={field.onChange} />
            <FieldError message={fieldState.error?.message} />
          </Column>
        )}
      />
      <Controller
        control={control}
        name="tags"
        rules={{ required: 'Choose at least one feeling.' }}
        render={({ field, fieldState }) => (
          <Column gap="xs">
            <ThemedText variant="eyebrow">What is in there?</ThemedText>
            <FieldError message={fieldState.error?.message} />
            <Row wrap style={{ columnGap: spacing.xs }}>
              <EmotionChoices selected={field.value} onChange={field.onChange} />
            </Row>
          </Column>
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="A few words, if you like"
        placeholder="Only you will read this."
        multiline
        characterLimit={API_LIMITS.CheckInWrite.note.maxLength}
      />
    </Screen>
  );
}
