import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';

export function FirstEntryCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card gap="sm">
      <Column gap="xxs">
        <ThemedText role="heading" variant="heading" align="center">
          Start with one true sentence.
        </ThemedText>
        <ThemedText variant="small" color="textSecondary" align="center">
          Your stone grows as you return.
        </ThemedText>
      </Column>
      <Button
        label="Write your first entry"
        icon="feather"
        onPress={() => navigation.navigate('EntryEditor', {})}
      />
    </Card>
  );
}
