import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';

// With less width than this for the title, the accessory wraps to its own row.
const MIN_TITLE_WIDTH_PT = 140;

interface SupportLineHeadingProps {
  title: string;
  detail?: string;
  accessory?: ReactNode;
}

export function SupportLineHeading({
  title,
  detail,
  accessory,
}: SupportLineHeadingProps): ReactNode {
  return (
    <Row wrap gap="xs">
      <Column style={{ flexGrow: 1, flexBasis: MIN_TITLE_WIDTH_PT }}>
        <ThemedText variant="bodyStrong">{title}</ThemedText>
        {detail && (
          <ThemedText variant="small" color="textSecondary">
            {detail}
          </ThemedText>
        )}
      </Column>
      {accessory}
    </Row>
  );
}
