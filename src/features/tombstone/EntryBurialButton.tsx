import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

import { RestoreEntryButton } from './RestoreEntryButton';
import { useBuriedEntryIds } from './useBuriedItems';

/** Entry detail's action: bury the entry, or bring it back when it is buried. */
export function EntryBurialButton({ entryId }: { entryId: string }): ReactNode {
  const navigation = useNavigation();
  const isBuried = useBuriedEntryIds().has(entryId);

  if (isBuried) return <RestoreEntryButton entryId={entryId} />;
  return (
    <Button
      label="Bury at the tombstone"
      icon="tombstone"
      variant="secondary"
      onPress={() => navigation.navigate('Bury', { entryId })}
    />
  );
}
