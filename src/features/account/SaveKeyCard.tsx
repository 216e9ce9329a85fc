import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { useRecords } from '@/features/sync/UserDataContext';

import { useIsKeySaved } from './SessionContext';

const MIN_ENTRY_COUNT = 3;

/** Suggests saving the recovery key, from the first few entries until it is saved. */
export function SaveKeyCard(): ReactNode {
  const navigation = useNavigation();
  const entryCount = useRecords('entry').size;
  const isKeySaved = useIsKeySaved();
  if (isKeySaved || entryCount < MIN_ENTRY_COUNT) return null;

  return (
    <ActionCard
      icon="key"
      title="Save your recovery key"
      description="It brings your journal back if you lose this phone."
      onPress={() => navigation.navigate('RecoveryKey')}
    />
  );
}
