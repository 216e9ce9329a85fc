import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import type { MediaPermissionName } from '@/services/mediaPermissions';

interface MediaPermission {
  /** Whether the last request or check found it denied. */
  isDenied: boolean;
  requestPermission: () => Promise<boolean>;
  /** Reads the status without a prompt. */
  checkPermission: () => Promise<void>;
}

export function useMediaPermission(name: MediaPermissionName): MediaPermission {
  const { mediaPermissions } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await mediaPermissions.requestPermission(name);
    setIsDenied(!isGranted);
    return isGranted;
  }

  async function checkPermission(): Promise<void> {
    setIsDenied(await mediaPermissions.isDenied(name));
  }

  // Only a grant needs this check: revoking a permission in the system settings restarts the app.
  useAppStateChange((status) => {
    if (status === 'active' && isDenied) void checkPermission();
  });

  return { isDenied, requestPermission, checkPermission };
}
