import { BuriedItemScreen } from '@/screens/BuriedItemScreen';
import { BuryScreen } from '@/screens/BuryScreen';

import { sheetOptions, taskOptions } from '../screenOptions';

export const tombstoneRoutes = {
  Bury: { screen: BuryScreen, options: taskOptions },
  BuriedItem: { screen: BuriedItemScreen, options: sheetOptions },
};
