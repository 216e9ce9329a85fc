import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';

interface InsightCardProps {
  title: string;
  headline: string;
  description?: string;
  children?: ReactNode;
}

export function InsightCard({
  title,
  headline,
  description,
  children,
}: InsightCardProps): ReactNode {
  return (
    <Card gap="xs">
      <ThemedText role="heading" variant="eyebrow">
        {title}
      </ThemedText>
      <Column gap="xxs">
        <ThemedText variant="heading">{headline}</ThemedText>
        {description && (
          <ThemedText variant="small" color="textSecondary">
            {description}
          </ThemedText>
        )}
      </Column>
      {children}
    </Card>
  );
}
