import type { ReactNode } from 'react';

import { ChipScroller } from '@/components/ChipScroller';
import { ChoiceChip } from '@/components/ChoiceChip';
import { API_ENUMS, type Emotion } from '@/services/api';
import { capitalizeText } from '@/utils/text';

interface TagFilterProps {
  selectedTag: Emotion | null;
  onChange: (tag: Emotion | null) => void;
}

export function TagFilter({ selectedTag, onChange }: TagFilterProps): ReactNode {
  return (
    <ChipScroller>
      {[null, ...API_ENUMS.Emotion].map((tag) => (
        <ChoiceChip
          key={tag ?? 'all'}
          role="radio"
          label={capitalizeText(tag ?? 'all')}
          isSelected={tag === selectedTag}
          onPress={() => onChange(tag)}
        />
      ))}
    </ChipScroller>
  );
}
