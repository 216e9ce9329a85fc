import { DefenseEntriesScreen } from '@/screens/DefenseEntriesScreen';
import { InsightsScreen } from '@/screens/InsightsScreen';
import { ReportReflectionScreen } from '@/screens/ReportReflectionScreen';

import { sheetOptions } from '../screenOptions';

export const reflectionRoutes = {
  ReportReflection: { screen: ReportReflectionScreen, options: sheetOptions },
  Insights: InsightsScreen,
  DefenseEntries: DefenseEntriesScreen,
};
