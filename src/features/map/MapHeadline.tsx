import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import type { HeartMap } from '@/services/api';
import { typography } from '@/theme';
import { formatNumber } from '@/utils/text';

// The height with a total, so that the map stays in place when the total loads.
const HEADLINE_HEIGHT_PT = typography.title.lineHeight + typography.display.lineHeight;

function getWording({ total, ownCountry }: HeartMap): { prefix: string; suffix: string } {
  if (ownCountry) return { prefix: 'You are one of', suffix: 'today.' };
  return { prefix: 'The map holds', suffix: total === 1 ? 'heart.' : 'hearts.' };
}

function getTitleWithoutTotal(heartMap: HeartMap | undefined): string {
  if (!heartMap) return 'Hearts around\nthe world.';
  return heartMap.ownCountry
    ? 'Yours is the first\nheart here.'
    : 'Yours can be the\nfirst heart here.';
}

/** Shows the total once the map has a heart other than the user's own. */
export function MapHeadline({ heartMap }: { heartMap: HeartMap | undefined }): ReactNode {
  if (!heartMap || heartMap.total <= (heartMap.ownCountry ? 1 : 0)) {
    return (
      <ThemedText
        role="heading"
        variant="title"
        align="center"
        style={{ minHeight: HEADLINE_HEIGHT_PT }}
      >
        {getTitleWithoutTotal(heartMap)}
      </ThemedText>
    );
  }

  const { prefix, suffix } = getWording(heartMap);
  const total = formatNumber(heartMap.total);
  return (
    <Column accessible role="heading" aria-label={`${prefix} ${total} ${suffix}`}>
      <ThemedText variant="title" align="center">
        {prefix}
      </ThemedText>
      <Row gap="xs" align="baseline" justify="center" wrap>
        <ThemedText variant="display" color="primary">
          {total}
        </ThemedText>
        <ThemedText variant="title">{suffix}</ThemedText>
      </Row>
    </Column>
  );
}
