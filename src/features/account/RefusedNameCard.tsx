import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { ignoreError } from '@/utils/ignoreError';

import { useIsNameRefused, useSession } from './SessionContext';

/** Says that the server refused a display name that could not be checked when it was saved. */
export function RefusedNameCard(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const isNameRefused = useIsNameRefused();
  if (!isNameRefused) return null;

  function openProfile(): void {
    navigation.navigate('Profile');
    // After a failed write the card only stays visible.
    session.dismissNameRefusal().catch(ignoreError);
  }

  return (
    <ActionCard
      icon="user"
      title="Try another name"
      description="We couldn’t save that one."
      onPress={openProfile}
    />
  );
}
