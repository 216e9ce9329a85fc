import type { ReactNode } from 'react';

import { FeatureList, type FeatureListItem } from '@/components/FeatureList';
import { ThemedText } from '@/components/ThemedText';

const RULES: FeatureListItem[] = [
  {
    icon: 'heart',
    title: 'Be kind',
    description: 'Anger and swearing are fine. Hate, threats and bullying are not.',
  },
  {
    icon: 'eye-off',
    title: 'Keep everyone private',
    description: 'No full names, contact details or links. Not theirs, and not yours.',
  },
  {
    icon: 'shield',
    title: 'Keep it safe to read',
    description: 'Nothing sexual, nothing for sale, and nothing that encourages harm.',
  },
];

export function CommunityRules(): ReactNode {
  return (
    <>
      <FeatureList items={RULES} />
      <ThemedText variant="small" color="textSecondary" align="center">
        Anyone can report a story. Moderators hide those that break the rules, and can stop their
        authors from sharing.
      </ThemedText>
    </>
  );
}
