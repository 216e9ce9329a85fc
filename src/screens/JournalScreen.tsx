import type { ReactNode } from 'react';

import { DRAFTS } from '@/features/journal/drafts';
import { JournalView } from '@/features/journal/JournalView';
import { useJournalEntries } from '@/features/journal/useJournalEntries';
import { useCollection } from '@/features/sync/UserDataContext';
import { useDeferredWhileHidden } from '@/hooks/useDeferredWhileHidden';

/** Only this component renders at once on a save. A hidden `JournalView` follows later. */
export function JournalScreen(): ReactNode {
  const entries = useDeferredWhileHidden(useJournalEntries());
  const drafts = useDeferredWhileHidden(useCollection(DRAFTS));
  return <JournalView entries={entries} drafts={drafts} />;
}
