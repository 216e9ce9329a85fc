import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ThemedText } from '@/components/ThemedText';

export interface ReflectionMessage {
  icon: IconName;
  title: string;
  message: string;
}

interface ReflectionMessageCardProps extends ReflectionMessage {
  children: ReactNode;
}

/** The layout of every state in which an entry has no current reflection. */
export function ReflectionMessageCard({
  icon,
  title,
  message,
  children,
}: ReflectionMessageCardProps): ReactNode {
  return (
    <Card isTinted gap="md">
      <Column align="center" gap="xs">
        <IconBadge icon={icon} />
        <ThemedText role="heading" variant="heading" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      </Column>
      {children}
    </Card>
  );
}
