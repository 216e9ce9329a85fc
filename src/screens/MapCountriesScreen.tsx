import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import { Divider } from '@/components/Divider';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { ThemedText } from '@/components/ThemedText';
import { searchCountries } from '@/data/countries';
import { CountryRow } from '@/features/map/CountryRow';
import { sortCountries } from '@/features/map/heartCounts';
import { formatCountryCount } from '@/features/map/labels';
import { useHeartMap } from '@/features/map/useHeartMap';
import { spacing } from '@/theme';

export function MapCountriesScreen(): ReactNode {
  const navigation = useNavigation();
  const countries = useHeartMap().data?.countries ?? [];
  const [searchText, setSearchText] = useState('');
  const matchingCodes = new Set(searchCountries(searchText));

  function showOnMap(selectedCountry: string): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map', params: { selectedCountry } }));
  }

  return (
    <Sheet layout="fill" title={`Hearts in ${formatCountryCount(countries.length)}`}>
      <TextField
        label="Find a country"
        labelPosition="hidden"
        placeholder="Find a country"
        icon="search"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        data={sortCountries(countries.filter(({ country }) => matchingCodes.has(country)))}
        renderItem={({ item }) => <CountryRow {...item} onSelect={showOnMap} />}
        keyExtractor={({ country }) => country}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <ThemedText color="textSecondary" align="center" style={{ padding: spacing.lg }}>
            No hearts there yet. Try another country.
          </ThemedText>
        }
        keyboardShouldPersistTaps="handled"
        // The default would keep the first rows above the visible area after a search is cleared.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </Sheet>
  );
}
