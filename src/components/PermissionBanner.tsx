import type { ReactNode } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { Banner } from './Banner';
import type { IconName } from './Icon';

/** Explains a denied permission and links to the system settings. */
export function PermissionBanner(props: { icon: IconName; message: string }): ReactNode {
  const { openSystemSettings } = useServices();
  return (
    <Banner {...props} action={{ label: 'Settings', onPress: () => void openSystemSettings() }} />
  );
}
