import type { ReactNode } from 'react';

import { Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import type { ColorToken } from '@/theme';
import { formatNumber } from '@/utils/text';

interface CountRowProps {
  icon: IconName;
  color: ColorToken;
  label: string;
  count: number;
}

export function CountRow({ icon, color, label, count }: CountRowProps): ReactNode {
  return (
    <Row gap="xs" accessible>
      <Icon name={icon} size={15} color={color} />
      <ThemedText variant="small" fill>
        {label}
      </ThemedText>
      <ThemedText variant="label" color={color}>
        {formatNumber(count)}
      </ThemedText>
    </Row>
  );
}
