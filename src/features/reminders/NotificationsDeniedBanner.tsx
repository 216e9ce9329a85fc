import type { ReactNode } from 'react';

import { PermissionBanner } from '@/components/PermissionBanner';

export function NotificationsDeniedBanner(): ReactNode {
  return (
    <PermissionBanner
      icon="bell-off"
      message="Notifications aren’t allowed, so reminders are off."
    />
  );
}
