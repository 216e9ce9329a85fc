import type { ReactNode } from 'react';

import type { Emotion } from '@/services/api';
import { useTheme } from '@/theme';
import { capitalizeText } from '@/utils/text';

import { Chip } from './Chip';
import { Row } from './Flex';

export function EmotionChips({ emotions }: { emotions: readonly Emotion[] }): ReactNode {
  const { colors } = useTheme();
  if (emotions.length === 0) return null;
  return (
    <Row wrap style={{ gap: 6 }}>
      {emotions.map((emotion) => (
        <Chip key={emotion} label={capitalizeText(emotion)} tint={colors.emotions[emotion]} />
      ))}
    </Row>
  );
}
