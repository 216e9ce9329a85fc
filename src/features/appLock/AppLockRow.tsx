import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsAppLockEnabled } from '@/features/account/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { UnlockMethod } from '@/services/screenLock';
import { ignoreError } from '@/utils/ignoreError';

import { useAppLock } from './AppLockContext';

const LABELS: Record<UnlockMethod, string> = {
  faceId: 'Lock with Face ID',
  touchId: 'Lock with Touch ID',
  passcode: 'Lock with passcode',
  androidScreenLock: 'Lock with screen lock',
  none: 'Lock with passcode',
};

export function AppLockRow(): ReactNode {
  const { screenLock } = useServices();
  const appLock = useAppLock();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isEnabled = useIsAppLockEnabled();
  const isInForeground = useStore(appLock.state, (state) => state.isInForeground);
  const [method, setMethod] = useState<UnlockMethod>('passcode');
  const hasPasscode = method !== 'none';

  useEffect(() => {
    // A failed read leaves the generic label; the lock itself reads the method again.
    if (isInForeground) screenLock.getUnlockMethod().then(setMethod, ignoreError);
  }, [isInForeground, screenLock]);

  function changeLock(isOn: boolean): void {
    if (hasPasscode) appLock.setEnabled(isOn).catch(showErrorToast);
    else showToast('Set a passcode in your phone’s settings first.', 'danger');
  }

  return (
    <SwitchRow
      icon="lock"
      label={LABELS[method]}
      description={hasPasscode ? undefined : 'This phone has no passcode.'}
      isOn={isEnabled && hasPasscode}
      onChange={changeLock}
    />
  );
}
