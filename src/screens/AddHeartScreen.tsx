import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { CountrySearch } from '@/components/CountrySearch';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Sheet } from '@/components/Sheet';
import { ThemedText } from '@/components/ThemedText';
import { MAP_PRIVACY_MESSAGE } from '@/features/map/labels';
import { useHeartMutation } from '@/features/map/useHeartMutation';

export function AddHeartScreen(): ReactNode {
  const navigation = useNavigation();
  const [country, setCountry] = useState<string | null>(null);
  const mutation = useHeartMutation();

  return (
    <Sheet
      title="Where is your heart?"
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            label="Add my heart"
            icon="heart"
            isDisabled={country === null}
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate(country, { onSuccess: () => navigation.goBack() })}
          />
        </>
      }
    >
      <ThemedText color="textSecondary" align="center">
        {MAP_PRIVACY_MESSAGE}
      </ThemedText>
      <CountrySearch selectedCode={country} onSelect={setCountry} />
    </Sheet>
  );
}
