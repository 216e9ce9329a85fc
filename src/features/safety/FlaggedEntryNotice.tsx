import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ThemedText } from '@/components/ThemedText';
import type { RecordData } from '@/features/sync/records';
import { useCollection } from '@/features/sync/UserDataContext';

import { detectRisk } from './detectRisk';
import { RISK_FLAGS } from './riskFlags';

export function FlaggedEntryNotice({ entry }: { entry: RecordData<'entry'> }): ReactNode {
  const navigation = useNavigation();
  const flag = useCollection(RISK_FLAGS).get(entry.id);
  if (!entry.riskFlag) return null;

  function openSupport(): void {
    // An entry that another phone flagged has no stored category here.
    const category = flag?.category ?? detectRisk(entry.text) ?? undefined;
    navigation.navigate('Support', { category });
  }

  return (
    <Card onPress={openSupport}>
      <Row gap="sm">
        <IconBadge icon="life-buoy" />
        <Column fill>
          <ThemedText variant="bodyStrong">This one sounds heavy.</ThemedText>
          <ThemedText variant="small" color="textSecondary">
            Find someone to talk to.
          </ThemedText>
        </Column>
        <Icon name="chevron-right" color="textTertiary" />
      </Row>
    </Card>
  );
}
