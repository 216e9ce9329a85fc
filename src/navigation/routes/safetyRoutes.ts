import { SupportScreen } from '@/screens/SupportScreen';

import { sheetOptions } from '../screenOptions';

/** Available in every session state. */
export const safetyRoutes = {
  Support: { screen: SupportScreen, options: sheetOptions },
};
