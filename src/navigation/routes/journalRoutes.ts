import { CheckInScreen } from '@/screens/CheckInScreen';
import { EntryDetailScreen } from '@/screens/EntryDetailScreen';
import { EntryEditorScreen } from '@/screens/EntryEditorScreen';

import { taskOptions } from '../screenOptions';

export const journalRoutes = {
  CheckIn: { screen: CheckInScreen, options: taskOptions },
  EntryEditor: { screen: EntryEditorScreen, options: taskOptions },
  EntryDetail: EntryDetailScreen,
};
