import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { playLightHaptic } from '@/animations/haptics';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipScroller } from '@/components/ChipScroller';
import { EmotionChoices } from '@/components/EmotionChoices';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useConfirm } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { DraftStatusLine } from '@/features/editor/DraftStatusLine';
import { DraftWriter } from '@/features/editor/DraftWriter';
import { EntryTextInput } from '@/features/editor/EntryTextInput';
import { openDraft } from '@/features/editor/openDraft';
import { useDraftAutosave } from '@/features/editor/useDraftAutosave';
import { DRAFTS, type EntryValues } from '@/features/journal/drafts';
import { saveEntry } from '@/features/journal/entries';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function EntryEditorScreen({ route }: StaticScreenProps<{ entryId?: string }>): ReactNode {
  const navigation = useNavigation();
  const userData = useUserData();
  const { clock } = useServices();
  const confirm = useConfirm();
  const [draft] = useState(() => openDraft(userData, route.params.entryId));
  const { control, getValues, handleSubmit } = useForm<EntryValues>({
    defaultValues: { text: draft.text, tags: draft.tags },
  });
  const [writer] = useState(() => new DraftWriter(userData.localData, clock, draft, getValues));
  useDraftAutosave(writer);

  const save = useAsyncAction(
    handleSubmit(async (values) => {
      const entryId = await writer.finishDraft(() =>
        saveEntry(userData, { ...draft, ...values }, clock.getNow()),
      );
      playLightHaptic();
      navigation.dispatch(StackActions.popTo('EntryDetail', { entryId }));
    }),
  );

  const discard = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: draft.isNewEntry ? 'These words won’t be kept.' : 'Your saved entry stays as it is.',
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writer.finishDraft(() => userData.localData.removeItem(DRAFTS, draft.entryId));
    navigation.goBack();
  });

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader title={draft.isNewEntry ? 'New entry' : 'Edit entry'} leading="close">
          <Button label="Save" isCompact onPress={save.run} />
        </ScreenHeader>
      }
    >
      <ConnectionBanner />
      <ErrorBanner error={save.error ?? discard.error} />
      {draft.isRestored && (
        <Banner
          icon="rotate-ccw"
          tone="success"
          message="We kept your draft."
          action={{ label: 'Discard', onPress: discard.run }}
        />
      )}
      <Card style={{ flex: 1 }}>
        <EntryTextInput control={control} />
        <DraftStatusLine writer={writer} />
      </Card>
      <Controller
        control={control}
        name="tags"
        render={({ field }) => (
          <ChipScroller>
            <EmotionChoices selected={field.value} onChange={field.onChange} />
          </ChipScroller>
        )}
      />
    </Screen>
  );
}
