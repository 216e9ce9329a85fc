import { getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { getCountryName, isCountryCode, searchCountries } from '@/data/countries';

import { Column } from './Flex';
import { ListGroup } from './ListGroup';
import { RadioRow } from './ListRow';
import { TextField } from './TextField';
import { ThemedText } from './ThemedText';

const MAX_RESULT_COUNT = 4;
const COMMON_COUNTRY_CODES = ['US', 'GB', 'IN', 'CA'];

interface CountrySearchProps {
  selectedCode: string | null;
  onSelect: (countryCode: string) => void;
}

/** A search field over its best matches. Before a search it suggests the phone's region. */
export function CountrySearch({ selectedCode, onSelect }: CountrySearchProps): ReactNode {
  const [query, setQuery] = useState('');
  const [suggestedCodes] = useState(() =>
    [...new Set([selectedCode, getLocales()[0].regionCode, ...COMMON_COUNTRY_CODES])].filter(
      isCountryCode,
    ),
  );
  const hasQuery = query.trim() !== '';
  const countryCodes = hasQuery ? searchCountries(query) : suggestedCodes;

  return (
    <Column gap="sm">
      <TextField
        label="Search countries"
        labelPosition="hidden"
        placeholder="Search countries"
        icon="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {countryCodes.length === 0 ? (
        <ThemedText color="textSecondary" align="center">
          No country by that name. Try its English name.
        </ThemedText>
      ) : (
        <ListGroup>
          {countryCodes.slice(0, MAX_RESULT_COUNT).map((countryCode) => (
            <RadioRow
              key={countryCode}
              label={getCountryName(countryCode)}
              isSelected={countryCode === selectedCode}
              onPress={() => {
                Keyboard.dismiss();
                onSelect(countryCode);
              }}
            />
          ))}
        </ListGroup>
      )}
      {hasQuery && countryCodes.length > MAX_RESULT_COUNT && (
        <ThemedText variant="small" color="textSecondary" align="center">
          Keep typing to see more.
        </ThemedText>
      )}
    </Column>
  );
}
