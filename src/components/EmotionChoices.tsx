import type { ReactNode } from 'react';

import { API_ENUMS, type Emotion } from '@/services/api';
import { useTheme } from '@/theme';
import { capitalizeText } from '@/utils/text';

import { ChoiceChip } from './ChoiceChip';

interface EmotionChoicesProps {
  selected: readonly Emotion[];
  onChange: (selected: Emotion[]) => void;
}

/** One toggle for each emotion. The parent lays them out. */
export function EmotionChoices({ selected, onChange }: EmotionChoicesProps): ReactNode {
  const { colors } = useTheme();
  return API_ENUMS.Emotion.map((emotion) => {
    const isSelected = selected.includes(emotion);
    return (
      <ChoiceChip
        key={emotion}
        label={capitalizeText(emotion)}
        tint={colors.emotions[emotion]}
        isSelected={isSelected}
        onPress={() =>
          onChange(isSelected ? selected.filter((tag) => tag !== emotion) : [...selected, emotion])
        }
      />
    );
  });
}
