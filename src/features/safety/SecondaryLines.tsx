import { type ReactNode, useState } from 'react';

import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import type { SupportLine } from '@/data/crisisLines';
import { spacing } from '@/theme';

import { SupportLineDetails } from './SupportLineDetails';

/** Starts collapsed, so that the sheet offers one number first. */
export function SecondaryLines({
  title,
  lines,
}: {
  title: string;
  lines: SupportLine[];
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (lines.length === 0) return null;

  if (!isExpanded) {
    return (
      <Card
        accessibilityLabel={title}
        onPress={() => setIsExpanded(true)}
        style={{ paddingVertical: spacing.sm }}
      >
        <Row gap="xs">
          <ThemedText variant="label" fill>
            {title}
          </ThemedText>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </Row>
      </Card>
    );
  }
  return (
    <Card gap="sm">
      <ThemedText variant="eyebrow">{title}</ThemedText>
      {lines.map((line) => (
        <SupportLineDetails key={line.name} line={line} />
      ))}
    </Card>
  );
}
