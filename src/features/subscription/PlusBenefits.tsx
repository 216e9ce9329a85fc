import type { ReactNode } from 'react';

import { FeatureList, type FeatureListItem } from '@/components/FeatureList';

const BENEFITS: FeatureListItem[] = [
  {
    icon: 'reflection',
    title: 'A reflection on any entry',
    description: 'From your words, up to 20 a day.',
  },
  {
    icon: 'shield',
    title: 'See how you protect yourself',
    description: 'Overthinking, numbing and more.',
  },
  {
    icon: 'trending-up',
    title: 'Watch things change',
    description: 'Patterns over 7, 30 and 90 days.',
  },
];

export function PlusBenefits(): ReactNode {
  return <FeatureList items={BENEFITS} />;
}
