import type { Preference } from '@/features/sync/preferences';
import type { AppearancePreference } from '@/theme';

export const APPEARANCE: Preference<AppearancePreference> = {
  name: 'appearance',
  defaultValue: 'system',
};

export const APPEARANCE_LABELS: Record<AppearancePreference, string> = {
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
};
