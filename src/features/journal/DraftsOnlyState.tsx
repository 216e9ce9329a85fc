import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MessageState } from '@/components/MessageState';

import { DraftCard } from './DraftCard';
import type { Draft } from './drafts';

/** A journal that has drafts and no saved entry. */
export function DraftsOnlyState({ drafts }: { drafts: Draft[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      {drafts.map((draft) => (
        <DraftCard key={draft.entryId} draft={draft} />
      ))}
      <MessageState
        title="You’ve made a start."
        message={'Your words will wait here\nuntil you’re ready.'}
        action={{
          label: 'Keep writing',
          icon: 'feather',
          onPress: () => navigation.navigate('EntryEditor', { entryId: drafts[0]?.entryId }),
        }}
      />
    </>
  );
}
