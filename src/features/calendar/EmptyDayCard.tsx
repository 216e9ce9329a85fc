import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';

export function EmptyDayCard({ isToday }: { isToday: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card gap="sm">
      <Row gap="sm">
        <RoseArt variant="cream" size={44} />
        <ThemedText color="textSecondary" fill>
          {isToday
            ? 'A check-in gives today its color.'
            : 'Nothing here from this day. You still got through it.'}
        </ThemedText>
      </Row>
      {isToday && (
        <Button label="Check in" icon="heart" onPress={() => navigation.navigate('CheckIn')} />
      )}
    </Card>
  );
}
