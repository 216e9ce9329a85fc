import { BuryScreen } from '@/screens/BuryScreen';

import { taskOptions } from '../screenOptions';

export const tombstoneRoutes = {
  Bury: { screen: BuryScreen, options: taskOptions },
};
