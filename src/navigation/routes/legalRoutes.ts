import { ContactScreen } from '@/screens/ContactScreen';
import { LegalScreen } from '@/screens/LegalScreen';

import { sheetOptions } from '../screenOptions';

/** Available in every session state. */
export const legalRoutes = {
  Legal: LegalScreen,
  Contact: { screen: ContactScreen, options: sheetOptions },
};
