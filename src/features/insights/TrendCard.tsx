import type { ReactNode } from 'react';

import { AreaChart } from '@/components/AreaChart';
import { StepProgress } from '@/components/StepProgress';
import { useToday } from '@/hooks/useClock';
import { formatDate, formatRelativeDate, shiftDate, toDayNumber } from '@/utils/dates';

import { InsightCard } from './InsightCard';
import { computeTrend, MIN_TREND_DAY_COUNT, type Sample, type TrendDirection } from './trends';

const CHART_HEIGHT_PT = 88;
const DATE_PATTERN = 'd MMM';

interface TrendCardProps {
  title: string;
  samples: Sample[];
  headlines: Record<TrendDirection, string>;
  /** What produces a sample, such as "a check-in". */
  sampleName: string;
  /** Follows an average, such as "out of 5". */
  unit: string;
  /** The values at the bottom and top edges. The top grows to fit the highest point. */
  valueRange: readonly [number, number];
  tint: string;
}

export function TrendCard({
  title,
  samples,
  headlines,
  sampleName,
  unit,
  valueRange: [minValue, maxValue],
  tint,
}: TrendCardProps): ReactNode {
  const today = useToday();
  const trend = computeTrend(samples);
  if (!trend) {
    const dateCount = new Set(samples.map(({ date }) => date)).size;
    return (
      <InsightCard
        title={title}
        headline={dateCount > 0 ? 'A line is taking shape.' : 'Nothing to draw yet.'}
        description={`${dateCount} of ${MIN_TREND_DAY_COUNT} days with ${sampleName}.`}
      >
        <StepProgress
          completedCount={dateCount}
          stepCount={MIN_TREND_DAY_COUNT}
          accessibilityLabel={`Days with ${sampleName}`}
        />
      </InsightCard>
    );
  }

  const { startDate, endDate, splitDate, points, earlierAverage, laterAverage } = trend;
  const topValue = Math.max(maxValue, ...points.map(({ value }) => value));
  const spanDays = toDayNumber(endDate) - toDayNumber(startDate);
  const axisDates = [startDate, shiftDate(startDate, Math.floor(spanDays / 2)), endDate];
  const dateRange = `${formatDate(startDate, 'd MMMM')} to ${formatDate(endDate, 'd MMMM')}`;

  return (
    <InsightCard
      title={title}
      headline={headlines[trend.direction]}
      description={`On average ${laterAverage} ${unit} since ${formatDate(splitDate, DATE_PATTERN)}, and ${earlierAverage} before.`}
    >
      <AreaChart
        points={points.map(({ position, value }) => ({
          x: position,
          y: (value - minValue) / (topValue - minValue),
        }))}
        tint={tint}
        height={CHART_HEIGHT_PT}
        axisLabels={axisDates.map((date) => formatRelativeDate(date, today, DATE_PATTERN))}
        accessibilityLabel={`${title} ${unit}, from ${dateRange}: ${points.map(({ value }) => value).join(', ')}`}
      />
    </InsightCard>
  );
}
