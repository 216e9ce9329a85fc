import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CountrySearch } from '@/components/CountrySearch';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

type CountryScreenProps = StaticScreenProps<{ selectedCode: string | null }>;

/** Separate from the Profile screen, so that the search results stay above the keyboard. */
export function CountryScreen({ route }: CountryScreenProps): ReactNode {
  const navigation = useNavigation();
  const { selectedCode } = route.params;

  function selectCountry(country: string | null): void {
    navigation.dispatch(StackActions.popTo('Profile', { country }));
  }

  return (
    <Screen layout="form" header={<ScreenHeader title="Your country" />}>
      <CountrySearch selectedCode={selectedCode} onSelect={selectCountry} />
      {selectedCode && (
        <Button label="Remove my country" variant="secondary" onPress={() => selectCountry(null)} />
      )}
    </Screen>
  );
}
