import { API_ENUMS, type Defense, type Emotion } from '@/services/api';
import { capitalizeText } from '@/utils/text';

import { type JournalData, MIN_PATTERN_RECORD_COUNT, type ReflectedEntry } from './periodData';

export interface Frequency<Label extends string> {
  label: Label;
  count: number;
}

export interface Ranking<Label extends string> {
  headline: string;
  /** Most frequent first, without the labels that never occur. */
  frequencies: Frequency<Label>[];
}

export interface DefenseOccurrence {
  entry: ReflectedEntry['entry'];
  quoteText: string;
}

function describeFrequencies(frequencies: Frequency<string>[]): string {
  const topLabels = frequencies
    .filter(({ count }) => count === frequencies[0]?.count)
    .map(({ label }) => label);
  if (topLabels.length === 0) return 'None came up.';
  if (topLabels.length > 2) return 'Several came up equally often.';
  return `${capitalizeText(topLabels.join(' and '))} came up most.`;
}

/** Counts each of `labels` at most once per item of `labelsByRecord`. */
function rankLabels<Label extends string>(
  labels: readonly Label[],
  labelsByRecord: string[][],
  fallbackHeadline: string,
): Ranking<Label> {
  const frequencies = labels
    .map((label) => ({
      label,
      count: labelsByRecord.filter((recordLabels) => recordLabels.includes(label)).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
  const hasEnoughData = labelsByRecord.length >= MIN_PATTERN_RECORD_COUNT;
  const headline = hasEnoughData ? describeFrequencies(frequencies) : fallbackHeadline;
  return { headline, frequencies };
}

/** An entry's emotions are its tags and those of its reflection. */
export function rankEmotions(data: JournalData): Ranking<Emotion> {
  const emotionsByRecord = [
    ...data.checkIns.map(({ tags }) => tags),
    ...data.entries.map(({ id, tags }) => [
      ...tags,
      ...(data.reflectionsByEntryId.get(id)?.emotions ?? []),
    ]),
  ].filter((emotions) => emotions.length > 0);
  return rankLabels(API_ENUMS.Emotion, emotionsByRecord, 'Too early to see a pattern.');
}

export function rankDefenses(reflectedEntries: ReflectedEntry[]): Ranking<Defense> {
  const labelsByEntry = reflectedEntries.map(({ quotes }) => quotes.map(({ label }) => label));
  return rankLabels(API_ENUMS.Defense, labelsByEntry, 'A first glimpse.');
}

export function listOccurrences(
  reflectedEntries: ReflectedEntry[],
  defense: Defense,
): DefenseOccurrence[] {
  return reflectedEntries.flatMap(({ entry, quotes }) => {
    const quote = quotes.find(({ label }) => label === defense);
    return quote ? { entry, quoteText: quote.text } : [];
  });
}
