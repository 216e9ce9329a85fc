import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { createThemedStyles, radii, useTheme } from '@/theme';
import { capitalizeText, formatCount } from '@/utils/text';

import { rankEmotions } from './frequencies';
import { InsightCard } from './InsightCard';
import type { JournalData } from './periodData';

const TITLE = 'What you felt';
const LABEL_WIDTH_PT = 80;
const COUNT_WIDTH_PT = 24;

export function EmotionFrequencyCard({ data }: { data: JournalData }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { headline, frequencies } = rankEmotions(data);
  const maxCount = frequencies[0]?.count;

  if (maxCount === undefined) {
    return (
      <InsightCard
        title={TITLE}
        headline={headline}
        description="The feelings you name in entries and check-ins will gather here."
      />
    );
  }

  const summary = frequencies
    .map(({ label, count }) => `${capitalizeText(label)}, ${formatCount(count, 'time')}.`)
    .join(' ');
  return (
    <InsightCard title={TITLE} headline={headline}>
      <Column accessible role="img" aria-label={summary} gap="xs">
        {frequencies.map(({ label, count }) => (
          <Row key={label} gap="xs">
            <ThemedText variant="small" style={{ width: LABEL_WIDTH_PT * fontScale }}>
              {capitalizeText(label)}
            </ThemedText>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(count / maxCount) * 100}%`,
                    backgroundColor: colors.emotions[label],
                  },
                ]}
              />
            </View>
            <ThemedText
              variant="chip"
              color="textSecondary"
              align="right"
              style={{ minWidth: COUNT_WIDTH_PT * fontScale }}
            >
              {count}
            </ThemedText>
          </Row>
        ))}
      </Column>
    </InsightCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: 10, minWidth: 10, borderRadius: radii.pill },
}));
