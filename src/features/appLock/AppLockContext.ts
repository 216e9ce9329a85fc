import { createContext } from 'react';

import { useRequiredContext } from '@/utils/useRequiredContext';

import type { AppLock } from './AppLock';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}
