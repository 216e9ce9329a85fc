import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { TombstoneStage } from '@/features/strength/computeStrength';
import { createThemedStyles, fontFamilies } from '@/theme';

import { INSCRIPTION_AREAS, STONE_CENTER_X } from './geometry';
import {
  INSCRIPTION_FONT_SIZE,
  INSCRIPTION_GAP,
  INSCRIPTION_LINE_HEIGHT,
  layOutInscriptions,
} from './layOutInscriptions';

export interface InscriptionsProps {
  stage: TombstoneStage;
  /** Newest first. */
  labels: readonly string[];
}

/** Part of the picture. The list below repeats each label in scalable text for screen readers. */
export function Inscriptions({ stage, labels }: InscriptionsProps): ReactNode {
  const styles = useStyles();
  const area = INSCRIPTION_AREAS[stage];
  // The first stone has no heart for the text to start under.
  const justifyContent = stage === 1 ? 'center' : 'flex-start';
  return (
    <View
      testID="inscriptions"
      style={[styles.area, area, { left: STONE_CENTER_X - area.width / 2, justifyContent }]}
    >
      {layOutInscriptions(labels, area).map(({ text, lineCount }, index) => (
        <Text key={index} numberOfLines={lineCount} allowFontScaling={false} style={styles.text}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { position: 'absolute', gap: INSCRIPTION_GAP },
  text: {
    fontFamily: fontFamilies.serifItalic,
    fontSize: INSCRIPTION_FONT_SIZE,
    lineHeight: INSCRIPTION_LINE_HEIGHT,
    textAlign: 'center',
    color: colors.engraving,
    textShadowColor: colors.engravingEdge,
    textShadowOffset: { width: 0, height: 0.75 },
    textShadowRadius: 0.5,
  },
}));
