import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AreaChart } from '@/components/AreaChart';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { useRecords } from '@/features/sync/UserDataContext';
import { useToday } from '@/hooks/useClock';
import { spacing, useTheme } from '@/theme';

import { computeStrength, computeStrengthHistory, MAX_STRENGTH } from './computeStrength';
import { useActiveDates } from './useStrength';

const GRAPH_DAY_COUNT = 30;
const WEEK_DAY_COUNT = 7;
// The graph's top follows the score, so that the first days show a visible rise.
const MIN_GRAPH_CEILING = 12;

export function StrengthCard({ hasEntries }: { hasEntries: boolean }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const today = useToday();
  const activeDates = useActiveDates();
  const checkIns = useRecords('checkIn');

  const hasCheckedIn = [...checkIns.values()].some(({ data }) => data.localDate === today);
  const { value, streakDays } = computeStrength(activeDates, today);
  const history = computeStrengthHistory(activeDates, today, GRAPH_DAY_COUNT);
  const weeklyGain = value - (history.at(-1 - WEEK_DAY_COUNT) ?? 0);
  const ceiling = Math.max(MIN_GRAPH_CEILING, ...history);

  return (
    <Card gap="xxs">
      <Row justify="space-between" wrap gap="xs">
        <ThemedText variant="eyebrow">Your strength</ThemedText>
        {streakDays > 1 && (
          <Chip icon="sun" label={`${streakDays} days in a row`} tint={colors.highlight} />
        )}
      </Row>
      <Row align="baseline" gap="xs" wrap>
        <ThemedText variant="display" testID="strength-value">
          {value}
        </ThemedText>
        <ThemedText variant="small" color="textSecondary" style={styles.grow}>
          of {MAX_STRENGTH}
        </ThemedText>
        {weeklyGain > 0 && (
          <ThemedText variant="small" color="success">
            +{weeklyGain} this week
          </ThemedText>
        )}
      </Row>
      <AreaChart
        points={history.map((score, index) => ({
          x: index / (GRAPH_DAY_COUNT - 1),
          y: score / ceiling,
        }))}
        tint={colors.primary}
        height={72}
        axisLabels={['30 days ago', 'Today']}
        accessibilityLabel={`Your strength over 30 days, from ${history[0] ?? 0} to ${value}`}
      />
      <Row gap="xs" wrap style={styles.actions}>
        <Button
          label={hasCheckedIn ? 'Checked in' : 'Check in'}
          accessibilityLabel={hasCheckedIn ? 'Checked in. Check in again' : 'Check in'}
          icon={hasCheckedIn ? 'check' : 'heart'}
          variant={hasCheckedIn ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('CheckIn')}
          style={styles.action}
        />
        <Button
          label="Write"
          icon="feather"
          // Without entries, the card below this one has the primary action.
          variant={hasCheckedIn && hasEntries ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('EntryEditor', {})}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '40%', paddingHorizontal: spacing.xs },
  grow: { flexGrow: 1 },
});
