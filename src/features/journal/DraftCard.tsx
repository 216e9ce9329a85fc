import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { describeAttachments } from '@/features/media/attachments';

import type { Draft } from './drafts';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const navigation = useNavigation();
  return (
    <ActionCard
      icon="edit-3"
      title="Continue your draft"
      description={draft.text.trim() || describeAttachments(draft.addedMedia ?? [])}
      descriptionLineCount={1}
      onPress={() => navigation.navigate('EntryEditor', { entryId: draft.entryId })}
    />
  );
}
