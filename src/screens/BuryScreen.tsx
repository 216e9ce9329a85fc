import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useServices } from '@/contexts/ServicesContext';
import type { Attachment } from '@/features/media/attachments';
import { detectRisk } from '@/features/safety/detectRisk';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useRecord, useUserData } from '@/features/sync/UserDataContext';
import { BurialPhotoField } from '@/features/tombstone/BurialPhotoField';
import { BurialPreview } from '@/features/tombstone/BurialPreview';
import { buryItem } from '@/features/tombstone/buriedItems';
import { suggestLabel } from '@/features/tombstone/labels';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { API_LIMITS } from '@/services/api';
import { spacing } from '@/theme';
import { cleanText } from '@/utils/text';

export function BuryScreen({ route }: StaticScreenProps<{ entryId?: string }>): ReactNode {
  const { entryId = null } = route.params;
  const navigation = useNavigation();
  const { records } = useUserData();
  const { clock } = useServices();
  const checkRisk = useRiskCheck();
  const [itemId] = useState(() => randomUUID());
  const [photo, setPhoto] = useState<Attachment | null>(null);
  const entry = useRecord('entry', entryId ?? '')?.data;
  // The text of a flagged entry would read as the user's own epitaph.
  const suggestedLabel = entry && !entry.riskFlag ? suggestLabel(entry.text) : '';
  const { control, handleSubmit } = useForm({ defaultValues: { label: suggestedLabel } });
  const typedLabel = useWatch({ control, name: 'label' });

  useDiscardConfirmation(() => {
    const isStored = records.getRecord('buriedItem', itemId) !== undefined;
    const hasOwnWords = !['', suggestedLabel].includes(cleanText(typedLabel));
    return !isStored && (hasOwnWords || photo !== null);
  });

  const burial = useAsyncAction(
    handleSubmit(async ({ label }) => {
      await buryItem(records, { id: itemId, label, entryId, photo }, clock);
      // The Support sheet replaces the animation, and it must open after this navigation.
      const params = { burialItemId: detectRisk(label) ? undefined : itemId };
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tombstone', params }));
      checkRisk({ text: label, savedMessage: 'Your words are saved' });
    }),
  );

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title="Bury something" leading="close" />}
      contentStyle={{ gap: spacing.md, paddingTop: spacing.xs }}
      footer={
        <>
          <ErrorBanner error={burial.error} />
          <Button label="Bury it" onPress={burial.run} />
        </>
      }
    >
      <ThemedText role="heading" variant="title">
        {entryId ? 'Let this entry rest.' : 'What are you ready to put down?'}
      </ThemedText>
      <FormTextField
        control={control}
        name="label"
        label="Words for the stone"
        requiredMessage="Give it a few words first."
        placeholder="the last voicemail"
        multiline
        characterLimit={API_LIMITS.BuriedItemWrite.label.maxLength}
      />
      {entryId === null && <BurialPhotoField photo={photo} onChange={setPhoto} />}
      <BurialPreview
        label={typedLabel}
        photoMediaId={photo?.id ?? null}
        note={
          entryId
            ? 'It will leave your journal. You can read it or bring it back from your stone.'
            : 'Only you can see what rests here.'
        }
      />
    </Screen>
  );
}
