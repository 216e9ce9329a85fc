import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useConfirm } from '@/contexts/DialogContext';
import { DRAFTS } from '@/features/journal/drafts';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import type { DraftEditor } from './DraftEditor';

export function RestoredDraftBanner({ editor }: { editor: DraftEditor }): ReactNode {
  const navigation = useNavigation();
  const { localData } = useUserData();
  const confirm = useConfirm();
  const { entryId, isNewEntry } = editor.draft;

  const discard = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: isNewEntry ? 'Nothing in it will be kept.' : 'Your saved entry stays as it is.',
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await editor.finishDraft(() => localData.removeItem(DRAFTS, entryId));
    navigation.goBack();
  });

  return (
    <>
      <ErrorBanner error={discard.error} />
      <Banner
        icon="rotate-ccw"
        tone="success"
        message="We kept your draft."
        action={{ label: 'Discard', onPress: discard.run }}
      />
    </>
  );
}
