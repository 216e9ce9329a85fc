import { AppearanceScreen } from '@/screens/AppearanceScreen';
import { CountryScreen } from '@/screens/CountryScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { sheetOptions } from '../screenOptions';

export const settingsRoutes = {
  Settings: SettingsScreen,
  Profile: ProfileScreen,
  Country: CountryScreen,
  Appearance: { screen: AppearanceScreen, options: sheetOptions },
  Feedback: FeedbackScreen,
};
