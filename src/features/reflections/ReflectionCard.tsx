import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { EmotionChips } from '@/components/EmotionChips';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ThemedText } from '@/components/ThemedText';
import type { RecordData } from '@/features/sync/records';
import type { ReflectionQuote } from '@/services/api';
import { spacing, useTheme } from '@/theme';

import { FindingRow } from './FindingRow';
import { FINDING_GROUPS, type FindingLabel } from './findings';

export interface QuoteSelection {
  selectedQuote: ReflectionQuote | null;
  onSelectQuote: (quote: ReflectionQuote | null) => void;
}

interface ReflectionCardProps extends QuoteSelection {
  reflection: RecordData<'reflection'>;
  sourceText: string;
  isOutOfDate: boolean;
}

function CardSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <ThemedText role="heading" variant="eyebrow">
        {title}
      </ThemedText>
      {children}
    </Column>
  );
}

export function ReflectionCard({
  reflection,
  sourceText,
  isOutOfDate,
  selectedQuote,
  onSelectQuote,
}: ReflectionCardProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const groups = FINDING_GROUPS.map((group) => {
    const labels: FindingLabel[] = reflection[group.field];
    return { ...group, quotes: reflection.quotes.filter(({ label }) => labels.includes(label)) };
  }).filter(({ quotes }) => quotes.length > 0);

  return (
    <Card isTinted gap="sm" testID="reflection" style={styles.card}>
      <Row gap="xs" wrap>
        <Icon name="reflection" size={18} color="primary" />
        <ThemedText role="heading" variant="eyebrow" color="primary" style={styles.title}>
          Your reflection
        </ThemedText>
        {isOutOfDate && <Chip label="Out of date" tint={colors.highlight} />}
      </Row>
      <ThemedText variant="heading" selectable>
        {reflection.summary}
      </ThemedText>
      <EmotionChips emotions={reflection.emotions} />
      <Divider />
      {groups.map(({ title, color, quotes }) => (
        <CardSection key={title} title={title}>
          {quotes.map((quote) => {
            const isExpanded = quote.label === selectedQuote?.label;
            return (
              <FindingRow
                key={quote.label}
                quote={quote}
                sourceText={sourceText}
                tint={colors[color]}
                isExpanded={isExpanded}
                onPress={() => onSelectQuote(isExpanded ? null : quote)}
              />
            );
          })}
        </CardSection>
      ))}
      <CardSection title="One small step">
        <ThemedText selectable>{reflection.nextStep}</ThemedText>
      </CardSection>
      <Column>
        <Divider />
        <Row>
          <ThemedText variant="caption" color="textTertiary" fill>
            Written by AI from your words. Not therapy.
          </ThemedText>
          <IconButton
            icon="flag"
            variant="plain"
            color="textTertiary"
            accessibilityLabel="Report this reflection"
            onPress={() => navigation.navigate('ReportReflection', { reflectionId: reflection.id })}
            style={styles.reportButton}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xxs },
  title: { flexGrow: 1 },
  section: { marginBottom: spacing.xs },
  reportButton: { marginRight: -spacing.sm },
});
