import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { ACTIVE_DAY_GAIN } from '@/features/strength/computeStrength';
import { useStrength } from '@/features/strength/useStrength';
import { BareStoneImage } from '@/features/tombstone/BareStoneImage';

import { FirstEntryCard } from './FirstEntryCard';

/** Home before the first active day: the bare stone and the two ways to begin. */
export function FirstVisitCards(): ReactNode {
  const navigation = useNavigation();
  const { value } = useStrength();

  return (
    <>
      <BareStoneImage />
      <FirstEntryCard />
      <Card>
        <Row gap="sm" wrap>
          <ThemedText variant="display" testID="strength-value">
            {value}
          </ThemedText>
          <Column style={{ flexGrow: 1 }}>
            <ThemedText variant="eyebrow">Your strength</ThemedText>
            <ThemedText variant="small" color="textSecondary">
              Each day adds {ACTIVE_DAY_GAIN}.
            </ThemedText>
          </Column>
          <Button
            label="Check in"
            icon="heart"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('CheckIn')}
            style={{ flexGrow: 1 }}
          />
        </Row>
      </Card>
    </>
  );
}
