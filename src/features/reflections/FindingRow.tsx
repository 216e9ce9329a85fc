import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { playSelectionHaptic } from '@/animations/haptics';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Flex';
import { HighlightedText } from '@/components/HighlightedText';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { buildExcerpt } from '@/features/journal/buildExcerpt';
import type { ReflectionQuote } from '@/services/api';
import { spacing } from '@/theme';
import { capitalizeText } from '@/utils/text';

import { FINDING_EXPLANATIONS } from './findings';
import { QuoteText } from './QuoteText';

interface FindingRowProps {
  quote: ReflectionQuote;
  sourceText: string;
  tint: string;
  isExpanded: boolean;
  onPress: () => void;
}

export function FindingRow({
  quote,
  sourceText,
  tint,
  isExpanded,
  onPress,
}: FindingRowProps): ReactNode {
  // The entry's text is often scrolled out of view, so an expanded row repeats the passage.
  const isPassageShown = isExpanded && sourceText.includes(quote.text);
  return (
    <PressableScale
      aria-expanded={isExpanded}
      pressedScale={0.98}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.row}
    >
      <Row justify="space-between" gap="xs" wrap>
        <Chip label={capitalizeText(quote.label)} tint={tint} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textTertiary" />
      </Row>
      {isPassageShown ? (
        <HighlightedText
          {...buildExcerpt(sourceText, quote.text)}
          variant="quote"
          color="textSecondary"
          numberOfLines={5}
        />
      ) : (
        <QuoteText text={quote.text} />
      )}
      {isExpanded && (
        <Entrance style={[styles.explanation, { borderColor: tint }]}>
          <ThemedText variant="small">{FINDING_EXPLANATIONS[quote.label]}</ThemedText>
        </Entrance>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  explanation: { marginVertical: spacing.xxs, paddingLeft: spacing.sm, borderLeftWidth: 2 },
});
