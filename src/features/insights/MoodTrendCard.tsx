import type { ReactNode } from 'react';

import { API_LIMITS } from '@/services/api';
import { useTheme } from '@/theme';

import type { JournalData } from './periodData';
import { TrendCard } from './TrendCard';
import { listMoodSamples } from './trends';

const { minimum: MIN_MOOD, maximum: MAX_MOOD } = API_LIMITS.CheckInWrite.mood;
const HEADLINES = {
  rising: 'Lighter than before.',
  falling: 'Heavier than before.',
  level: 'About the same as before.',
};

export function MoodTrendCard({ data }: { data: JournalData }): ReactNode {
  const { colors } = useTheme();
  return (
    <TrendCard
      title="Your mood"
      samples={listMoodSamples(data)}
      headlines={HEADLINES}
      sampleName="a check-in"
      unit={`out of ${MAX_MOOD}`}
      valueRange={[MIN_MOOD, MAX_MOOD]}
      tint={colors.primary}
    />
  );
}
