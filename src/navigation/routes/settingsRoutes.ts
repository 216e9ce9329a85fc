import { AppearanceScreen } from '@/screens/AppearanceScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';

import { sheetOptions } from '../screenOptions';

export const settingsRoutes = {
  Profile: ProfileScreen,
  Appearance: { screen: AppearanceScreen, options: sheetOptions },
  Feedback: FeedbackScreen,
};
