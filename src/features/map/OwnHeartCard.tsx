import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonCard } from '@/components/ButtonCard';
import { getCountryName } from '@/data/countries';
import { useProfile } from '@/features/account/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';

import { useHeartMutation } from './useHeartMutation';

export function OwnHeartCard({ hasHeart }: { hasHeart: boolean }): ReactNode {
  const navigation = useNavigation();
  const { country } = useProfile();
  const mutation = useHeartMutation();
  const showErrorToast = useErrorToast();

  function toggleHeart(): void {
    if (!hasHeart && country === null) navigation.navigate('AddHeart');
    else mutation.mutate(hasHeart ? null : country, { onError: (error) => showErrorToast(error) });
  }

  return (
    <ButtonCard
      title={hasHeart ? 'Your heart is on the map' : 'Add your heart'}
      description={
        !hasHeart && country
          ? `Only your country is shown: ${getCountryName(country)}.`
          : 'Only your country is shown.'
      }
      isTinted={!hasHeart}
    >
      <Button
        label={hasHeart ? 'Remove' : 'Add'}
        accessibilityLabel={hasHeart ? 'Remove your heart' : 'Add your heart'}
        variant={hasHeart ? 'secondary' : 'primary'}
        isCompact
        isLoading={mutation.isPending}
        onPress={toggleHeart}
      />
    </ButtonCard>
  );
}
