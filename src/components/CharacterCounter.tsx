import type { ReactNode } from 'react';

import { countCodePoints, formatNumber } from '@/utils/text';

import { ThemedText } from './ThemedText';

const VISIBLE_FROM_RATIO = 0.8;

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

/**
 * Appears near `maxLength`. Inputs never use the native `maxLength`, which counts UTF-16 units and
 * silently truncates a paste.
 */
export function CharacterCounter({ text, maxLength }: CharacterCounterProps): ReactNode {
  const length = countCodePoints(text);
  if (length < maxLength * VISIBLE_FROM_RATIO) return null;
  return (
    <ThemedText variant="caption" color={length > maxLength ? 'danger' : 'highlight'} align="right">
      {formatNumber(length)} of {formatNumber(maxLength)}
    </ThemedText>
  );
}
