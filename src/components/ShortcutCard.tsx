import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
}

/** A small card that opens a screen. Cards in one `Row` share its width equally. */
export function ShortcutCard({ icon, title, description, onPress }: ShortcutCardProps): ReactNode {
  return (
    <Card gap="xxs" onPress={onPress} style={styles.card}>
      <Icon name={icon} color="primary" />
      <Column>
        <ThemedText variant="label">{title}</ThemedText>
        <ThemedText variant="caption" color="textTertiary">
          {description}
        </ThemedText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, alignSelf: 'stretch', padding: 13 } });
