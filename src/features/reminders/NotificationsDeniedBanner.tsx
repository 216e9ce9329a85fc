import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useServices } from '@/contexts/ServicesContext';

export function NotificationsDeniedBanner(): ReactNode {
  const { openSystemSettings } = useServices();
  return (
    <Banner
      icon="bell-off"
      message="Notifications aren’t allowed, so reminders are off."
      action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
    />
  );
}
