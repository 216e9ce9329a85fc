import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { sizes } from '@/theme';

interface JournalHeaderProps {
  query: string;
  onQueryChange: (query: string) => void;
}

/** The Journal's title and actions, which the search field replaces while it is open. */
export function JournalHeader({ query, onQueryChange }: JournalHeaderProps): ReactNode {
  const navigation = useNavigation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch(): void {
    setIsSearchOpen(false);
    onQueryChange('');
  }

  if (!isSearchOpen) {
    return (
      <ScreenHeader title="Journal" leading="none">
        <IconButton
          icon="search"
          accessibilityLabel="Search"
          onPress={() => setIsSearchOpen(true)}
        />
        <IconButton
          icon="calendar"
          accessibilityLabel="Calendar"
          onPress={() => navigation.navigate('Calendar')}
        />
      </ScreenHeader>
    );
  }
  return (
    <Row gap="xs">
      <Column fill>
        <TextField
          label="Search your journal"
          labelPosition="hidden"
          placeholder="Search your journal"
          icon="search"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onQueryChange}
          style={styles.input}
        />
      </Column>
      <IconButton icon="x" accessibilityLabel="Close search" onPress={closeSearch} />
    </Row>
  );
}

// The input overlaps its frame's borders, so the field is as high as the title row that it replaces.
const styles = StyleSheet.create({ input: { minHeight: sizes.touchTarget, marginVertical: -1 } });
