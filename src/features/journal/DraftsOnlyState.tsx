import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MessageState } from '@/components/MessageState';
import { RestorePendingCard } from '@/features/account/RestorePendingCard';
import { useIsRestorePending } from '@/features/sync/useIsRestorePending';

import { DraftCard } from './DraftCard';
import type { Draft } from './drafts';

/** A journal that has drafts and no saved entry. */
export function DraftsOnlyState({ drafts }: { drafts: Draft[] }): ReactNode {
  const navigation = useNavigation();
  const isRestorePending = useIsRestorePending();
  return (
    <>
      {drafts.map((draft) => (
        <DraftCard key={draft.entryId} draft={draft} />
      ))}
      {isRestorePending ? (
        <RestorePendingCard />
      ) : (
        <MessageState
          title="You’ve made a start."
          message={'Your words will wait here\nuntil you’re ready.'}
          action={{
            label: 'Keep writing',
            icon: 'feather',
            onPress: () => navigation.navigate('EntryEditor', { entryId: drafts[0]?.entryId }),
          }}
        />
      )}
    </>
  );
}
