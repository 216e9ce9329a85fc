import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { detectRisk } from '@/features/safety/detectRisk';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useRecords, useUserData } from '@/features/sync/UserDataContext';
import { buryItem } from '@/features/tombstone/buriedItems';
import { suggestLabel } from '@/features/tombstone/labels';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { API_LIMITS } from '@/services/api';
import { cleanText } from '@/utils/text';

type BuryScreenProps = StaticScreenProps<{ label?: string; entryId?: string }>;

export function BuryScreen({ route }: BuryScreenProps): ReactNode {
  const { label: initialLabel, entryId = null } = route.params;
  const navigation = useNavigation();
  const { records } = useUserData();
  const { clock } = useServices();
  const checkRisk = useRiskCheck();
  const [itemId] = useState(() => randomUUID());
  const suggestedLabel = suggestLabel(useRecords('entry').get(entryId ?? '')?.data.text ?? '');
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { label: initialLabel ?? suggestedLabel },
  });
  useDiscardConfirmation(() => {
    const isStored = records.getRecord('buriedItem', itemId) !== undefined;
    return !isStored && !['', suggestedLabel].includes(cleanText(getValues('label')));
  });

  const burial = useAsyncAction(
    handleSubmit(async ({ label }) => {
      const content = { id: itemId, label, entryId, photoMediaId: null };
      await buryItem(records, content, clock.getNow());
      // The Support sheet replaces the animation, and it must open after this navigation.
      const params = { burialItemId: detectRisk(label) ? undefined : itemId };
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tombstone', params }));
      checkRisk({ text: label, savedMessage: 'Your words are saved' });
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Bury something" leading="close" />}
      footer={
        <>
          <ErrorBanner error={burial.error} />
          <Button label="Bury it" onPress={burial.run} />
        </>
      }
    >
      <Hero
        title={entryId ? 'Let this entry rest.' : 'What are you ready to put down?'}
        message={
          entryId
            ? 'It will leave your journal. You can read it or bring it back from your stone.'
            : 'A memory, a feeling, something left unsaid.'
        }
      />
      <FormTextField
        control={control}
        name="label"
        label="Words for the stone"
        requiredMessage="Give it a few words first."
        placeholder="the last voicemail"
        multiline
        characterLimit={API_LIMITS.BuriedItemWrite.label.maxLength}
      />
    </Screen>
  );
}
