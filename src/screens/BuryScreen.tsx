import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useRecords, useUserData } from '@/features/sync/UserDataContext';
import { buryItem } from '@/features/tombstone/buriedItems';
import { suggestLabel } from '@/features/tombstone/labels';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { API_LIMITS } from '@/services/api';

type BuryScreenProps = StaticScreenProps<{ label?: string; entryId?: string }>;

export function BuryScreen({ route }: BuryScreenProps): ReactNode {
  const { label: initialLabel, entryId = null } = route.params;
  const navigation = useNavigation();
  const { records } = useUserData();
  const { clock } = useServices();
  const entryText = useRecords('entry').get(entryId ?? '')?.data.text ?? '';
  const { control, handleSubmit } = useForm({
    defaultValues: { label: initialLabel ?? suggestLabel(entryText) },
  });

  const burial = useAsyncAction(
    handleSubmit(async ({ label }) => {
      const content = { id: randomUUID(), label, entryId, photoMediaId: null };
      await buryItem(records, content, clock.getNow());
      navigation.goBack();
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
      <FormTextField
        control={control}
        name="label"
        label="Words for the stone"
        requiredMessage="Give it a few words first."
        multiline
        characterLimit={API_LIMITS.BuriedItemWrite.label.maxLength}
      />
    </Screen>
  );
}
