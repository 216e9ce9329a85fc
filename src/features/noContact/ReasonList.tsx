import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import { spacing } from '@/theme';

import { getRoseVariant } from './roseVariants';

export function ReasonList({ reasons }: { reasons: readonly string[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <Entrance style={styles.list}>
      <Column gap="xs" style={styles.introduction}>
        <ThemedText role="heading" variant="title">
          In your own words.
        </ThemedText>
        <ThemedText color="textSecondary">
          You wrote these for a moment like this one. Read them slowly.
        </ThemedText>
      </Column>
      {reasons.map((reason, index) => (
        <Card
          key={reason}
          accessibilityLabel={`${reason} Edit`}
          onPress={() => navigation.navigate('ReasonEditor', { reason })}
        >
          <Row gap="sm">
            <RoseArt variant={getRoseVariant(index)} size={34} />
            <ThemedText variant="quote" fill>
              {reason}
            </ThemedText>
            <Icon name="edit-2" size={14} color="textTertiary" />
          </Row>
        </Card>
      ))}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  introduction: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
