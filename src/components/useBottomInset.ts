import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/** The distance from the bottom edge that clears the home indicator. */
export function useSafeBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that clears the home indicator and, inside a tab, the floating tab bar. */
export function useBottomInset(): number {
  const safeInset = useSafeBottomInset();
  const isInsideTab = use(TabBarLayoutContext) !== undefined;
  return isInsideTab ? safeInset + sizes.tabBar + spacing.gutter : safeInset;
}
