import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { QuoteText } from '@/features/reflections/QuoteText';
import type { Defense } from '@/services/api';
import { useTheme } from '@/theme';
import { capitalizeText, formatCount } from '@/utils/text';

import { listOccurrences, rankDefenses } from './frequencies';
import { InsightCard } from './InsightCard';
import { type JournalData, listReflectedEntries } from './periodData';

const MAX_DEFENSE_COUNT = 3;

interface TopDefensesCardProps {
  data: JournalData;
  onOpenDefense: (defense: Defense) => void;
}

export function TopDefensesCard({ data, onOpenDefense }: TopDefensesCardProps): ReactNode {
  const { colors } = useTheme();
  const reflectedEntries = listReflectedEntries(data);
  const { headline, frequencies } = rankDefenses(reflectedEntries);
  const description =
    reflectedEntries.length === 0
      ? 'Ask for a reflection on a few entries to see what returns.'
      : `From ${formatCount(reflectedEntries.length, 'reflection')} written by AI.`;

  return (
    <InsightCard title="How you protect yourself" headline={headline} description={description}>
      {frequencies.slice(0, MAX_DEFENSE_COUNT).map(({ label, count }, index) => {
        const [newestOccurrence] = listOccurrences(reflectedEntries, label);
        return (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <PressableScale
              pressedScale={0.98}
              onPress={() => onOpenDefense(label)}
              style={styles.row}
            >
              <Row justify="space-between" gap="xs" wrap>
                <Chip label={capitalizeText(label)} tint={colors.defense} />
                <Row gap="xxs">
                  <ThemedText variant="caption" color="textTertiary">
                    {formatCount(count, 'entry', 'entries')}
                  </ThemedText>
                  <Icon name="chevron-right" size={16} color="textTertiary" />
                </Row>
              </Row>
              {newestOccurrence && <QuoteText text={newestOccurrence.quoteText} />}
            </PressableScale>
          </Fragment>
        );
      })}
    </InsightCard>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, paddingVertical: 2 } });
