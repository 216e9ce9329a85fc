import type { ReactNode } from 'react';

import { useTheme } from '@/theme';

import { InsightCard } from './InsightCard';
import { type JournalData, MIN_PATTERN_RECORD_COUNT } from './periodData';
import { TrendCard } from './TrendCard';
import { listAnxietySamples } from './trends';

const TITLE = 'Signs of anxiety';
const HEADLINES = {
  rising: 'More than before.',
  falling: 'Fewer than before.',
  level: 'About as many as before.',
};

export function AnxietyTrendCard({ data }: { data: JournalData }): ReactNode {
  const { colors } = useTheme();
  const samples = listAnxietySamples(data);

  if (samples.length >= MIN_PATTERN_RECORD_COUNT && samples.every(({ value }) => value === 0)) {
    return (
      <InsightCard
        title={TITLE}
        headline={`None in ${samples.length} reflections.`}
        description="A reflection only knows what you wrote down."
      />
    );
  }
  return (
    <TrendCard
      title={TITLE}
      samples={samples}
      headlines={HEADLINES}
      sampleName="a reflection"
      unit="per reflection"
      valueRange={[0, 2]}
      tint={colors.anxietySignal}
    />
  );
}
