import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

import { RestoreEntryButton } from './RestoreEntryButton';
import { useBuriedEntryIds } from './useBuriedItems';

interface EntryBurialButtonProps {
  entryId: string;
  /** Words that suggest danger get no gravestone below them. */
  isFlagged: boolean;
}

/** Entry detail's action: bury the entry, or bring it back when it is buried. */
export function EntryBurialButton({ entryId, isFlagged }: EntryBurialButtonProps): ReactNode {
  const navigation = useNavigation();
  const isBuried = useBuriedEntryIds().has(entryId);

  if (isBuried) return <RestoreEntryButton entryId={entryId} />;
  return (
    <Button
      label={isFlagged ? 'Put this entry away' : 'Bury at the tombstone'}
      icon={isFlagged ? undefined : 'tombstone'}
      variant={isFlagged ? 'text' : 'secondary'}
      onPress={() => navigation.navigate('Bury', { entryId })}
    />
  );
}
