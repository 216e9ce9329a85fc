import type { ReactNode } from 'react';

import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ThemedText } from './ThemedText';

interface ActionCardProps {
  icon: IconName;
  title: string;
  description: string;
  /** Shortens a longer description with an ellipsis. */
  descriptionLineCount?: number;
  onPress: () => void;
}

/** A full-width button with an icon, a title and a description. */
export function ActionCard({
  icon,
  title,
  description,
  descriptionLineCount,
  onPress,
}: ActionCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row gap="sm">
        <IconBadge icon={icon} />
        <Column fill>
          <ThemedText variant="bodyStrong">{title}</ThemedText>
          <ThemedText variant="small" color="textSecondary" numberOfLines={descriptionLineCount}>
            {description}
          </ThemedText>
        </Column>
        <Icon name="chevron-right" size={18} color="textTertiary" />
      </Row>
    </Card>
  );
}
