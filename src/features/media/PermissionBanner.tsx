import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { useServices } from '@/contexts/ServicesContext';

/** Explains a denied permission and links to the system settings. */
export function PermissionBanner(props: { icon: IconName; message: string }): ReactNode {
  const { openSystemSettings } = useServices();
  return (
    <Banner {...props} action={{ label: 'Settings', onPress: () => void openSystemSettings() }} />
  );
}
