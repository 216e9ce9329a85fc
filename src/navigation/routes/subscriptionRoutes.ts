import { PaywallScreen } from '@/screens/PaywallScreen';

import { taskOptions } from '../screenOptions';

export const subscriptionRoutes = {
  Paywall: { screen: PaywallScreen, options: taskOptions },
};
