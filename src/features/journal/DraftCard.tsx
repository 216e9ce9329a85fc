import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ThemedText } from '@/components/ThemedText';

import type { Draft } from './drafts';

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('EntryEditor', { entryId: draft.entryId })}>
      <Row gap="sm">
        <IconBadge icon="edit-3" />
        <Column fill>
          <ThemedText variant="bodyStrong">Continue your draft</ThemedText>
          <ThemedText variant="small" color="textSecondary" numberOfLines={1}>
            {draft.text.trim()}
          </ThemedText>
        </Column>
        <Icon name="chevron-right" size={18} color="textTertiary" />
      </Row>
    </Card>
  );
}
