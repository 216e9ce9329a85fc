import { DefenseEntriesScreen } from '@/screens/DefenseEntriesScreen';
import { ReportReflectionScreen } from '@/screens/ReportReflectionScreen';

import { sheetOptions } from '../screenOptions';

export const reflectionRoutes = {
  ReportReflection: { screen: ReportReflectionScreen, options: sheetOptions },
  DefenseEntries: DefenseEntriesScreen,
};
