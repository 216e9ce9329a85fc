import Mood1 from '@assets/art/mood-1.svg';
import Mood2 from '@assets/art/mood-2.svg';
import Mood3 from '@assets/art/mood-3.svg';
import Mood4 from '@assets/art/mood-4.svg';
import Mood5 from '@assets/art/mood-5.svg';

export const MOODS = [
  { value: 1, label: 'Shattered', Face: Mood1 },
  { value: 2, label: 'Heavy', Face: Mood2 },
  { value: 3, label: 'Getting by', Face: Mood3 },
  { value: 4, label: 'Lighter', Face: Mood4 },
  { value: 5, label: 'Hopeful', Face: Mood5 },
] as const;

export function findMood(value: number | null): (typeof MOODS)[number] | undefined {
  return MOODS.find((mood) => mood.value === value);
}
