import type { ReactNode } from 'react';

import { useIsNarrowWindow } from '@/hooks/useWindowLayout';

import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ThemedText } from './ThemedText';

export interface FeatureListItem {
  icon: IconName;
  title: string;
  description: string;
}

export function FeatureList({ items }: { items: readonly FeatureListItem[] }): ReactNode {
  const isNarrow = useIsNarrowWindow();
  return (
    <Card gap={isNarrow ? 'sm' : 'md'}>
      {items.map(({ icon, title, description }) => (
        <Row key={title} gap="sm">
          {isNarrow ? <Icon name={icon} color="primary" /> : <IconBadge icon={icon} />}
          <Column fill>
            <ThemedText variant="bodyStrong">{title}</ThemedText>
            <ThemedText variant="small" color="textSecondary">
              {description}
            </ThemedText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
