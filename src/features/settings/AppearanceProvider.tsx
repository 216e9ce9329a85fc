import type { ReactNode } from 'react';

import { usePreference } from '@/features/sync/preferences';
import { ThemeProvider } from '@/theme';

import { APPEARANCE } from './appearance';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const [appearance] = usePreference(APPEARANCE);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
